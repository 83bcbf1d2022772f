import { distanceOf } from '@swimtrack/core/event';
import { plainScope, type Scope } from '../labels.ts';
import type { EventName } from '../scope-cells.ts';
import { headedColumns, type Column, type HeadingsInForce } from './columns.ts';
import { ASPECTS, only, speaksOf, type Labelled } from './headings.ts';
import { cellsOf, itemsOf, type Item, type Line } from './lines.ts';
import { spread } from './spread.ts';
import { nearest, overlaps, type Span } from './words.ts';

/** A time with all that its line and its column say of it. */
export interface PlacedTime {
  timeCs: number;
  event: EventName;
  own: Scope;
  heading: Scope;
  line: Line;
}

export interface TableReader {
  found(time: PlacedTime): void;
  unread(line: Line, reason: string): void;
}

const atHeight = ({ y }: Line): Span => ({ from: y, to: y });

/** What a line's own words say. A bare number is an age only under such a heading, and else numbers the event. */
function labelsOf(line: Line, ageColumn: Span | undefined): Labelled {
  const scopes = line.items.map((item): Labelled | null => {
    if (item.kind === 'event')
      return { event: item.event, ...(item.event.course && { course: item.event.course }) };
    if (item.kind === 'number' && ageColumn && overlaps(ageColumn, item)) return plainScope(item.text);
    return item.kind === 'label' ? item.scope : null;
  });
  return Object.assign({}, ...scopes) as Labelled;
}

/** Each line's labels, with those of merged cells shared among the lines beside them. */
function labelLines(lines: Line[], rows: Line[], ageColumn: Span | undefined) {
  const own = new Map(lines.map((line) => [line, labelsOf(line, ageColumn)]));
  const isRow = new Set(rows);
  const namesCourses = [...own.values()].some(({ event }) => event?.course);
  const labelled = rows.map((line) => ({ line, scope: { ...own.get(line) } }));
  for (const aspect of ASPECTS) {
    const labels = [...own].flatMap(([line, scope]) =>
      speaksOf(scope, aspect)
        ? { ...atHeight(line), scope: only(scope, aspect), isBetween: !isRow.has(line) }
        : [],
    );
    // A course within an event's name, or a level on one line, is for that line alone.
    if (aspect === 'level' || aspect === 'isCeiling') continue;
    spread(labels, rows.map(atHeight)).forEach((label, index) => {
      const { line, scope } = labelled[index] ?? {};
      if (!line || !scope || !label || speaksOf(scope, aspect)) return;
      if (aspect === 'course' && namesCourses) return;
      if (aspect !== 'event' || label.isBetween || itemsOf(line, 'label', 'number').length > 0)
        Object.assign(scope, label.scope);
    });
  }
  return labelled;
}

/** In a table that writes "Free" and "MR", FR is the free relay. */
function relaySpelling(lines: Line[]): (event: EventName) => EventName {
  const names = lines.flatMap((line) => itemsOf(line, 'event').map(({ text }) => text));
  const isRelay =
    names.some((name) => /\bMR$/i.test(name)) &&
    names.some((name) => /\b(Fr|[Ff]ree\w*|FREE\w*)$/.test(name));
  return (name) =>
    isRelay && /\bFR$/.test(name.text) ? { ...name, event: `${distanceOf(name.event)} FR-R` } : name;
}

/** Columns that were given the same meaning and hold different times, which shows that a heading was missed. */
function twinColumns(columns: Column[], rows: Line[]): Set<Column> {
  const alike = [...Map.groupBy(columns, ({ scope }) => JSON.stringify(scope)).values()];
  const disagree = (group: Column[], line: Line) => {
    const times = itemsOf(line, 'time').filter((time) => group.some((column) => overlaps(column, time)));
    return times.some((a) => times.some((b) => a.course === b.course && a.timeCs !== b.timeCs));
  };
  return new Set(
    alike.filter((group) => group.length > 1 && rows.some((line) => disagree(group, line))).flat(),
  );
}

/** `rows` are the lines that hold cells. The other `lines` hold labels that stand between them. */
export function readTable(
  { lines, rows }: { lines: Line[]; rows: Line[] },
  inForce: HeadingsInForce,
  ageColumn: Span | undefined,
  reader: TableReader,
): void {
  const columns = headedColumns(rows.concat(lines.filter((line) => cellsOf(line).length === 0)), inForce);
  const hasCourseColumns = new Set(columns.map(({ scope }) => scope.course)).size > 1;
  const respell = relaySpelling(lines);
  const isInCell = (item: Item) => columns.some((column) => overlaps(column, item));
  const twins = twinColumns(columns, rows);
  for (const { line, scope } of labelLines(lines, rows, ageColumn)) {
    const times = itemsOf(line, 'time');
    if (times.length === 0) continue;
    const { event: ownEvent, ...own } = scope;
    const homes = times.map((time) => columns.filter((column) => overlaps(column, time)));
    const stray = itemsOf(line, 'other').find((item) => !isInCell(item) && /[\p{L}\d]/u.test(item.text));
    if (stray) reader.unread(line, `"${stray.text}" is not part of an event or a label`);
    else if (!ownEvent && !inForce.event) reader.unread(line, 'the line names no event');
    else if (homes.some(({ length }) => length > 1) || new Set(homes.flat()).size < times.length) {
      reader.unread(line, 'its times do not line up with the columns');
    } else if (homes.flat().some((column) => twins.has(column))) {
      reader.unread(line, 'the headings do not tell its columns apart');
    } else {
      for (const time of times) {
        const { event = ownEvent, ...heading } = nearest(homes[times.indexOf(time)] ?? [], time)?.scope ?? {};
        // A line's own course outweighs one that heads the whole table.
        if (own.course && !hasCourseColumns) heading.course = heading.courses = undefined;
        if (time.course) Object.assign(heading, { course: time.course, courses: undefined });
        if (time.timeCs && event)
          reader.found({ timeCs: time.timeCs, event: respell(event), own, heading, line });
        else reader.unread(line, `"${time.text}" is not a time, such as 28.31 or 1:05.20`);
      }
    }
  }
}
