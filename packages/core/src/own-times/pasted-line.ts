import type { Course } from '../event.ts';
import { parseCourse, parseEvent, type SpelledEvent } from '../event-spelling.ts';
import { allMatches } from '../matches.ts';
import { parseTime, parseTypedTime } from '../time.ts';
import { findDate } from '../written-date.ts';

/** What one line of pasted text says, before it is known which lines belong together. */
export interface PastedLine {
  event?: SpelledEvent;
  times: number[];
  /** Bare digits, such as 10520: a time only where the swim has no other. */
  bareTimes: number[];
  course?: Course;
  /** Rules out yards without saying which pool. */
  inMetres?: true;
  /** Rules out long course without saying which pool. */
  isShort?: true;
  date?: string;
  /** A date as written, when it is not one. */
  badDate?: string;
  /** "DQ", "NS" and the like. */
  mark?: string;
  meetName?: string;
}

const UNIT = '(?:scy|scm|lcm|(?:[ls]c )?(?:met(?:er|re)s?|yards?)|yds?|lc|[ylsm])';
const STROKE =
  '(?:free(?:style)?|back(?: ?stroke)?|breast(?: ?stroke)?|(?:butter)?fly|ind(?:ividual|\\.)? medley|medley|i\\.?m|fr|bk|br|fl)';
const EVENT = `(?<![.:\\d])(?:4 ?[x×] ?)?[1-9]\\d{1,3}[ -]*(?:${UNIT}[ .]+)?${STROKE}(?:[ -]r(?:elay)?)?\\b`;
const COURSE =
  /\b(?:scy|scm|lcm?|long course(?: met(?:er|re)s)?|short course (?:met(?:er|re)s|yards)|yards)\b/i;
// A signed number is time dropped or added. Hy-Tek writes the course as a letter after the time.
const TIME =
  /(?<![\d.:+−]|(?:^|[\s(,;])-)(?:(?<minutes>\d\d?)[:.'](?=\d\d[.:,"]\d))?(?<seconds>\d{1,3})[.:,"](?<hundredths>\d\d?)(?![\d%]|[.:/]\d)(?: ?(?<course>[YLS])\b|[a-z]\b)?/g;
const MARK = /\b(?:dq|dsq|dnf|dns|ns|nt|scr|dfs|disqualified|converted|relay (?:split|leg))\b/i;
const SHORT_COURSE = /\bshort course\b|^\W*sc(?: times)?\W*$/i;
const METRES = /\b(?:met(?:er|re)s?|(?:25|50) ?m)\b/i;
// What a spreadsheet or a stopwatch puts before a time: "00:01:05.20", ":28.31".
const EMPTY_UNITS = /(?<=^|\s)(?:0?0:(?=\d\d?:\d\d[.,])|:(?=\d))/g;
// "1,650 Free", but not the row of a CSV that starts "1,500 Free,".
const THOUSANDS_COMMA = new RegExp(
  `(?<![\\d.:])1,(?=(?:000|650|500(?![a-z ]*,\\S))[ -]*(?:${UNIT}[ .]+)?fr)`,
  'gi',
);
const TABLE_WORD =
  /^(?:girls?|boys?|wom[ae]n|men|mixed|open|senior|under|over|and|timed|finals?|prelims?|semis?|events?|times?|meet|date|course|age|points?|pts|place|standard|team|lsc|swim|seed|entry|dropped|added|best|personal|slower|than|met(?:er|re)s|[ab]+|[a-z]{1,2})$/i;

/** A meet's name is capitalised or follows "at", and is more than the words of a results table. */
function isMeetName(cell: string): boolean {
  const words = cell.replace(COURSE, '').match(/[a-z]+/gi) ?? [];
  const looksNamed = /^at /i.test(cell) || /^[A-Z]/.test(words.at(-1) ?? '');
  return looksNamed && cell.length > 3 && words.some((word) => !TABLE_WORD.test(word));
}

function timeFrom({ minutes, seconds, hundredths }: Record<string, string | undefined>, written: string) {
  // "1:05" is minutes and seconds, but "28:31" is how some people write 28.31.
  const isWholeSeconds = !minutes && written.includes(':');
  return [
    parseTime(`${minutes ? `${minutes}:` : ''}${seconds}.${hundredths}`),
    isWholeSeconds ? parseTime(`${seconds}:${hundredths}`) : null,
  ];
}

/** Splits "50 free 28.31, 100 back 1:09.88" into one piece for each event. */
export function splitAtEvents(written: string): string[] {
  const line = written.replace(THOUSANDS_COMMA, '1');
  const events = allMatches(line, new RegExp(EVENT, 'gi'));
  if (events.length < 2) return [line];
  const timeComesFirst = line.slice(0, events[0]?.index).search(TIME) >= 0;
  const cuts = timeComesFirst
    ? events.slice(0, -1).map((event) => event.index + event[0].length)
    : events.slice(1).map((event) => event.index);
  return [0, ...cuts].map((from, at) => line.slice(from, cuts[at]));
}

export function readPastedLine(text: string, today: string): PastedLine {
  const line: PastedLine = { times: [], bareTimes: [] };
  // A comma is a decimal sign only in a line that has no decimal point.
  let rest = /\d\.\d/.test(text) ? text.replace(/,(?! \d{4}\b)/g, '\t') : text;
  const take = (pattern: RegExp) => {
    const match = pattern.exec(rest);
    if (match) rest = rest.replace(pattern, '\t');
    return match;
  };

  const eventText = take(new RegExp(`${EVENT}-?`, 'i'))?.[0];
  rest = rest.replace(EMPTY_UNITS, '');
  line.event = (eventText && parseEvent(eventText)) || undefined;

  const found = findDate(rest, today);
  if (found) {
    rest = rest.replace(found.written, '\t');
    if (found.date) line.date = found.date;
    else line.badDate = found.written;
  }

  for (const { groups = {}, 0: time } of allMatches(rest, TIME)) {
    line.times.push(...timeFrom(groups, time).filter((timeCs) => timeCs !== null));
    line.course ??= parseCourse(groups.course ?? '') ?? undefined;
  }
  rest = rest.replace(TIME, '\t');
  line.mark = take(MARK)?.[0].toUpperCase();

  const cells = rest.split(/[\t|;]| {2,}|,/).map((cell) => cell.replace(/^[\s\-–:@"(]+|[\s\-–:")]+$/g, ''));
  const namedCourse = cells.map(parseCourse).find(Boolean) ?? parseCourse(COURSE.exec(rest)?.[0] ?? '');
  line.course = line.event?.course ?? line.course ?? namedCourse ?? undefined;
  line.inMetres = line.event?.inMetres || METRES.test(rest) || undefined;
  line.isShort = SHORT_COURSE.test(rest) || undefined;
  line.bareTimes = cells.flatMap((cell) => (/^\d{2,6}$/.test(cell) && parseTypedTime(cell)) || []);
  line.meetName = cells.find(isMeetName)?.replace(/^at /i, '').slice(0, 200);
  return line;
}
