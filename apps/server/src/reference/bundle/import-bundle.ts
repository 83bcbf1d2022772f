import { feed } from '@swimtrack/api/feed/feed';
import { readBundle } from '@swimtrack/formats/bundle/read-bundle';
import type { Database } from '../../db/database.ts';
import { storeFeed } from '../../results/import/feed/store-feed.ts';
import { Import } from '../../results/import/transaction.ts';

/** The digest is stored in the same transaction, so an interrupted load is simply done again. */
export async function importBundle(database: Database, files: Map<string, string>, digest: string) {
  const bundle = feed.parse(readBundle(files));
  await new Import(database, 'feed', { source: 'bundled data', bundled: true }).transaction(
    async (writer) => {
      await storeFeed(writer, bundle, digest);
      await writer.db.deleteFrom('loadedBundle').execute();
      await writer.db.insertInto('loadedBundle').values({ digest }).execute();
    },
  );
}
