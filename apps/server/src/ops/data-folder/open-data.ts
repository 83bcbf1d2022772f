import type { Database } from '../../db/database.ts';
import { openDatabase } from '../../db/open-database.ts';
import { loadBundle } from '../../reference/bundle/load-bundle.ts';
import { updateOutdatedSwimmers } from '../../results/derived/update-outdated.ts';

/** Opens a data folder's database, brought up to this release's schema, rules and bundled data. */
export async function openData(
  { data }: { data: string },
  databaseUrl = process.env.DATABASE_URL,
): Promise<Database> {
  const database = await openDatabase({ dataDir: data, databaseUrl }, async (old, version) => {
    const { backUpBeforeUpgrade } = await import('../backup/before-upgrade.ts');
    await backUpBeforeUpgrade(old, version, data);
  });
  await updateOutdatedSwimmers(database);
  await loadBundle(database);
  return database;
}
