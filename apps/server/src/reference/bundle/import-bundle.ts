import { feed } from '@swimtrack/api/feed/feed';
import { readBundle } from '@swimtrack/formats/bundle/read-bundle';
import type { Database } from '../../db/database.ts';
import { storeFeed } from '../../results/import/feed/store-feed.ts';
import { commitPart, startImport } from '../../results/import/import-run.ts';

/** The digest is stored in the same transaction, so an interrupted load is simply done again. */
export async function importBundle(database: Database, files: Map<string, string>, digest: string) {
  const bundle = feed.parse(readBundle(files));
  await commitPart(
    database,
    startImport('feed', { source: 'bundled data', bundled: true }),
    async (writer) => {
      await storeFeed(writer, bundle, digest);
      await writer.db.deleteFrom('loadedBundle').execute();
      await writer.db.insertInto('loadedBundle').values({ digest }).execute();
    },
  );
}
