import { countOf } from '../numbers.ts';
import { isMet } from '../season-planning/verdict.ts';
import type { EntryLimits, EventFile, MeetEvent } from './event-file.ts';
import { lacksCut, type Offer } from './offers.ts';
import { isAway, type AwayDays } from './schedule.ts';

/** Events without the cut that a qualifier may add: `perCut` for each event entered with it, and `most` in all. */
export interface BonusRule {
  perCut: number;
  most: number;
  needsBonusTime: boolean;
}

/** How much one swimmer may swim. */
export interface Limits extends Pick<EventFile, 'limits' | 'sessions'> {
  /** Individual events. An event file does not hold it. */
  dayLimit?: number | null;
}

/** What a coach has set up for a meet's entries. */
export interface MeetSetup {
  eventFile: EventFile | null;
  dayLimit: number | null;
  bonus: BonusRule | null;
}

export interface EntryRules extends MeetSetup, Limits {
  dayLimit: number | null;
  limits: EntryLimits & { individual: number };
}

const NO_LIMITS: EntryLimits = { total: null, individual: null, relay: null };

/** Every meet has an `eventLimit`, which stands in place of its file's. */
export function entryRules(setup: MeetSetup | undefined, eventLimit: number): EntryRules {
  const { eventFile = null, dayLimit = null, bonus = null } = setup ?? {};
  return {
    eventFile,
    dayLimit,
    bonus,
    limits: { ...NO_LIMITS, ...eventFile?.limits, individual: eventLimit },
    sessions: eventFile?.sessions ?? [],
  };
}

/** When an event is swum, where that is known. */
type Slot = Pick<MeetEvent, 'session' | 'day'> | null | undefined;

/** One swimmer's entries. */
export interface Load {
  individual: readonly Slot[];
  relay: readonly Slot[];
}

export interface Excess {
  kind: keyof EntryLimits;
  count: number;
  limit: number;
  /** " on day 2", " in session 3", or nothing for the whole meet. */
  where: string;
}

export const LIMIT_NOUNS = { individual: 'individual event', relay: 'relay', total: 'event' };

/** The limits that apply to an event: the meet's, its day's and its session's. */
function scopesOf({ limits, sessions, dayLimit = null }: Limits, slot: Slot) {
  const session = sessions.find(({ number }) => number === slot?.session);
  const scopes = [{ where: '', limits, holds: (_: Slot) => true }];
  if (slot?.day) {
    const ofDay = { ...NO_LIMITS, individual: dayLimit };
    scopes.push({ where: ` on day ${slot.day}`, limits: ofDay, holds: (other) => other?.day === slot.day });
  }
  if (session) {
    const { number, limits: ofSession } = session;
    scopes.push({
      where: ` in session ${number}`,
      limits: ofSession,
      holds: (other) => other?.session === number,
    });
  }
  return scopes;
}

function excessAround(rules: Limits, load: Load, slot: Slot): Excess[] {
  return scopesOf(rules, slot).flatMap(({ where, limits, holds }) => {
    const [individual, relay] = [load.individual.filter(holds).length, load.relay.filter(holds).length];
    const counts = { individual, relay, total: individual + relay };
    return (['individual', 'relay', 'total'] as const).flatMap((kind) => {
      const limit = limits[kind];
      return limit !== null && counts[kind] > limit ? { kind, count: counts[kind], limit, where } : [];
    });
  });
}

/** The limits that a swimmer is over: the first of the meet's, and of each day's and session's. */
export function excessesOf(rules: Limits, load: Load): Excess[] {
  const all = [...load.individual, ...load.relay].flatMap((slot) => excessAround(rules, load, slot));
  return all.filter((excess) => all.find(({ where }) => where === excess.where) === excess);
}

/** The limit that one more entry would break, such as "3 individual events in session 2", or null. */
export function limitInTheWay(rules: Limits, load: Load, kind: keyof Load, slot: Slot): string | null {
  const after = { ...load, [kind]: [...load[kind], slot] };
  const excess = excessAround(rules, after, slot).find((each) => each.kind === kind || each.kind === 'total');
  return excess ? countOf(excess.limit, LIMIT_NOUNS[excess.kind]) + excess.where : null;
}

const bonusAllowance = (bonus: BonusRule, entered: readonly Offer[]): number =>
  Math.min(bonus.most, bonus.perCut * entered.filter(({ verdict }) => verdict && isMet(verdict)).length);

const canBeBonus = (bonus: BonusRule, offer: Offer): boolean =>
  lacksCut(offer) && !offer.isTooFast && (!bonus.needsBonusTime || offer.verdict?.status === 'bonus');

/** Of a swimmer's entries without the cut, those that the bonus rule covers. */
export function bonusSwims<O extends Offer>(
  bonus: BonusRule | null,
  entered: readonly O[],
  away: AwayDays = [],
): O[] {
  if (!bonus) return [];
  const swum = entered.filter(({ host }) => !isAway(away, host));
  return swum.filter((offer) => canBeBonus(bonus, offer)).slice(0, bonusAllowance(bonus, swum));
}

/** Why a swimmer cannot add an event to those entered, or null. With no bonus rule, the coach is the judge of a missing cut. */
export function additionProblem(
  rules: EntryRules,
  { name, entered, relays }: { name: string; entered: readonly Offer[]; relays: Load['relay'] },
  offer: Offer,
): string | null {
  const load = { individual: entered.map(({ host }) => host), relay: relays };
  const limit = limitInTheWay(rules, load, 'individual', offer.host);
  if (limit) return `${name} has the limit of ${limit}. Take one out first.`;
  const { bonus } = rules;
  if (!bonus || !lacksCut(offer)) return null;
  if (!canBeBonus(bonus, offer)) return `${name} has neither the cut nor the bonus time.`;
  const allowance = bonusAllowance(bonus, entered);
  if (bonusSwims(bonus, entered).length < allowance) return null;
  return allowance === 0
    ? `${name} does not have the cut, and has not earned a bonus swim.`
    : `${name} does not have the cut, and already has ${countOf(allowance, 'bonus swim')}.`;
}
