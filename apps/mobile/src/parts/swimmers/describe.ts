import type { Swimmer } from '@swimtrack/api/swimmers';
import { ageRangeOn, formatAgeRange } from '@swimtrack/core/age';
import type { SwimmerProfile } from '@/resources/swimmers';
import { joinFacts } from '@/ui/wording';

export const ageOf = ({ birth }: SwimmerProfile, today: string): string | null =>
  birth && formatAgeRange(ageRangeOn(birth, today));

/** What tells two swimmers of one name apart in a search. */
export const searchFacts = ({ sex, birthYear, ageGroup, teamName, lsc }: Swimmer): string =>
  joinFacts(`${sex} ${birthYear ? `born ${birthYear}` : (ageGroup ?? '')}`.trim(), teamName, lsc);
