import { eventName, type Course } from '@swimtrack/core/event';
import { sexName, type EventSex } from '@swimtrack/core/sex';
import { SelectChip, type Choice } from '@/ui/chip';

interface ChipProps<Value> {
  value: Value | undefined;
  /** The values on offer. */
  among: readonly Value[];
  onChange: (value: Value) => void;
}

const POOLS: Record<Course, string> = { SCY: '25 yards', SCM: '25 meters', LCM: '50 meters' };

export function CourseChip<Value extends Course>({ among, ...props }: ChipProps<Value>) {
  const options = among.map((value) => ({ value, label: value, detail: POOLS[value] }));
  return <SelectChip label="Course" options={options} {...props} />;
}

export const eventChoices = (events: readonly string[]): Choice<string>[] =>
  events.map((value) => ({ value, label: eventName(value) }));

export function EventChip({ among, ...props }: ChipProps<string>) {
  return <SelectChip label="Event" options={eventChoices(among)} {...props} />;
}

/** `age` decides between girls and women. */
export function SexChip<Value extends EventSex>({
  among,
  age = null,
  ...props
}: ChipProps<Value> & { age?: number | null }) {
  const options = among.map((value) => ({ value, label: sexName(value, age) }));
  return <SelectChip label="Sex" options={options} {...props} />;
}
