import { zodResolver } from '@hookform/resolvers/zod';
import { eventName, type Course, type Race } from '@swimtrack/core/event';
import { legEvents, type RelayRace } from '@swimtrack/core/relays/relay';
import { SEXES, sexName } from '@swimtrack/core/sex';
import { formatTime } from '@swimtrack/core/time';
import { readTypedTime } from '@swimtrack/core/typed-time';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/ui/button';
import { FormField } from '@/ui/form-field';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Segmented } from '@/ui/segmented';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { TimeField } from '../fields/time-field';
import { isNamedIn, type RelayMember } from './member';

const optionalTime = (race: Race) =>
  z.string().transform((text, context) => {
    const { timeCs, problem } = readTypedTime(text, race);
    if (problem && text.trim() !== '') context.addIssue(problem);
    return timeCs;
  });

const typedSwimmer = (events: string[], course: Course, others: readonly RelayMember[]) =>
  z.object({
    name: z
      .string()
      .trim()
      .min(1, 'Type a name')
      .refine((name) => !isNamedIn(others, name), 'Already on the list. For someone else, add an initial.'),
    sex: z.enum(SEXES),
    age: z
      .string()
      .trim()
      .regex(/^([1-9]\d?)?$/, 'Type an age, or nothing')
      .transform((text) => (text ? Number(text) : null)),
    times: z.object(Object.fromEntries(events.map((event) => [event, optionalTime({ event, course })]))),
  });

interface SwimmerSheetProps {
  /** Null adds a swimmer. */
  member: RelayMember | null;
  squad: readonly RelayMember[];
  race: RelayRace;
  course: Course;
  onSave: (member: RelayMember) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function SwimmerSheet({ member, squad, race, course, onSave, onRemove, onClose }: SwimmerSheetProps) {
  const [isAsking, setAsking] = useState(false);
  const events = [...new Set(legEvents(race.event))];
  const textOf = (timeCs: number | undefined) => (timeCs ? formatTime(timeCs) : '');
  const {
    control,
    handleSubmit,
    reset,
    setFocus,
    formState: { isDirty },
  } = useForm({
    resolver: zodResolver(
      typedSwimmer(
        events,
        course,
        squad.filter(({ id }) => id !== member?.id),
      ),
    ),
    defaultValues: {
      name: member?.name ?? '',
      sex: member?.sex ?? (race.sex === 'M' ? 'M' : 'F'),
      age: String(member?.age ?? ''),
      times: Object.fromEntries(events.map((event) => [event, textOf(member?.times[event])])),
    },
  });
  const saveAnd = (next: () => void) =>
    handleSubmit(({ times, ...swimmer }) => {
      onSave({
        ...swimmer,
        id: member?.id ?? randomUUID(),
        ageAssumed: false,
        times: { ...member?.times, ...times },
      });
      next();
    });
  const startAnother = () => {
    reset(undefined, { keepFieldsRef: true });
    setAsking(false);
    setFocus('name');
  };
  const closeOrAsk = () => (isDirty && !isAsking ? setAsking(true) : onClose());
  const sexes = SEXES.map((value) => ({ value, label: sexName(value, race.ageMax) }));

  return (
    <Sheet title={member ? 'Edit swimmer' : 'Add a swimmer'} onClose={closeOrAsk}>
      {isAsking && isDirty && (
        <Notice action={<Button kind="quiet" label="Discard" onPress={onClose} />}>
          This is not saved yet.
        </Notice>
      )}
      <Row style={{ alignItems: 'flex-start' }}>
        <FormField grow control={control} name="name" label="Name" autoCapitalize="words" maxLength={80} />
        <FormField grow control={control} name="age" label="Age (optional)" inputMode="numeric" />
      </Row>
      <Controller
        control={control}
        name="sex"
        render={({ field }) => (
          <Segmented label="Sex" options={sexes} value={field.value} onChange={field.onChange} />
        )}
      />
      {[events.slice(0, 2), events.slice(2)].map(
        (pair) =>
          pair.length > 0 && (
            <Row key={pair[0]} style={{ alignItems: 'flex-start' }}>
              {pair.map((event) => (
                <FormField
                  key={event}
                  grow
                  as={(field) => <TimeField {...field} race={{ event, course }} />}
                  control={control}
                  name={`times.${event}`}
                  label={`${eventName(event)} ${course}`}
                />
              ))}
            </Row>
          ),
      )}
      <Text variant="small" tone="muted">
        Leave out any stroke they do not swim. This stays on your device.
      </Text>
      <Button label="Save" onPress={saveAnd(onClose)} />
      {member ? (
        <Button kind="danger" label="Remove" onPress={onRemove} />
      ) : (
        <Button kind="secondary" label="Save and add another" onPress={saveAnd(startAnother)} />
      )}
    </Sheet>
  );
}
