import type { StoredSwim } from '@swimtrack/api/meet-days';
import { addDays, daysBetween, weekdayOf } from '@swimtrack/core/calendar';
import { eventName, individualEvents, strokeOf, distanceOf } from '@swimtrack/core/event';
import { groupsOf } from '@swimtrack/core/groups';
import { dayOfResult } from '@swimtrack/core/meet-day/meet-day';
import type { Round } from '@swimtrack/core/swim';
import { useState } from 'react';
import { addSwims, swimWrites } from '@/resources/meet-days';
import type { Program } from '@/resources/meet-program';
import { useSavedSwimmers, useSelectedSwimmer } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { Button } from '@/ui/button';
import { Chip, SelectChip } from '@/ui/chip';
import { TextField } from '@/ui/field';
import { Labelled } from '@/ui/labelled';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

const RELAYS = ['100 FR-R', '200 FR-R', '400 FR-R', '800 FR-R', '100 MED-R', '200 MED-R', '400 MED-R'];

const ROUND_CHOICES = [
  { value: 'any', label: 'One round' },
  { value: 'prelim', label: 'Prelim' },
  { value: 'final', label: 'Final' },
  { value: 'time-trial', label: 'Time trial' },
] as const;

const digits = (text: string) => text.replace(/\D/g, '');
const strokeName = (event: string) => eventName(event).replace(/^\d+ /, '');

interface AddSwimProps {
  program: Program;
  /** A swim to change, in place of adding one. */
  before?: StoredSwim;
  onClose: () => void;
}

export function AddSwimSheet({ program: { meet }, before: shown, onClose }: AddSwimProps) {
  const today = useToday();
  const swimmers = useSavedSwimmers().data ?? [];
  const selected = useSelectedSwimmer();
  const [before] = useState(shown);
  const [swimmerId, setSwimmerId] = useState(before?.swimmerId ?? selected?.id);
  const [event, setEvent] = useState(before?.event);
  const [stroke, setStroke] = useState(strokeOf(before?.event ?? '50 FR'));
  const [round, setRound] = useState<Round | 'any'>(before?.round ?? 'any');
  const [date, setDate] = useState(before ? before.date : dayOfResult(meet, null, today));
  const [number, setNumber] = useState(before?.eventNumber ?? '');
  const [heat, setHeat] = useState(String(before?.heat ?? ''));
  const [lane, setLane] = useState(String(before?.lane ?? ''));

  const strokes = groupsOf([...individualEvents(meet.course), ...RELAYS], strokeOf);
  const days = Array.from({ length: Math.min(daysBetween(meet.firstDay, meet.lastDay) + 1, 14) }, (_, day) =>
    addDays(meet.firstDay, day),
  );

  async function save() {
    if (!swimmerId || !event) return;
    const fields = {
      event,
      date,
      round: round === 'any' ? null : round,
      eventNumber: number.trim().toUpperCase() || null,
      heat: Number(heat) || null,
      lane: lane ? Number(lane) : null,
    };
    if (before)
      await swimWrites.edit(before, { ...fields, alternate: fields.heat ? null : before.alternate });
    else await addSwims(meet, [{ ...fields, swimmerId, alternate: null, leg: null, withFinals: false }]);
    onClose();
  }

  return (
    <Sheet title={before ? 'Change the swim' : 'Add a swim'} onClose={onClose}>
      {swimmers.length === 0 && <Text tone="muted">Save a swimmer first, on the Swimmers tab.</Text>}
      <Row wrap>
        {!before && (
          <SelectChip
            label="Swimmer"
            options={swimmers.map(({ id, name }) => ({ value: id, label: name }))}
            value={swimmerId}
            onChange={setSwimmerId}
          />
        )}
        <SelectChip<Round | 'any'> label="Round" options={ROUND_CHOICES} value={round} onChange={setRound} />
        {days.length > 1 && (
          <SelectChip
            label="Day"
            options={days.map((value) => ({ value, label: weekdayOf(value) }))}
            value={date ?? undefined}
            onChange={setDate}
          />
        )}
      </Row>
      <Labelled label="Stroke">
        <Row wrap>
          {strokes.map(([first]) => (
            <Chip
              key={first}
              label={strokeName(first)}
              selected={strokeOf(first) === stroke}
              onPress={() => {
                setStroke(strokeOf(first));
                setEvent(undefined);
              }}
            />
          ))}
        </Row>
      </Labelled>
      <Labelled label="Distance">
        <Row wrap>
          {strokes
            .find(([first]) => strokeOf(first) === stroke)
            ?.map((each) => (
              <Chip
                key={each}
                label={String(distanceOf(each))}
                spokenLabel={eventName(each)}
                selected={each === event}
                onPress={() => setEvent(each)}
              />
            ))}
        </Row>
      </Labelled>
      <Row gap="md">
        <TextField
          label="Event"
          grow
          keyboardType="numbers-and-punctuation"
          maxLength={5}
          value={number}
          onChangeText={setNumber}
        />
        <TextField
          label="Heat"
          grow
          inputMode="numeric"
          maxLength={3}
          value={heat}
          onChangeText={(text) => setHeat(digits(text))}
        />
        <TextField
          label="Lane"
          grow
          inputMode="numeric"
          maxLength={2}
          value={lane}
          onChangeText={(text) => setLane(digits(text))}
        />
      </Row>
      <Button
        label={before ? 'Save' : event ? `Add ${eventName(event)}` : 'Choose a distance'}
        disabled={!event || !swimmerId}
        onPress={save}
      />
      {before && (
        <Button
          kind="danger"
          label="Remove from the day"
          onPress={() => swimWrites.remove(before).then(onClose)}
        />
      )}
    </Sheet>
  );
}
