import { bandName } from '../age-group.ts';
import { formatAgeRange } from '../age.ts';
import { compareEvents, pairedEvent } from '../event.ts';
import { hostRelayOf, isAway, type AwayDays } from '../meet-entries/schedule.ts';
import type { EventFile } from '../meet-entries/event-file.ts';
import { LEGS, legEvents, type RelayRace } from '../relays/relay.ts';
import type { Competitor, CutSwim } from '../standards/competitor.ts';
import { isInWindow } from '../standards/window.ts';
import { bestSwim } from '../swim.ts';
import { eventAtMeet } from './meet-cuts.ts';
import { courseOf, type TargetMeet } from './meet.ts';
import { ageAtMeet } from './verdict.ts';

/** Individual events per swimmer. */
export const EVENT_LIMIT = { usual: 6, most: 18 };

/** Stored entries as the meet's course names them: a 500 Free is the 400 once the meet is in metres. */
export const enteredEvents = (meet: TargetMeet, events: readonly string[]): string[] =>
  [...new Set(events.map((event) => eventAtMeet(meet, event)))].sort(compareEvents);

const isSameEvent = (a: string, b: string) => pairedEvent(a, 'SCY') === pairedEvent(b, 'SCY');

/** Only adding is refused, so that a swimmer who is over a lowered limit can be brought back under it. */
export const fitsLimit = (events: readonly string[], before: readonly string[], limit: number): boolean =>
  events.length <= limit || events.every((event) => before.some((held) => isSameEvent(held, event)));

/** The swims that may make up a relay's entry time. */
export const swimsInWindow = <S extends CutSwim>({ window }: TargetMeet, swims: readonly S[]): S[] =>
  swims.filter(({ date }) => isInWindow(date, window));

export interface RelayMember<S extends CutSwim = CutSwim> extends Competitor<S> {
  id: string;
  name: string;
  /** Null when the club is not known, as for a swimmer who was typed in. */
  teamId: string | null;
  away?: AwayDays;
}

function relayProblems(
  meet: TargetMeet,
  file: EventFile | null,
  race: RelayRace,
  swimmers: readonly RelayMember[],
): string[] {
  const host = hostRelayOf(file, race);
  if (file && !host) return ['the meet has no such event'];
  const problems = swimmers.flatMap((swimmer) => {
    if (isAway(swimmer.away ?? [], host)) return `${swimmer.name} is away`;
    const age = ageAtMeet(meet, swimmer);
    if (race.sex !== 'X' && swimmer.sex !== race.sex) return `${swimmer.name} is not of this relay's sex`;
    const isWrongAge = age && (age.min > (race.ageMax ?? Infinity) || age.max < (race.ageMin ?? 0));
    return isWrongAge ? `${swimmer.name} is ${formatAgeRange(age)} at the meet, not ${bandName(race)}` : [];
  });
  if (new Set(swimmers.flatMap(({ teamId }) => teamId ?? [])).size > 1)
    problems.push('its swimmers are of different clubs');
  // Two saved swimmers can turn out to be one, by a link or a merge.
  const twice = swimmers.find(({ id }, leg) => swimmers.slice(0, leg).some((earlier) => earlier.id === id));
  if (twice) problems.push(`${twice.name} is on two legs`);
  if (swimmers.length < LEGS) problems.push(`it has ${swimmers.length} of its ${LEGS} swimmers`);
  else if (race.sex === 'X' && swimmers.filter(({ sex }) => sex === 'F').length !== LEGS / 2) {
    problems.push('a mixed relay needs two of each sex');
  }
  return problems;
}

/** Whether a relay may be entered, and its time: the sum of each leg's best inside the window. */
export function relayEntryOf<S extends CutSwim>(
  meet: TargetMeet,
  race: RelayRace,
  legs: readonly (RelayMember<S> | undefined)[],
  file: EventFile | null = null,
) {
  const swimmers = legs.flatMap((leg) => leg ?? []);
  const swims = legEvents(race.event).map((event, leg) =>
    bestSwim(swimsInWindow(meet, legs[leg]?.swims ?? []), event, courseOf(meet)),
  );
  return {
    /** Any of these makes the relay illegal. */
    problems: relayProblems(meet, file, race, swimmers),
    swims,
    timeCs: swims.every(Boolean) ? swims.reduce((sum, swim) => sum + (swim?.timeCs ?? 0), 0) : null,
  };
}
