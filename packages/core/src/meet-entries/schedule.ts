import dayjs from 'dayjs';
import { bandIncludes, type AgeBand } from '../age-group.ts';
import { addDays } from '../calendar.ts';
import { isRelay } from '../event.ts';
import type { RelayRace } from '../relays/relay.ts';
import type { Sex } from '../sex.ts';
import type { EventFile, MeetEvent } from './event-file.ts';

/** An event that is a swimming race. */
export type HostEvent = MeetEvent & { event: string };

/** The days on which a swimmer is away, 1 being the meet's first. Null stands for the whole meet. */
export type AwayDays = readonly (number | null)[];

export const isAway = (away: AwayDays, host: Pick<MeetEvent, 'day'> | null | undefined): boolean =>
  away.includes(null) || away.includes(host?.day ?? null);

/** The days that have events. None where the file does not say. */
export const meetDays = (file: EventFile | null): number[] =>
  [...new Set(file?.events.flatMap(({ day }) => day ?? []))].sort((a, b) => a - b);

export const dateOfDay = (firstDay: string, day: number): string => addDays(firstDay, day - 1);

/** "Sat 22". */
export const dayName = (firstDay: string | null, day: number): string =>
  firstDay ? dayjs(dateOfDay(firstDay, day)).format('ddd D') : `Day ${day}`;

const racesOf = (file: EventFile | null) =>
  (file?.events ?? []).filter((each): each is HostEvent => each.event !== null);

export const relayEvents = (file: EventFile | null): HostEvent[] =>
  racesOf(file).filter(({ event }) => isRelay(event));

export const hostRelayOf = (file: EventFile | null, race: RelayRace): HostEvent | undefined =>
  relayEvents(file).find(
    ({ event, sex, ageMin, ageMax }) =>
      event === race.event && sex === race.sex && ageMin === race.ageMin && ageMax === race.ageMax,
  );

const widthOf = ({ ageMin, ageMax }: AgeBand) => (ageMax ?? 200) - (ageMin ?? 0);

/** One of a swimmer's events, and the others of its stroke and distance that they could swim in its place. */
export interface EventChoice {
  host: HostEvent;
  others: HostEvent[];
}

/**
 * The individual events for a sex and age, in the order swum. Of two with one stroke and distance, such as an
 * 11-12 and an open 100 Free, it takes the one whose number is `chosen`, or else the narrower age group's.
 */
export function individualEventsFor(
  file: EventFile,
  sex: Sex,
  age: number | null,
  chosen: readonly string[],
): EventChoice[] {
  const fitting = racesOf(file).filter(
    (host) =>
      !isRelay(host.event) &&
      (host.sex === sex || host.sex === 'X') &&
      (age === null ? host.ageMin === null && host.ageMax === null : bandIncludes(host, age)),
  );
  const isChosen = ({ number }: HostEvent) => Number(chosen.includes(number));
  const preferred = [...fitting].sort((a, b) => isChosen(b) - isChosen(a) || widthOf(a) - widthOf(b));
  return fitting.flatMap((host) => {
    const [first, ...rest] = preferred.filter(({ event }) => event === host.event);
    return first === host ? { host, others: rest.filter(({ number }) => number !== host.number) } : [];
  });
}

/** Girls' and boys' events alternate, so one event in between is no rest. */
export const areBackToBack = (a: MeetEvent | null, b: MeetEvent | null): boolean =>
  a !== null &&
  b !== null &&
  a.order !== null &&
  b.order !== null &&
  a.session === b.session &&
  Math.abs(a.order - b.order) <= 2;
