import { formatDate } from '@swimtrack/core/calendar';
import { COURSES, eventName, individualEvents, pairedEvent } from '@swimtrack/core/event';
import { baselineFor } from '@swimtrack/core/goals/time-goal';
import { bestSwim } from '@swimtrack/core/swim';
import { formatTime, MAX_TIME_CS } from '@swimtrack/core/time';
import { readTypedTime } from '@swimtrack/core/typed-time';
import { useState } from 'react';
import type { TimeGoalDraft } from '@/resources/goals';
import type { SwimmerProfile } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { SwimmerChip } from '@/parts/swimmers/swimmer-chip';
import { useDiscardGuard } from '@/shell/discard-guard';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { plainChoices, SelectChip } from '@/ui/chip';
import { TimeField } from '@/parts/fields/time-field';
import { TextField } from '@/ui/field';
import { Row, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { CourseChip } from '@/parts/race-chips';
import { Segmented } from '@/ui/segmented';
import { Time } from '@/parts/time';
import { Text } from '@/ui/text';
import { raceName } from '@/parts/race-name';
import type { TrackedGoal } from '@/resources/tracked-goals';
import { CutPicker } from './cut-picker';
import { readTarget, type TargetEntry } from './target';
import { useCreateGoal } from './use-create-goal';
import { useCutChoices } from './use-cut-choices';

const SOURCES = [
  { value: 'standard', label: 'A cut' },
  { value: 'best', label: 'A drop' },
  { value: 'manual', label: 'A time' },
] as const;

interface TimeGoalFormProps {
  profile: SwimmerProfile;
  goals: TrackedGoal[];
  /** Fixes the swimmer, the event and the target, and leaves the starting time to ask for. */
  cut?: TimeGoalDraft;
}

export function TimeGoalForm({ profile, goals, cut }: TimeGoalFormProps) {
  const { swims, swimmer } = profile;
  const today = useToday();
  const create = useCreateGoal(goals);
  const [race, setRace] = useState({
    event: cut?.event ?? swims[0]?.event ?? '50 FR',
    course: cut?.course ?? swims[0]?.course ?? 'SCY',
  });
  const [typedBaseline, setTypedBaseline] = useState('');
  const [entry, setEntry] = useState<TargetEntry>({
    source: 'standard',
    margin: '',
    marginUnit: 'seconds',
    cut,
    typed: '',
  });
  const [attempt, setAttempt] = useState<'none' | 'refused' | 'saving'>('none');
  const markSaved = useDiscardGuard([typedBaseline, entry.margin, entry.typed].some(Boolean));
  const edit = (change: Partial<TargetEntry>) => setEntry({ ...entry, ...change });

  const best = bestSwim(swims, race.event, race.course);
  const typedStart = readTypedTime(typedBaseline, race);
  const baselineCs = best ? undefined : typedStart.timeCs;
  const baseline = baselineFor({ ...race, baselineCs }, swims, today);
  const choices = useCutChoices(profile, { ...race, timeCs: baseline?.baselineCs ?? MAX_TIME_CS });
  // A choice made for another swimmer or event no longer applies.
  const chosenCut =
    cut ??
    choices.find(
      ({ targetCs, standardRef }) =>
        targetCs === entry.cut?.targetCs && standardRef === entry.cut.standardRef,
    ) ??
    choices[0];
  const target = baseline && readTarget({ ...entry, cut: chosenCut }, baseline.baselineCs, race);
  const problem = attempt === 'refused' && target && 'problem' in target ? target.problem : undefined;

  async function save() {
    if (!baseline || !target || 'problem' in target) return setAttempt('refused');
    setAttempt('saving');
    const terms = { ...target, ...race, ...baseline, swimmerId: swimmer.id, source: entry.source };
    await create(terms, profile, markSaved).finally(() => setAttempt('none'));
  }

  const eventChoices = [...new Set([...individualEvents(race.course), race.event])].map((event) => {
    const timeCs = bestSwim(swims, event, race.course)?.timeCs;
    return { value: event, label: eventName(event), detail: timeCs ? `Best ${formatTime(timeCs)}` : null };
  });

  return (
    <>
      {cut ? (
        <Text variant="heading">{`${raceName(cut)} · ${cut.label} (${formatTime(cut.targetCs)})`}</Text>
      ) : (
        <Row wrap>
          <SwimmerChip />
          <SelectChip
            label="Event"
            value={race.event}
            options={eventChoices}
            onChange={(event) => setRace({ ...race, event })}
          />
          <CourseChip
            value={race.course}
            among={COURSES}
            onChange={(course) => setRace({ course, event: pairedEvent(race.event, course) })}
          />
        </Row>
      )}
      {best ? (
        <Card flush>
          <ListRow
            first
            title="Starting from"
            subtitle={`${formatDate(best.date, today)} · ${best.meetName}`}
            trailing={<Time cs={best.timeCs} variant="figure" />}
          />
        </Card>
      ) : (
        <TimeField
          race={race}
          label="Starting time"
          hint="There is no time in this event yet, so type one to measure from."
          error={attempt === 'refused' && !baseline ? typedStart.problem : undefined}
          value={typedBaseline}
          onChangeText={setTypedBaseline}
        />
      )}
      <Section title="Target">
        <Segmented
          label="Target"
          value={entry.source}
          options={SOURCES}
          onChange={(source) => edit({ source })}
        />
        {entry.source === 'standard' && !cut && (
          <CutPicker choices={choices} chosen={chosenCut} onChoose={(chosen) => edit({ cut: chosen })} />
        )}
        {entry.source === 'standard' && problem && <Notice tone="danger">{problem}</Notice>}
        {entry.source === 'best' && (
          <>
            <TextField
              label="Drop"
              inputMode="decimal"
              value={entry.margin}
              error={problem}
              onChangeText={(margin) => edit({ margin })}
            />
            <Segmented
              label="Unit"
              value={entry.marginUnit}
              options={plainChoices(['seconds', 'percent'] as const)}
              onChange={(marginUnit) => edit({ marginUnit })}
            />
          </>
        )}
        {entry.source === 'manual' && (
          <TimeField
            race={race}
            label="Target time"
            value={entry.typed}
            error={problem}
            onChangeText={(typed) => edit({ typed })}
          />
        )}
      </Section>
      {baseline && target && 'targetCs' in target && (
        <Text tone="muted" center>
          {`Target ${formatTime(target.targetCs)}, a drop of ${formatTime(baseline.baselineCs - target.targetCs)}`}
        </Text>
      )}
      <Button label="Save goal" busy={attempt === 'saving'} onPress={save} />
    </>
  );
}
