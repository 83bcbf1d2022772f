import { bandName } from '@swimtrack/core/age-group';
import { eventName, individualEvents, type Course } from '@swimtrack/core/event';
import { POWER_AGES, scoredAge } from '@swimtrack/core/points/row';
import { SEXES, sexName, type Sex } from '@swimtrack/core/sex';
import { SelectChip } from '@/ui/chip';

interface ChipProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function EventChip({ course, ...props }: ChipProps<string> & { course: Course }) {
  const options = individualEvents(course).map((value) => ({ value, label: eventName(value) }));
  return <SelectChip label="Event" options={options} {...props} />;
}

export function SexChip({ age = null, ...props }: ChipProps<Sex> & { age?: number | null }) {
  const options = SEXES.map((value) => ({ value, label: sexName(value, age) }));
  return <SelectChip label="Sex" options={options} {...props} />;
}

const { min, max } = POWER_AGES;
const AGES = Array.from({ length: max - min + 1 }, (_, index) => min + index).map((age) => ({
  value: age,
  label: age === min ? bandName({ ageMin: null, ageMax: min }) : `Age ${age}`,
}));

export function AgeChip({ value, onChange }: ChipProps<number>) {
  return <SelectChip label="Age" options={AGES} value={scoredAge(value)} onChange={onChange} />;
}
