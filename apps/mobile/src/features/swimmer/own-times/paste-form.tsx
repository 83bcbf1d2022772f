import { MAX_TIMES_PER_SAVE } from '@swimtrack/api/own-times';
import { formatDate } from '@swimtrack/core/calendar';
import { COURSES, type Course } from '@swimtrack/core/event';
import { countOf } from '@swimtrack/core/numbers';
import { readPastedTimes, swimmersInPaste } from '@swimtrack/core/own-times/paste';
import { readTypedDate } from '@swimtrack/core/written-date';
import { randomUUID } from 'expo-crypto';
import { atom, useAtom } from 'jotai';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useUser } from '@/sync/session';
import type { SwimmerProfile } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { useAction } from '@/sync/use-action';
import { Tag } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { plainChoices, SelectChip } from '@/ui/chip';
import { TextField } from '@/ui/field';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { CourseChip } from '@/parts/race-chips';
import { Time } from '@/parts/time';
import { toast } from '@/ui/toast';
import { raceName } from '@/parts/race-name';
import { joinFacts } from '@/ui/wording';
import { checkPaste, pastedKey, type CheckedRow } from './check-paste';
import { saveTimes } from '@/resources/own-times';
import { birthdayOf, DATE_HELP } from './forms';
import { SwimDateField } from '@/parts/fields/date-field';

/** Pasted text outlives the screen, so that leaving it to copy more loses nothing. */
const draftsAtom = atom<Record<string, { text: string; savedKeys: string[] }>>({});
const NO_DRAFT = { text: '', savedKeys: [] };

const SHOWN_ROWS = 60;

function PreviewRow({ row, first }: { row: CheckedRow; first: boolean }) {
  if ('problem' in row) {
    const title = row.text.replace(/\s+/g, ' ');
    return (
      <ListRow
        first={first}
        title={title}
        subtitle={row.problem}
        trailing={<Tag label="Not read" tone="danger" />}
      />
    );
  }
  const { event, course, timeCs, date, meetName } = row.time;
  return (
    <ListRow
      first={first}
      title={raceName({ event, course })}
      subtitle={row.skipped ?? joinFacts(formatDate(date), meetName)}
      trailing={<Time cs={timeCs} variant="heading" tone={row.skipped ? 'muted' : 'text'} />}
    />
  );
}

interface PasteFormProps {
  profile: SwimmerProfile;
  startCourse: Course;
  onDone: () => void;
}

export function PasteForm({ profile, startCourse, onDone }: PasteFormProps) {
  const today = useToday();
  const [drafts, setDrafts] = useAtom(draftsAtom);
  const draftKey = `${useUser()?.id}/${profile.swimmer.id}`;
  const draft = drafts[draftKey] ?? NO_DRAFT;
  const { savedKeys } = draft;
  const change = (part: Partial<typeof draft>) =>
    setDrafts((all) => ({ ...all, [draftKey]: { ...NO_DRAFT, ...all[draftKey], ...part } }));
  const setText = (typed: string) => change(typed ? { text: typed } : NO_DRAFT);
  const text = useDeferredValue(draft.text);
  const [course, setCourse] = useState(startCourse);
  const [typedDate, setTypedDate] = useState('');

  const [lastPicked, pick] = useState<string>();
  const swimmers = useMemo(() => swimmersInPaste(text), [text]);
  const picked = swimmers.find((each) => each === lastPicked);
  const date = readTypedDate(typedDate, today, 'latest');

  const { rows, problems, fresh } = useMemo(() => {
    const pasted = readPastedTimes(text, {
      course,
      date,
      today,
      birthday: birthdayOf(profile),
      name: profile.swimmer.name,
      picked,
    });
    return checkPaste(pasted, profile, savedKeys);
  }, [text, picked, course, date, today, profile, savedKeys]);

  const save = useAction(async () => {
    const saving = fresh.slice(0, MAX_TIMES_PER_SAVE);
    const times = saving.map(({ time }) => ({ ...time, id: randomUUID() }));
    await saveTimes(profile.swimmer.id, times);
    toast(`Saved ${countOf(times.length, 'time')}`);
    if (problems.length > 0 || times.length < fresh.length)
      return change({ savedKeys: [...savedKeys, ...saving.map(pastedKey)] });
    setText('');
    onDone();
  });

  return (
    <>
      <TextField
        multiline
        label="Times"
        hint="From a note, a spreadsheet or a results page. Courses, dates and meets are read too."
        placeholder={'50 Free 28.31\n100 Back LCM 1:19.88 7/12/2026'}
        value={draft.text}
        onChangeText={setText}
        style={styles.text}
      />
      <Row style={styles.defaults}>
        <SwimDateField
          grow
          label="Date and course, where a line has none"
          value={typedDate}
          onChangeText={setTypedDate}
        />
        <CourseChip value={course} among={COURSES} onChange={setCourse} />
      </Row>
      {!date && typedDate !== '' && <Notice tone="danger">{DATE_HELP}</Notice>}
      {swimmers.length > 0 && (picked !== undefined || rows.length === problems.length) && (
        <Row>
          <SelectChip
            label="Choose the swimmer"
            value={picked}
            options={plainChoices(swimmers)}
            onChange={pick}
          />
        </Row>
      )}
      {text.trim() !== '' && rows.length === 0 && (
        <Notice>No times found. Each needs an event and a time, such as 100 Free 1:05.20.</Notice>
      )}
      <Button
        label={
          fresh.length > 0
            ? `Save ${countOf(Math.min(fresh.length, MAX_TIMES_PER_SAVE), 'time')}`
            : 'Save times'
        }
        disabled={fresh.length === 0 || save.isPending}
        onPress={save.mutate}
      />
      <Card flush>
        {rows.slice(0, SHOWN_ROWS).map((row, at) => (
          <PreviewRow key={at} row={row} first={at === 0} />
        ))}
        {rows.length > SHOWN_ROWS && <ListRow title={`and ${rows.length - SHOWN_ROWS} more`} />}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  text: { height: 160, textAlignVertical: 'top' },
  defaults: { alignItems: 'flex-end' },
});
