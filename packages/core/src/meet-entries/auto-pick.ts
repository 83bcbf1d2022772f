import { compareEvents } from '../event.ts';
import { marginOf } from '../season-planning/finding.ts';
import { shareToDrop } from '../season-planning/reach.ts';
import type { Ladder, RaceTime } from '../standards/ladder.ts';
import { additionProblem, bonusSwims, type EntryRules, type Load } from './limits.ts';
import { lacksCut, type Offer } from './offers.ts';
import { areBackToBack, isAway, type AwayDays, type HostEvent } from './schedule.ts';

export type Favour = 'strongest' | 'nearest';

export interface Candidate {
  offers: readonly Offer[];
  entered: readonly string[];
  away: AwayDays;
  /** The relays in which they have a leg. */
  relays: readonly (HostEvent | null)[];
  /** A time of theirs against the motivational standards, which compare events that have no cut. */
  ladderOf?: (time: RaceTime) => Ladder | null;
}

/** Lower is better. */
function scoreOf(offer: Offer, favour: Favour, { ladderOf }: Candidate): number {
  const { verdict, swim } = offer;
  if (verdict && (favour === 'strongest' || lacksCut(offer))) return marginOf(verdict);
  const ladder = swim && ladderOf?.(swim);
  const cutCs = (favour === 'strongest' ? ladder?.rungs.at(-1) : ladder?.next)?.timeCs;
  return swim && cutCs ? shareToDrop(swim.timeCs, cutCs) : Infinity;
}

/** Events with the cut come first, and among them a time that can be proved. */
function tierOf(offer: Offer, favour: Favour): number {
  const { verdict } = offer;
  if (lacksCut(offer)) return 3;
  if (favour === 'nearest') return 0;
  if (!verdict) return 2;
  return verdict.swim?.unofficial || verdict.status !== 'qualified' ? 1 : 0;
}

function bestFirst(candidate: Candidate, favour: Favour): Offer[] {
  return candidate.offers
    .filter((offer) => !offer.isTooFast && !isAway(candidate.away, offer.host))
    .map((offer) => ({ offer, tier: tierOf(offer, favour), score: scoreOf(offer, favour, candidate) }))
    .sort((a, b) => a.tier - b.tier || a.score - b.score || 0)
    .map(({ offer }) => offer);
}

/**
 * A swimmer's events with their free places filled. Those already entered stay, unless a rule forbids them. It
 * adds only events in which the swimmer has a time, and takes one next to another swim only if no other is left.
 */
export function pickEvents(rules: EntryRules, candidate: Candidate, favour: Favour): string[] {
  const ranked = bestFirst(candidate, favour);
  const relays: Load['relay'] = candidate.relays;
  let entered: Offer[] = [];

  function take(offers: Offer[], under: EntryRules) {
    for (const offer of offers) {
      if (!entered.includes(offer) && !additionProblem(under, { name: '', entered, relays }, offer))
        entered.push(offer);
    }
  }
  const isRested = ({ host }: Offer) =>
    ![...entered.map((each) => each.host), ...candidate.relays].some((other) => areBackToBack(host, other));
  function fill(offers: Offer[]) {
    for (const offer of offers) if (isRested(offer)) take([offer], rules);
    take(offers, rules);
  }

  const addable = ranked.filter(
    ({ swim, isAgeSure, verdict }) => swim && isAgeSure && verdict?.status !== 'cannot-tell',
  );
  const earned = addable.filter((offer) => !lacksCut(offer));
  // The coach's own bonus swims wait for the entries that earn them.
  take(
    ranked.filter(({ event }) => candidate.entered.includes(event)),
    { ...rules, bonus: null },
  );
  fill(earned);
  if (rules.bonus) {
    const covered = bonusSwims(rules.bonus, entered);
    entered = entered.filter((offer) => !lacksCut(offer) || covered.includes(offer));
    fill(earned);
    fill(addable.filter(lacksCut));
  }
  return entered.map(({ event }) => event).sort(compareEvents);
}
