import { parseEventName } from '../scope-cells.ts';
import { cellsOf, itemsOf, renamed, type Line } from './lines.ts';
import { textOf } from './words.ts';

const DISTANCE = /^(25|50|[12458]00|1000|1500|1650)$/;

/** Whether a text is a stroke with no distance, such as "Freestyle" or "Medley Relay". */
export const isStroke = (text: string): boolean =>
  /^\p{L}\D*$/u.test(text) && parseEventName(`200 ${text}`) !== null;

/**
 * Names the events of a table that has its strokes apart from its distances: over them, or before them on
 * the first of their lines. A stroke holds while the distances rise.
 */
export function withStrokesNamed(lines: Line[]): Line[] {
  const named: Line[] = [];
  let stroke: string | null = null;
  let longest = 0;
  for (const line of lines) {
    const words = itemsOf(line, 'other').flatMap((item) => item.words);
    const strokeWords = isStroke(textOf(words)) ? words : [];
    if (strokeWords.length > 0) [stroke, longest] = [textOf(strokeWords), 0];
    const [distance, another] = itemsOf(line, 'number').filter(({ text }) => DISTANCE.test(text));
    const isRow = cellsOf(line).length > 0 && itemsOf(line, 'event').length === 0;
    if (isRow && distance && !another) {
      // A distance that no stroke leads shows that the strokes stand amid their lines, which is too easily misread.
      if (!stroke || Number(distance.text) < longest) return lines;
      longest = Number(distance.text);
      const rest = { ...line, words: line.words.filter((word) => !strokeWords.includes(word)) };
      named.push(renamed(rest, distance.words, `${distance.text} ${stroke}`));
    } else if (strokeWords.length === 0 || cellsOf(line).length > 0) named.push(line);
    else if (strokeWords.length < line.words.length) named.push(renamed(line, strokeWords, 'Event'));
  }
  return longest > 0 ? named : lines;
}
