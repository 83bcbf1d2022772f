import path from 'node:path';
import { Command, Option } from 'commander';
import { openDatabase, type Database } from '../db/database.ts';
import { loadBundle } from '../features/bundle/load-bundle.ts';

export interface DataOptions {
  data: string;
}

/** A command that works on a data folder. Its action imports what it needs, so that each starts quickly. */
export const dataCommand = (name: string, defaultDir = 'swimtrack-data') =>
  new Command(name).addOption(
    new Option('--data <dir>', 'the data folder, created on first use').default(
      path.join(process.env.SWIMTRACK_HOME ?? '', defaultDir),
    ),
  );

export async function openData(
  { data }: DataOptions,
  databaseUrl = process.env.DATABASE_URL,
): Promise<Database> {
  const database = await openDatabase({ dataDir: data, databaseUrl }, async (old, version) => {
    const { backUpBeforeUpgrade } = await import('../features/backup/before-upgrade.ts');
    await backUpBeforeUpgrade(old, version, data);
  });
  await loadBundle(database);
  return database;
}

export async function withData<T>(
  options: DataOptions,
  work: (database: Database) => Promise<T>,
): Promise<T> {
  const database = await openData(options);
  return work(database).finally(() => database.db.destroy());
}
