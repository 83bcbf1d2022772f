import { existsSync } from 'node:fs';
import path from 'node:path';
import { formatCount } from '@swimtrack/core/numbers';
import { createEngine } from '../db/create-engine.ts';
import { databaseOn, type Database } from '../db/database.ts';
import { sqliteFile } from '../db/sqlite/file.ts';
import type { RowCounts } from '../ops/backup/backup-file.ts';
import { OperatorError } from '../operator-error.ts';
import { dataCommand, type DataOptions } from './data-command.ts';
import { keepHeapSmall } from './heap.ts';

interface BackupOptions extends DataOptions {
  force?: boolean;
}

/** Without upgrading it, so that a new release can back up what an older one left. */
async function withDataAsItIs<T>(
  { data }: DataOptions,
  work: (database: Database) => Promise<T>,
): Promise<T> {
  keepHeapSmall();
  const database = databaseOn(await createEngine({ dataDir: data, databaseUrl: process.env.DATABASE_URL }));
  return work(database).finally(() => database.db.destroy());
}

function describe(rowCounts: RowCounts): string {
  const { user = 0, meets = 0, swims = 0 } = rowCounts;
  const all = Object.values(rowCounts).reduce((sum, count) => sum + count, 0);
  return `${formatCount(all)} rows (accounts: ${formatCount(user)}, meets: ${formatCount(meets)}, swims: ${formatCount(swims)})`;
}

export const backupCommand = dataCommand('backup')
  .description('write everything, accounts included, to a file; the server can keep running')
  .argument('<file>')
  .option('--force', 'replace the file if it exists')
  .action(async (file: string, options: BackupOptions) => {
    const live = path.resolve(sqliteFile(options.data));
    if (!process.env.DATABASE_URL && !existsSync(live)) {
      throw new OperatorError(`There is no database in ${path.dirname(live)}. Name its folder with --data.`);
    }
    if ([live, `${live}-wal`, `${live}-shm`].includes(path.resolve(file))) {
      throw new OperatorError(`${file} is the database itself. Choose another name for the backup.`);
    }
    const { backUp } = await import('../ops/backup/back-up.ts');
    const rowCounts = await withDataAsItIs(options, (database) => backUp(database, file, options));
    console.error(`Backed up ${describe(rowCounts)} to ${file}`);
  });

export const restoreCommand = dataCommand('restore')
  .description('load a backup, from either engine, into a new data folder or database')
  .argument('<file>')
  .option('--force', 'replace the accounts and imports that are there')
  .action(async (file: string, options: BackupOptions) => {
    const { restore } = await import('../ops/backup/restore.ts');
    const { madeAt, rowCounts } = await withDataAsItIs(options, (database) =>
      restore(database, file, options),
    );
    console.error(`Restored ${describe(rowCounts)} as of ${madeAt}`);
  });
