import type { StoredSession } from '@swimtrack/api/meet-days';
import { eventName } from '@swimtrack/core/event';
import { clockAt, formatClock, minutesOf, readTypedClock } from '@swimtrack/core/meet-day/clock';
import { heatTimes } from '@swimtrack/core/meet-day/heat-times';
import { useState } from 'react';
import { sessionWrites } from '@/resources/meet-days';
import { Button } from '@/ui/button';
import { TextField } from '@/ui/field';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

interface TimingProps {
  session: StoredSession;
  onClose: () => void;
}

/** Asks when a session starts, from which its heats' times follow. */
export function StartSheet({ session, onClose }: TimingProps) {
  const [text, setText] = useState('');
  const [isTried, setTried] = useState(false);
  const startsAt = readTypedClock(text);
  async function save() {
    setTried(true);
    if (!startsAt) return;
    await sessionWrites.edit(session, { startsAt, inWater: null });
    onClose();
  }
  return (
    <Sheet title="When does it start?" onClose={onClose}>
      <Text tone="muted">{`${session.title}. The rest is worked out from the seed times.`}</Text>
      <TextField
        label="First heat, not warm-up"
        placeholder="8:30"
        keyboardType="numbers-and-punctuation"
        autoFocus
        maxLength={10}
        value={text}
        onChangeText={setText}
        onSubmitEditing={save}
        hint={startsAt ? `Reads as ${formatClock(minutesOf(startsAt))}` : undefined}
        error={isTried && !startsAt ? 'Type a time such as 8:30 or 5 pm' : undefined}
      />
      <Button label="Set the start" onPress={save} />
    </Sheet>
  );
}

/** Takes the heat that is in the water now, and moves the rest of its session. */
export function LateSheet({ sessions, onClose }: { sessions: StoredSession[]; onClose: () => void }) {
  const [typed, setTyped] = useState({ event: '', heat: '' });
  const [isTried, setTried] = useState(false);
  const number = typed.event.trim().toUpperCase();
  const heat = Number(typed.heat.trim() || NaN);
  const session = sessions.find(({ events }) => events.some((each) => each.number === number));
  const heats = session ? heatTimes(session, sessions).filter(({ event }) => event.number === number) : [];
  const found = typed.heat.trim() ? heats.find((each) => each.heat === heat) : heats[0];
  const moved = sessions.filter(({ inWater }) => inWater);

  async function save() {
    setTried(true);
    if (!session || !found) return;
    await sessionWrites.edit(session, {
      inWater: { eventNumber: number, heat: found.heat, at: clockAt(new Date()) },
    });
    onClose();
  }
  async function undo() {
    for (const each of moved) await sessionWrites.edit(each, { inWater: null });
    onClose();
  }

  const problem = !session
    ? 'Type the number of an event in this session'
    : `Event ${number} has heats ${heats[0]?.heat} to ${heats.at(-1)?.heat}`;
  return (
    <Sheet title="What is in the water now?" onClose={onClose}>
      <Row gap="md">
        <TextField
          label="Event"
          grow
          autoFocus
          keyboardType="numbers-and-punctuation"
          maxLength={5}
          value={typed.event}
          onChangeText={(event) => setTyped({ ...typed, event })}
        />
        <TextField
          label="Heat"
          grow
          inputMode="numeric"
          maxLength={3}
          value={typed.heat}
          onChangeText={(text) => setTyped({ ...typed, heat: text })}
          onSubmitEditing={save}
        />
      </Row>
      {isTried && !found ? (
        <Text tone="danger" role="alert">
          {problem}
        </Text>
      ) : (
        <Text tone="muted">
          {found
            ? `${eventName(found.event.event)}, heat ${found.heat}`
            : 'Read them off the scoreboard. It works for a meet that is ahead, too.'}
        </Text>
      )}
      <Button label="Move the times" onPress={save} />
      {moved.length > 0 && <Button kind="quiet" label="Go back to the planned times" onPress={undo} />}
    </Sheet>
  );
}
