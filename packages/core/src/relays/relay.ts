import { bandIncludes, type AgeBand } from '../age-group.ts';
import { distanceOf, strokeOf } from '../event.ts';
import type { EventSex, Sex } from '../sex.ts';

export const RELAY_STROKES = ['MED-R', 'FR-R'] as const;
export const RELAY_DISTANCES = { 'MED-R': [200, 400], 'FR-R': [200, 400, 800] };
export const RELAY_LETTERS = ['A', 'B', 'C'] as const;
export const LEGS = 4;

export interface RelaySwimmer {
  id: string;
  sex: Sex;
  /** Null fits every age group. */
  age: number | null;
  /** By individual event, in the relay's course. */
  times: Partial<Record<string, number>>;
}

export interface RelayRace extends AgeBand {
  /** Such as "200 MED-R". */
  event: string;
  sex: EventSex;
}

/** Relays and legs count from 0. */
export interface RelayLock {
  swimmerId: string;
  relay: number;
  leg: number;
}

export interface RelayLeg<S extends RelaySwimmer = RelaySwimmer> {
  swimmer: S;
  event: string;
  timeCs: number;
  locked: boolean;
}

export interface Relay<S extends RelaySwimmer = RelaySwimmer> {
  legs: RelayLeg<S>[];
  totalCs: number;
}

/** The individual event of each leg, in swimming order. */
export function legEvents(event: string): string[] {
  const strokes = strokeOf(event) === 'MED-R' ? ['BK', 'BR', 'FL', 'FR'] : ['FR', 'FR', 'FR', 'FR'];
  return strokes.map((stroke) => `${distanceOf(event) / LEGS} ${stroke}`);
}

export const fitsRelay = ({ sex, age }: Pick<RelaySwimmer, 'sex' | 'age'>, race: RelayRace): boolean =>
  (race.sex === 'X' || race.sex === sex) && (age === null || bandIncludes(race, age));

/** A swimmer holds one leg and a leg one swimmer, so the new lock displaces any that it contradicts. */
export const withLock = (locks: readonly RelayLock[], lock: RelayLock): RelayLock[] => [
  ...locks.filter(
    ({ swimmerId, relay, leg }) => swimmerId !== lock.swimmerId && (relay !== lock.relay || leg !== lock.leg),
  ),
  lock,
];

const ADULT_AGE = 19;

/** The age whose cuts a relay is held to. An open relay goes by the oldest swimmer available for it. */
export function relayAge({ ageMax }: RelayRace, available: readonly RelaySwimmer[]): number {
  const ages = available.map(({ age }) => age ?? ADULT_AGE);
  return ageMax ?? (ages.length > 0 ? Math.max(...ages) : ADULT_AGE);
}
