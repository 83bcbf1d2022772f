import { coursesMentioned } from '../../sheet/cells.ts';
import { readLabel, readPhrase, type Scope } from '../labels.ts';
import type { EventName } from '../scope-cells.ts';
import { itemsOf, lineOf, type Item, type Line } from './lines.ts';
import { middleOf, overlaps, phrasesOf, spanOf, textOf, type Span } from './words.ts';

export type Labelled = Scope & { event?: EventName };

/** One cell of a line of headings. */
export interface Heading extends Span {
  text: string;
  scope: Labelled;
  /** It holds no unknown word, which would be taken as the name of a level. */
  isPlain: boolean;
}

export const ASPECTS = ['sex', 'band', 'course', 'level', 'isCeiling', 'event'] as const;
export type Aspect = (typeof ASPECTS)[number];

export const speaksOf = (scope: Labelled, aspect: Aspect): boolean =>
  (aspect === 'course' ? (scope.course ?? scope.courses) : scope[aspect]) !== undefined;

export const only = (scope: Labelled, aspect: Aspect): Labelled =>
  aspect === 'course'
    ? { course: scope.course, courses: scope.course ? undefined : scope.courses }
    : { [aspect]: scope[aspect] };

/** Headings of the columns that hold no times. */
export const NAMES_A_COLUMN =
  /^(events?|strokes?|distance|ages?|age group|course|sex|gender|no\.?|event (#|no\.?))$/i;

const scopeOf = (item: Item): Labelled =>
  item.kind === 'label' ? item.scope : item.kind === 'event' ? { event: item.event } : {};

/** Close headings can be stored as one text. A second sex, course, age group or level starts the next. */
export function splitHeadings(items: Item[]): Item[][] {
  const parts: Item[][] = [];
  let said: Labelled = {};
  items.forEach((item, index) => {
    const scope = item.kind === 'number' ? (readPhrase(item.text) ?? {}) : scopeOf(item);
    const before = items[index - 1]?.text ?? '';
    const isRepeat = ASPECTS.some((aspect) => speaksOf(said, aspect) && speaksOf(scope, aspect));
    const isByEvents = /^events?$/i.test(item.text) || /^events?$/i.test(before);
    if (index === 0 || isByEvents || (isRepeat && !/^(&|and|or|\/)$/i.test(before))) {
      parts.push([]);
      said = {};
    }
    parts.at(-1)?.push(item);
    said = { ...said, ...scope };
  });
  return parts;
}

export function headingOf(text: string, span: Span, items: Item[] = []): Heading {
  const event = items.find((item) => item.kind === 'event');
  if (NAMES_A_COLUMN.test(text)) return { ...span, text, scope: {}, isPlain: true };
  const { scope, isPlain } = readLabel(textOf(items.filter((item) => item !== event)) || (event ? '' : text));
  return { ...span, text, isPlain, scope: { ...scope, ...(event && scopeOf(event)) } };
}

/** "March 11-14" is no age group, and "Friday" no level. */
export const OF_THE_CALENDAR =
  /\b(jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*\.? \d[\d\s&,–-]*|\b(mon|tues|wednes|thurs|fri|satur|sun)day\b|\b(session|day|page) \d/i;

/** The headings in a line, or null for a title or sentence. */
export function headingsIn(line: Line): Heading[] | null {
  const phrases = phrasesOf(line.words).map((words) => lineOf({ ...line, words }).items);
  const headings = phrases
    .flatMap(splitHeadings)
    .map((items) => headingOf(textOf(items), spanOf(items), items));
  const unknown = headings.filter(({ isPlain }) => !isPlain);
  if (unknown.length === 0) return headings;
  const isName = ({ text, scope }: Heading) =>
    text.split(' ').length <= 5 &&
    !OF_THE_CALENDAR.test(text) &&
    !/\d[/.]\d|\b(updated|revised|published)\b/i.test(scope.level ?? '');
  return phrases.length > 1 && unknown.every(isName) ? headings : null;
}

const overTimes = (row: Heading[]) => row.filter(({ text }) => !NAMES_A_COLUMN.test(text));

/** Joins headings that wrap on to the next line, such as "Short Course" over "Meters" or "No Faster" over "Than". */
export function joinWrapped(rows: Heading[][]): Heading[][] {
  const joined: Heading[][] = [];
  for (const row of rows) {
    const above = joined.at(-1) ?? [];
    const [upper, lower] = [overTimes(above), overTimes(row)];
    const ends = upper.map((start) => lower.filter((end) => overlaps(start, end) && !end.scope.event));
    const areCourses = [...upper, ...ends.flat()].every(({ scope }) => speaksOf(scope, 'course'));
    const isWrapped =
      upper.length > 0 &&
      ends.every(({ length }) => length === 1) &&
      (areCourses || (lower.length > 1 && lower.length === upper.length));
    if (!isWrapped) {
      joined.push(row);
      continue;
    }
    const whole = row.map((end) => {
      const start = upper[ends.findIndex(([each]) => each === end)];
      return start ? headingOf(`${start.text} ${end.text}`, end) : end;
    });
    const names = above.filter((each) => !upper.includes(each));
    joined[joined.length - 1] = [...whole, ...names].sort((a, b) => middleOf(a) - middleOf(b));
  }
  return joined;
}

const LONGEST_TITLE = 14;

export const isTitle = ({ words }: Line): boolean =>
  words.length <= LONGEST_TITLE && !/[a-z]{2}\.$/.test(textOf(words));

/** What a title such as "Girls 11-12 Long Course State Cuts" says of the tables below it. */
export function titleScope(line: Line): Scope {
  if (!isTitle(line)) return {};
  const text = textOf(line.words);
  const dates = OF_THE_CALENDAR.exec(text)?.[0] ?? '';
  const labels = itemsOf(line, 'label')
    .filter(({ words }) => !dates.includes(textOf(words)))
    .filter((item) => item.text.length > 2 && !/^(senior|open|all)$/i.test(item.text));
  const [sex, band] = (['sex', 'band'] as const).map((aspect) => {
    const found = labels.filter(({ scope }) => scope[aspect]);
    return found.length === 1 ? found[0]?.scope : undefined;
  });
  const [course, otherCourse] = coursesMentioned(text);
  return {
    ...(sex && { sex: sex.sex }),
    ...(band && { band: band.band }),
    ...(course && !otherCourse && { course }),
    ...(/\bbonus\b/i.test(text) && !/qualif\w+ (&|and) bonus/i.test(text) && { level: 'Bonus' }),
  };
}
