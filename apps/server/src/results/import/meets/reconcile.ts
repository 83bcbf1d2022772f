import { ageByBirthDate, ageRangeOn } from '@swimtrack/core/age';
import type { Difference } from '../../../db/shared-data/difference.ts';
import { swimsDiffer, type SwimRow } from '../swim-row.ts';
import type { MeetRow } from './header.ts';
import { pairUp } from './pair.ts';
import { isSameResult } from './race.ts';
import type { SourceSwim } from './source-swim.ts';
import { isSheet } from './source.ts';

/** The age on the meet's first day, where a file without the birth date leaves no doubt of it. */
function statedAgeOf({ entrant, written, source }: SourceSwim, startDate: string): number | null {
  // A sheet gives the age at the meet, whose first day it may not know.
  if (isSheet(source) && written.age) return written.age;
  if (entrant.birthDate || !entrant.bornFrom || !entrant.bornTo) return null;
  const { min, max } = ageRangeOn({ earliest: entrant.bornFrom, latest: entrant.bornTo }, startDate);
  return min === max ? ageByBirthDate(entrant.bornFrom, startDate) : null;
}

export function swimRowOf(given: SourceSwim, id: string, meet: MeetRow, birthDate: string | null): SwimRow {
  const { swim, entrant } = given;
  const statedAge = statedAgeOf(given, meet.startDate);
  return {
    id,
    swimmerId: entrant.swimmerId,
    meetId: meet.id,
    teamId: entrant.teamId,
    lsc: entrant.lsc,
    event: swim.event,
    course: swim.course,
    timeCs: swim.timeCs,
    date: swim.date,
    dq: swim.dq ? 1 : 0,
    round: swim.round,
    leadOff: swim.leadOff ? 1 : 0,
    age: ageByBirthDate(birthDate, meet.startDate) ?? statedAge,
    place: swim.place,
    splits: swim.splits && JSON.stringify(swim.splits),
    statedAge,
    importId: given.source.importId,
    entrantId: entrant.id,
    seenBy: null,
  };
}

const PAIRINGS: ((a: SwimRow, b: SwimRow) => boolean)[] = [
  (a, b) => isSameResult(a, b) && a.round === b.round && a.date === b.date,
  isSameResult,
  (a, b) => a.round === b.round,
  () => true,
];

/**
 * Adds to `difference` what turns a meet's stored swims into the wanted ones, keeping their ids. Unchanged swims
 * that now come from another file go into `relinked`.
 */
export function reconcile(
  wanted: SwimRow[],
  stored: SwimRow[],
  difference: Difference<SwimRow>,
  relinked: SwimRow[],
) {
  const pairs = pairUp(wanted, stored, (row) => `${row.swimmerId} ${row.event} ${row.leadOff}`, PAIRINGS);
  for (const row of wanted) {
    const before = pairs.get(row);
    const after = before ? { ...row, id: before.id } : row;
    if (!before) difference.added.push(row);
    else if (swimsDiffer(before, after)) difference.changed.push({ before, after });
    else if (before.importId !== after.importId || before.entrantId !== after.entrantId) relinked.push(after);
  }
  const paired = new Set(pairs.values());
  for (const row of stored) if (!paired.has(row)) difference.removed.push(row);
}
