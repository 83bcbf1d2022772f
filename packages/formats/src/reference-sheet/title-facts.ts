import type { CutsFacts } from '@swimtrack/api/file-rows';
import { calendarDate } from '../meet/dates.ts';
import type { ReadOptions } from '../options.ts';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const DAY = String.raw`([a-z]{3,9}\.? \d\d?(?:st|nd|rd|th)?,? \d{4}|\d\d?/\d\d?/\d{4})`;
const WINDOW = new RegExp(
  String.raw`\b(?:qualif\w+|achieved|swum)\b.{0,60}?(?:\bfrom|\bsince|\bon or after|\bperiod(?: is)?:?|\bwindow:?) ${DAY}(?: (?:-|to|through|thru|until) ${DAY})?`,
  'i',
);
const LONGEST_NAME = 120;

function parseDay(text = ''): string | null {
  const [month = '', day, year] = text.toLowerCase().match(/^[a-z]{3}|\d+/g) ?? [];
  return calendarDate(Number(year), Number(month) || MONTHS.indexOf(month) + 1, Number(day));
}

/** The name that a document's first titles give it, and the qualifying window that any of its `lines` states. */
export function titleFacts(titles: string[], lines: string[], { standards }: ReadOptions): CutsFacts {
  const [, from, to] = lines.map((line) => WINDOW.exec(line)).find(Boolean) ?? [];
  const title = titles
    .filter((line) => !new RegExp(DAY, 'i').test(line))
    .slice(0, 2)
    .join(' ');
  return {
    name: standards ?? (title.slice(0, LONGEST_NAME) || undefined),
    validFrom: parseDay(from) ?? undefined,
    validTo: parseDay(to) ?? undefined,
  };
}
