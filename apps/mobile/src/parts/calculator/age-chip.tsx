import { bandName } from '@swimtrack/core/age-group';
import { POWER_AGES, scoredAge } from '@swimtrack/core/points/row';
import { SelectChip } from '@/ui/chip';

const { min, max } = POWER_AGES;
const AGES = Array.from({ length: max - min + 1 }, (_, index) => min + index).map((age) => ({
  value: age,
  label: age === min ? bandName({ ageMin: null, ageMax: min }) : `Age ${age}`,
}));

export function AgeChip({ value, onChange }: { value: number; onChange: (age: number) => void }) {
  return <SelectChip label="Age" options={AGES} value={scoredAge(value)} onChange={onChange} />;
}
