import { compareDates, daysBetween } from '@swimtrack/core/calendar';
import { isRelay, type Course } from '@swimtrack/core/event';
import type { Line } from '@swimtrack/core/printed/line';
import type { Round } from '@swimtrack/core/swim';
import type { MeetResults } from '../batch.ts';
import { swimDateFault } from '../meet/dates.ts';
import { tooFast } from '../meet/times.ts';
import type { ReadContext } from '../read-context.ts';
import { groupsOf, leaveUnread } from './meet-facts.ts';
import { Roll, type Mention } from './roll.ts';

/** A row of a team's report of times, which covers many meets. */
export interface ReportedSwim {
  line: Line;
  swimmer: Mention;
  event: string;
  course: Course;
  round: Round | null;
  /** Null for a DQ. */
  timeCs: number | null;
  leadOff: boolean;
  place: number | null;
  date: string;
  meet: string;
}

export const NOT_TOLD_APART = 'The swimmer, event, time and date could not be told apart';

/** A report lists a swim twice when its meet was loaded under two names. */
function distinctSwims(swims: readonly ReportedSwim[], context: ReadContext): ReportedSwim[] {
  const seen = new Set<string>();
  return swims.filter(({ line, swimmer, event, course, timeCs, date }) => {
    context.countItem();
    const key = [swimmer.name, event, course, date, timeCs].join('|');
    const fault = swimDateFault(date) ?? (timeCs === null ? null : tooFast(event, course, timeCs));
    if (isRelay(event)) context.skip('relay result');
    else if (fault) leaveUnread(line, fault, context);
    else if (seen.has(key)) context.skip('repeated swim');
    else return seen.add(key);
    return false;
  });
}

const LONGEST_MEET_DAYS = 7;

/** Gathers a report's swims into their meets. The same name on far-apart dates is another meet. */
export function meetsOfReport(swims: readonly ReportedSwim[], context: ReadContext): MeetResults[] {
  const meets: [ReportedSwim, ...ReportedSwim[]][] = [];
  for (const group of groupsOf(distinctSwims(swims, context), ({ meet, course }) => `${meet} ${course}`)) {
    let open: (typeof meets)[number] | undefined;
    for (const swim of group.sort((a, b) => compareDates(a.date, b.date))) {
      if (open && daysBetween(open[0].date, swim.date) < LONGEST_MEET_DAYS) open.push(swim);
      else meets.push((open = [swim]));
    }
  }
  return meets.map((rows) => {
    const roll = new Roll();
    for (const { swimmer, event, course, round, timeCs, leadOff, place, date } of rows)
      roll.find(swimmer).swims.push({
        event,
        course,
        round,
        timeCs,
        dq: timeCs === null,
        leadOff,
        place,
        date,
        splits: null,
      });
    const [{ meet, date, course }] = rows;
    return {
      name: meet,
      startDate: date,
      endDate: rows.at(-1)?.date ?? null,
      course,
      ageDate: date,
      altitudeFeet: null,
      writtenAt: null,
      coverage: 'some-rows',
      ...roll.entrants(context),
    };
  });
}
