import type { AgeBand } from '../age-group.ts';
import type { Course } from '../event.ts';
import type { EventSex, Sex } from '../sex.ts';
import type { Name } from '../written-name.ts';

/** The ages are the event's. */
export interface EnteredRace extends AgeBand {
  event: string;
  /** The host's, such as "12A". Null where the meet's events are not known. */
  number: string | null;
  /** The day of the race. */
  date?: string | null;
  /** Null enters with no time. `date` is the day of the swim. */
  seed: { timeCs: number; course: Course; date?: string } | null;
}

export interface EnteredSwimmer extends Name {
  sex: Sex;
  birthDate: string | null;
  /** On the meet's age-up date. */
  age: number | null;
  memberId: string | null;
  /** Empty for a swimmer who is only in relays. A bonus swim needs no cut. */
  races: (EnteredRace & { isMixed?: boolean; isBonus?: boolean })[];
}

export interface EnteredRelay extends EnteredRace {
  letter: string;
  sex: EventSex;
  /** Null for a leg that is not yet decided. */
  legs: (EnteredSwimmer | null)[];
}

/** One team's entries for one meet. */
export interface Entries {
  writtenOn: string;
  /** Whom the host calls about the file. */
  contact: { name: string | null; phone: string | null };
  meet: {
    name: string;
    firstDay: string;
    course: Course;
    lastDay?: string | null;
    city?: string | null;
    state?: string | null;
    altitudeFeet?: number | null;
  };
  team: { name: string; code: string | null; lsc: string | null };
  swimmers: EnteredSwimmer[];
  relays: EnteredRelay[];
}

export const fullName = ({ givenName, familyName }: Name): string => `${givenName} ${familyName}`.trim();

/** What a host's program knows a swimmer by. */
export const swimmerKey = (swimmer: EnteredSwimmer): string =>
  [swimmer.familyName, swimmer.givenName, swimmer.middleInitial, swimmer.birthDate, swimmer.memberId].join(
    '\n',
  );

/** Everyone in the file, once each, with those who are only in relays last. */
export function everyoneIn({ swimmers, relays }: Entries): EnteredSwimmer[] {
  const listed = new Set(swimmers.map(swimmerKey));
  const others = new Map<string, EnteredSwimmer>();
  for (const leg of relays.flatMap(({ legs }) => legs)) {
    if (leg && !listed.has(swimmerKey(leg))) others.set(swimmerKey(leg), { ...leg, races: [] });
  }
  return [...swimmers, ...others.values()];
}
