import { parseBand, type AgeBand } from '@swimtrack/core/age-group';
import type { Course } from '@swimtrack/core/event';
import { parseCourse } from '@swimtrack/core/event-spelling';
import type { EventSex } from '@swimtrack/core/sex';
import type { ReadOptions } from '../options.ts';
import { ask } from '../question.ts';
import { ReadError } from '../read-error.ts';
import { parseSex, YEARS } from '../sheet/cells.ts';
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

// Spreadsheets turn 11-12 into the 12th of November, or the 11th of December.
const AGES_AS_DATE: [string, RegExp][] = [
  ['5-6', /^(\d{4}-(05-06|06-05)|0?6-may|may-0?6|0?5-jun)$/i],
  ['7-8', /^(\d{4}-(07-08|08-07)|0?8-jul|jul-0?8|0?7-aug)$/i],
  ['9-10', /^(\d{4}-(09-10|10-09)|10-sep|sep-10|0?9-oct)$/i],
  ['11-12', /^(\d{4}-(11-12|12-11)|12-nov|nov-12|11-dec)$/i],
];

const PARTIAL_COURSES: [Course[], RegExp][] = [
  [['SCY', 'SCM'], /^(sc|short course)$/i],
  [['SCM', 'LCM'], /^(m|met(er|re)s?)$/i],
];

export function readPhrase(phrase: string): Scope | null {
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
    (AGES_AS_DATE.find(([, date]) => date.test(text))?.[0] ?? text)
      .replace(/’/g, "'")
      .replace(YEARS, ' ')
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

/** What the user has said of a sheet. */
export function optionScope({ sex, course, ages }: ReadOptions): Scope {
  const band = ages === undefined ? undefined : parseBand(ages);
  if (band === null) throw new ReadError('the ages should be such as 11-12, 10U or Open', null, ask('ages'));
  return { ...(sex && { sex }), ...(course && { course }), ...(band && { band }) };
}

interface PlacedLabel {
  column: number;
  scope: Scope;
}

/** Each label is for the columns up to the next, on its own side of the events. */
function labelOver(labels: PlacedLabel[], column: number, eventColumn: number): Scope | undefined {
  const side = labels.filter((label) => label.column > eventColumn === column > eventColumn);
  return (side.findLast((label) => label.column <= column) ?? side[0])?.scope;
}

/**
 * Reads the headings of some columns. One without its own shares a merged cell with a neighbour. M stands for
 * metres, unless another column is headed F.
 */
export function readHeadings(cells: string[], columns: number[], eventColumn: number) {
  const hasF = cells.some((text) => /\b[FW]\b/.test(text));
  const labels = columns
    .toSorted((a, b) => a - b)
    .flatMap((column) => {
      const text = cells[column];
      return text ? { column, scope: readLabel(hasF ? text.replace(/\bM\b/, 'Male') : text).scope } : [];
    });
  return new Map(columns.map((column) => [column, labelOver(labels, column, eventColumn)]));
}

/** The scope of a label that holds nothing unknown. */
export function plainScope(text: string): Scope | null {
  const { scope, isPlain } = readLabel(text);
  return isPlain ? scope : null;
}

/**
 * Reads a row of labels over the columns; null for any other row. A lone label, or one over the events, is for
 * every column.
 */
export function readBanner(cells: string[], eventColumn: number): ((column: number) => Scope) | null {
  if (cells.some((text) => text && !plainScope(text))) return null;
  const labels = cells.flatMap((text, column) => (text ? { column, scope: readLabel(text).scope } : []));
  const general = labels.length === 1 ? labels[0] : labels.find(({ column }) => column === eventColumn);
  const others = labels.filter((label) => label !== general);
  return (column) => ({ ...general?.scope, ...labelOver(others, column, eventColumn) });
}
