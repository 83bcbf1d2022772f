import type { Sex } from '../sex.ts';
import type { Line } from './line.ts';
import { bareName, SCHOOL_YEAR, SEX_LETTERS } from './swimmer-cells.ts';

export interface Leg {
  /** Past 4 for a relay's alternates. Null where the report leaves it to the order. */
  number: number | null;
  /** As printed, which may be cut short. */
  name: string;
  sex: Sex | null;
  /** An age or a school year: no heading says which. */
  ageOrYear: string | null;
}

function readLeg(printed: string, number: number | null): Leg[] {
  const words = printed
    .replace(/r: ?[+-]?[\d.]*(NRT)?/, '')
    .trim()
    .split(' ');
  const last = words[words.length - 1] ?? '';
  const [tail, letter = '', age = null] = /^([A-Z])?(\d\d?|FR|SO|JR|SR)$/.exec(last) ?? [];
  const hasTail =
    words.length > 2 &&
    !words[words.length - 2]?.endsWith(',') &&
    (tail !== undefined || SCHOOL_YEAR.test(last));
  const name = bareName((hasTail ? words.slice(0, -1) : words).join(' '));
  if (!/\p{L}/u.test(name)) return [];
  return [{ number, name, sex: SEX_LETTERS[letter] ?? null, ageOrYear: hasTail ? (age ?? last) : null }];
}

/** Reads "1) Name 12  2) r:+0.14 Name W11", where legs may touch. */
export function readNumberedLegs({ text }: Line): Leg[] | null {
  const first = /^([1-8]) ?\)/.exec(text);
  if (!first) return null;
  // Meet Maestro puts ages in brackets, whose end looks like a leg's number.
  const pieces = text.replace(/\((\d\d?)\)/g, '$1 ').split(/([1-8]) ?\)/);
  return pieces.flatMap((piece, index) =>
    index % 2 === 1 ? readLeg(pieces[index + 1] ?? '', Number(piece)) : [],
  );
}

/** "Quill, Ada" or "Ada Quill", and not a sponsor's sentence. */
const BARE_NAME = /^\p{L}[^,]*, \S|^\p{Lu}\S* \p{Lu}\S*( \S+){0,2}$/u;

/** Narrow columns leave the numbers out, and print two names a line. */
export function readBareLegs({ text, words, keepsLayout }: Line): Leg[] | null {
  if (!keepsLayout || /[:=]|\d{3}|\d\.\d/.test(text)) return null;
  const cells: string[] = [];
  for (const { text: word, opensCell } of words) {
    // A long name touches the next, whose comma then gives it away.
    const isNext = opensCell || (word.endsWith(',') && cells[cells.length - 1]?.includes(', '));
    cells.push(isNext ? word : `${cells.pop()} ${word}`);
  }
  return cells.every((cell) => BARE_NAME.test(cell)) ? cells.flatMap((cell) => readLeg(cell, null)) : null;
}
