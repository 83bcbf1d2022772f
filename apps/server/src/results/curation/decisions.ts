import type { Database } from '../../db/database.ts';
import type { Db, Row } from '../../db/tables.ts';
import { OperatorError } from '../../operator-error.ts';
import { idMaker } from '../../db/shared-data/ids.ts';
import type { Writer } from '../../db/shared-data/writer.ts';
import { feedEntrantId, isFromFile, type EntrantRow } from '../identity/entrant.ts';
import { joinSwimmers, keepApart } from '../identity/join.ts';
import { moveEntrants } from '../identity/part.ts';
import { Roster } from '../identity/roster.ts';
import { rebuildFromSources } from '../import/meets/rebuild.ts';
import { amend } from '../import/transaction.ts';

async function swimmerRow(db: Db, id: string): Promise<Row<'swimmers'>> {
  const row = await db.selectFrom('swimmers').selectAll().where('id', '=', id).executeTakeFirst();
  if (!row) throw new OperatorError(`There is no swimmer ${id}. "swimtrack swimmers find NAME" gives ids.`);
  return row;
}

/** The swimmer whom an id stands for after any merge, hidden or not. */
export async function remainingSwimmer(db: Db, id: string): Promise<Row<'swimmers'>> {
  const row = await swimmerRow(db, id);
  return row.mergedInto ? swimmerRow(db, row.mergedInto) : row;
}

/** Makes two swimmers one, under the first id. If either was hidden, the one who remains is. */
export async function mergeSwimmers(database: Database, keptId: string, otherId: string): Promise<void> {
  await amend(database, async (writer) => {
    const kept = await remainingSwimmer(writer.db, keptId);
    const other = await remainingSwimmer(writer.db, otherId);
    if (kept.id === other.id) throw new OperatorError(`${keptId} and ${otherId} are one swimmer already.`);
    await rebuildFromSources(writer, new Roster(writer), await joinSwimmers(writer, other.id, kept.id));
  });
}

export async function setHidden(database: Database, swimmerId: string, hidden: boolean): Promise<void> {
  await amend(database, async ({ db, touched }) => {
    const { id } = await remainingSwimmer(db, swimmerId);
    await db
      .updateTable('swimmers')
      .set({ hidden: hidden ? 1 : 0 })
      .where('id', '=', id)
      .execute();
    touched.rebuild(id);
  });
}

async function moveOut(writer: Writer, from: Row<'swimmers'>, toId: string, entrantIds: string[]) {
  const meetIds = await moveEntrants(writer, from.id, toId, entrantIds);
  await keepApart(writer, from.id, toId);
  await rebuildFromSources(writer, new Roster(writer), meetIds);
}

async function unmerge(writer: Writer, from: Row<'swimmers'>, mergedId: string, entrants: EntrantRow[]) {
  const own = entrants.filter(({ homeId }) => homeId === mergedId).map(({ id }) => id);
  await writer.db.updateTable('swimmers').set({ mergedInto: null }).where('id', '=', mergedId).execute();
  await writer.db.deleteFrom('importJoins').where('swimmerId', '=', mergedId).execute();
  await moveOut(writer, from, mergedId, [...own, feedEntrantId(mergedId)]);
}

function entriesNamed(entrants: EntrantRow[], codes: string[], swimmerId: string): string[] {
  const ids = codes.map((code) => {
    const [entrant, another] = entrants.filter(({ id }) => isFromFile(id) && id.startsWith(code));
    if (!entrant || another)
      throw new OperatorError(`"swimtrack swimmers show ${swimmerId}" lists no entry ${code}.`);
    return entrant.id;
  });
  if (entrants.every(({ id }) => ids.includes(id)))
    throw new OperatorError('At least one entry has to stay.');
  return ids;
}

/**
 * Gives the named entries, with their swims, to a new swimmer. With none named it reverses merges: that of a
 * merged id, or all of those into a remaining one. Gives the ids of the swimmers split off.
 */
export async function splitSwimmer(
  database: Database,
  swimmerId: string,
  entries: string[] = [],
): Promise<string[]> {
  const ids: string[] = [];
  await amend(database, async (writer) => {
    const { db } = writer;
    const from = await remainingSwimmer(db, swimmerId);
    const entrants = await db.selectFrom('entrants').selectAll().where('swimmerId', '=', from.id).execute();
    if (entries.length > 0) {
      const id = idMaker()();
      await db
        .insertInto('swimmers')
        .values({ ...from, id })
        .execute();
      await moveOut(writer, from, id, entriesNamed(entrants, entries, from.id));
      ids.push(id);
      return;
    }
    const merged = await db.selectFrom('swimmers').select('id').where('mergedInto', '=', from.id).execute();
    ids.push(...merged.map(({ id }) => id).filter((id) => swimmerId === from.id || id === swimmerId));
    if (ids.length === 0) {
      throw new OperatorError(
        `Name the entries that are someone else: "swimtrack swimmers show ${from.id}" lists them.`,
      );
    }
    for (const id of ids) await unmerge(writer, from, id, entrants);
  });
  return ids;
}
