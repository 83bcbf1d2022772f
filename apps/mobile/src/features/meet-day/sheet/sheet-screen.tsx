import type { StoredMeetDay } from '@swimtrack/api/meet-days';
import { COURSES, eventName } from '@swimtrack/core/event';
import { groupsOf } from '@swimtrack/core/groups';
import { slugOf } from '@swimtrack/core/names';
import { countOf, formatCount } from '@swimtrack/core/numbers';
import { writtenAs } from '@swimtrack/core/own-times/who-is-who';
import { readTypedDate } from '@swimtrack/core/written-date';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { DateField } from '@/parts/fields/date-field';
import { IsThis } from '@/parts/files/is-this';
import { useFoundSwimmers } from '@/parts/files/people';
import { UnreadLines } from '@/parts/files/unread-lines';
import { WithOpenedFiles } from '@/parts/files/with-opened-files';
import { Lanes } from '@/parts/meet-day/lanes';
import { meetDayLink } from '@/parts/meet-day/links';
import { meetDates } from '@/parts/meet-day/wording';
import type { OpenedFile } from '@/resources/files';
import { useMeetDays } from '@/resources/meet-days';
import { useProgram, type Program } from '@/resources/meet-program';
import { Loaded } from '@/shell/loaded';
import { Screen } from '@/shell/screen';
import { allOf } from '@/sync/loadable';
import { useToday } from '@/sync/today';
import { useAction } from '@/sync/use-action';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { plainChoices, SelectChip } from '@/ui/chip';
import { ChoiceField } from '@/ui/labelled';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { joinFacts } from '@/ui/wording';
import { FindSwimmerSheet, type NamedEntry } from './find-swimmer-sheet';
import { FoundSwims } from './found-swims';
import { changesFrom, keepSheet, newMeetId, printedMeet } from './keep-sheet';

const NEW = 'new';

/** The meet days that a sheet could be for, and the one that it is taken to be for. */
function useMeetChoice(printed: ReturnType<typeof printedMeet>) {
  const today = useToday();
  const openedFrom = useLocalSearchParams<{ meetDayId?: string }>().meetDayId;
  const [picked, pick] = useState<string>();
  const among = (useMeetDays().data ?? []).filter(({ firstDay, lastDay }) =>
    printed.firstDay
      ? firstDay <= (printed.lastDay ?? firstDay) && printed.firstDay <= lastDay
      : lastDay >= today,
  );
  const likely =
    among.find(({ name }) => slugOf(name) === slugOf(printed.name)) ??
    among.find(({ id }) => id === openedFrom);
  return { among, meetDayId: picked ?? likely?.id ?? NEW, pick };
}

interface Kept {
  meet: Omit<StoredMeetDay, 'id'>;
  changes: ReturnType<typeof changesFrom>;
  program: Program | null;
}

