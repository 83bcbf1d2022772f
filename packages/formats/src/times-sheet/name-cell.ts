import type { Sex } from '@swimtrack/core/sex';
import { parseSex } from '../sheet/cells.ts';

/** A name, and what else its cell says: "Tallowmere, Wren (Girl 14)", "Ida Quenby F (Yr: S2)". */
export interface NameCell {
  /** Holds no digit or bracket. */
  name: string;
  nickname: string | null;
  sex: Sex | null;
  /** In a list of times this is the age on the day of the list, not of each swim. */
  age: number | null;
  memberId: string | null;
  /** All that is not the name, which tells namesakes apart. */
  rest: string;
}

const NOTHING_MORE = { nickname: null, sex: null, age: null, memberId: null };
export const USA_SWIMMING_ID = /^(?=.*\d)[a-z\d*]{14}$/i;

const RANK = /^#?\d{1,3}[.)] /;
const NICKNAME = / [("“](\p{Lu}\p{Ll}+)[)"”](?=,| \p{Lu}\p{Ll}| \p{Lu}{3})/u;
const AFTER_NAME =
  /[([{<]| [-–|/] |(?<=[ ,])(#|\d|(\p{L}{1,2}|[a-z*]+(?=[a-z\d*]{8}))\d|(age|id|dob|yr):? ?\d|\p{L}+:)|,? (?=(girl|boy|female|male)\b)/iu;
const BRACKETED = /[([{<][^)\]}>]*[)\]}>]?/g;
const STRAY_FULL_STOP = /(?<=\p{L}{2})(?<! [JS]r)\.$/u;
const SEX_LETTER = /,? ([FMW])$/;
const SEX_AND_AGE = /^([FMWGB])(\d\d?)$|^(\d\d?)([FMWGB])$/;
const DATE = /\b(\d\d?[-/.]\d\d?[-/.]\d{2,4}|\d{4}-\d\d-\d\d)\b/;
const NOT_AN_AGE = /\b(yr|year|grade|gr|lane|class( of)?):? ?\w+|\d+ ?(-|&|and) ?\w+|#\d+/gi;

const sexOf = (word: string): Sex | null => {
  const sex = word.length > 1 || /[FMW]/.test(word) ? parseSex(word) : null;
  return sex === 'X' ? null : sex;
};

const wordCount = (text: string) => text.split(/[ ,]+/).filter(Boolean).length;

function readRest(rest: string): Omit<NameCell, 'name' | 'nickname' | 'rest'> {
  const words =
    rest
      .replace(DATE, ' ')
      .replace(NOT_AN_AGE, ' ')
      .match(/[\p{L}\d*]+/gu) ?? [];
  const joined = words.map((word) => SEX_AND_AGE.exec(word)).find(Boolean);
  const letter = joined?.[1] ?? joined?.[4];
  const numberLike = (pattern: RegExp) => Number(words.find((word) => pattern.test(word))) || null;
  return {
    sex: letter ? (/[MB]/.test(letter) ? 'M' : 'F') : (words.map(sexOf).find(Boolean) ?? null),
    age: Number(joined?.[2] ?? joined?.[3]) || numberLike(/^([4-9]|[1-9]\d)$/),
    memberId: words.find((word) => USA_SWIMMING_ID.test(word)) ?? null,
  };
}

/** In "Quill, Ada M" the letter is a middle initial, unless every name of a list ends in F or M. */
export function lettersAreSexes(texts: Iterable<string>): boolean {
  const names = new Set<string>();
  for (const text of texts) {
    const name = text.split(AFTER_NAME)[0]?.trim() ?? '';
    if (name && !SEX_LETTER.test(name)) return false;
    if (name) names.add(name);
  }
  return names.size > 1;
}

/** Null where the name cannot be told from the rest, as in "Ada Qu1ll" or "Swimmer 12". */
export function parseNameCell(
  written: string,
  { isPartOfName = false, letterIsSex = false } = {},
): NameCell | null {
  const nickname = NICKNAME.exec(written)?.[1] ?? null;
  const isNickname = nickname !== null && !sexOf(nickname);
  const text = (isNickname ? written.replace(NICKNAME, '') : written).replace(RANK, '');
  const end = AFTER_NAME.exec(text)?.index ?? text.length;
  let name = text
    .slice(0, end)
    .replace(/^[*+ ]+|[*+, ]+$/g, '')
    .replace(STRAY_FULL_STOP, '');
  let rest = text.slice(end);
  const letter = SEX_LETTER.exec(name);
  const before = name.slice(0, letter?.index);
  // No family name is a single letter, and nobody has two middle initials here.
  const isSex = letterIsSex || !before.includes(',') || / \p{Lu}\.?$/u.test(before);
  if (letter && !isPartOfName && isSex && wordCount(before) > 1)
    [name, rest] = [before, `${letter[1]} ${rest}`];
  if (!/\p{L}/u.test(name) || /[\d)\]}>]/.test(name)) return null;
  // What follows a lone word may be the other half of the name.
  if (!isPartOfName && wordCount(name) < 2 && /[\p{L}\d]/u.test(rest.replace(BRACKETED, ''))) return null;
  return { name, ...NOTHING_MORE, ...(rest && readRest(rest)), nickname: isNickname ? nickname : null, rest };
}
