import { parseEventName } from '../scope-cells.ts';
import { cellsOf, itemsOf, renamed, type Line } from './lines.ts';
import { overlaps, spanOf, textOf, type Word } from './words.ts';

/** An event's name can wrap, with "SCY" or "Relay" on a second line and the times on the first or between the two. */
export function joinWrappedEvents(lines: Line[]): Line[] {
  const joined: Line[] = [];
  let namesCourses = false;
  for (const line of lines) {
    const [start, row] = [joined.at(-2), joined.at(-1)];
    const [event] = row ? itemsOf(row, 'event') : [];
    const isEnd =
      row && cellsOf(row).length > 0 && cellsOf(line).length === 0 && !/\d/.test(textOf(line.words));
    const nameFrom = (words: Word[]) => `${textOf(words)} ${textOf(line.words)}`;
    const isBetween =
      start && !event && cellsOf(start).length === 0 && overlaps(spanOf(start.words), spanOf(line.words));
    if (isEnd && isBetween && parseEventName(nameFrom(start.words))) {
      joined.splice(-2, 2, renamed(row, start.words, nameFrom(start.words)));
    } else if (
      isEnd &&
      event &&
      (namesCourses || /^relay$/i.test(textOf(line.words))) &&
      parseEventName(nameFrom(event.words))
    ) {
      joined.splice(-1, 1, renamed(row, event.words, nameFrom(event.words)));
    } else joined.push(line);
    namesCourses ||= itemsOf(line, 'event').some((item) => item.event.course);
  }
  return joined;
}
