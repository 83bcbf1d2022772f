import { quoted, ReadError } from '../read-error.ts';
import { headingKey, type Cell } from '../sheet/table.ts';
import type { Field, TimesTable } from './columns.ts';
import { parseDated, type Heading } from './heading.ts';
import { parseLabel, type Label } from './label.ts';

/** A column of times, and where the rest of each swim is found. A row holds one swim for each slot. */
export interface Slot extends Label {
  time: number;
  /** A column, or a heading that holds for the whole column. */
  date: Field | number | Cell;
  meet: Field | number | Cell;
}

const ROUND_FIELDS = { prelimTime: 'prelim', finalTime: 'final' } as const;
const TIME_WITH_UNIT = /^time ?\((s|sec|secs|seconds|m+:ss.*)\)$/i;

export const parseColumnHeading = (text: string): Heading | null => parseLabel(text) ?? parseDated(text);

const slotAt = (time: number): Slot => ({ time, date: 'date', meet: 'meet' });

/** The columns whose heading names their event, course, round or meet: "50 Free", "Time (SCY)", "Dual 1 (10/17/26)". */
function labelledSlots(table: TimesTable): Slot[] {
  const { place } = table.header;
  const keys = table.header.cells.map(headingKey);
  const rounds = Object.entries(ROUND_FIELDS).flatMap(([field, round]) =>
    table.has(field as Field) ? { ...slotAt(table.indexOf(field as Field)), round } : [],
  );
  const others = table.otherColumns.flatMap(({ column, heading }): Slot[] => {
    const group = /^(meet\d+)(result|time)$/.exec(headingKey(heading))?.[1];
    if (group)
      return [{ time: column, date: keys.indexOf(`${group}date`), meet: keys.indexOf(`${group}name`) }];
    if (TIME_WITH_UNIT.test(heading)) return [slotAt(column)];
    const { cells, ...label } = parseColumnHeading(heading) ?? {};
    if (label.isNotSwum || !(label.event ?? label.courses ?? label.round ?? cells)) return [];
    const dated = cells?.date && {
      date: { text: cells.date, place },
      meet: { text: cells.meet ?? '', place },
    };
    return [{ ...slotAt(column), ...label, ...dated }];
  });
  return [...rounds, ...others].sort((a, b) => a.time - b.time);
}

/** Where a Date or Meet column stands between two columns of times, each has its own. Otherwise one serves the row. */
function withOwnColumns(table: TimesTable, slots: Slot[], field: 'date' | 'meet'): Slot[] {
  const details = table.header.cells.flatMap((heading, column) =>
    headingKey(heading).endsWith(field) && !/birth/i.test(heading) ? column : [],
  );
  const between = (from = -1, to = Infinity) => details.filter((column) => column > from && column < to);
  const [first, last] = [slots[0]?.time, slots.at(-1)?.time];
  if (between(first, last).length === 0) return slots;
  const comesFirst = between(last).length === 0 && between(-1, first).length > 0;
  return slots.map((slot, index) => {
    const own = comesFirst
      ? between(slots[index - 1]?.time, slot.time).at(-1)
      : between(slot.time, slots[index + 1]?.time)[0];
    return slot[field] === field ? { ...slot, [field]: own ?? -1 } : slot;
  });
}

function timeSlots(table: TimesTable): Slot[] {
  const labelled = labelledSlots(table);
  const has = (...fields: Field[]) => fields.some((field) => table.has(field));
  if (!has('event') && !(has('distance') && has('stroke', 'time'))) {
    const events = labelled.filter(({ event }) => event);
    if (events.length > 0) return has('name', 'familyName', 'givenName', 'meet', 'date') ? events : [];
    // With no event in the header, the events are headings between the rows.
    if (!has('name', 'familyName', 'meet', 'date') || !has('time', 'bestTime', 'prelimTime', 'finalTime'))
      return [];
  }
  if (has('time')) return [slotAt(table.indexOf('time'))];
  const slots = labelled.filter(({ event }) => !event);
  return slots.length === 0 && has('bestTime') ? [slotAt(table.indexOf('bestTime'))] : slots;
}

/** Empty when the header is not that of a sheet of times. */
export const slotsOf = (table: TimesTable): Slot[] =>
  withOwnColumns(table, withOwnColumns(table, timeSlots(table), 'date'), 'meet');

/** Two columns of one event are most often two courses, and reading both in one would make false bests. */
export function checkSlotsDiffer(table: TimesTable, slots: Slot[]): void {
  const seen = new Set<string>();
  for (const { time, ...slot } of slots) {
    const key = JSON.stringify(slot);
    if (slot.event && seen.has(key)) {
      throw new ReadError(
        `two columns are headed ${quoted(table.text(table.header, time))}, and nothing tells them apart. Put the course or date above each`,
        table.header.place,
      );
    }
    seen.add(key);
  }
}
