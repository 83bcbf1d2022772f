import { sql } from 'kysely';
import type { Database } from './database.ts';
import { columnList, type AnyRow } from './engine.ts';
import type { Tables } from './tables.ts';

type Table = keyof Tables;

/** Inserts any number of rows, all with the columns of the first. `ending` can hold an `on conflict` clause. */
export async function insertRows(
  { db, engine }: Database,
  table: Table,
  rows: readonly AnyRow[],
  ending = '',
) {
  if (!rows[0]) return;
  for (const query of engine.inserts(table, Object.keys(rows[0]), rows, ending)) await db.executeQuery(query);
}

/** Inserts rows, or overwrites the given columns where the key is taken. */
export async function upsertRows(
  database: Database,
  table: Table,
  key: readonly string[],
  rows: readonly AnyRow[],
) {
  const updates = Object.keys(rows[0] ?? {})
    .filter((column) => !key.includes(column))
    .map((column) => `"${column}" = excluded."${column}"`);
  const action = updates.length > 0 ? `update set ${updates.join()}` : 'nothing';
  await insertRows(database, table, rows, `on conflict (${columnList(key)}) do ${action}`);
}

/** The stored rows that equal one of `rows` in the key's columns. */
export async function findRows(
  { db, engine }: Database,
  table: Table,
  key: readonly string[],
  rows: readonly AnyRow[],
) {
  if (rows.length === 0) return [];
  const query = sql<AnyRow>`select * from ${sql.table(table)} where ${engine.hasKey(table, key, rows)}`;
  return (await query.execute(db)).rows;
}

export async function deleteRows(
  { db, engine }: Database,
  table: Table,
  key: readonly string[],
  rows: readonly AnyRow[],
) {
  if (rows.length === 0) return;
  await sql`delete from ${sql.table(table)} where ${engine.hasKey(table, key, rows)}`.execute(db);
}
