import type { AgeBand } from '../age-group.ts';
import { eventName, type Course } from '../event.ts';
import type { EventSex } from '../sex.ts';
import { tableName } from '../standards/names.ts';
import type { Publication } from '../standards/publication.ts';
import { withoutLimitRows } from './limits.ts';

/** One cut with all that it is for, as a file gives it and a user edits it. */
export interface CutRow extends AgeBand {
  sex: EventSex;
  course: Course;
  event: string;
  level: string;
  timeCs: number;
  /** The too-fast limit. */
  ceilingCs?: number | null;
}

export const cutRowsOf = ({ sets }: Pick<Publication, 'sets'>): CutRow[] =>
  sets.flatMap(({ sex, ageMin, ageMax, course, times }) =>
    times.map(({ event, level, timeCs, ceilingCs }) => ({
      ...{ sex, ageMin, ageMax, course },
      ...{ event, level, timeCs, ceilingCs },
    })),
  );

/** The fields that tell one cut from another. A table has one time for each such key. */
export const CUT_KEY = ['sex', 'ageMin', 'ageMax', 'course', 'event', 'level'] as const;
export type CutKey = Pick<CutRow, (typeof CUT_KEY)[number]>;

export const cutKeyOf = (cut: CutKey): string => JSON.stringify(CUT_KEY.map((field) => cut[field]));

/** "Girls 11-12 SCY 100 Free (Bonus)". */
export const cutTitle = (cut: CutKey): string =>
  `${tableName(cut)} ${eventName(cut.event)}${cut.level === 'Qualifying' ? '' : ` (${cut.level})`}`;

export interface CutChanges {
  /** Each adds a cut, or replaces the one with its key. */
  put: CutRow[];
  remove: CutKey[];
}

export function withChanges(rows: readonly CutRow[], { put, remove }: CutChanges): CutRow[] {
  const cuts = new Map(rows.map((row) => [cutKeyOf(row), row]));
  for (const cut of remove) cuts.delete(cutKeyOf(cut));
  for (const row of put) cuts.set(cutKeyOf(row), row);
  return [...cuts.values()];
}

/** What a user did to get from one table to the other. */
export function changesBetween(before: readonly CutRow[], after: readonly CutRow[]): CutChanges {
  const earlier = new Map(before.map((row) => [cutKeyOf(row), row]));
  const kept = new Set(after.map(cutKeyOf));
  return {
    put: after.filter((row) => !hasSameTimes(row, earlier.get(cutKeyOf(row)))),
    remove: before.filter((row) => !kept.has(cutKeyOf(row))),
  };
}

const hasSameTimes = (row: CutRow, other: CutRow | undefined) =>
  row.timeCs === other?.timeCs && (row.ceilingCs ?? null) === (other.ceilingCs ?? null);

/**
 * Rows as they are stored: each limit on its cut, and one time for each key. Of two the faster stands, so that nobody
 * is told of a cut that they may not have.
 */
export function tidyCuts(given: readonly CutRow[]): CutRow[] {
  const cuts = new Map<string, CutRow>();
  for (const row of withoutLimitRows(given)) {
    const key = cutKeyOf(row);
    if (row.timeCs < (cuts.get(key)?.timeCs ?? Infinity)) cuts.set(key, row);
  }
  return [...cuts.values()];
}
