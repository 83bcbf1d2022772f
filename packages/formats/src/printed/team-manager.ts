import { readEventName, type EventName } from '@swimtrack/core/printed/event-heading';
import type { Line } from '@swimtrack/core/printed/line';
import { holdsTime } from '@swimtrack/core/printed/outcome';
import { readPrintedDate } from '@swimtrack/core/printed/title';
import type { Round } from '@swimtrack/core/swim';
import { parseTime } from '@swimtrack/core/time';
import type { ReadContext } from '../read-context.ts';
import { leaveUnread, sexOf } from './meet-facts.ts';
import { courseOfLetter, type ReportedSwim } from './times-report.ts';

export const isTeamManagerReport = (firstPage: readonly Line[]): boolean =>
  firstPage.some(({ text }) => /HY-TEK.s TEAM MANAGER/i.test(text)) &&
  firstPage.some(({ text }) => /Top Times/.test(text));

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
    } else leaveUnread(line, 'The swimmer, event, time and date could not be told apart', context);
  }
  return swims;
}
