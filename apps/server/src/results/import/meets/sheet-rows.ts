import { pairUp } from './pair.ts';
import { roundsAgree, swimmerEventOf } from './race.ts';
import { swimsOf, type SourceSwim } from './source-swim.ts';
import type { Source } from './source.ts';

type Test = (a: SourceSwim, b: SourceSwim) => boolean;

const sameTime: Test = (a, b) => a.swim.timeCs === b.swim.timeCs;
const sameRound: Test = (a, b) => a.swim.round === b.swim.round;
const sameKind: Test = (a, b) => a.swim.leadOff === b.swim.leadOff;
const timeOf = (row: SourceSwim) => `${swimmerEventOf(row)} ${row.swim.timeCs}`;

/** The sheets of which `source` is a new version: it has their path, or repeats at least half of their rows. */
function olderVersions(source: Source, later: SourceSwim[], earlier: SourceSwim[]): Set<Source> {
  const times = new Set(later.map(timeOf));
  const sheets = [...Map.groupBy(earlier, (row) => row.source)].filter(
    ([sheet, rows]) =>
      sheet.sheetPath === source.sheetPath ||
      rows.filter((row) => times.has(timeOf(row))).length * 2 >= rows.length,
  );
  return new Set(sheets.map(([sheet]) => sheet));
}

function completedFrom(old: SourceSwim, row: SourceSwim): SourceSwim {
  const { round, place, splits, leadOff } = old.swim;
  const { swim } = row;
  return {
    ...row,
    swim: {
      ...swim,
      round: swim.round ?? round,
      place: swim.place ?? place,
      splits: swim.splits ?? splits,
      leadOff: swim.leadOff || leadOff,
    },
  };
}

/**
 * A sheet removes nothing. Its row takes the place of an earlier sheet's row with the same time, or corrects the
 * one of the same round and day. Without rounds, 1:03.00 and 1:05.10 may be a prelim and a final, so only a new
 * version of the same sheet corrects.
 */
export function addSheet(earlier: SourceSwim[], source: Source): SourceSwim[] {
  const later = swimsOf(source);
  const others = earlier.filter((row) => row.source.importId !== source.importId);
  if (others.length === 0) return [...earlier, ...later];
  const outdated = olderVersions(source, later, others);
  const pairs = pairUp(later, others, swimmerEventOf, [
    (a, b) => sameTime(a, b) && sameRound(a, b),
    (a, b) => sameTime(a, b) && (roundsAgree(a, b) || outdated.has(b.source)),
    (a, b) =>
      sameKind(a, b) &&
      sameRound(a, b) &&
      a.swim.date === b.swim.date &&
      (a.swim.round !== null || outdated.has(b.source)),
  ]);
  const replaced = new Set(pairs.values());
  return [
    ...earlier.filter((row) => !replaced.has(row)),
    ...later.map((row) => {
      const old = pairs.get(row);
      return old && sameTime(row, old) ? completedFrom(old, row) : row;
    }),
  ];
}

/** Where a results file has the swimmer's event and round, a sheet's other time for it is an outdated one. */
export function withoutOfficialRows(rows: SourceSwim[], results: SourceSwim[]): SourceSwim[] {
  if (rows.length === 0) return rows;
  const byEvent = Map.groupBy(results, swimmerEventOf);
  const isSameSwim: Test = (row, result) =>
    sameTime(row, result) || (sameKind(row, result) && roundsAgree(row, result));
  return rows.filter((row) => !byEvent.get(swimmerEventOf(row))?.some((result) => isSameSwim(row, result)));
}
