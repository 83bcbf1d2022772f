import { toTypedDate } from '@swimtrack/core/calendar';
import { useToday } from '@/sync/today';
import { Button } from '@/ui/button';
import { DateField, type FieldProps } from '@/ui/field';

/** Today is offered and never assumed, since an old best dated today would count in a qualifying window. */
export function SwimDateField(props: FieldProps) {
  const today = toTypedDate(useToday());
  return (
    <DateField
      {...props}
      trailing={<Button kind="quiet" label="Today" onPress={() => props.onChangeText?.(today)} />}
    />
  );
}
