import path from 'node:path';
import { feed as feedSchema, type Feed } from '@swimtrack/api/feed/feed';
import { latestToday } from '@swimtrack/core/calendar';
import type { Batch, Format, MeetResults, Reading } from '@swimtrack/formats/batch';
import { ReadError } from '@swimtrack/formats/read-error';
import type { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { idMaker } from '../../db/shared-data/ids.ts';
import type { Counts, Writer } from '../../db/shared-data/writer.ts';
import { feedChecker } from './feed/check.ts';
import { storeFeed } from './feed/store-feed.ts';
import { storeMeetResults } from './meets/store-meets.ts';
import { Import, type ImportOptions } from './transaction.ts';
import type { Turn } from './turn.ts';
import { undoImport } from './undo/undo.ts';

export interface ImportResult {
  /** Null when nothing changed, and in a dry run. */
  importId: number | null;
  counts: Counts;
  /** The names of the meets in a results file or a sheet. */
  meets: string[];
  /** How many swims the file holds, whether or not they were news. */
  swimsRead: number;
}

export interface ReadingOptions extends ImportOptions {
  onProgress?: (fraction: number) => void;
}

/** Short lines share a transaction up to about the size of a meet. */
const ROWS_PER_TRANSACTION = 3000;

const rowsIn = (feed: Feed) => Object.values(feed).reduce((sum, rows) => sum + rows.length, 0);

export function swimsIn(meets: MeetResults[]): number {
  let count = 0;
  for (const { entrants } of meets) for (const { swims } of entrants) count += swims.length;
  return count;
}

/** Walks the whole file once. A feed is kept only if it fits one transaction; a longer one is read again. */
async function checkWhole(database: Database, reading: Reading) {
  const checkFeed = feedChecker(database, latestToday(new Date()));
  const meets: MeetResults[] = [];
  let feeds: Batch[] | undefined = [];
  let rows = 0;
  let swimsRead = 0;
  for await (const batch of reading.batches()) {
    if (batch.kind === 'meet') {
      meets.push(batch.meet);
      swimsRead += swimsIn([batch.meet]);
    } else if (batch.kind === 'feed') {
      await checkFeed(batch.feed, batch.line);
      if (rows >= ROWS_PER_TRANSACTION) feeds = undefined;
      feeds?.push(batch);
      rows += Math.max(1, rowsIn(batch.feed));
      swimsRead += batch.feed.swims?.length ?? 0;
    }
  }
  return { meets, feeds, rows, swimsRead };
}

async function* inTransactions(batches: Iterable<Batch> | AsyncIterable<Batch>) {
  let feeds: Feed[] = [];
  let rows = 0;
  for await (const batch of batches) {
    if (batch.kind !== 'feed') continue;
    feeds.push(batch.feed);
    rows += Math.max(1, rowsIn(batch.feed));
    if (rows < ROWS_PER_TRANSACTION) continue;
    yield { feeds, rows };
    feeds = [];
    rows = 0;
  }
  if (rows > 0) yield { feeds, rows };
}

const storing = (meets: MeetResults[], format: Format, source: string) => (writer: Writer) =>
  storeMeetResults(writer, meets, format, path.basename(source));

const resultOf = (run: Import, meets: MeetResults[], swimsRead: number): ImportResult => ({
  importId: run.id,
  counts: run.counts,
  meets: meets.map(({ name }) => name),
  swimsRead,
});

/** Checks all that a file holds, and only then stores it. */
export async function importReading(
  database: Database,
  reading: Reading,
  options: ReadingOptions,
): Promise<ImportResult> {
  const { meets, feeds: kept, rows: totalRows, swimsRead } = await checkWhole(database, reading);
  const run = new Import(database, reading.format, options);
  if (meets.length > 0) await run.transaction(storing(meets, reading.format, options.source));

  const seenBy = idMaker()();
  let storedRows = 0;
  try {
    for await (const { feeds, rows } of inTransactions(kept ?? reading.batches())) {
      await run.transaction(async (writer) => {
        for (const feed of feeds) await storeFeed(writer, feed, seenBy);
      });
      storedRows += rows;
      options.onProgress?.(storedRows / totalRows);
    }
  } catch (error) {
    // A few faults show only against what is stored, by when earlier lines may have been committed.
    if (error instanceof ReadError && run.id) await undoImport(database, run.id);
    throw error;
  }
  return resultOf(run, meets, swimsRead);
}

/** Stores a file that holds only meets, as an import of its own in a transaction that others may share. */
export async function importMeets(turn: Turn, meets: MeetResults[], format: Format, source: string) {
  const run = new Import(turn.transaction, format, { source });
  await run.within(turn, storing(meets, format, source));
  return resultOf(run, meets, swimsIn(meets));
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
