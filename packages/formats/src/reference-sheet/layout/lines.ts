import { courseOfLetter, type Course } from '@swimtrack/core/event';
import { parseTime } from '@swimtrack/core/time';
import { holdsNoTime } from '../facts.ts';
import { readPhrase, type Scope } from '../labels.ts';
import { readLevel, LEVEL_HEADING } from '../levels.ts';
import { parseEventName, type EventName } from '../scope-cells.ts';
import { spanOf, textOf, wordsAcross, type Span, type Word, type WordRow } from './words.ts';

/** What a few words are. A `time` of null is a misprint, and a `blank` marks a cell with no cut. */
type Meaning =
  | { kind: 'time'; timeCs: number | null; course: Course | null }
  | { kind: 'event'; event: EventName }
  | { kind: 'label'; scope: Scope }
  | { kind: 'blank' | 'number' | 'other' };

export type Item = Span & Meaning & { text: string; words: Word[] };

export interface Line extends WordRow {
  items: Item[];
}

const LONGEST_NAME = 7;
const LIKE_A_TIME = /^[*#^+(]*([\dO]{0,3}[:.,][\dO:.,]*\d)[YLS]?[*#^+)†-]*$/;
const SEE_ANOTHER_EVENT = /^(use )?\d+ (cut|standard|time|qt|qual\w*)$/i;

const timeIn = (text: string) =>
  /\d\d/.test(text) && !/^\d,\d{3}$/.test(text) ? LIKE_A_TIME.exec(text)?.[1] : undefined;

function readTimeWord(written: string): number | null {
  // A full stop is often printed for the colon. Without hundredths, 58:61 or 1:05 could be anything.
  const text = written.replace(/^:/, '').replace(/^(\d\d?)\.(?=\d\d\.)/, '$1:');
  return /[.,]\d\d?$/.test(text) ? parseTime(text) : null;
}

function meaningOf(words: Word[]): Meaning | null {
  const text = textOf(words);
  if (SEE_ANOTHER_EVENT.test(text)) return { kind: 'blank' };
  const event = /^\d.*[a-z).]$|^\d+\/\d{3,}$/i.test(text) ? parseEventName(text) : null;
  if (event) return { kind: 'event', event };
  if (/^#?\d+[A-Z]?$/.test(text) && !/^\d\d?[UO]$/.test(text)) return { kind: 'number' };
  if (LEVEL_HEADING.test(text)) {
    const { level, isCeiling } = readLevel(text);
    return { kind: 'label', scope: { level: level || 'Qualifying', ...(isCeiling && { isCeiling }) } };
  }
  const scope = words.length <= 4 ? readPhrase(text.replace(/[():,]/g, '').replace(/’/g, "'")) : null;
  if (scope) return { kind: 'label', scope };
  return holdsNoTime(text) ? { kind: 'blank' } : null;
}

/** The longest run of close words from `start` that means something, or else the one word. */
function itemAt(words: Word[], start: number): Item {
  const run: Word[] = [];
  for (const word of words.slice(start, start + LONGEST_NAME)) {
    const before = run.at(-1);
    if (before && (timeIn(word.text) || word.from - before.to > 1.2 * word.size)) break;
    run.push(word);
    if (timeIn(word.text)) break;
  }
  const written = timeIn(run[0]?.text ?? '');
  const course = courseOfLetter(/[YLS]/.exec(run[0]?.text ?? '')?.[0]);
  let meaning: Meaning | null = written
    ? { kind: 'time', timeCs: readTimeWord(written), course }
    : meaningOf(run);
  while (!meaning && run.length > 1) {
    run.pop();
    meaning = meaningOf(run);
  }
  return { ...spanOf(run), ...(meaning ?? { kind: 'other' }), text: textOf(run), words: run };
}

export function lineOf(row: WordRow): Line {
  const items: Item[] = [];
  const words = row.words.filter(({ text }) => !/^[*#^†]+$/.test(text));
  for (let start = 0; start < words.length; start += items.at(-1)?.words.length ?? 1) {
    items.push(itemAt(words, start));
  }
  return { ...row, items };
}

/** The line with `name` in the place of the words `old`. */
export const renamed = (line: Line, old: Word[], name: string): Line =>
  lineOf({
    ...line,
    words: [...line.words.filter((word) => !old.includes(word)), ...wordsAcross(name, old)].sort(
      (a, b) => a.from - b.from,
    ),
  });

export const itemsOf = <Kind extends Item['kind']>({ items }: Line, ...kinds: Kind[]) =>
  items.filter((item): item is Item & { kind: Kind } => (kinds as string[]).includes(item.kind));

/** The cells of a line that are under a heading of times. */
export const cellsOf = (line: Line): Item[] => itemsOf(line, 'time', 'blank');

const MOST_STRAY_WORDS = 3;

/** Whether a line belongs to the body of a table, and is not a heading, title or sentence. */
export function isBodyLine(line: Line): boolean {
  const [times, blanks, events, others] = (['time', 'blank', 'event', 'other'] as const).map(
    (kind) => itemsOf(line, kind).length,
  ) as [number, number, number, number];
  if (itemsOf(line, 'time').some(({ timeCs }) => timeCs)) return others <= Math.max(MOST_STRAY_WORDS, times);
  if (others > 0) return false;
  // Three events in a line with no cells are the headings of columns.
  return events > 0
    ? times + blanks > 0 || events < 3
    : itemsOf(line, 'blank').filter(({ text }) => text !== '-').length > 1;
}
