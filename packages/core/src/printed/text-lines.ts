import { readEventHeading } from './event-heading.ts';
import { addWords, restoreLigatures, textOf, type Line, type Word } from './line.ts';
import { holdsTime } from './outcome.ts';
import { isBanner, LONGEST_TITLE, reportKindOf } from './title.ts';

function lineOf(raw: string): Line {
  const words: Word[] = [];
  addWords(words, raw.replace(/\t/g, '  ').replace(/\s/g, ' '), 0, 1);
  const keepsLayout = !raw.includes('\t') && words.some((word, index) => index > 0 && word.opensCell);
  return { text: textOf(words), words, keepsLayout, isTitle: false, page: null, column: 1 };
}

/** The lines of a report in fixed-width text. Its titles are what precedes the first event, and each page's head. */
export function linesOfText(text: string): Line[] {
  const lines = restoreLigatures(text)
    .split(/[\r\n\f]+/)
    .filter((raw) => raw.trim() !== '')
    .map(lineOf);
  for (const line of lines) {
    if (readEventHeading(line.text)) break;
    line.isTitle = !holdsTime(line.text);
    // A timeline has no event headings.
    if (reportKindOf(line.text) === 'timeline') break;
  }
  lines.forEach((line, index) => {
    if (!isBanner(line.text)) return;
    const head = lines.slice(index, index + LONGEST_TITLE);
    const last = head.findIndex((each) => reportKindOf(each.text));
    for (const each of head.slice(0, last + 1)) each.isTitle = true;
  });
  return lines;
}
