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

/** "Qualified in 3 events". */
export function meetVerdict(events: Verdict[]): string {
  const [qualified, met] = [countIn(events, 'qualified'), countIn(events, 'window-unknown')];
  if (qualified > 0) return `Qualified in ${countOf(qualified, 'event')}`;
  if (met > 0) return `Time met in ${countOf(met, 'event')}, window unknown`;
  return countIn(events, 'cannot-tell') > 0 ? 'Cannot tell yet' : 'Not qualified yet';
}

/** The doubts behind `meetVerdict`: those of the events that are in, or else those that all events share. */
export function meetDoubts(events: Verdict[]): string {
  const qualified = events.filter(({ status }) => status === 'qualified');
  if (qualified.length > 0) return doubtLine({ doubts: doubtsOfAll(qualified) });
  const met = events.filter(isMet);
  if (met.length > 0) return doubtLine({ doubts: doubtsOfAll(met), status: 'window-unknown' });
  return doubtLine({ doubts: sharedDoubts(events) });
}

/** "2 within reach · 1 too old". */
export function meetTally(events: Verdict[]): string {
  const counted = (count: number, words: string) => count > 0 && `${count} ${words}`;
  return joinFacts(
    counted(events.filter(isNearMiss).length, 'within reach'),
    counted(countIn(events, 'bonus'), 'bonus'),
    counted(countIn(events, 'too-old'), 'too old'),
    counted(countIn(events, 'too-late'), 'swum too late'),
    counted(countIn(events, 'too-fast'), 'too fast'),
    counted(countIn(events, 'cannot-tell'), 'undecided'),
  );
}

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
