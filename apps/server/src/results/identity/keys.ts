import { isCalendarDate } from '@swimtrack/core/calendar';
import { nameWords } from '@swimtrack/core/names';

interface Written {
  givenName: string;
  familyName: string;
  birthDate: string | null;
  memberId: string | null;
}

export const plainName = (name: string) => nameWords(name).join(' ');

export const isMixedCase = (name: string) => name !== name.toUpperCase() && name !== name.toLowerCase();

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

/** USA Swimming's ids since late 2022 are hexadecimal. The older ones spell the birthday and the name. */
export function idKind(idKey: string): 'new' | 'old' | 'other' {
  if (/^[0-9A-F]{12}$/.test(idKey)) return 'new';
  return /^\d{6}\D{6}$/.test(idKey) ? 'old' : 'other';
}

/** The birthday that an old id spells, in the century that puts it before `date`. */
export function birthDateInId(memberId: string | null, date: string): string | null {
  const id = idKeyOf(memberId);
  if (!id || idKind(id) !== 'old' || id.startsWith('010170')) return null;
  const inCentury = (century: number) => `${century}${id.slice(4, 6)}-${id.slice(0, 2)}-${id.slice(2, 4)}`;
  const birthDate = inCentury(20) < date ? inCentury(20) : inCentury(19);
  return isCalendarDate(birthDate) ? birthDate : null;
}
