import { bandName } from '@swimtrack/core/age-group';
import { formatTime } from '@swimtrack/core/time';

const SIZE = 8;
const LETTER_WIDTH = 4;

/** Text in a box that starts at `from`. */
export function cellIn(text, from, boxWidth, y, align = 'centre') {
  const width = text.length * LETTER_WIDTH;
  const x = from + { left: 2, centre: (boxWidth - width) / 2, right: boxWidth - width - 2 }[align];
  return { text, x, y, width, height: SIZE };
}

/** A page from a drawing in fixed-width text. Two spaces part cells, and a line that starts with ~ is set between its neighbours. */
export function drawnPage(drawing, number = 1) {
  let y = 0;
  const cells = drawing.split('\n').flatMap((line) => {
    const isBetween = line.startsWith('~');
    if (!isBetween) y += 14;
    return [...line.replace(/^~/, ' ').matchAll(/\S+( \S+)*/g)].map(({ 0: text, index }) => ({
      ...{ text, x: index * LETTER_WIDTH, y: isBetween ? y + 7 : y },
      ...{ width: text.length * LETTER_WIDTH, height: SIZE },
    }));
  });
  return { number, width: 612, height: 792, cells };
}

export const cutText = ({ sex, event, course, level, timeCs, ceilingCs, ...band }) =>
  [sex, bandName(band), event, course, level, formatTime(timeCs), ceilingCs && `> ${formatTime(ceilingCs)}`]
    .filter(Boolean)
    .join(' ');
