import { rowsOf, type Cell } from '../../printed/positioned-text.ts';

/** A stretch along one direction of a page. */
export interface Span {
  from: number;
  to: number;
}

export interface Word extends Span {
  text: string;
  /** The size of its font, against which gaps are measured. */
  size: number;
}

/** The words on one baseline, from left to right. */
export interface WordRow {
  y: number;
  words: Word[];
  place: string;
  page: number | null;
}

export const middleOf = ({ from, to }: Span): number => (from + to) / 2;
export const overlaps = (a: Span, b: Span): boolean => a.from < b.to && b.from < a.to;
export const textOf = (words: readonly { text: string }[]): string => words.map(({ text }) => text).join(' ');
export const spanOf = (spans: readonly Span[]): Span => ({
  from: spans[0]?.from ?? 0,
  to: spans.at(-1)?.to ?? 0,
});

export function nearest<Item extends Span>(items: readonly Item[], span: Span): Item | undefined {
  const distance = (item: Item) => Math.abs(middleOf(item) - middleOf(span));
  return items.reduce<Item | undefined>(
    (best, item) => (best && distance(best) <= distance(item) ? best : item),
    undefined,
  );
}

/** Splits a list wherever `isBreak` says so of two neighbours. */
export function runsOf<Item>(
  items: readonly Item[],
  isBreak: (before: Item, item: Item) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  items.forEach((item, index) => {
    const before = items[index - 1];
    if (before === undefined || isBreak(before, item)) runs.push([item]);
    else runs.at(-1)?.push(item);
  });
  return runs;
}

/** Words that are only a space apart. */
export const phrasesOf = (words: readonly Word[]): Word[][] =>
  runsOf(words, (before, word) => word.from - before.to > 0.7 * word.size);

// Some fonts join two letters into one glyph and do not say which two.
const UNKNOWN_GLYPH = /[\0\uFFFD\u019F\u01A9\uE000-\uF8FF]/g;

function restoreLetters(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(UNKNOWN_GLYPH, (_, at: number, whole: string) => {
      if (/^er/i.test(whole.slice(at + 1))) return 'tt';
      if (/^y/i.test(whole.slice(at + 1))) return 'fl';
      return /quali$/i.test(whole.slice(Math.max(0, at - 5), at)) ? 'fi' : 'ti';
    });
}

/** Letters are taken as equally wide, which places a word closely enough. */
function wordsIn({ text, x, width, height }: Cell): Word[] {
  const at = (index: number) => x + (width * index) / text.length;
  return [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
    text: word,
    size: height,
    from: at(index),
    to: at(index + word.length),
  }));
}

/** Some text, set in the space that other words take. */
export function wordsAcross(text: string, words: readonly Word[]): Word[] {
  const { from, to } = spanOf(words);
  return wordsIn({ text, x: from, y: 0, width: to - from, height: words[0]?.size ?? 0 });
}

/** The words of a PDF's page. A word can be stored in parts, or drawn twice to look bold. */
export function wordRowsOf(cells: readonly Cell[], page: number): WordRow[] {
  return rowsOf(cells).map((row) => {
    const drawnOnce = row.filter(
      (cell, index) => cell.text !== row[index - 1]?.text || cell.x - (row[index - 1]?.x ?? 0) > 1.5,
    );
    const parts = runsOf(
      drawnOnce.flatMap(wordsIn),
      (before, word) => Math.abs(word.from - before.to) > 0.12 * word.size || /\.\d\d$/.test(before.text),
    );
    const words = parts.map((run) => ({
      ...spanOf(run),
      size: run[0]?.size ?? 0,
      text: restoreLetters(run.map(({ text }) => text).join('')),
    }));
    return { y: row[0]?.y ?? 0, words, page, place: `page ${page}` };
  });
}

/** The width given to each column of a sheet, or each cell of a pasted line. */
export const SLOT = 100;

/** Where a sheet's row is taken to stand. */
export const rowHeight = (index: number): number => index * 0.3 * SLOT;

/** The words of a sheet's row, with each cell in the middle of a column. */
export const wordsInColumns = (cells: readonly string[]): Word[] =>
  cells.flatMap((text, column) =>
    wordsIn({
      text: restoreLetters(text),
      x: (column + 0.4) * SLOT,
      y: 0,
      width: 0.2 * SLOT,
      height: 0.2 * SLOT,
    }),
  );
