import type { AccountSwim } from '@swimtrack/api/account-swims';
import type { AgeRange } from '@swimtrack/core/age';
import { ageGroupOf, bandName } from '@swimtrack/core/age-group';
import type { Course } from '@swimtrack/core/event';
import { heatSheetKey, nameWords } from '@swimtrack/core/names';
import { marginOf } from '@swimtrack/core/season-planning/entries';
import { courseOf, type TargetMeet } from '@swimtrack/core/season-planning/meet';
import {
  ageAtMeet,
  isMet,
  qualifications,
  type Qualification,
} from '@swimtrack/core/season-planning/qualification';
import { isNearMiss } from '@swimtrack/core/season-planning/suggestions';
import { remember } from '@swimtrack/core/standards/remember';
import { competitorOf } from '@/resources/standards';
import type { SwimmerProfile } from '@/resources/swimmers';

export type Standing = Qualification<AccountSwim>;

/** A swimmer as one meet sees them: a row of the grid. */
export interface Member {
  id: string;
  profile: SwimmerProfile;
  /** The meet's own. */
  course: Course;
  sortName: string;
  age: AgeRange | null;
  ageGroup: string | null;
  standings: ReadonlyMap<string, Standing>;
  cuts: number;
  nearMisses: number;
}

/** Judged once for each meet and profile, so that sorting and entering judge nothing again. */
export const memberAt = remember((meet: TargetMeet) =>
  remember((profile: SwimmerProfile): Member => {
    const standings = qualifications(meet, competitorOf(profile));
    const words = nameWords(profile.swimmer.name);
    const age = ageAtMeet(meet, profile);
    return {
      id: profile.swimmer.id,
      profile,
      course: courseOf(meet),
      sortName: heatSheetKey(words),
      age,
      ageGroup: age && bandName(ageGroupOf(age.min)),
      standings: new Map(standings.map((standing) => [standing.event, standing])),
      cuts: standings.filter(isMet).length,
      nearMisses: standings.filter(isNearMiss).length,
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
  const rankOf = ({ age, cuts, nearMisses, standings }: Member) => {
    if (order === 'age') return age?.min ?? Infinity;
    if (order === 'cuts') return -(cuts * 100 + nearMisses);
    const standing = standings.get(order);
    return standing && standing.status !== 'too-fast' ? marginOf(standing) : Infinity;
  };
  return [...members].sort((a, b) => rankOf(a) - rankOf(b) || (a.sortName < b.sortName ? -1 : 1));
}
