import { isOn } from '@swimtrack/core/meet-day/meet-day';
import { useState } from 'react';
import type { Program } from '@/resources/meet-program';
import { useToday } from '@/sync/today';
import { Button } from '@/ui/button';
import { LateSheet, StartSheet } from './timing-sheet';

/** The way to say when the next swim's session starts, or on the day how late it runs. */
export function TimingButton({ program: { meet, sessions, swims } }: { program: Program }) {
  const today = useToday();
  const [isOpen, setOpen] = useState(false);
  const ahead = swims.filter(({ isOver }) => !isOver);
  const next = ahead.find(({ session }) => session);
  if (!next?.session) return null;

  const isToday = ({ date }: { date: string | null }) => (date ? date === today : isOn(meet, today));
  const isRunning = next.minutes !== null && next.swim.eventNumber !== null && isToday(next);
  // The sessions of the swims to come are first, so that an event's number finds its prelim or final.
  const running = [...new Set([...ahead.flatMap(({ session }) => session ?? []), ...sessions])].filter(
    isToday,
  );
  const close = () => setOpen(false);
  return (
    <>
      <Button
        kind="quiet"
        label={
          isRunning ? 'Running late?' : next.minutes === null ? 'When does it start?' : 'Change the start'
        }
        onPress={() => setOpen(true)}
      />
      {isOpen &&
        (isRunning ? (
          <LateSheet sessions={running} onClose={close} />
        ) : (
          <StartSheet session={next.session} onClose={close} />
        ))}
    </>
  );
}
