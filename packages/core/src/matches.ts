/** Every match of a pattern. Stands in for `matchAll`, whose matches have no named groups on Hermes. */
export function allMatches(text: string, pattern: RegExp): RegExpExecArray[] {
  const search = new RegExp(pattern.source, `${pattern.flags.replace('g', '')}g`);
  const matches: RegExpExecArray[] = [];
  for (let match = search.exec(text); match; match = search.exec(text)) {
    matches.push(match);
    if (match[0] === '') search.lastIndex++;
  }
  return matches;
}
