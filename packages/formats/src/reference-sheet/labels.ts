import { parseBand, type AgeBand } from '@swimtrack/core/age-group';
import type { Course } from '@swimtrack/core/event';
import { parseCourse } from '@swimtrack/core/event-spelling';
import type { EventSex } from '@swimtrack/core/sex';
import { parseSex } from '../sheet/cells.ts';
import { readLevel } from './levels.ts';

/** What some times are for, as far as a heading or cell says. */
export interface Scope {
  sex?: EventSex;
  course?: Course;
  /** The courses that a word such as "meters" leaves open. */
  courses?: Course[];
  band?: AgeBand;
  level?: string;
  isCeiling?: true;
}

const LONGEST_PHRASE = 4;
const MOST_WORDS = 12;
const FILLER = /\b(age group|ages?|y(ea)?rs?( olds?)?|division|events?)\b/gi;

const PARTIAL_COURSES: [Course[], RegExp][] = [
  [['SCY', 'SCM'], /^(sc|short course)$/i],
  [['SCM', 'LCM'], /^(m|met(er|re)s?)$/i],
];

function readPhrase(phrase: string): Scope | null {
  // Alone, B is a level and not "boys", and a small number counts sheets or tiers.
  if (/^[0-4bgsx]$/i.test(phrase)) return null;
  const band = parseBand(phrase);
  if (band) return { band };
  const courses = PARTIAL_COURSES.find(([, spelling]) => spelling.test(phrase))?.[0];
  if (courses) return { courses };
  const sex = parseSex(phrase);
  const course = /^[\w ]+$/.test(phrase) ? parseCourse(phrase) : null;
  return sex ? { sex } : course && { course };
}

/** "Girls & Boys" says nothing of sex. */
function merge(meanings: Scope[]): Scope {
  const values = Map.groupBy(
    meanings.flatMap((meaning) => Object.entries(meaning)),
    ([name]) => name,
  );
  const agreed = [...values.values()].filter(
    (entries) => new Set(entries.map((entry) => JSON.stringify(entry))).size === 1,
  );
  return Object.fromEntries(agreed.flat());
}

/** Reads a label such as "Girls 11-12 SCY Bonus". Whatever is not sex, ages or course is its level. */
export function readLabel(text: string): { scope: Scope; isPlain: boolean } {
  const words =
    text
      .replace(/’/g, "'")
      .replace(FILLER, ' ')
      .match(/[^\s(),:_]+/g) ?? [];
  if (words.length > MOST_WORDS) return { scope: { level: text }, isPlain: false };
  const meanings: Scope[] = [];
  const rest: string[] = [];
  for (let start = 0; start < words.length;) {
    let end = Math.min(words.length, start + LONGEST_PHRASE);
    while (end > start && !readPhrase(words.slice(start, end).join(' '))) end--;
    if (end > start) meanings.push(readPhrase(words.slice(start, end).join(' ')) ?? {});
    else if (/[\p{L}\d]/u.test(words[start] ?? '')) rest.push(words[start] ?? '');
    start = Math.max(end, start + 1);
  }
  const { level, isUsual, isCeiling } = readLevel(rest.join(' '));
  return {
    scope: { ...merge(meanings), ...(level && { level }), ...(isCeiling && { isCeiling }) },
    isPlain: isUsual && (rest.length < 4 || !level),
  };
}

/** Reads a row of headings. M stands for metres, unless another column is headed F. */
export function readHeadings(cells: string[]): Scope[] {
  const hasF = cells.some((text) => /\b[FW]\b/.test(text));
  return cells.map((text) => readLabel(hasF ? text.replace(/\bM\b/, 'Male') : text).scope);
}

/** The scope of a label that holds nothing unknown. */
export function plainScope(text: string): Scope | null {
  const { scope, isPlain } = readLabel(text);
  return isPlain ? scope : null;
}

/**
 * Reads a row of labels over the columns; null for any other row. A lone label, or one over the events, is for
 * every column. Of several, each is for the columns up to the next, on its own side of the events.
 */
export function readBanner(cells: string[], eventColumn: number): ((column: number) => Scope) | null {
  if (cells.some((text) => text && !plainScope(text))) return null;
  const labels = cells.flatMap((text, column) => (text ? { column, scope: readLabel(text).scope } : []));
  const general = labels.length === 1 ? labels[0] : labels.find(({ column }) => column === eventColumn);
  const sides = Map.groupBy(labels, ({ column }) => column > eventColumn);
  return (column) => {
    const side = sides.get(column > eventColumn)?.filter((label) => label !== general) ?? [];
    return { ...general?.scope, ...(side.findLast((label) => label.column <= column) ?? side[0])?.scope };
  };
}