function Review({ file, onKept }: { file: OpenedFile; onKept: (meetDayId: string) => void }) {
  const today = useToday();
  const { contents } = file;
  const printed = printedMeet(file);
  const entries = useMemo(
    () => contents.entries.filter((entry): entry is NamedEntry => entry.name !== null),
    [contents],
  );
  const ageDate = printed.ageDate ?? today;
  const { among, meetDayId, pick } = useMeetChoice(printed);
  const loaded = allOf({ found: useFoundSwimmers(entries, ageDate), program: useProgram(meetDayId) });
  const [course, setCourse] = useState<StoredMeetDay['course']>();
  const [day, setDay] = useState('');
  const [isFinding, setFinding] = useState(false);
  const held = useMeetDays().data ?? [];
  const keep = useAction(async ({ meet, changes, program }: Kept) => {
    const id = program?.meet.id ?? (await newMeetId(meet, held));
    await keepSheet(contents, { ...meet, id }, changes, program);
    onKept(id);
  });

  return (
    <Loaded from={loaded}>
      {({ found, program }) => {
        const firstDay = printed.firstDay ?? program?.meet.firstDay ?? readTypedDate(day, today, 'next');
        const lastDay = printed.lastDay ?? program?.meet.lastDay ?? firstDay;
        const meetCourse = printed.course ?? program?.meet.course ?? course;
        const name = program?.meet.name ?? printed.name;
        const meet = firstDay && lastDay && meetCourse && { name, firstDay, lastDay, course: meetCourse };
        const sure = new Map(
          found.flatMap(({ person, profile, isSure }) => (isSure ? [[person, profile.swimmer.id]] : [])),
        );
        const unsure = groupsOf(
          found.filter(({ isSure }) => !isSure),
          ({ person, profile }) => writtenAs(person) + profile.swimmer.id,
        );
        const changes = changesFrom(contents, firstDay ?? today, sure, program);
        const isTimeline = contents.kind === 'timeline';
        const count = changes.swims.length;
        const canKeep = isTimeline || count > 0 || program !== null;
        return (
          <>
            <Card tone="accent">
              <Lanes />
              <Column gap="none">
                <Text tone="onAccent" bold>
                  {name}
                </Text>
                <Text variant="small" tone="onAccent">
                  {joinFacts(meet && meetDates(meet, today), meetCourse)}
                </Text>
              </Column>
              <Text variant="title" tone="onAccent" role="heading" aria-level={2}>
                {isTimeline
                  ? `Times for ${countOf(contents.sessions.length, 'session')}`
                  : count > 0
                    ? `${countOf(count, 'swim')} found`
                    : unsure.length > 0
                      ? 'Is this your swimmer?'
                      : 'None of your swimmers'}
              </Text>
              <Text variant="small" tone="onAccent">
                {isTimeline
                  ? 'Each swim gets its time of day from them.'
                  : `The sheet has ${formatCount(entries.length)} entries. No other swimmer’s name is kept.`}
              </Text>
            </Card>
            {among.some((each) => slugOf(each.name) !== slugOf(printed.name)) && (
              <Row wrap>
                <Text tone="muted">Goes into</Text>
                <SelectChip
                  label="Meet day"
                  options={[
                    ...among.map((each) => ({ value: each.id, label: each.name })),
                    { value: NEW, label: 'A new meet day' },
                  ]}
                  value={meetDayId}
                  onChange={pick}
                />
              </Row>
            )}
            {!program && !printed.firstDay && (
              <DateField
                label="The sheet has no date. When does the meet start?"
                missingYear="next"
                value={day}
                onChangeText={setDay}
              />
            )}
            {!program && !printed.course && (
              <ChoiceField
                label="The sheet does not say the course. Which is it?"
                options={plainChoices(COURSES)}
                value={course}
                onChange={setCourse}
              />
            )}
            {unsure.map((rows) => (
              <IsThis
                key={writtenAs(rows[0].person) + rows[0].profile.swimmer.id}
                {...rows[0]}
                detail={rows.map(({ person }) => eventName(person.event)).join(', ')}
              />
            ))}
            {canKeep && (
              <Button
                label={program ? 'Update the meet day' : 'Make the meet day'}
                disabled={!meet}
                busy={keep.isPending}
                onPress={() => meet && keep.mutate({ meet, changes, program })}
              />
            )}
            <UnreadLines lines={contents.unread} />
            <FoundSwims changes={changes} isUpdate={program !== null} />
            {!isTimeline && (
              <Button
                kind={canKeep ? 'quiet' : 'primary'}
                label={count > 0 ? 'Someone missing?' : 'Find a swimmer in the sheet'}
                onPress={() => setFinding(true)}
              />
            )}
            {isFinding && (
              <FindSwimmerSheet entries={entries} ageDate={ageDate} onClose={() => setFinding(false)} />
            )}
          </>
        );
      }}
    </Loaded>
  );
}

/** Sheets that were opened together are kept one after another, timelines last, so that each finds its meet day. */
function Sheets({ files }: { files: OpenedFile[] }) {
  const [done, setDone] = useState(0);
  const isTimeline = ({ contents }: OpenedFile) => Number(contents.kind === 'timeline');
  const file = [...files].sort((a, b) => isTimeline(a) - isTimeline(b))[done];
  if (!file) return null;
  const isLast = done === files.length - 1;
  return (
    <>
      <Text variant="small" tone="muted">
        {joinFacts(file.name, files.length > 1 && `${done + 1} of ${files.length}`)}
      </Text>
      <Review
        key={file.id}
        file={file}
        onKept={(id) => (isLast ? router.dismissTo(meetDayLink(id)) : setDone(done + 1))}
      />
      {!isLast && <Button kind="quiet" label="Skip this sheet" onPress={() => setDone(done + 1)} />}
    </>
  );
}

export const SheetScreen = () => (
  <Screen title="Meet day" back="/swimmers" narrow>
    <WithOpenedFiles>{(files) => <Sheets files={files} />}</WithOpenedFiles>
  </Screen>
);
