import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { DEFAULT_MIGRATION_LOCK_TABLE, DEFAULT_MIGRATION_TABLE } from 'kysely/migration';
import { insertRows } from '../../db/bulk.ts';
import type { Database } from '../../db/database.ts';
import { changeSchema, latestVersion, migrateTo, refuseNewer, versionOf } from '../../db/migrate.ts';
import type { Db, Tables } from '../../db/tables.ts';
import { OperatorError } from '../../operator-error.ts';
import { firstRevision } from '../../db/shared-data/revision.ts';
import type { RowCounts, Run } from './backup-file.ts';
import { readBackup } from './read-backup.ts';
import { tablesAt, type TableShape } from './tables-at.ts';

/** Anything beyond what a first start makes belongs to an account or came from an import. */
async function holdsData(db: Db): Promise<boolean> {
  const account = await db.selectFrom('user').select('id').limit(1).execute();
  const imported = await db.selectFrom('imports').select('id').where('bundled', '=', 0).limit(1).execute();
  return account.length + imported.length > 0;
}

async function dropTables(transaction: Database, force: boolean): Promise<void> {
  const version = await versionOf(transaction);
  if (version.length === 0) return;
  if (!force && (await holdsData(transaction.db))) {
    throw new OperatorError(
      'The database already holds accounts or imports. Restore into a new one, or back it up and add --force to replace them.',
    );
  }
  refuseNewer(version, 'The database');
  const tables = (await tablesAt(version)).map(({ name }) => name).toReversed();
  for (const table of [...tables, DEFAULT_MIGRATION_TABLE, DEFAULT_MIGRATION_LOCK_TABLE]) {
    await transaction.db.schema.dropTable(table).ifExists().execute();
  }
}

/** The file's names go into SQL, so only those of the version's own tables pass. */
function tableOf(tables: TableShape[], { table, columns }: Run): keyof Tables {
  const shape = tables.find(({ name }) => name === table);
  if (shape && columns.every((column) => shape.columns.includes(column))) return shape.name;
  throw new OperatorError(
    `The backup's table ${JSON.stringify(table)} is not as its release makes it. Nothing was changed.`,
  );
}

function rowOf(columns: string[], cells: unknown[]) {
  const row: Record<string, unknown> = {};
  for (const [index, column] of columns.entries()) row[column] = cells[index];
  return row;
}

/**
 * Replaces everything with a backup, in one transaction. Its rows go into the tables of its own release, and
 * then through the later migrations as if the database had been upgraded.
 */
export async function restore(database: Database, file: string, { force = false } = {}) {
  // Reading is far quicker than storing, so a damaged file is refused before anything is locked.
  await finished(Readable.from(readBackup(file), { highWaterMark: 1 }).resume());

  return changeSchema(database, async (transaction) => {
    await dropTables(transaction, force);
    const rowCounts: RowCounts = {};
    let tables: TableShape[] = [];
    let madeAt = '';
    for await (const line of readBackup(file)) {
      if ('version' in line) {
        madeAt = line.madeAt;
        tables = await tablesAt(line.version);
        await migrateTo(transaction, line.version);
      } else {
        await insertRows(
          transaction,
          tableOf(tables, line),
          line.rows.map((cells) => rowOf(line.columns, cells)),
        );
        rowCounts[line.table] = (rowCounts[line.table] ?? 0) + line.rows.length;
      }
    }
    await migrateTo(transaction, latestVersion());
    await transaction.db.updateTable('swimmers').set({ revision: firstRevision() }).execute();
    return { madeAt, rowCounts };
  });
}
