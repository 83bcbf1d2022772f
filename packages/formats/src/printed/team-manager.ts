import { courseOfLetter, pairedEvent } from '@swimtrack/core/event';
import { parseCourse, parseEvent } from '@swimtrack/core/event-spelling';
import { readEventName, type EventName } from '@swimtrack/core/printed/event-heading';
import type { Line } from '@swimtrack/core/printed/line';
import { holdsTime, outcomesIn } from '@swimtrack/core/printed/outcome';
import { SEX_LETTERS } from '@swimtrack/core/printed/swimmer-cells';
import { readPrintedDate } from '@swimtrack/core/printed/title';
import type { Round } from '@swimtrack/core/swim';
import { parseTime } from '@swimtrack/core/time';
import type { ReadContext } from '../read-context.ts';
import { ReadError } from '../read-error.ts';
import { leaveUnread, sexOf } from './meet-facts.ts';
import { NO_SWIM } from './results.ts';
import type { Mention } from './roll.ts';
import { NOT_TOLD_APART, type ReportedSwim } from './times-report.ts';

export const isTeamManagerReport = (firstPage: readonly Line[], title: string): boolean =>
  firstPage.some(({ text }) => /HY-TEK.s TEAM MANAGER/i.test(text)) &&
  firstPage.some(({ text }) => text.includes(title));

/** "Riverside Aquatics [RIV-NI]" */
const TEAM = /\[([A-Z\d]+(?:-[A-Z]{2})?)\]/;
/** "Ada Quill (12) W" */
const SWIMMER = /^(\D+) \((\d\d?)\) ([WFGMB])\b/;
const ROUNDS: Record<string, Round> = { F: 'final', P: 'prelim', S: 'semi', T: 'time-trial' };

/** Undefined for a line that heads no swimmer, and null for one whose name was not understood. */
function swimmerHeaded(text: string, team: string | null): Mention | null | undefined {
  const [, name, age, letter = ''] = SWIMMER.exec(text) ?? [];
  if (name) return { name, sex: SEX_LETTERS[letter] ?? null, age: Number(age), team };
  return /\((\d*|Yr:.*)\) [A-Z]$/.test(text) ? null : undefined;
}

// Rank, time, course, L for a lead-off, a standard, round, the swimmer or the event, date and meet.
const TOP_TIME =
  /^(?:\*?\d+\*? )?[xX]?([\d:]+\.\d\d) ?([YSL])( L)?(?: \S{1,6})?? ([FPST]) (.+?) (\d\d?\/\d\d?\/\d{2,4}) (.+)$/;
const NAME_AGE_AND_YEAR = /^(\D+? \D+?)(?: \d\d?)?(?: (?:FR|SO|JR|SR|GR))?$/;

/**
 * Reads Team Manager's Individual Top Times, listed by event or by swimmer. Ages are left out: one may be a
 * grade, or an age on another day than the swim's.
 */
export function readTopTimes(lines: readonly Line[], context: ReadContext): ReportedSwim[] {
  if (lines.some(({ text }) => /Print: Converted/i.test(text)))
    throw new ReadError(
      'this report has converted times, which were never swum. Ask for one of actual times',
    );
  const swims: ReportedSwim[] = [];
  let team: string | null = null;
  let eventAbove: EventName | undefined;
  let swimmerAbove: Mention | null | undefined;
  for (const line of lines) {
    const { text } = line;
    if (!holdsTime(text)) {
      const headed = swimmerHeaded(text, team);
      if (headed !== undefined) [swimmerAbove, eventAbove] = [headed, undefined];
      else if (/^(Women|Men|Girls|Boys|Female|Male|Mixed)\b/.test(text)) eventAbove = readEventName(text);
      team = TEAM.exec(text)?.[1] ?? team;
      continue;
    }
    const [, time = '', letter, leadOff, round = '', subject = '', day = '', meet] =
      TOP_TIME.exec(text) ?? [];
    const event = eventAbove?.event ?? (eventAbove ? null : parseEvent(subject)?.event);
    const name = NAME_AGE_AND_YEAR.exec(subject)?.[1];
    const swimmer = eventAbove ? name && { name, sex: sexOf(eventAbove), team } : swimmerAbove;
    const timeCs = parseTime(time);
    const course = courseOfLetter(letter);
    const date = readPrintedDate(day);
    if (eventAbove?.isDiving) context.skip('diving');
    else if (event && swimmer && timeCs && course && date && meet) {
      swims.push({
        line,
        swimmer: { ...swimmer, age: null },
        // A list of every course puts the 400 metres under the 500 yards.
        event: eventAbove && course !== 'SCY' ? pairedEvent(event, course) : event,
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
/** "1:05.20Y F # 3 Girls 11-12 100 Free", after the time or status. */
const SWIM = /^(.+?) ([FPST]) # ?\d+[A-Z]? (.+)/;

/** Reads Team Manager's Individual Meet Results, listed by swimmer. Places are left out: they may be within a team. */
export function readMeetResults(lines: readonly Line[], context: ReadContext): ReportedSwim[] {
  const swims: ReportedSwim[] = [];
  let team: string | null = null;
  let meet: RegExpExecArray | null = null;
  let swimmer: Mention | null = null;
  for (const line of lines) {
    const { text } = line;
    const [, result, round = '', eventName = ''] = SWIM.exec(text) ?? [];
    if (!result) {
      team = TEAM.exec(text)?.[1] ?? team;
      const headed = swimmerHeaded(text, team);
      if (headed !== undefined) swimmer = headed;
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
