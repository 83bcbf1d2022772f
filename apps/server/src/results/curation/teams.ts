import { nameWords, startsWords } from '@swimtrack/core/names';
import type { EntrantTeam } from '@swimtrack/formats/batch';
import type { Database } from '../../db/database.ts';
import { idMaker } from '../../db/shared-data/ids.ts';
import type { Writer } from '../../db/shared-data/writer.ts';
import type { Db, Row } from '../../db/tables.ts';
import { OperatorError } from '../../operator-error.ts';
import { entrantIds } from '../identity/entrant.ts';
import { plainName } from '../identity/keys.ts';
import { comparableTeam, teamText } from '../identity/team-names.ts';
import { joinTeams } from '../identity/teams.ts';
import { readStatements } from '../import/meets/stored-sources.ts';
import { amend, applyChange, inSharedTransaction } from '../import/transaction.ts';

async function teamRow(db: Db, id: string): Promise<Row<'teams'>> {
  const row = await db.selectFrom('teams').selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) throw new OperatorError(`There is no team ${id}. "swimtrack teams find NAME" gives ids.`);
  return row;
}

/** The team that an id stands for after any merge. */
export async function remainingTeam(db: Db, id: string): Promise<Row<'teams'>> {
  const row = await teamRow(db, id);
  return row.mergedInto ? teamRow(db, row.mergedInto) : row;
}

/** By code, or by the starts of a name's words. */
export async function findTeams({ db }: Database, text: string) {
  const teams = await db
    .selectFrom('teams')
    .select(['id', 'name', 'code', 'lsc', 'mergedInto'])
    .orderBy('name')
    .execute();
  return teams.filter(
    ({ name, code }) =>
      code?.toUpperCase() === text.toUpperCase() || startsWords(nameWords(text), nameWords(name)),
  );
}

/** Each way in which files wrote a team, with the entrants whom they listed under it. */
export async function spellingsOf(database: Database, teamId: string) {
  const { db } = database;
  const entrants = await db.selectFrom('entrants').select('id').where('teamId', '=', teamId).execute();
  const members = new Set(entrants.map(({ id }) => id));
  const meets = await db
    .selectFrom('swims')
    .select('meetId')
    .distinct()
    .where('teamId', '=', teamId)
    .execute();
  const spellings = new Map<string, EntrantTeam & { entrantIds: Set<string> }>();
  for (const { meetId } of meets) {
    for (const { meet } of await readStatements(database, [meetId])) {
      for (const [index, id] of entrantIds(meet).entries()) {
        const team = meet.entrants[index]?.team;
        if (!team || !members.has(id)) continue;
        const spelling = spellings.get(teamText(team)) ?? { ...team, entrantIds: new Set() };
        spellings.set(teamText(team), spelling);
        spelling.entrantIds.add(id);
      }
    }
  }
  return [...spellings.values()];
}

/** Gives some of a team's entrants, with their swims for it, to another team. */
export async function moveToTeam(writer: Writer, fromId: string, toId: string, ids: string[]): Promise<void> {
  const { db, engine, touched } = writer;
  const moved = await db
    .updateTable('entrants')
    .set({ teamId: toId, homeTeamId: null })
    .where(engine.isIn('id', ids))
    .returning('swimmerId')
    .execute();
  const swimmerIds = new Set(moved.map(({ swimmerId }) => swimmerId));
  await db
    .updateTable('swims')
    .set({ teamId: toId })
    .where(engine.isIn('swimmerId', swimmerIds))
    .where(engine.isIn('entrantId', ids))
    .where('teamId', '=', fromId)
    .execute();
  for (const id of swimmerIds) touched.rebuild(id);
  writer.count('entrants', { added: 0, changed: moved.length, removed: 0 });
}

/** Makes two teams one, under the first id. The coaches of either are then coaches of all of it. */
export async function mergeTeams(database: Database, keptId: string, otherId: string): Promise<void> {
  await amend(database, async (writer) => {
    const { db } = writer;
    const [kept, other] = [await remainingTeam(db, keptId), await remainingTeam(db, otherId)];
    if (kept.id === other.id) throw new OperatorError(`${keptId} and ${otherId} are one team already.`);
    await joinTeams(writer, other.id, kept.id);
  });
}

async function unmerge(writer: Writer, fromId: string, mergedId: string): Promise<string> {
  const { db } = writer;
  const entrants = await db.selectFrom('entrants').select('id').where('homeTeamId', '=', mergedId).execute();
  await db.updateTable('teams').set({ mergedInto: null }).where('id', '=', mergedId).execute();
  await moveToTeam(
    writer,
    fromId,
    mergedId,
    entrants.map(({ id }) => id),
  );
  writer.count('teams', { added: 0, changed: 1, removed: 0 });
  return mergedId;
}

async function splitByName(writer: Writer, from: Row<'teams'>, name: string): Promise<string> {
  const nameKey = plainName(name);
  const merged = await writer.db
    .selectFrom('teams')
    .select('id')
    .where('mergedInto', '=', from.id)
    .where('nameKey', '=', nameKey)
    .executeTakeFirst();
  if (merged) return unmerge(writer, from.id, merged.id);
  if (nameKey === from.nameKey)
    throw new OperatorError(`${from.id} keeps the name ${from.name}. Name the other team.`);
  const spellings = (await spellingsOf(writer, from.id)).filter((team) => plainName(team.name) === nameKey);
  const [first] = spellings;
  if (!first) throw new OperatorError(`"swimtrack teams show ${from.id}" lists no name ${name}.`);
  const id = idMaker()();
  await writer.put(
    'teams',
    ['id'],
    [{ id, name: first.name, ...comparableTeam(first), fromFile: 1 as const }],
  );
  await moveToTeam(
    writer,
    from.id,
    id,
    spellings.flatMap((team) => [...team.entrantIds]),
  );
  return id;
}

/**
 * Makes a team of its own of those whom files listed under a name. With no name it reverses the merge of `teamId`.
 * Gives the id of the team split off.
 */
export function splitTeam(database: Database, teamId: string, name?: string): Promise<string> {
  return inSharedTransaction(database, async (transaction) => {
    let id = teamId;
    await applyChange(transaction, async (writer) => {
      const from = await remainingTeam(writer.db, teamId);
      if (name) id = await splitByName(writer, from, name);
      else if (from.id !== teamId) await unmerge(writer, from.id, teamId);
      else
        throw new OperatorError(
          `Give the name of the other team: "swimtrack teams show ${teamId}" lists them.`,
        );
    });
    return id;
  });
}
