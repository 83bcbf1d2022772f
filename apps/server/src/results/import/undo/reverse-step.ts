import { sql } from 'kysely';
import { findRows } from '../../../db/bulk.ts';
import { keyText } from '../../../db/compare-rows.ts';
import type { AnyRow } from '../../../db/engine.ts';
import type { Tables } from '../../../db/tables.ts';
import type { Step, Writer } from '../../../db/shared-data/writer.ts';
import { addedRows } from './steps.ts';

type Table = keyof Tables;

/** What keeps a row in use: another table's column that holds its `id`. */
const USERS: Partial<Record<Table, [Table, string][]>> = {
  teams: [
    ['swimmers', 'teamId'],
    ['entrants', 'teamId'],
    ['swims', 'teamId'],
    ['teams', 'mergedInto'],
  ],
  meets: [
    ['meetSources', 'meetId'],
    ['swims', 'meetId'],
  ],

  publications: [['standardSets', 'publicationId']],
  recordLists: [['recordSwims', 'listId']],
};

/** The feed's word on a swimmer stays while it is all that is known of someone who has swims. */
async function unusedEntrants({ db, engine }: Writer, rows: AnyRow[]): Promise<AnyRow[]> {
  const needed = await db
    .selectFrom('entrants')
    .select('id')
    .where(
      engine.isIn(
        'id',
        rows.map((row) => String(row.id)),
      ),
    )
    .where(({ exists, selectFrom }) =>
      exists(selectFrom('swims').select('id').whereRef('swims.swimmerId', '=', 'entrants.swimmerId')),
    )
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('entrants as other')
            .select('id')
            .whereRef('other.swimmerId', '=', 'entrants.swimmerId')
            .whereRef('other.id', '!=', 'entrants.id'),
        ),
      ),
    )
    .execute();
  const ids = new Set<unknown>(needed.map(({ id }) => id));
  return rows.filter((row) => !ids.has(row.id));
}

async function unused(writer: Writer, table: Table, rows: AnyRow[]): Promise<AnyRow[]> {
  if (table === 'entrants') return unusedEntrants(writer, rows);
  const { db, engine } = writer;
  const idOf = (row: AnyRow) => String(row.id);
  // A merged team's row is the operator's decision.
  let left = rows.filter((row) => !row.mergedInto);
  for (const [user, column] of USERS[table] ?? []) {
    if (left.length === 0) break;
    // Looking for a team reads every swim. Only the feed's swims can name one without an entrant who does.
    const open = user === 'swims' ? left.filter((row) => !row.fromFile) : left;
    if (open.length === 0) continue;
    const query = sql<{ id: string }>`
      select distinct ${sql.ref(column)} as id from ${sql.table(user)} where ${engine.isIn(column, open.map(idOf))}`;
    const used = new Set((await query.execute(db)).rows.map(({ id }) => id));
    left = left.filter((row) => !used.has(idOf(row)));
  }
  return left;
}

/** A team that an undone file brought can outlive it, until the last file that names it is undone too. */
export async function removeUnusedTeams(writer: Writer, ids: Set<string>): Promise<void> {
  const teams = await writer.db
    .selectFrom('teams')
    .selectAll()
    .where(writer.engine.isIn('id', ids))
    .where('fromFile', '=', 1)
    .execute();
  await writer.writeDerived('teams', ['id'], {
    added: [],
    changed: [],
    removed: await unused(writer, 'teams', teams),
  });
}

/** A swimmer may have been merged since their rows were put aside. */
async function afterMerges({ db, engine }: Writer, { table, previousRows }: Step): Promise<AnyRow[]> {
  if (table !== 'swims' && table !== 'entrants') return previousRows;
  const ids = new Set(previousRows.map((row) => String(row.swimmerId)));
  const swimmers = await db
    .selectFrom('swimmers')
    .select(['id', 'mergedInto'])
    .where(engine.isIn('id', ids))
    .execute();
  const remaining = new Map<unknown, string | null>(swimmers.map(({ id, mergedInto }) => [id, mergedInto]));
  return previousRows.map((row) => ({ ...row, swimmerId: remaining.get(row.swimmerId) ?? row.swimmerId }));
}

/** Takes out what a step added, unless other data now needs it, and puts back what it replaced. Gives all those rows. */
export async function reverseStep(writer: Writer, step: Step): Promise<AnyRow[]> {
  const { table, key } = step;
  const removed = await unused(writer, table, await findRows(writer, table, key, addedRows(step)));
  const previous = await afterMerges(writer, step);
  const present = new Map(
    (await findRows(writer, table, key, previous)).map((row) => [keyText(key, row), row]),
  );
  const added = previous.filter((row) => !present.has(keyText(key, row)));
  const changed = previous.flatMap((after) => {
    const before = present.get(keyText(key, after));
    // A team that the feed has named since stays the feed's, and one that was merged since stays merged.
    return before
      ? {
          before,
          after:
            table === 'teams'
              ? { ...after, fromFile: before.fromFile, mergedInto: before.mergedInto }
              : after,
        }
      : [];
  });
  await writer.writeDerived(table, key, { added, changed, removed });
  return [...removed, ...previous];
}
