// Letters that Unicode does not decompose into a base letter and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ı: 'i',
};

/** A name's words in lower case, without accents or apostrophes, for searching and matching. */
export const nameWords = (name: string): string[] =>
  name
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’‘`]/g, '')
    .replace(/[ßæœøđðþłı]/g, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

/** A name as part of an id: "11-12 & Über" is "11-12-uber". */
export const slugOf = (name: string): string => nameWords(name).join('-');

/** Whether each typed word starts one of a name's words, in any order. */
export const startsWords = (typed: readonly string[], words: readonly string[]): boolean =>
  typed.every((start) => words.some((word) => word.startsWith(start)));

/** Sorts by family name, as on a heat sheet. Takes `nameWords`. */
export const heatSheetKey = (words: readonly string[]): string => [words.at(-1), ...words].join(' ');
