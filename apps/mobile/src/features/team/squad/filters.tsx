import { AGE_GROUPS, bandName } from '@swimtrack/core/age-group';
import { sexName } from '@swimtrack/core/sex';
import { router } from 'expo-router';
import { TrainingGroupChip } from '@/parts/swimmers/training-group';
import { Chip, plainChoices, SelectChip } from '@/ui/chip';
import type { Entered } from './data';
import type { Member } from './members';
import { ownEntries } from './tally';

export const NO_FILTERS = { who: 'all', ageGroup: 'all' };
type Filters = typeof NO_FILTERS;

const WHO: {
  value: string;
  label: string;
  detail?: string;
  test: (member: Member, entered: Entered) => boolean;
}[] = [
  { value: 'all', label: 'Everyone', test: () => true },
  { value: 'F', label: sexName('F', 18), test: ({ profile }) => profile.swimmer.sex === 'F' },
  { value: 'M', label: sexName('M', 18), test: ({ profile }) => profile.swimmer.sex === 'M' },
  { value: 'qualifiers', label: 'Qualifiers', test: ({ cuts }) => cuts > 0 },
  { value: 'near', label: 'Near misses', test: ({ nearMisses }) => nearMisses > 0 },
  { value: 'in', label: 'Entered', test: (member, entered) => ownEntries(entered, member).isRacing },
  { value: 'out', label: 'Not entered', test: (member, entered) => !ownEntries(entered, member).isRacing },
  {
    value: 'check',
    label: 'To check',
    detail: 'Over a limit, away, too fast or without the cut',
    test: (member, entered) => ownEntries(entered, member).needsCheck,
  },
];

const AGES = [{ value: 'all', label: 'All ages' }, ...plainChoices(AGE_GROUPS.map(bandName))];

export function filtered(members: Member[], { who, ageGroup }: Filters, entered: Entered): Member[] {
  const choice = WHO.find(({ value }) => value === who);
  return members.filter(
    (member) => ['all', member.ageGroup].includes(ageGroup) && choice?.test(member, entered),
  );
}

interface FilterChipsProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
  planId: string;
}

export const FilterChips = ({ filters, onChange, planId }: FilterChipsProps) => (
  <>
    <SelectChip
      label="Show"
      value={filters.who}
      options={WHO}
      onChange={(who) => onChange({ ...filters, who })}
    />
    <SelectChip
      label="Age group"
      value={filters.ageGroup}
      options={AGES}
      onChange={(ageGroup) => onChange({ ...filters, ageGroup })}
    />
    <TrainingGroupChip />
    <Chip
      label="Rules"
      spokenLabel="Rules and limits"
      onPress={() => router.push({ pathname: '/swimmers/entry-rules', params: { planId } })}
    />
  </>
);
