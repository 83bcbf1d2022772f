import type { Database } from '../../../db/database.ts';
import { isFromFile } from '../../identity/entrant.ts';
import { areNear, swimsAround } from '../../identity/same-swim.ts';
import type { SwimRow } from '../swim-row.ts';
import type { MeetRow } from './header.ts';
import { meetsAround } from './recognise.ts';
import type { SourceSwim } from './source-swim.ts';
import { isSheet } from './source.ts';

export interface MeetSwims {
  meet: MeetRow;
  swims: SourceSwim[];
}

type Race = Pick<SwimRow, 'swimmerId' | 'event' | 'course' | 'timeCs' | 'date' | 'meetId' | 'importId'>;

const raceOf = ({ swim, swimmerId, source }: SourceSwim, meetId: string): Race => ({
  ...swim,
  swimmerId,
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
  meets: MeetSwims[],
  storedSwims: SwimRow[],
): Promise<MeetSwims[]> {
  const rows = meets.flatMap(({ swims }) => swims.filter(({ source }) => isSheet(source)));
  if (rows.length === 0) return meets;
  const ids = new Set(meets.map(({ meet }) => meet.id));
  const swimmerIds = new Set(rows.map(({ swimmerId }) => swimmerId));
  const dates = rows.map(({ swim }) => swim.date);
  const taken = Map.groupBy<string, Race>(
    [
      ...(await swimsAround(database, swimmerIds, dates)).filter(({ meetId }) => !ids.has(meetId)),
      ...storedSwims.filter(({ entrantId }) => !isFromFile(entrantId)),
      ...meets.flatMap(({ meet, swims }) =>
        swims.flatMap((swim) => (isSheet(swim.source) ? [] : raceOf(swim, meet.id))),
      ),
    ],
    keyOf,
  );

  function stands(row: Race): boolean {
    const others = taken.get(keyOf(row)) ?? [];
    if (others.some((other) => repeats(row, other))) return false;
    others.push(row);
    taken.set(keyOf(row), others);
    return true;
  }
  return meets.map(({ meet, swims }) => ({
    meet,
    swims: swims.filter((swim) => !isSheet(swim.source) || stands(raceOf(swim, meet.id))),
  }));
}

/** The meets of sheets at which a row may now repeat a swim that came, or may stand again because one has gone. */
export async function sheetMeetsAffectedBy(
  database: Database,
  { came, gone }: { came: SwimRow[]; gone: SwimRow[] },
): Promise<string[]> {
  const dates = [...came, ...gone].map(({ date }) => date);
  if (dates.length === 0) return [];
  const ids = (await meetsAround(database, dates)).flatMap(({ id, origin }) =>
    origin === 'sheet' ? id : [],
  );
  // A row that was left out has no swim by which to find it.
  if (ids.length === 0 || gone.length > 0) return ids;
  const [ofSheets, keys] = [new Set(ids), new Set(came.map(keyOf))];
  const nearby = await swimsAround(database, new Set(came.map(({ swimmerId }) => swimmerId)), dates);
  return nearby.flatMap((swim) => (ofSheets.has(swim.meetId) && keys.has(keyOf(swim)) ? swim.meetId : []));
}
