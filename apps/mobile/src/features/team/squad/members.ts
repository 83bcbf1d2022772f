import type { AccountSwim } from '@swimtrack/api/account-swims';
import type { AgeRange } from '@swimtrack/core/age';
import { ageGroupOf, bandName } from '@swimtrack/core/age-group';
import type { EventFile } from '@swimtrack/core/meet-entries/event-file';
import { offersOf, type Offer } from '@swimtrack/core/meet-entries/offers';
import { heatSheetKey, nameWords } from '@swimtrack/core/names';
import { marginOf } from '@swimtrack/core/season-planning/finding';
import type { TargetMeet } from '@swimtrack/core/season-planning/meet';
import { ageAtMeet, isMet } from '@swimtrack/core/season-planning/verdict';
import { isNearMiss } from '@swimtrack/core/season-planning/suggestions';
import { remember } from '@swimtrack/core/standards/remember';
import { competitorOf } from '@/resources/standards';
import type { SwimmerProfile } from '@/resources/swimmers';
import type { Terms } from './data';

/** A swimmer as one meet sees them: a row of the grid. */
export interface Member {
  id: string;
  profile: SwimmerProfile;
  meet: TargetMeet;
  sortName: string;
  age: AgeRange | null;
  ageGroup: string | null;
  offers: ReadonlyMap<string, Offer<AccountSwim>>;
  cuts: number;
  nearMisses: number;
}

function memberOf(
  meet: TargetMeet,
  file: EventFile | null,
  profile: SwimmerProfile,
  chosen: readonly string[],
): Member {
  const offers = offersOf(meet, file, competitorOf(profile), chosen);
  const verdicts = offers.flatMap(({ verdict }) => verdict ?? []);
  const age = ageAtMeet(meet, profile);
  return {
    id: profile.swimmer.id,
    profile,
    meet,
    sortName: heatSheetKey(nameWords(profile.swimmer.name)),
    age,
    ageGroup: age && bandName(ageGroupOf(age.min)),
    offers: new Map(offers.map((offer) => [offer.event, offer])),
    cuts: verdicts.filter(isMet).length,
    nearMisses: verdicts.filter(isNearMiss).length,
  };
}

const judged = remember((meet: TargetMeet) =>
  remember(({ eventFile }: { eventFile: EventFile | null }) =>
    remember((profile: SwimmerProfile) =>
      remember((chosen: readonly string[]) => memberOf(meet, eventFile, profile, chosen)),
    ),
  ),
);

const NO_FILE = { eventFile: null };
const keyOf = remember((eventFile: EventFile) => ({ eventFile }));

/** Judged once for each meet and profile, so that sorting and entering judge nothing again. */
export const memberAt = (
  meet: TargetMeet,
  { rules: { eventFile }, chosenFor }: Terms,
  profile: SwimmerProfile,
): Member => judged(meet)(eventFile ? keyOf(eventFile) : NO_FILE)(profile)(chosenFor(profile.swimmer.id));

/** The offers of some events, in the order swum. */
export const offersIn = ({ offers }: Member, events: readonly string[]): Offer<AccountSwim>[] =>
  [...offers.values()].filter(({ event }) => events.includes(event));

export const loadOf = ({ relaysOf }: Terms, member: Member, events: readonly string[]) => ({
  individual: events.map((event) => member.offers.get(event)?.host),
  relay: relaysOf(member.id).map(({ host }) => host),
});

export const ORDERS = [
  { value: 'cuts', label: 'Most cuts' },
  { value: 'name', label: 'Name' },
  { value: 'age', label: 'Age' },
];

/** By one of `ORDERS`, or by an event: furthest under the cut first, then the nearest misses, or else the fastest. */
export function sortMembers(members: readonly Member[], order: string): Member[] {
  const rankOf = ({ age, cuts, nearMisses, offers }: Member) => {
    if (order === 'age') return age?.min ?? Infinity;
    if (order === 'cuts') return -(cuts * 100 + nearMisses);
    const offer = offers.get(order);
    if (!offer || offer.isTooFast) return Infinity;
    return offer.verdict ? marginOf(offer.verdict) : (offer.timeCs ?? Infinity);
  };
  return [...members].sort((a, b) => rankOf(a) - rankOf(b) || (a.sortName < b.sortName ? -1 : 1));
}
