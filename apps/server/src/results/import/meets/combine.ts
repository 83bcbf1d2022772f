import { holdsOtherRaces } from './other-races.ts';
import { isFuller, isSameResult, pairSwims } from './race.ts';
import { addSheet, withoutOfficialRows } from './sheet-rows.ts';
import { swimsOf, type SourceSwim } from './source-swim.ts';
import { isSheet, oldestFirst, type Source } from './source.ts';
import { isCutShort, withdrawnSwims } from './withdrawn.ts';

/** A later SDIF file decides the result, and the earlier HY3 keeps all that SDIF cannot say. */
function withDetail(poorer: SourceSwim, fuller: SourceSwim, keepsPlace: boolean): SourceSwim {
  const { swim } = fuller;
  const isUnchanged = isSameResult(poorer.swim, swim);
  return {
    ...poorer,
    format: fuller.format,
    entrant: poorer.teamId === fuller.teamId ? fuller.entrant : poorer.entrant,
    swim: {
      ...poorer.swim,
      date: swim.date,
      round: swim.round,
      timeCs: poorer.swim.timeCs ?? swim.timeCs,
      place: keepsPlace ? (swim.place ?? poorer.swim.place) : poorer.swim.place,
      splits: isUnchanged ? (swim.splits ?? poorer.swim.splits) : poorer.swim.splits,
    },
  };
}

function addResults(earlier: SourceSwim[], source: Source): SourceSwim[] {
  const later = swimsOf(source);
  if (earlier.length === 0) return later;
  const pairs = pairSwims(later, earlier);
  const comparison = { meet: source.meet, later, earlier, pairs };
  if (source.isFromFirstRelease && holdsOtherRaces(comparison)) {
    const repeated = new Set([...pairs].flatMap(([a, b]) => (isSameResult(a.swim, b.swim) ? b : [])));
    return [...earlier.filter((swim) => !repeated.has(swim)), ...later];
  }
  const wholeCopies = new Set(
    [...new Set(earlier.map((swim) => swim.source))].filter((other) => isCutShort(source, other)),
  );
  const withdrawn = withdrawnSwims(comparison).filter((swim) => !wholeCopies.has(swim.source));

  // The earlier places no longer hold in an event in which a result came, went or changed.
  const news = later.filter((swim) => {
    const twin = pairs.get(swim);
    return !twin || !isSameResult(swim.swim, twin.swim);
  });
  const amendedEvents = new Set(
    [...news, ...withdrawn].flatMap(({ swim }) => (swim.leadOff ? [] : swim.event)),
  );
  const replaced = new Set([...pairs.values(), ...withdrawn]);
  return [
    ...earlier.filter((swim) => !replaced.has(swim)),
    ...later.map((swim) => {
      const twin = pairs.get(swim);
      return twin && isFuller(twin, swim)
        ? withDetail(swim, twin, !amendedEvents.has(swim.swim.event))
        : swim;
    }),
  ];
}

/**
 * The swims of a meet, from all its sources in the order of import. Nothing else decides them. Results files
 * correct one another from the oldest to the newest; sheets and printed results then add what those lack.
 */
export function combineSources(sources: Source[]): SourceSwim[] {
  const results = oldestFirst(sources.filter((source) => !isSheet(source))).reduce(addResults, []);
  const rows = sources.filter(isSheet).reduce(addSheet, []);
  return [...results, ...withoutOfficialRows(rows, results)];
}
