import type { Race } from './event.ts';
import { slowestPlausibleCs, timeProblem } from './plausible-time.ts';
import { parseTime, parseTypedTime } from './time.ts';

export const TIME_HELP = 'Type a time such as 1:05.20, or just 10520';

export type TimeReading = { timeCs: number; problem?: undefined } | { timeCs?: undefined; problem: string };

/** The same digits with the other separator: 2.30 as 2:30.00, and 28:31 as 28.31. */
function otherReading(text: string): number | null {
  const [, first, separator, second] = /^(\d\d?)([.,:]?)(\d\d)$/.exec(text) ?? [];
  return first ? parseTime(`${first}${separator === ':' ? '.' : ':'}${second}`) : null;
}

/**
 * Reads a time field for a race. A time that nobody could swim is read the other way if that gives an ordinary
 * time, so 2.30 for a 200 is 2:30.00, and is otherwise refused. With no race, any time will do.
 */
export function readTypedTime(typed: string, race: Race | null): TimeReading {
  const text = typed.trim().replace(/^(\d\d?):(\d\d):(\d\d?)$/, '$1:$2.$3');
  const timeCs = parseTypedTime(text);
  const problem = timeCs === null ? TIME_HELP : race && timeProblem(race.event, race.course, timeCs);
  if (timeCs !== null && !problem) return { timeCs };

  const otherCs = otherReading(text);
  if (race && otherCs !== null && !timeProblem(race.event, race.course, otherCs)) {
    if (otherCs <= slowestPlausibleCs(race.event) / 2) return { timeCs: otherCs };
  }
  return { problem: problem ?? TIME_HELP };
}

const ENDINGS = ['#', '##', '###', '####', '#####', '.##', '#.##', '##.##'].flatMap((ending) =>
  ['0', '5'].map((digit) => ending.replaceAll('#', digit)),
);

/** Whether more typing could make a time of the text, so that it is too soon to object. */
export const isHalfTyped = (text: string, race: Race | null): boolean =>
  /^\s*0*$/.test(text) || ENDINGS.some((ending) => readTypedTime(text.trim() + ending, race).timeCs);
