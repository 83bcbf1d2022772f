import { AGE_GROUPS, bandName } from '@swimtrack/core/age-group';
import { countOf } from '@swimtrack/core/numbers';
import { EVENT_LIMIT } from '@swimtrack/core/season-planning/entries';
import { sexName, SEXES } from '@swimtrack/core/sex';
import { router } from 'expo-router';
import { Chip, plainChoices, SelectChip } from '@/ui/chip';
import type { Terms } from './data';
import { saveLimit } from '@/resources/entries';
import type { Member } from './members';

export const NO_FILTERS = { who: 'all', ageGroup: 'all' };
type Filters = typeof NO_FILTERS;

const WHO = [
  { value: 'all', label: 'Everyone' },
  ...SEXES.map((sex) => ({ value: sex, label: sexName(sex, 18) })),
  { value: 'qualifiers', label: 'Qualifiers' },
  { value: 'near', label: 'Near misses' },
];

const AGES = [{ value: 'all', label: 'All ages' }, ...plainChoices(AGE_GROUPS.map(bandName))];

const LIMITS = Array.from({ length: EVENT_LIMIT.most }, (_, index) => ({
  value: index + 1,
  label: countOf(index + 1, 'event'),
}));

export const passes = ({ who, ageGroup }: Filters, member: Member): boolean =>
  ['all', member.ageGroup].includes(ageGroup) &&
  [
    'all',
    member.profile.swimmer.sex,
    member.cuts > 0 && 'qualifiers',
    member.nearMisses > 0 && 'near',
  ].includes(who);

interface FilterChipsProps {
  filters: Filters;
  onChange: (filters: Filters) => void;
  terms: Terms;
}

export const FilterChips = ({ filters, onChange, terms }: FilterChipsProps) => (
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
    <SelectChip
      label="Limit per swimmer"
      short={`Limit ${terms.rules.limits.individual}`}
      value={terms.rules.limits.individual}
      options={LIMITS}
      onChange={(limit) => saveLimit(terms, limit)}
    />
    <Chip
      label="Rules"
      spokenLabel="Entry rules"
      onPress={() => router.push({ pathname: '/swimmers/entry-rules', params: { planId: terms.planId } })}
    />
  </>
);
