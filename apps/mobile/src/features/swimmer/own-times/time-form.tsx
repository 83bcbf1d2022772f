import { zodResolver } from '@hookform/resolvers/zod';
import type { OwnTime, TypedTime } from '@swimtrack/api/own-times';
import { toTypedDate } from '@swimtrack/core/calendar';
import { compareEvents, COURSES, eventName, pairedEvent, type Course } from '@swimtrack/core/event';
import { typeableEvents } from '@swimtrack/core/own-times/checks';
import { ladderOn, type RaceTime } from '@swimtrack/core/standards/ladder';
import { formatTime } from '@swimtrack/core/time';
import { readTypedTime } from '@swimtrack/core/typed-time';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { competitorOf, useMotivational } from '@/resources/standards';
import type { SwimmerProfile } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { Ladder, NextCut } from '@/parts/cuts/ladder';
import { useDiscardGuard } from '@/shell/discard-guard';
import { LevelBadge } from '@/parts/cuts/level-badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { SwimDateField } from '@/parts/fields/date-field';
import { TimeField } from '@/parts/fields/time-field';
import { FormField } from '@/ui/form-field';
import { Row } from '@/ui/layout';
import { CourseChip, EventChip } from '@/parts/race-chips';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { editTime, saveTimes } from '@/resources/own-times';
import { timeForm } from './forms';

/** The answer, while the time is still being typed. */
function CutPreview({ profile, race }: { profile: SwimmerProfile; race: RaceTime }) {
  const ladder = ladderOn(useMotivational().data ?? [], competitorOf(profile), race, useToday());
  if (!ladder) return null;
  return (
    <Card testID="cut-preview">
      <Row spread wrap>
        {ladder.reached ? <LevelBadge level={ladder.reached.level} /> : <Text bold>On the way</Text>}
        <NextCut ladder={ladder} />
      </Row>
      <Ladder ladder={ladder} />
    </Card>
  );
}

interface TimeFormProps {
  profile: SwimmerProfile;
  /** An event to start on, or the whole of a time to edit. */
  start:
    | OwnTime
    | (Pick<TypedTime, 'event' | 'course'> & Partial<Record<'id' | 'timeCs' | 'date' | 'meetName', never>>);
  onDone: () => void;
}

export function TimeForm({ profile, start, onDone }: TimeFormProps) {
  const today = useToday();
  const [opened] = useState(start);
  const { control, handleSubmit, setValue, getValues, reset, setFocus, formState } = useForm({
    resolver: zodResolver(timeForm(profile, today, start.id)),
    defaultValues: {
      event: start.event,
      course: start.course,
      time: start.timeCs ? formatTime(start.timeCs) : '',
      date: start.date ? toTypedDate(start.date) : '',
      meetName: start.meetName ?? '',
    },
  });
  const [event, course, time] = useWatch({ control, name: ['event', 'course', 'time'] });
  const { timeCs } = readTypedTime(time, { event, course });

  function chooseCourse(chosen: Course) {
    const paired = pairedEvent(event, chosen);
    setValue('course', chosen);
    setValue('event', typeableEvents(chosen).includes(paired) ? paired : '50 FR');
  }

  const save = async (values: Omit<TypedTime, 'id'>) =>
    opened.id !== undefined
      ? editTime(opened, values)
      : saveTimes(profile.swimmer.id, [{ ...values, id: randomUUID() }]);
  const markSaved = useDiscardGuard(formState.isDirty);
  const saveAndClose = handleSubmit((values) => save(values).then(markSaved).then(onDone));
  const saveAndStay = handleSubmit(async (values) => {
    await save(values);
    toast(`Saved ${eventName(values.event)} ${formatTime(values.timeCs)}`);
    setFocus('time');
    reset({ ...getValues(), time: '' });
  });

  const events = typeableEvents(course).sort(compareEvents);
  return (
    <>
      <Row wrap>
        <EventChip value={event} among={events} onChange={(chosen) => setValue('event', chosen)} />
        <CourseChip value={course} among={COURSES} onChange={chooseCourse} />
      </Row>
      <FormField
        as={(field) => <TimeField {...field} race={{ event, course }} />}
        control={control}
        name="time"
        label="Time"
        hint="Digits alone will do: 10520 is 1:05.20"
        onSubmitEditing={() => saveAndClose()}
      />
      {timeCs !== undefined && <CutPreview profile={profile} race={{ event, course, timeCs }} />}
      <FormField
        as={(field) => <SwimDateField {...field} />}
        control={control}
        name="date"
        label="Date swum"
        hint="Meets count only swims inside their window"
      />
      <FormField control={control} name="meetName" label="Meet (optional)" maxLength={200} />
      <Button label="Save time" disabled={formState.isSubmitting} onPress={saveAndClose} />
      {!start.id && (
        <Button
          kind="secondary"
          label="Save and add another"
          disabled={formState.isSubmitting}
          onPress={saveAndStay}
        />
      )}
    </>
  );
}
