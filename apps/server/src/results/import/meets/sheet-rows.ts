import type { Database } from '../../../db/database.ts';
import { isFromFile } from '../../identity/entrant.ts';
import { areNear, swimsAround } from '../../identity/same-swim.ts';
import type { SwimRow } from '../swim-row.ts';
import type { MeetRow } from './header.ts';
import type { Held } from './held.ts';
import { isSheet } from './source.ts';

export interface Settled {
  meet: MeetRow;
  held: Held[];
}

type Race = Pick<SwimRow, 'swimmerId' | 'event' | 'course' | 'timeCs' | 'date' | 'meetId' | 'importId'>;

const raceOf = ({ swim, entrant, source }: Held, meetId: string): Race => ({
  ...swim,
  swimmerId: entrant.swimmerId,
  meetId,
  importId: source.importId,
});
const keyOf = ({ swimmerId, event, course, timeCs }: Race) => `${swimmerId} ${event} ${course} ${timeCs}`;

/** One sheet's rows are different swims, even where two of them have the same time. */
const repeats = (row: Race, other: Race) =>
  other.meetId !== row.meetId && other.importId !== row.importId && areNear(other.date, row.date);

/**
 * A sheet can call a meet anything, so its row is left out where another meet of that week has the swim.
 * Between two sheets, the earlier in `meets` keeps it.
 */
export async function withoutRepeatedRows(
  database: Database,
  meets: Settled[],
  storedSwims: SwimRow[],
): Promise<Settled[]> {
  const rows = meets.flatMap(({ held }) => held.filter(({ source }) => isSheet(source)));
  if (rows.length === 0) return meets;
  const ids = new Set(meets.map(({ meet }) => meet.id));
  const swimmerIds = new Set(rows.map(({ entrant }) => entrant.swimmerId));
  const dates = rows.map(({ swim }) => swim.date);
  const taken = Map.groupBy<string, Race>(
    [
      ...(await swimsAround(database, swimmerIds, dates)).filter(({ meetId }) => !ids.has(meetId)),
      ...storedSwims.filter(({ entrantId }) => !isFromFile(entrantId)),
      ...meets.flatMap(({ meet, held }) =>
        held.flatMap((swim) => (isSheet(swim.source) ? [] : raceOf(swim, meet.id))),
      ),
    ],
    keyOf,
  );

  function stands(row: Race): boolean {
    const others = taken.get(keyOf(row)) ?? [];
    if (others.some((other) => repeats(row, other))) return false;
    taken.set(keyOf(row), [...others, row]);
    return true;
  }
  return meets.map(({ meet, held }) => ({
    meet,
    held: held.filter((swim) => !isSheet(swim.source) || stands(raceOf(swim, meet.id))),
  }));
}
