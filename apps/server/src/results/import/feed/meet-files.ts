import type { Writer } from '../../../db/shared-data/writer.ts';
import { compareSwimmers, VERDICT } from '../../identity/compare.ts';
import { isFromFile } from '../../identity/entrant.ts';
import { areSplit, joinByImport } from '../../identity/join.ts';
import { areNamedAlike } from '../../identity/meet-names.ts';
import { Pool } from '../../identity/pool.ts';
import { Roster } from '../../identity/roster.ts';
import { isSameTeam } from '../../identity/team-names.ts';
import { joinTeams } from '../../identity/teams.ts';
import { rebuildFromSources } from '../meets/rebuild.ts';

/** Whether swimmers who have an event at both meets mostly have other times in it, as at two duals of one day. */
async function disagree(writer: Writer, meetId: string, otherId: string): Promise<boolean> {
  const entries = Map.groupBy(
    await swimsAt(writer, [meetId, otherId]),
    ({ swimmerId, event }) => `${swimmerId} ${event}`,
  );
  const atBoth = [...entries.values()].filter((swims) => new Set(swims.map((swim) => swim.meetId)).size > 1);
  const differing = atBoth.filter(
    (swims) => new Set(swims.map(({ timeCs }) => timeCs)).size === swims.length,
  );
  return differing.length * 2 > atBoth.length;
}

/** Moves to each of the feed's meets the results files that have its name, first day and course. */
async function adoptFiles(writer: Writer, meetIds: Set<string>): Promise<void> {
  const { db, engine } = writer;
  const pairs = await db
    .selectFrom('meets as given')
    .innerJoin('meets as known', (join) =>
      join.onRef('known.startDate', '=', 'given.startDate').onRef('known.course', '=', 'given.course'),
    )
    .select(['given.id', 'given.name', 'known.id as knownId', 'known.name as knownName'])
    .where(engine.isIn('given.id', meetIds))
    .where('given.origin', '=', 'feed')
    .where('known.origin', '=', 'results')
    .execute();
  const alike = pairs.filter(({ name, knownName }) => areNamedAlike(name, knownName));
  for (const [id, [twin, another]] of Map.groupBy(alike, (pair) => pair.id)) {
    // Two meets of one name and day are the operator's doing, and nothing says which this is.
    if (!twin || another || (await disagree(writer, id, twin.knownId))) continue;
    for (const table of ['meetSources', 'swims'] as const)
      await db.updateTable(table).set({ meetId: id }).where('meetId', '=', twin.knownId).execute();
    await db.deleteFrom('meets').where('id', '=', twin.knownId).execute();
    const swims = await db
      .selectFrom('swims')
      .select('swimmerId')
      .distinct()
      .where('meetId', '=', id)
      .execute();
    for (const { swimmerId } of swims) writer.touched.rebuild(swimmerId);
  }
}

const swimsAt = ({ db, engine }: Writer, meetIds: string[]) =>
  db
    .selectFrom('swims')
    .select(['swimmerId', 'teamId', 'entrantId', 'meetId', 'event', 'timeCs', 'dq'])
    .where(engine.isIn('meetId', meetIds))
    .execute();

async function joinClubs(writer: Writer, meetIds: string[]): Promise<void> {
  const swims = await swimsAt(writer, meetIds);
  const ids = new Set(swims.flatMap(({ teamId }) => teamId ?? []));
  const teams = await writer.db
    .selectFrom('teams')
    .selectAll()
    .where(writer.engine.isIn('id', ids))
    .execute();
  for (const team of teams.filter(({ fromFile }) => fromFile)) {
    const [given, another] = teams.filter((other) => !other.fromFile && isSameTeam(team, other));
    if (given && !another) await joinTeams(writer, team.id, given.id);
  }
}

/** Someone whom only files name is the feed's swimmer who has one of their results at the meet, and a like name. */
async function joinPeople(writer: Writer, meetIds: string[]): Promise<void> {
  const results = Map.groupBy(
    await swimsAt(writer, meetIds),
    ({ meetId, event, timeCs, dq }) => `${meetId} ${event} ${dq ? 'DQ' : timeCs}`,
  );
  const sharers = new Map<string, Set<string>>();
  for (const swims of results.values()) {
    const ofFeed = swims.flatMap(({ entrantId, swimmerId }) => (isFromFile(entrantId) ? [] : swimmerId));
    for (const { swimmerId, entrantId } of ofFeed.length > 0 ? swims : [])
      if (isFromFile(entrantId))
        sharers.set(swimmerId, new Set([...(sharers.get(swimmerId) ?? []), ...ofFeed]));
  }
  const pool = new Pool();
  await pool.loadLike(
    writer,
    [],
    [...sharers].flatMap(([id, others]) => [id, ...others]),
  );
  const isOfFeed = (id: string) => pool.of(id).some((entrant) => !isFromFile(entrant.id));
  for (const [id, others] of sharers) {
    if (isOfFeed(id)) continue;
    const [match, another] = [...others].filter(
      (other) => isOfFeed(other) && compareSwimmers(pool.of(id), pool.of(other)) >= VERDICT.likely,
    );
    if (match && !another && !(await areSplit(writer, [id, match]))) await joinByImport(writer, id, match);
  }
}

/**
 * A feed from another server can repeat, under its own ids, a meet that results files have already given. The
 * feed's ids are kept, and what the files gave is joined to them, so that no swim or swimmer stands twice.
 */
export async function joinToMeetFiles(writer: Writer, meetIds: Set<string>): Promise<void> {
  if (meetIds.size === 0) return;
  await adoptFiles(writer, meetIds);
  const rows = await writer.db
    .selectFrom('meetSources')
    .select('meetId')
    .distinct()
    .where(writer.engine.isIn('meetId', meetIds))
    .execute();
  const withFiles = rows.map(({ meetId }) => meetId);
  if (withFiles.length === 0) return;
  await joinClubs(writer, withFiles);
  await joinPeople(writer, withFiles);
  await rebuildFromSources(writer, new Roster(writer), withFiles);
}
