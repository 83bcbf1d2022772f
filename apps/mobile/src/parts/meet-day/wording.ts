import { formatDate, weekdayOf } from '@swimtrack/core/calendar';
import { eventName } from '@swimtrack/core/event';
import { aboutTime } from '@swimtrack/core/meet-day/clock';
import type { MeetDay, PlannedSwim } from '@swimtrack/core/meet-day/meet-day';
import type { DaySwim, Program } from '@/resources/meet-program';
import { joinFacts } from '@/ui/wording';

/** "Saturday, Jan 9" or "Jan 9 to Jan 10". */
export const meetDates = ({ firstDay, lastDay }: MeetDay, today?: string): string =>
  firstDay === lastDay
    ? `${weekdayOf(firstDay)}, ${formatDate(firstDay, today)}`
    : `${formatDate(firstDay, today && firstDay)} to ${formatDate(lastDay, today)}`;

const MOST_IN_A_FAMILY = 4;

const swimmersAt = ({ swims }: Program) => [...new Set(swims.map(({ profile }) => profile))];

export const isSquad = (program: Program): boolean => swimmersAt(program).length > MOST_IN_A_FAMILY;

const givenName = (name: string) => name.split(' ')[0] ?? name;

/** Gives "Maya" in a family, and whole names in a squad or where two share a given name. */
export function namesIn(program: Program): (swim: DaySwim) => string {
  const given = swimmersAt(program).map(({ swimmer }) => givenName(swimmer.name));
  const isShort = given.length <= MOST_IN_A_FAMILY && new Set(given).size === given.length;
  return ({ profile }) => (isShort ? givenName(profile.swimmer.name) : profile.swimmer.name);
}

/** "100 Free", "100 Free prelim" or "200 Free Relay, leg 2". A timed final is not called a final. */
export function swimTitle({ swim }: DaySwim, { swims }: Program): string {
  const { event, round, leg, swimmerId } = swim;
  const hasRounds =
    round !== 'final' ||
    swims.some(
      (other) => other.swim !== swim && other.swim.swimmerId === swimmerId && other.swim.event === event,
    );
  return (
    eventName(event) +
    (round && hasRounds ? ` ${round.replace('time-', 'time ')}` : '') +
    (leg ? `, leg ${leg}` : '')
  );
}

/** "Heat 2 · Lane 7", or why there is none. */
export const placeLine = ({ swim: { heat, lane, alternate } }: { swim: PlannedSwim }): string =>
  alternate
    ? `Alternate ${alternate}`
    : joinFacts(heat !== null && `Heat ${heat}`, lane !== null && `Lane ${lane}`) || 'No heat yet';

/** "about 10:25 am", or nothing. */
export const whenLine = ({ swim, minutes }: DaySwim): string =>
  minutes !== null ? aboutTime(minutes) : swim.withFinals ? 'with the finals' : '';
