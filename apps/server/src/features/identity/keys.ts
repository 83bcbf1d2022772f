import { nameWords } from '@swimtrack/core/names';

interface Written {
  givenName: string;
  familyName: string;
  birthDate: string | null;
  memberId: string | null;
}

const SUFFIXES = new Set(['jr', 'sr', 'ii', 'iii', 'iv']);

export function familyWords(familyName: string): string[] {
  const words = nameWords(familyName);
  return words.filter((word, index) => index === 0 || !SUFFIXES.has(word));
}

/** The first and last words of a name, which outlast middle names, suffixes, accents and capitals. */
export const nameKeyOf = ({ givenName, familyName }: Pick<Written, 'givenName' | 'familyName'>) =>
  `${nameWords(givenName)[0] ?? ''} ${familyWords(familyName).at(-1) ?? ''}`;

/** SDIF holds only an id's first 12 characters. Fillers such as "0" and "N/A" are no id. */
function idKeyOf(memberId: string | null): string | null {
  const id = memberId?.trim().toUpperCase().slice(0, 12) ?? '';
  return id.length < 4 || !/\d/.test(id) || /^(.)\1*$/.test(id) ? null : id;
}

/** Two entrants can be the same swimmer only if they share one of these. */
export const lookupKeys = (written: Written) => ({
  nameKey: nameKeyOf(written),
  birthKey: written.birthDate && `${written.birthDate} ${nameWords(written.familyName).join('').slice(0, 2)}`,
  idKey: idKeyOf(written.memberId),
});
