import { parseCourse } from '@swimtrack/core/event-spelling';
import { readEventName, type EventName } from '@swimtrack/core/printed/event-heading';
import type { Line } from '@swimtrack/core/printed/line';
import { holdsTime, outcomesIn } from '@swimtrack/core/printed/outcome';
import { readPrintedDate } from '@swimtrack/core/printed/title';
import type { Round } from '@swimtrack/core/swim';
import { parseTime } from '@swimtrack/core/time';
import type { ReadContext } from '../read-context.ts';
import { NO_SWIM } from './results.ts';
import { leaveUnread, sexOf } from './meet-facts.ts';
import { courseOfLetter, NOT_TOLD_APART, type ReportedSwim } from './times-report.ts';

export const isTeamManagerReport = (firstPage: readonly Line[], title: string): boolean =>
  firstPage.some(({ text }) => /HY-TEK.s TEAM MANAGER/i.test(text)) &&
  firstPage.some(({ text }) => text.includes(title));

// Rank, time, course, L for a lead-off, a standard, round, swimmer, date and meet.
const ROW =
  /^(?:\*?\d+\*? )?[xX]?([\d:]+\.\d\d) ?([YSL])( L)?(?: \S{1,6})?? ([FPST]) (\D+?(?: \d\d?)?(?: [A-Z]{2})?) (\d\d?\/\d\d?\/\d{2,4}) (.+)$/;
const AGE_AND_YEAR = /^(.+? .+?)(?: (\d\d?))?(?: (?:FR|SO|JR|SR|GR))?$/;
/** "Riverside Aquatics [RIV-NI]" */
const TEAM = /\[([A-Z\d]+(?:-[A-Z]{2})?)\]/;
const ROUNDS: Record<string, Round> = { F: 'final', P: 'prelim', S: 'semi', T: 'time-trial' };

/** Reads Team Manager's Individual Top Times, listed by event. */
export function readTopTimes(lines: readonly Line[], context: ReadContext): ReportedSwim[] {
  const swims: ReportedSwim[] = [];
  let team: string | null = null;
  let heading: EventName | undefined;
  for (const line of lines) {
    const { text } = line;
    if (!holdsTime(text)) {
      const named = readEventName(text);
      if (named.sex && /^(Women|Men|Girls|Boys|Female|Male|Mixed)\b/.test(text)) heading = named;
      team = TEAM.exec(text)?.[1] ?? team;
      continue;
    }
    const [, time = '', letter, leadOff, round = '', who = '', day = '', meet] = ROW.exec(text) ?? [];
    const name = AGE_AND_YEAR.exec(who)?.[1];
    const timeCs = parseTime(time);
    const course = courseOfLetter(letter);
    const date = readPrintedDate(day);
    if (heading?.isDiving) context.skip('diving');
    else if (heading?.event && name && timeCs && course && date && meet) {
      // The Age/Yr column may be a grade, or an age on another day than the swim's, so it is left out.
      const swimmer = { name, sex: sexOf(heading), age: null, team };
      swims.push({
        line,
        swimmer,
        event: heading.event,
        course,
        round: ROUNDS[round] ?? null,
        timeCs,
        leadOff: Boolean(leadOff),
        place: null,
        date,
        meet,
      });
    } else leaveUnread(line, NOT_TOLD_APART, context);
  }
  return swims;
}

/** "Autumn Open 14-Nov-26 to 15-Nov-26 Yards" */
const MEET = /^(.+?) (\d\d?-[A-Z][a-z]{2}-\d{2,4})(?: to \S+)?(?: \[.*\])? ?(.*)$/;
/** "Ada Quill (12) W" */
const SWIMMER = /^(\D+) \((\d\d?)\) ([WFGMB])\b/;
/** "1:05.20Y F # 3 Girls 11-12 100 Free", after the time or status. */
const SWIM = /^(.+?) ([FPST]) # ?\d+[A-Z]? (.+)/;

/** Reads Team Manager's Individual Meet Results, listed by swimmer. Places are left out: they may be within a team. */
export function readMeetResults(lines: readonly Line[], context: ReadContext): ReportedSwim[] {
  const swims: ReportedSwim[] = [];
  let team: string | null = null;
  let meet: RegExpExecArray | null = null;
  let swimmer: ReportedSwim['swimmer'] | undefined;
  for (const line of lines) {
    const { text } = line;
    const [, result, round = '', eventName = ''] = SWIM.exec(text) ?? [];
    if (!result) {
      const [, name, age, sex = ''] = SWIMMER.exec(text) ?? [];
      team = TEAM.exec(text)?.[1] ?? team;
      if (name) swimmer = { name, sex: 'MB'.includes(sex) ? 'M' : 'F', age: Number(age), team };
      // Swims under a name that was not understood must not go to the swimmer before.
      else if (/\(\d*\) [A-Z]$/.test(text)) swimmer = undefined;
      else meet = MEET.exec(text) ?? meet;
      continue;
    }
    const outcomes = outcomesIn(line.words.slice(0, result.split(' ').length));
    const status = outcomes.find((outcome) => outcome.status)?.status;
    const { event, isDiving } = readEventName(eventName);
    const course = outcomes[0]?.course ?? parseCourse(meet?.[3] ?? '');
    const timeCs = status ? null : outcomes[0]?.timeCs;
    const date = readPrintedDate(meet?.[2] ?? '');
    if (isDiving) context.skip('diving');
    else if (status && status !== 'DQ') context.skip(NO_SWIM[status]);
    else if (swimmer && event && course && timeCs !== undefined && date && meet?.[1])
      swims.push({
        line,
        swimmer,
        event,
        course,
        round: ROUNDS[round] ?? null,
        timeCs,
        leadOff: false,
        place: null,
        date,
        meet: meet[1],
      });
    else leaveUnread(line, NOT_TOLD_APART, context);
  }
  return swims;
}
