import type { AccountSwim } from '@swimtrack/api/account-swims';
import type { AgeRange } from '@swimtrack/core/age';
import { ageGroupOf, bandName } from '@swimtrack/core/age-group';
import { heatSheetKey, nameWords } from '@swimtrack/core/names';
import { marginOf } from '@swimtrack/core/season-planning/finding';
import type { TargetMeet } from '@swimtrack/core/season-planning/meet';
import { ageAtMeet, isMet, verdictsOf, type Verdict } from '@swimtrack/core/season-planning/verdict';
import { isNearMiss } from '@swimtrack/core/season-planning/suggestions';
import { remember } from '@swimtrack/core/standards/remember';
import { competitorOf } from '@/resources/standards';
import type { SwimmerProfile } from '@/resources/swimmers';

/** A swimmer as one meet sees them: a row of the grid. */
export interface Member {
  id: string;
  profile: SwimmerProfile;
  meet: TargetMeet;
  sortName: string;
  age: AgeRange | null;
  ageGroup: string | null;
  verdicts: ReadonlyMap<string, Verdict<AccountSwim>>;
  cuts: number;
  nearMisses: number;
}

/** Judged once for each meet and profile, so that sorting and entering judge nothing again. */
export const memberAt = remember((meet: TargetMeet) =>
  remember((profile: SwimmerProfile): Member => {
    const verdicts = verdictsOf(meet, competitorOf(profile));
    const words = nameWords(profile.swimmer.name);
    const age = ageAtMeet(meet, profile);
    return {
      id: profile.swimmer.id,
      profile,
      meet,
      sortName: heatSheetKey(words),
      age,
      ageGroup: age && bandName(ageGroupOf(age.min)),
      verdicts: new Map(verdicts.map((verdict) => [verdict.event, verdict])),
      cuts: verdicts.filter(isMet).length,
      nearMisses: verdicts.filter(isNearMiss).length,
    };
  }),
);

export const ORDERS = [
  { value: 'cuts', label: 'Most cuts' },
  { value: 'name', label: 'Name' },
  { value: 'age', label: 'Age' },
];

/** By one of `ORDERS`, or by an event: furthest under the cut first, then the nearest misses. */
export function sortMembers(members: readonly Member[], order: string): Member[] {
  const rankOf = ({ age, cuts, nearMisses, verdicts }: Member) => {
    if (order === 'age') return age?.min ?? Infinity;
    if (order === 'cuts') return -(cuts * 100 + nearMisses);
    const verdict = verdicts.get(order);
    return verdict && verdict.status !== 'too-fast' ? marginOf(verdict) : Infinity;
  };
  return [...members].sort((a, b) => rankOf(a) - rankOf(b) || (a.sortName < b.sortName ? -1 : 1));
}
