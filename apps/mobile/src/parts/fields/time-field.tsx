import type { Race } from '@swimtrack/core/event';
import { formatTime } from '@swimtrack/core/time';
import { isHalfTyped, readTypedTime } from '@swimtrack/core/typed-time';
import { useState } from 'react';
import { TextField, type FieldProps } from '@/ui/field';

interface TimeFieldProps extends FieldProps {
  /** Null where the time belongs to no event. */
  race: Race | null;
}

/** Holds text that `readTypedTime` reads. It shows how that was understood, or why it cannot be the time. */
export function TimeField({ race, value = '', hint, error, onFocus, onBlur, ...props }: TimeFieldProps) {
  const [hasLeft, setHasLeft] = useState(false);
  const { timeCs, problem } = readTypedTime(value, race);
  const isWaiting = value.trim() === '' || (!hasLeft && isHalfTyped(value, race));
  return (
    <TextField
      // This keypad has no colon.
      inputMode="decimal"
      placeholder="m.ss.hh"
      maxLength={12}
      {...props}
      value={value}
      hint={timeCs && formatTime(timeCs) !== value.trim() ? `Reads as ${formatTime(timeCs)}` : hint}
      error={error ?? (isWaiting ? undefined : problem)}
      onFocus={(event) => {
        setHasLeft(false);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setHasLeft(true);
        onBlur?.(event);
      }}
    />
  );
}
