import { feed as feedSchema, type Feed } from '@swimtrack/api/feed/feed';
import type { Batch, Reading } from '@swimtrack/formats/batch';
import type { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { latestToday } from '../own-times/latest-today.ts';
import { feedChecker } from './feed/check.ts';
import { storeFeed } from './feed/stores.ts';
import { idMaker } from './ids.ts';
import { Import, type ImportOptions } from './transaction.ts';
import type { Counts } from './writer.ts';

type FeedBatch = Extract<Batch, { kind: 'feed' }>;

export interface ImportResult {
  /** Null when nothing changed, and in a dry run. */
  importId: number | null;
  counts: Counts;
}

export interface ReadingOptions extends ImportOptions {
  onProgress?: (fraction: number) => void;
}

/** Short lines share a transaction up to about the size of a meet. */
const ROWS_PER_TRANSACTION = 3000;

const rowsIn = (feed: Feed) => Object.values(feed).reduce((sum, rows) => sum + rows.length, 0);

/** Checks all that a file holds, and only then stores it. */
export async function importReading(database: Database, reading: Reading, options: ReadingOptions): Promise<ImportResult> {
  const check = feedChecker(database, latestToday(new Date()));
  let totalRows = 0;
  for await (const batch of reading.batches()) {
    if (batch.kind !== 'feed') continue;
    await check(batch.feed, batch.line);
    totalRows += rowsIn(batch.feed);
  }

  const run = new Import(database, reading.format, options);
  const seenBy = idMaker()();
  let waiting: FeedBatch[] = [];
  let waitingRows = 0;
  let storedRows = 0;
  const commit = async () => {
    await run.transaction(async (writer) => {
      for (const { feed, line } of waiting) await storeFeed(writer, feed, line === null ? null : seenBy);
    });
    storedRows += waitingRows;
    options.onProgress?.(storedRows / totalRows);
    waiting = [];
    waitingRows = 0;
  };
  for await (const batch of reading.batches()) {
    if (batch.kind !== 'feed') continue;
    waiting.push(batch);
    waitingRows += rowsIn(batch.feed);
    if (waitingRows >= ROWS_PER_TRANSACTION && batch.line !== null) await commit();
  }
  if (waitingRows > 0) await commit();
  return { importId: run.id, counts: run.counts };
}

/** Imports one feed object that is already in memory, in one transaction. */
export function importFeed(
  database: Database,
  feed: z.input<typeof feedSchema>,
  options: ImportOptions = { source: 'feed' },
): Promise<ImportResult> {
  const batch: Batch = { kind: 'feed', feed: feedSchema.parse(feed), line: null };
  return importReading(database, { format: 'feed', batches: () => [batch], skipped: {}, notes: [] }, options);
}
