import { sql } from 'kysely';
import { databaseOn } from '../../db/database.ts';
import { changeSchema, migrateTo, type SchemaVersion } from '../../db/migrate.ts';
import { sqliteEngine } from '../../db/sqlite/engine.ts';
import type { Db, Tables } from '../../db/tables.ts';

export interface TableShape {
  name: keyof Tables;
  columns: string[];
  textColumns: string[];
}

async function describeTables(db: Db): Promise<TableShape[]> {
  const tables = new Map((await db.introspection.getTables()).map((table) => [table.name, table]));
  const references = await sql<{ child: string; parent: string }>`
    select own.name as child, key."table" as parent
    from sqlite_schema as own, pragma_foreign_key_list(own.name) as key`.execute(db);

  const shapes: TableShape[] = [];
  function place(name: string) {
    const columns = tables.get(name)?.columns;
    if (!columns) return;
    tables.delete(name);
    for (const { child, parent } of references.rows) if (child === name) place(parent);
    shapes.push({
      name: name as keyof Tables,
      columns: columns.map((column) => column.name),
      textColumns: columns.filter(({ dataType }) => dataType === 'TEXT').map((column) => column.name),
    });
  }
  for (const name of tables.keys()) place(name);
  return shapes;
}

/**
 * The tables of a version, each after those that it refers to. They are found by running its migrations in
 * memory, so a new table needs no mention here, and other programs' tables in the same database are left alone.
 */
export async function tablesAt(version: SchemaVersion): Promise<TableShape[]> {
  const scratch = databaseOn(sqliteEngine(':memory:'));
  return changeSchema(scratch, async (transaction) => {
    await migrateTo(transaction, version);
    return describeTables(transaction.db);
  }).finally(() => scratch.db.destroy());
}
