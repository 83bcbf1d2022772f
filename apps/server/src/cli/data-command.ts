import path from 'node:path';
import { Command, Option } from 'commander';
import type { Database } from '../db/database.ts';
import { openData } from '../ops/data-folder/open-data.ts';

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

export async function withData<T>(
  options: DataOptions,
  work: (database: Database) => Promise<T>,
): Promise<T> {
  const database = await openData(options);
  return work(database).finally(() => database.db.destroy());
}
