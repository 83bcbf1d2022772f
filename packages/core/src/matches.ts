/**
 * Every match of a pattern that has the `g` flag. On a phone `matchAll` gives no named groups, and nor does a
 * copy made from `source`, since Babel takes the names out of a literal.
 */
export function allMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  if (!pattern.global) throw new TypeError(`${pattern} needs the g flag`);
  const matches: RegExpExecArray[] = [];
  pattern.lastIndex = 0;
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    matches.push(match);
    if (match[0] === '') pattern.lastIndex++;
  }
  return matches;
}
