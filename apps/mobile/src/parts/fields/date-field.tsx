import { formatDate, toTypedDate } from '@swimtrack/core/calendar';
import { readTypedDate, type MissingYear } from '@swimtrack/core/written-date';
import { useToday } from '@/sync/today';
import { Button } from '@/ui/button';
import { TextField, type FieldProps } from '@/ui/field';

interface DateFieldProps extends FieldProps {
  missingYear: MissingYear;
}

/** Holds text that `readTypedDate` reads, and spells out a date that was typed short. */
export function DateField({ missingYear, value = '', hint, ...props }: DateFieldProps) {
  const date = readTypedDate(value, useToday(), missingYear);
  return (
    <TextField
      keyboardType="numbers-and-punctuation"
      placeholder="M/D/YYYY"
      {...props}
      value={value}
      hint={date && toTypedDate(date) !== value.trim() ? `Reads as ${formatDate(date)}` : hint}
    />
  );
}

/** Today is offered and never assumed, since an old best dated today would count in a qualifying window. */
export function SwimDateField(props: FieldProps) {
  const today = toTypedDate(useToday());
  return (
    <DateField
      {...props}
      missingYear="latest"
      trailing={<Button kind="quiet" label="Today" onPress={() => props.onChangeText?.(today)} />}
    />
  );
}
