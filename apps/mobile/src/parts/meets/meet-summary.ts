import { formatAgeRange } from '@swimtrack/core/age';
import { daysBetween, formatDate } from '@swimtrack/core/calendar';
import { countOf } from '@swimtrack/core/numbers';
import type { TargetMeet } from '@swimtrack/core/season-planning/meet';
import { marginOf } from '@swimtrack/core/season-planning/finding';
import { doubtLine } from '@swimtrack/core/season-planning/reason';
import {
  ageAtMeet,
  doubtsOfAll,
  isMet,
  sharedDoubts,
  type Verdict,
} from '@swimtrack/core/season-planning/verdict';
import { isNearMiss } from '@swimtrack/core/season-planning/suggestions';
import type { SwimmerProfile } from '@/resources/swimmers';
import { joinFacts } from '@/ui/wording';

const countIn = (events: Verdict[], status: Verdict['status']) =>
  events.filter((event) => event.status === status).length;

/** The events that a meet's headline counts: those that are in, or else those whose time is met. */
export function eventsMade(events: Verdict[]): Verdict[] {
  const qualified = events.filter(({ status }) => status === 'qualified');
  return qualified.length > 0 ? qualified : events.filter(isMet);
}

/** "In for 3 events". */
export function meetVerdict(events: Verdict[]): string {
  const made = eventsMade(events);
  if (made[0])
    return `${made[0].status === 'qualified' ? 'In for' : 'Time met in'} ${countOf(made.length, 'event')}`;
  if (events.every(({ status }) => status === 'no-time')) return 'No times yet';
  return countIn(events, 'cannot-tell') > 0 ? 'Cannot tell yet' : 'Not in yet';
}

/** The doubts behind `meetVerdict`: those of the events that it counts, or else those that all events share. */
export function meetDoubts(events: Verdict[]): string {
  const made = eventsMade(events);
  return doubtLine({ doubts: made.length > 0 ? doubtsOfAll(made) : sharedDoubts(events) });
}

/** "2 close · 1 too old": the events that `meetVerdict` leaves out. */
export function meetTally(events: Verdict[]): string {
  const counted = (count: number, words: string) => count > 0 && `${count} ${words}`;
  return joinFacts(
    counted(events.filter(isNearMiss).length, 'close'),
    counted(events.filter(isMet).length - eventsMade(events).length, 'more if the window is open'),
    counted(countIn(events, 'bonus'), 'bonus'),
    counted(countIn(events, 'too-old'), 'too old'),
    counted(countIn(events, 'too-late'), 'swum too late'),
    counted(countIn(events, 'too-fast'), 'too fast'),
    counted(countIn(events, 'cannot-tell'), 'undecided'),
  );
}

/** "In for 3 events · 2 close · unconfirmed cuts". */
export const meetLine = (events: Verdict[]): string =>
  joinFacts(meetVerdict(events), meetTally(events), meetDoubts(events));

/** "Mar 2, in 55 days · age 13". */
export function meetWhen(meet: TargetMeet, profile: SwimmerProfile, today: string): string {
  if (!meet.firstDay) return 'First day not set';
  const days = daysBetween(today, meet.firstDay);
  const age = ageAtMeet(meet, profile);
  return joinFacts(
    formatDate(meet.firstDay, today) + (days > 0 ? `, in ${countOf(days, 'day')}` : ''),
    age && `age ${formatAgeRange(age)} on the day`,
  );
}

/** Events that are in come first, then the rest by how near they are. */
const distanceOf = (event: Verdict) =>
  isMet(event) ? -Infinity : event.status === 'too-fast' ? Infinity : marginOf(event);

export const nearestFirst = (a: Verdict, b: Verdict): number => distanceOf(a) - distanceOf(b) || 0;

/** "State", or the name that the user gave the meet. */
export const shortMeetName = ({ name, publication }: TargetMeet): string =>
  name === publication.name ? (publication.shortName ?? name) : name;
