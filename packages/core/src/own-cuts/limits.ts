// A too-fast limit belongs to its cut. A flat list of times gives it a row of its own, as a printed sheet does.
import type { AgeBand } from '../age-group.ts';

export const CUT_OFF = 'Cut Off';

/** A file may leave sex or course unsaid. */
interface Row extends AgeBand {
  sex: string | null;
  course: string | null;
  event: string;
  level: string;
  timeCs: number;
  ceilingCs?: number | null;
}

const raceOf = ({ sex, ageMin, ageMax, course, event }: Row) => [sex, ageMin, ageMax, course, event].join();

/** Adds a "Cut Off" row for each limit. Levels that share a limit share its row. */
export function withLimitRows<Cut extends Row>(cuts: readonly Cut[]): Cut[] {
  const added = new Set<string>();
  return cuts.flatMap((cut) => {
    const key = `${raceOf(cut)} ${cut.ceilingCs}`;
    if (!cut.ceilingCs || added.has(key)) return cut;
    added.add(key);
    return [cut, { ...cut, level: CUT_OFF, timeCs: cut.ceilingCs, ceilingCs: null }];
  });
}

/**
 * Folds each "Cut Off" row into the cuts of its race, unless one of those names a limit itself. In a table with no
 * other level, "Cut Off" is what it calls its cuts.
 */
export function withoutLimitRows<Cut extends Row>(rows: readonly Cut[]): Cut[] {
  const cuts = rows.filter(({ level }) => level !== CUT_OFF);
  if (cuts.length === 0) return rows.map((row) => ({ ...row, level: 'Qualifying' }));
  const limits = new Map(rows.flatMap((row) => (row.level === CUT_OFF ? [[raceOf(row), row.timeCs]] : [])));
  for (const cut of cuts) if (cut.ceilingCs) limits.delete(raceOf(cut));
  return cuts.map((cut) => {
    const ceilingCs = limits.get(raceOf(cut));
    return ceilingCs ? { ...cut, ceilingCs } : cut;
  });
}
