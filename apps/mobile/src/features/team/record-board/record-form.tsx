import { zodResolver } from '@hookform/resolvers/zod';
import type { ClubRecord } from '@swimtrack/api/club-records';
import { AGE_GROUPS, bandName, compareBands, OPEN_BAND, type AgeBand } from '@swimtrack/core/age-group';
import { toTypedDate } from '@swimtrack/core/calendar';
import type { OlderRecord } from '@swimtrack/core/club/record-board';
import { compareEvents, COURSES, pairedEvent } from '@swimtrack/core/event';
import { typeableEvents } from '@swimtrack/core/own-times/checks';
import { EVENT_SEXES } from '@swimtrack/core/sex';
import { formatTime } from '@swimtrack/core/time';
import { readTypedTime } from '@swimtrack/core/typed-time';
import { readTypedDate } from '@swimtrack/core/written-date';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { TimeField } from '@/parts/fields/time-field';
import { CourseChip, EventChip, SexChip } from '@/parts/race-chips';
import { useToday } from '@/sync/today';
import { Button } from '@/ui/button';
import { plainChoices, SelectChip } from '@/ui/chip';
import { FormField } from '@/ui/form-field';
import { Row } from '@/ui/layout';

export type RecordScope = Omit<OlderRecord, 'timeCs' | 'holder' | 'date'>;

const RELAYS = ['100 FR-R', '200 FR-R', '400 FR-R', '800 FR-R', '100 MED-R', '200 MED-R', '400 MED-R'];
const YOUNGER_BANDS: AgeBand[] = [
  { ageMin: null, ageMax: 8 },
  { ageMin: 9, ageMax: 10 },
];

const recordForm = (scope: RecordScope, today: string) =>
  z
    .object({
      time: z.string(),
      holder: z.string().trim().min(1, 'Type who swam it'),
      date: z.string().trim(),
    })
    .transform(({ time, holder, date: typed }, context): OlderRecord => {
      const { timeCs, problem } = readTypedTime(time, scope);
      const date = /^(19|20)\d\d(-(0[1-9]|1[0-2]))?$/.test(typed)
        ? typed
        : readTypedDate(typed, today, 'refused');
      if (problem) context.addIssue({ code: 'custom', path: ['time'], message: problem });
      if (typed !== '' && (!date || date > today))
        context.addIssue({
          code: 'custom',
          path: ['date'],
          message: 'Type a past year or date, such as 1998 or 7/25/1998',
        });
      return timeCs ? { ...scope, timeCs, holder, date } : z.NEVER;
    });

interface RecordFormProps {
  start: RecordScope & Partial<ClubRecord>;
  /** The bands of the club's other records. */
  bands: readonly AgeBand[];
  onSave: (record: OlderRecord) => Promise<void>;
}

export function RecordForm({ start, bands, onSave }: RecordFormProps) {
  const { sex, ageMin, ageMax, event, course, timeCs, holder = '', date } = start;
  const [scope, setScope] = useState<RecordScope>({ sex, ageMin, ageMax, event, course });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(recordForm(scope, useToday())),
    defaultValues: {
      time: timeCs ? formatTime(timeCs) : '',
      holder,
      date: date?.length === 10 ? toTypedDate(date) : (date ?? ''),
    },
  });
  const submit = handleSubmit(onSave);
  const offered = new Map(
    [...bands, ...YOUNGER_BANDS, ...AGE_GROUPS, OPEN_BAND]
      .sort(compareBands)
      .map((band) => [bandName(band), band]),
  );
  const events = new Set([...typeableEvents(scope.course), ...RELAYS, scope.event]);
  const inForm = { control, onSubmitEditing: () => submit() };
  return (
    <>
      <Row wrap>
        <SexChip
          value={scope.sex}
          among={EVENT_SEXES}
          age={scope.ageMax}
          onChange={(value) => setScope({ ...scope, sex: value })}
        />
        <SelectChip
          label="Age group"
          value={bandName(scope)}
          options={plainChoices([...offered.keys()])}
          onChange={(name) => setScope({ ...scope, ...offered.get(name) })}
        />
        <EventChip
          value={scope.event}
          among={[...events].sort(compareEvents)}
          onChange={(value) => setScope({ ...scope, event: value })}
        />
        <CourseChip
          value={scope.course}
          among={COURSES}
          onChange={(value) => setScope({ ...scope, course: value, event: pairedEvent(scope.event, value) })}
        />
      </Row>
      <FormField {...inForm} name="time" label="Time" as={(field) => <TimeField {...field} race={scope} />} />
      <FormField {...inForm} name="holder" label="Held by" autoCapitalize="words" maxLength={400} />
      <FormField
        {...inForm}
        name="date"
        label="Year or date"
        hint="Optional"
        keyboardType="numbers-and-punctuation"
      />
      <Button label="Save" disabled={formState.isSubmitting} onPress={submit} />
    </>
  );
}
