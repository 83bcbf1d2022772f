import type { Course } from '@swimtrack/core/event';
import type { Status } from '@swimtrack/core/printed/outcome';
import type { ReportRow } from '@swimtrack/core/printed/report';
import { ONLY_A_SEED, swimsOfRow } from '@swimtrack/core/printed/row-swims';
import type { EntrantSwim, MeetResults } from '../batch.ts';
import { swimDateFault } from '../meet/dates.ts';
import { tooFast } from '../meet/times.ts';
import { ask } from '../question.ts';
import type { ReadContext } from '../read-context.ts';
import { ReadError } from '../read-error.ts';
import { courseOfMeet, groupsOf, leaveUnread, possibleCourses } from './meet-facts.ts';
import { addLeadOffs } from './relays.ts';
import { Roll } from './roll.ts';

/** Why a row that is not a DQ has no time, as the summary of a file counts it. */
export const NO_SWIM: Record<Exclude<Status, 'DQ'>, string> = {
  NS: 'no-show',
  DNS: 'no-show',
  SCR: 'scratch',
  DFS: 'declared false start',
  DNF: 'did not finish',
  NT: 'no time',
};

/** The meets of a report's rows of results. There is more than one only where reports were joined. */
export const meetsOfRows = (rows: readonly ReportRow[], context: ReadContext): MeetResults[] =>
  groupsOf(rows, ({ title }) => `${title.meetName} ${title.startDate}`).map((group) =>
    meetOf(group, context),
  );

function meetOf(rows: [ReportRow, ...ReportRow[]], context: ReadContext): MeetResults {
  const { options } = context;
  const { title } = rows[0];
  const headings = [...new Set(rows.map(({ heading }) => heading))];
  const course = courseOfMeet(headings, context);
  const date = title.startDate ?? options.date;
  const name = title.meetName ?? options.meet;
  if (!course)
    throw new ReadError(
      'nothing says which course this meet was in',
      null,
      ask('course', possibleCourses(headings)),
    );
  if (!date) throw new ReadError('nothing says when this meet was', null, ask('date'));
  if (!name) throw new ReadError('nothing says which meet this is', null, ask('meet'));
  const fault = swimDateFault(date);
  if (fault) throw new ReadError(fault, "the meet's title");

  const roll = new Roll();
  const printed = new Map<string, EntrantSwim>();
  for (const row of rows) {
    if (row.name === null) continue;
    const swimmer = roll.find({ name: row.name, sex: row.sex, age: row.age, team: row.team });
    for (const swim of swimsOf(row, row.heading.course ?? course, date, context)) {
      // A prelim is printed beside its final, and often again in a list of its own.
      const key = `${row.name}|${row.team}|${row.age}|${swim.eventNumber} ${swim.event} ${swim.round} ${swim.timeCs}`;
      const earlier = printed.get(key);
      if (earlier) {
        earlier.place ??= swim.place;
        earlier.splits ??= swim.splits;
      } else {
        printed.set(key, swim);
        swimmer.swims.push(swim);
      }
    }
  }
  addLeadOffs(rows, roll, { course, date }, context);
  return {
    name,
    startDate: date,
    endDate: title.endDate,
    course,
    ageDate: date,
    altitudeFeet: null,
    writtenAt: title.printedOn,
    coverage: 'some-rows',
    ...roll.entrants(context),
  };
}

function swimsOf(row: ReportRow, course: Course, date: string, context: ReadContext): EntrantSwim[] {
  const { event, line } = row;
  const swims = swimsOfRow(row);
  if (swims.length === 0) leaveUnread(line, ONLY_A_SEED, context);
  const eventNumber = row.heading.number ?? undefined;
  return swims.flatMap(({ status, round, timeCs, place, splits }) => {
    context.countItem();
    const dq = status === 'DQ';
    const fault = status ? null : tooFast(event, course, timeCs ?? 0);
    if (fault) leaveUnread(line, fault, context);
    else if (status && !dq) context.skip(NO_SWIM[status]);
    else return { event, course, timeCs, dq, date, round, leadOff: false, place, splits, eventNumber };
    return [];
  });
}
