import type { AgeBand } from '@swimtrack/core/age-group';
import { parseEvent, type SpelledEvent } from '@swimtrack/core/event-spelling';
import { isBlank, readCourse, readSex, readWholeNumber } from '../sheet/cells.ts';
import type { Row } from '../sheet/grid.ts';
import { unreadable, type Cell, type Table } from '../sheet/table.ts';
import { plainScope, type Scope } from './labels.ts';

export const SCOPE_COLUMNS = {
  event: ['event', 'events', 'event name', 'race', 'stroke'],
  distance: ['distance', 'dist'],
  course: ['course', 'pool'],
  sex: ['sex', 'gender'],
  ages: ['ages', 'age group', 'age', 'age band', 'age range'],
  ageMin: ['age min', 'min age', 'age from', 'low age'],
  ageMax: ['age max', 'max age', 'age to', 'high age'],
};
export type ScopedTable = Table<keyof typeof SCOPE_COLUMNS>;

function readAges(cell: Cell): Scope {
  const scope = plainScope(cell.text);
  if (!scope?.band) throw unreadable(cell, 'an age group, such as 11-12, 10 & under or Open');
  return scope;
}

function readLimits(table: ScopedTable, row: Row): AgeBand {
  const [ageMin = null, ageMax = null] = (['ageMin', 'ageMax'] as const).map((field) => {
    const age = isBlank(table.text(row, field)) ? 0 : readWholeNumber(table.cell(row, field), 'an age');
    return age === 0 || age >= 99 ? null : age;
  });
  return { ageMin, ageMax };
}

/** Reads the sex, course and ages of rows in order. A merged cell is empty in all but its first row. */
export function rowScopeReader(table: ScopedTable): (row: Row) => Scope {
  const ages = table.rows.map((row) => table.text(row, 'ages'));
  // Where age groups are written out row by row, an empty one could mean Open.
  const agesAreMerged = ages.every((text, index) => !text || text !== ages[index + 1]);
  let scope: Scope = {};
  return (row) =>
    (scope = {
      ...scope,
      ...(table.text(row, 'sex') && { sex: readSex(table.cell(row, 'sex')) }),
      ...(table.text(row, 'course') && { course: readCourse(table.cell(row, 'course')) }),
      ...((table.text(row, 'ages') || !agesAreMerged) && readAges(table.cell(row, 'ages'))),
      ...((table.has('ageMin') || table.has('ageMax')) && { band: readLimits(table, row) }),
    });
}

const PAIRED = '(400|500|800|1,?000|1,?500|1,?650) ?(?:m|y|yds?)?';
const DISTANCE_PAIR = new RegExp(`\\b${PAIRED}(?: free| fr)? ?(?:/ ?${PAIRED}\\b|\\(${PAIRED}\\))`, 'i');

export interface EventName extends SpelledEvent {
  /** Written with both its distances, as in "400/500 Free". */
  isPair: boolean;
  text: string;
}

/** "100 Free", "400/500 Free" or "400 (500) Free". */
export function parseEventName(text: string): EventName | null {
  // "4/500" is short for 400/500, and a pair needs no stroke, since only freestyle has one.
  const whole = text.replace(/^([48]|15)\/(?=\d{3})/, (_, hundreds: string) => `${hundreds}00/`);
  const single = whole.replace(DISTANCE_PAIR, '$1 ').replace(/^[\d,]+ $/, '$&Free');
  const spelled = parseEvent(single);
  return spelled && { ...spelled, text, isPair: single !== text };
}

/** An event's name, which may follow a label: "Girls 11-12 100 Free". */
export function parseEventCell(text: string): (EventName & { scope: Scope }) | null {
  for (const { index } of [...text.matchAll(/(?<=^|\s)\d/g)].slice(0, 5)) {
    const name = parseEventName(text.slice(index));
    const scope = name && plainScope(text.slice(0, index));
    if (name && scope) return { ...name, scope };
  }
  return null;
}
