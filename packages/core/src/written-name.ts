export interface Name {
  givenName: string;
  familyName: string;
  middleInitial: string | null;
}

export const initialOf = (text: string): string | null =>
  /^\p{L}/u.test(text) ? text.charAt(0).toUpperCase() : null;

/** Reads "Family, Given M". A second given name of two or more letters is not an initial. */
export function parseFamilyFirst(text: string): Name {
  const comma = text.lastIndexOf(',');
  if (comma < 0) return parseGivenFirst(text);
  const familyName = text.slice(0, comma).trim();
  const given = text.slice(comma + 1).trim();
  const initial = /\s([\p{L}*-])\.?$/u.exec(given);
  const givenName = initial ? given.slice(0, initial.index).trimEnd() : given;
  return { givenName, familyName, middleInitial: initialOf(initial?.[1] ?? '') };
}

const STARTS_FAMILY_NAME = /^(van|von|de|del|della|der|den|di|da|dos|du|la|le|st\.?|mac|mc)$/i;
const SUFFIX = /^(jr|sr|ii|iii|iv)\.?$/i;

/** Reads "Given M Family", where the family name is the last word with any particle and suffix. */
function parseGivenFirst(text: string): Name {
  const words = text.split(/\s+/);
  const last = words.length - (words.length > 2 && SUFFIX.test(words.at(-1) ?? '') ? 2 : 1);
  const particle = words.findIndex((word, index) => index > 0 && STARTS_FAMILY_NAME.test(word));
  const family = particle > 0 ? Math.min(particle, last) : last;
  return parseFamilyFirst(`${words.slice(family).join(' ')}, ${words.slice(0, family).join(' ')}`);
}

/** Reads a name in either order. The comma of "Ada Quill, Jr." does not turn it round. */
export function parseName(text: string): Name {
  const comma = text.lastIndexOf(',');
  const tail = text.slice(comma + 1).trim();
  return parseFamilyFirst(comma > 0 && SUFFIX.test(tail) ? `${text.slice(0, comma)} ${tail}` : text);
}

/** "Quill, Ada M" is "Ada Quill". */
export function givenNameFirst(text: string): string {
  const { givenName, familyName } = parseName(text);
  return `${givenName} ${familyName}`.trim();
}
