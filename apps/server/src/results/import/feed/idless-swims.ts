import type { Database } from '../../../db/database.ts';
import { digestText } from '../../../digest.ts';
import type { SwimRow } from '../swim-row.ts';

const isSameRace = (a: SwimRow, b: SwimRow) =>
  a.round === b.round && a.date === b.date && a.leadOff === b.leadOff && a.course === b.course;

/** A group's ids count up from 0 without gaps, so that its swims are found by key alone. */
async function storedGroups({ db, engine }: Database, groups: string[]): Promise<Map<string, SwimRow[]>> {
  const stored = new Map<string, SwimRow[]>();
  for (let number = 0, open = groups; open.length > 0; number++) {
    const ids = open.map((group) => `${group}~${number}`);
    const rows = await db.selectFrom('swims').selectAll().where(engine.isIn('id', ids)).execute();
    open = rows.map((row) => {
      const group = row.id.slice(0, row.id.indexOf('~'));
      stored.set(group, [...(stored.get(group) ?? []), row]);
      return group;
    });
  }
  return stored;
}

/**
 * Gives ids to the rows that have none, such that those of one swimmer, meet and event take the place of
 * the earlier such swims. Other races that an earlier line of the same file gave are kept.
 */
export async function numberIdlessSwims(
  database: Database,
  rows: SwimRow[],
  written: { swimmerId: string }[],
  seenBy: string,
): Promise<{ stored: SwimRow[]; replaced: SwimRow[] }> {
  const groups = Map.groupBy(rows, (row, index) =>
    row.id
      ? ''
      : `${digestText(row.meetId, 6)}${digestText([row.meetId, written[index]?.swimmerId, row.event].join('\0'), 16)}`,
  );
  groups.delete('');
  const earlier = await storedGroups(database, [...groups.keys()]);
  const stored = [];
  const replaced = [];
  for (const [group, swims] of groups) {
    const known = earlier.get(group) ?? [];
    const fromThisFile = known.filter((row) => row.seenBy === seenBy);
    const correctable = new Set(fromThisFile);
    let next = fromThisFile.length;
    for (const swim of swims) {
      const corrected = [...correctable].find((row) => isSameRace(row, swim));
      if (corrected) correctable.delete(corrected);
      swim.id = corrected?.id ?? `${group}~${next++}`;
      swim.seenBy = seenBy;
    }
    stored.push(...known.slice(0, next));
    replaced.push(...known.slice(next));
  }
  return { stored, replaced };
}
