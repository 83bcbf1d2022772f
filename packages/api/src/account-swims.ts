import { birthWindow, certainAge, type BirthWindow } from '@swimtrack/core/age';
import { compareDates } from '@swimtrack/core/calendar';
import { matchOwnSwims } from '@swimtrack/core/own-times/same-swim';
import type { OwnTime } from './own-times.ts';
import type { SavedSwimmer } from './saved-swimmers.ts';
import type { Swim } from './swimmers.ts';

export type AccountSwim = Swim & {
  /** Typed by this account, whose id it carries. It has no points until the app scores it. */
  unofficial: boolean;
};

export interface AccountSwims {
  /** Newest first. */
  swims: AccountSwim[];
  birthWindow: BirthWindow | null;
}

/** Stands for the meet of a time that was typed without one. */
export const NO_MEET_NAME = 'Typed times';

const asSwim = ({ meetName, separateFrom: _, ...time }: OwnTime, born: BirthWindow | null): AccountSwim => ({
  ...time,
  meetId: `typed:${time.date}:${meetName ?? ''}`,
  meetName: meetName ?? NO_MEET_NAME,
  meetStartDate: time.date,
  altitudeFeet: null,
  teamId: null,
  dq: false,
  round: null,
  leadOff: false,
  age: certainAge(born, time.date),
  place: null,
  splits: null,
  powerPoints: null,
  finaPoints: null,
  unofficial: true,
});

/** A swimmer as one account sees them, the same in the app and on the server: official and typed together. */
export function accountSwims(
  swimmer: Pick<SavedSwimmer, 'birthYear'> &
    Partial<Pick<SavedSwimmer, 'enteredBirthday' | 'rosterBirthday'>>,
  official: readonly Swim[],
  typed: readonly OwnTime[],
): AccountSwims {
  const meetAges = new Map(official.map(({ meetStartDate, age }) => [meetStartDate, age]));
  const born = birthWindow({
    birthDate: swimmer.enteredBirthday ?? swimmer.rosterBirthday,
    birthYear: swimmer.birthYear,
    sightings: [...meetAges].flatMap(([date, age]) => (age === null ? [] : { date, age })),
  });
  const swims = [
    ...official.map((swim) => ({
      ...swim,
      age: swim.age ?? certainAge(born, swim.meetStartDate),
      unofficial: false,
    })),
    ...matchOwnSwims(typed, official).counted.map((time) => asSwim(time, born)),
  ];
  return { swims: swims.sort((a, b) => compareDates(b.date, a.date)), birthWindow: born };
}
