import { eventOf, isSameResult, swimsOf, type Held } from './held.ts';
import { pairUp } from './pair.ts';
import { isNewVersion, replacedBy } from './reissue.ts';
import { isSheet, oldestFirst, type Source } from './source.ts';

const sameResult = (a: Held, b: Held) => isSameResult(a.swim, b.swim);
const sameRound = (a: Held, b: Held) => a.swim.round === b.swim.round;
const sameKind = (a: Held, b: Held) => a.swim.leadOff === b.swim.leadOff;

/** A poorer format has the last word on the result, and the fuller one on all that the poorer cannot say. */
function withDetail(poorer: Held, fuller: Held, keepsPlace: boolean): Held {
  const { swim } = fuller;
  const isUnchanged = sameResult(poorer, fuller);
  return {
    ...poorer,
    detail: fuller.detail,
    entrant: poorer.entrant.teamId === fuller.entrant.teamId ? fuller.entrant : poorer.entrant,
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

/** The events in which a result came, went or changed, so that the earlier places no longer hold. */
function amendedEvents(incoming: Held[], earlier: Held[], twins: Map<Held, Held>): Set<string> {
  if (earlier.length === 0) return new Set();
  const unchanged = new Set([...twins].filter(([a, b]) => sameResult(a, b)).flat());
  return new Set(
    [...incoming, ...earlier]
      .filter((held) => !unchanged.has(held) && !held.swim.leadOff)
      .map(({ swim }) => swim.event),
  );
}

function applyResults(held: Held[], source: Source): Held[] {
  const incoming = swimsOf(source);
  const replaced = replacedBy(source, held);
  const fuller = [...replaced].filter(({ detail }) => detail > (incoming[0]?.detail ?? Infinity));
  const twins = pairUp(incoming, fuller, (swim) => `${eventOf(swim)} ${swim.swim.leadOff}`, [
    (a, b) => sameResult(a, b) && sameRound(a, b),
    sameResult,
    sameRound,
  ]);
  // A lead-off is known from a relay's splits, which a poorer file may lack altogether.
  const keepsLeadOffs = !incoming.some(({ swim }) => swim.leadOff);
  for (const old of fuller) if (keepsLeadOffs && old.swim.leadOff) replaced.delete(old);

  const amended = amendedEvents(incoming, fuller, twins);
  const enriched = incoming.map((swim) => {
    const twin = twins.get(swim);
    return twin ? withDetail(swim, twin, !amended.has(swim.swim.event)) : swim;
  });
  return [...held.filter((old) => !replaced.has(old)), ...enriched];
}

const sameTime = (a: Held, b: Held) => a.swim.timeCs === b.swim.timeCs;

/** A row takes the place of the same row in an earlier sheet, or of the one that it corrects. */
function applySheet(held: Held[], source: Source): Held[] {
  const incoming = swimsOf(source);
  const sheets = [...new Set(held.map((row) => row.source))];
  const outdated = new Set(sheets.filter((sheet) => isNewVersion(source, sheet)));
  const isCorrection = (a: Held, b: Held) =>
    sameKind(a, b) &&
    sameRound(a, b) &&
    a.swim.date === b.swim.date &&
    (a.swim.round !== null || outdated.has(b.source));
  const earlier = pairUp(incoming, held, eventOf, [
    (a, b) => sameTime(a, b) && sameRound(a, b),
    sameTime,
    isCorrection,
  ]);
  const replaced = new Set(earlier.values());
  const completed = incoming.map((row) => {
    const old = earlier.get(row);
    if (!old || !sameTime(row, old)) return row;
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
  });
  return [...held.filter((old) => !replaced.has(old)), ...completed];
}

/** A results file has all of a swimmer's swims in an event, so a sheet's other time for it is an outdated one. */
const isHeldBy = (row: Held, result: Held) =>
  sameTime(row, result) || (sameKind(row, result) && (row.swim.round === null || sameRound(row, result)));

/** The swims of a meet, from all its sources in the order of import. Nothing else decides them. */
export function foldSources(sources: Source[]): Held[] {
  const results = oldestFirst(sources.filter((source) => !isSheet(source))).reduce(applyResults, []);
  const rows = sources.filter(isSheet).reduce(applySheet, []);
  if (rows.length === 0) return results;
  const byEvent = Map.groupBy(results, eventOf);
  return [
    ...results,
    ...rows.filter((row) => !byEvent.get(eventOf(row))?.some((result) => isHeldBy(row, result))),
  ];
}
