import { birthWindow, certainAge, type BirthWindow } from '@swimtrack/core/age';
import { compareDates } from '@swimtrack/core/calendar';
import { slugOf } from '@swimtrack/core/names';
import { countedKeptSwims } from '@swimtrack/core/own-times/kept-swims';
import { matchOwnSwims } from '@swimtrack/core/own-times/same-swim';
import type { KeptSwim } from './kept-swims.ts';
import type { OwnTime } from './own-times.ts';
import type { SavedSwimmer } from './saved-swimmers.ts';
import type { Swim } from './swimmers.ts';

export type AccountSwim = Swim & {
  /** Typed or kept in this space, under the id that it has there. It has no points until the app scores it. */
  unofficial: boolean;
  /** Where it was kept from a results file. */
  file?: { id: string; name: string };
  /** The meet's last day, where a file does not give the day of the swim. */
  lastDate?: string | null;
};

export interface AccountSwims {
  /** Newest first. */
  swims: AccountSwim[];
  birthWindow: BirthWindow | null;
}

/** Stands for the meet of a time that was typed without one. */
export const NO_MEET_NAME = 'Typed times';

export const isTyped = ({ unofficial, file }: AccountSwim): boolean => unofficial && !file;

const UNOFFICIAL = { teamId: null, powerPoints: null, finaPoints: null, unofficial: true };

function typedAsSwim({ separateFrom: _, ...time }: OwnTime, born: BirthWindow | null): AccountSwim {
  const { meetName, meetStartDate = time.date, round, dq = false, leadOff = false, place, splits } = time;
  return {
    ...time,
    ...UNOFFICIAL,
    meetId: `typed:${meetStartDate}:${meetName ?? ''}`,
    meetName: meetName ?? NO_MEET_NAME,
    meetStartDate,
    altitudeFeet: null,
    dq,
    leadOff,
    round: round ?? null,
    age: certainAge(born, meetStartDate),
    place: place ?? null,
    splits: splits ?? null,
  };
}

const keptAsSwim = (
  { fileId, fileName, ageDate, ...swim }: KeptSwim,
  born: BirthWindow | null,
): AccountSwim => ({
  ...swim,
  ...UNOFFICIAL,
  meetId: `file:${swim.meetStartDate}:${slugOf(swim.meetName)}`,
  age: (ageDate ? null : swim.age) ?? certainAge(born, swim.meetStartDate),
  file: { id: fileId, name: fileName },
});

/**
 * A swimmer as one space sees them, the same in the app and on the server. A typed time gives way to a results
 * file's swim, and both to the official one.
 */
export function accountSwims(
  swimmer: Pick<SavedSwimmer, 'birthYear'> &
    Partial<Pick<SavedSwimmer, 'enteredBirthday' | 'rosterBirthday' | 'seenAge'>>,
  official: readonly Swim[],
  typed: readonly OwnTime[],
  kept: readonly KeptSwim[] = [],
): AccountSwims {
  const fromFiles = countedKeptSwims(kept, official);
  const ages = new Map([
    ...(swimmer.seenAge ? [[swimmer.seenAge.date, swimmer.seenAge.age] as const] : []),
    ...fromFiles.flatMap(({ ageDate, meetStartDate, age }) =>
      age === null ? [] : [[ageDate ?? meetStartDate, age] as const],
    ),
    ...official.map(({ meetStartDate, age }) => [meetStartDate, age] as const),
  ]);
  const born = birthWindow({
    birthDate: swimmer.enteredBirthday ?? swimmer.rosterBirthday,
    birthYear: swimmer.birthYear,
    sightings: [...ages].flatMap(([date, age]) => (age === null ? [] : { date, age })),
  });
  const results = [
    ...official.map((swim) => ({
      ...swim,
      age: swim.age ?? certainAge(born, swim.meetStartDate),
      unofficial: false,
    })),
    ...fromFiles.map((swim) => keptAsSwim(swim, born)),
  ];
  const swims = [...results, ...matchOwnSwims(typed, results).counted.map((time) => typedAsSwim(time, born))];
  return { swims: swims.sort((a, b) => compareDates(b.date, a.date)), birthWindow: born };
}
