import { ageRangeOn } from '@swimtrack/core/age';
import type { Difference } from '../../../db/shared-data/writer.ts';
import { isFromFile } from '../../identity/entrant.ts';
import { ageAtMeet, swimsDiffer, type SwimRow } from '../swim-row.ts';
import type { MeetRow } from './header.ts';
import { isSameResult, type Held } from './held.ts';
import { pairUp } from './pair.ts';
import { isSheet } from './source.ts';

/** The age on the meet's first day, where a file without the birth date leaves no doubt of it. */
function statedAgeOf({ entrant, written, source }: Held, startDate: string): number | null {
  // A sheet gives the age at the meet, whose first day it may not know.
  if (isSheet(source) && written.age) return written.age;
  if (entrant.birthDate || !entrant.bornFrom || !entrant.bornTo) return null;
  const { min, max } = ageRangeOn({ earliest: entrant.bornFrom, latest: entrant.bornTo }, startDate);
  return min === max ? ageAtMeet(entrant.bornFrom, startDate) : null;
}

export function swimRowOf(held: Held, id: string, meet: MeetRow, birthDate: string | null): SwimRow {
  const { swim, entrant } = held;
  const statedAge = statedAgeOf(held, meet.startDate);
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
    age: ageAtMeet(birthDate, meet.startDate) ?? statedAge,
    place: swim.place,
    splits: swim.splits && JSON.stringify(swim.splits),
    statedAge,
    importId: held.source.importId,
    entrantId: entrant.id,
    seenBy: null,
  };
}

export interface Reconciled {
  /** Among swims that came from files. */
  derived: Difference<SwimRow>;
  /** Swims of the feed that the new file overrides. */
  overridden: Difference<SwimRow>;
  /** Unchanged swims that now come from another file. */
  relinked: SwimRow[];
}

const PAIRINGS: ((a: SwimRow, b: SwimRow) => boolean)[] = [
  (a, b) => isSameResult(a, b) && a.round === b.round && a.date === b.date,
  isSameResult,
  (a, b) => a.round === b.round,
  (_, stored) => isFromFile(stored.entrantId),
];

/**
 * Turns a meet's stored swims into the wanted ones, keeping ids. The feed's swims give way only to the
 * results file now being imported (`isNews`), since the last import wins.
 */
export function reconcile(
  wanted: SwimRow[],
  stored: SwimRow[],
  isNews: (row: SwimRow) => boolean,
  into: Reconciled,
) {
  const { derived, overridden, relinked } = into;
  const pairs = pairUp(wanted, stored, (row) => `${row.swimmerId} ${row.event} ${row.leadOff}`, PAIRINGS);
  for (const row of wanted) {
    const before = pairs.get(row);
    const after = before ? { ...row, id: before.id } : row;
    if (!before) derived.added.push(row);
    else if (!isFromFile(before.entrantId)) {
      if (isNews(row) && !isSameResult(before, row)) overridden.changed.push({ before, after });
    } else if (swimsDiffer(before, after)) derived.changed.push({ before, after });
    else if (before.importId !== after.importId || before.entrantId !== after.entrantId) relinked.push(after);
  }
  if (pairs.size === stored.length) return;

  const paired = new Set(pairs.values());
  const spokenFor = new Set(
    wanted.filter(isNews).flatMap(({ swimmerId, teamId }) => [swimmerId, teamId ?? swimmerId]),
  );
  for (const row of stored.filter((row) => !paired.has(row))) {
    if (isFromFile(row.entrantId)) derived.removed.push(row);
    else if (spokenFor.has(row.teamId ?? row.swimmerId)) overridden.removed.push(row);
  }
}
