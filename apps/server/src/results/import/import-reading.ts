import { feed as feedSchema } from '@swimtrack/api/feed/feed';
import { latestToday } from '@swimtrack/core/calendar';
import type { Batch, MeetResults, Reading } from '@swimtrack/formats/batch';
import { pastLimit } from '@swimtrack/formats/limits';
import { ReadError } from '@swimtrack/formats/read-error';
import type { z } from 'zod';
import type { Database } from '../../db/database.ts';
import { idMaker } from '../../db/shared-data/ids.ts';
import type { Counts } from '../../db/shared-data/writer.ts';
import { feedChecker } from './feed/check.ts';
import { storeFeed } from './feed/store-feed.ts';
import { commitPart, startImport, type ImportOptions, type ImportRun } from './import-run.ts';
import { hasChoice, type Choice } from './meets/conflict.ts';
import { misreadImports } from './meets/replace.ts';
import { storeMeets, type MeetFile } from './meets/store-meets.ts';
import {
  FEED_ROWS_PER_PART,
  FEED_ROWS_WHEN_QUIET,
  feedParts,
  meetParts,
  MOST_SWIMS_IN_MEET,
  rowsIn,
  swimsIn,
} from './parts.ts';
import { amend, type Work } from './transaction.ts';
import { undoImport } from './undo/undo.ts';

export interface ImportResult {
  /** Null when nothing changed, and in a dry run. */
  importId: number | null;
  counts: Counts;
  /** The names of the meets in a results file or a sheet. */
  meets: string[];
  /** How many swims the file holds, whether or not they were news. */
  swimsRead: number;
  /** What the operator should hear of how the file was stored. */
  notes: string[];
}

export interface ReadingOptions extends ImportOptions, Choice {
  onProgress?: (fraction: number) => void;
}

export const resultOf = (run: ImportRun, meets: MeetResults[], swimsRead = swimsIn(meets)): ImportResult => ({
  importId: run.id,
  counts: run.counts,
  meets: meets.map(({ name }) => name),
  swimsRead,
  notes: run.notes,
});

/** Walks the whole file once. A feed is kept in memory only if it is one part; a longer one is read again. */
async function checkWhole(database: Database, reading: Reading) {
  const checkFeed = feedChecker(database, latestToday(new Date()));
  const meets: MeetResults[] = [];
  let feeds: Batch[] | undefined = [];
  let feedRows = 0;
  let swimsRead = 0;
  for await (const batch of reading.batches()) {
    if (batch.kind === 'meet') {
      if (swimsIn([batch.meet]) > MOST_SWIMS_IN_MEET)
        throw pastLimit(`the number of swims at "${batch.meet.name}"`, MOST_SWIMS_IN_MEET);
      meets.push(batch.meet);
      swimsRead += swimsIn([batch.meet]);
    } else if (batch.kind === 'feed') {
      await checkFeed(batch.feed, batch.line);
      if (feedRows >= FEED_ROWS_PER_PART) feeds = undefined;
      feeds?.push(batch);
      feedRows += rowsIn(batch.feed);
      swimsRead += batch.feed.swims?.length ?? 0;
    }
  }
  if (reading.format !== 'feed' && swimsRead + feedRows === 0) throw noSwimsIn(reading);
  return { meets, feeds, feedRows, swimsRead };
}

function noSwimsIn({ notes, skipped }: Reading): ReadError {
  const reasons = Object.entries(skipped).map(([reason, count]) => `${reason} ${count}`);
  const details = [...notes, ...(reasons.length > 0 ? [`skipped: ${reasons.join(', ')}`] : [])];
  return new ReadError(['it holds no swim', ...details].join('\n  '));
}

/** Tries the later parts and rolls each back, so that a question about any meet comes before the first commit. */
async function rehearse(database: Database, parts: MeetResults[][], file: MeetFile): Promise<void> {
  if (parts.length < 2 || file.dryRun) return;
  // A file that is known to replace or correct another is asked nothing.
  if (hasChoice(file) || (await misreadImports(database, file)).length > 0) return;
  for (const part of parts.slice(1)) {
    await amend(database, (writer) => storeMeets(writer, part, file), true);
    await database.engine.letOthersWrite();
  }
}

/** Checks all that a file holds, and only then stores it, part by part. */
export async function importReading(
  database: Database,
  reading: Reading,
  options: ReadingOptions,
): Promise<ImportResult> {
  const { meets, feeds: kept, feedRows, swimsRead } = await checkWhole(database, reading);
  const run = startImport(reading.format, options);
  const totalRows = feedRows + swimsIn(meets);
  let storedRows = 0;
  let isQuiet = false;
  async function store(rows: number, work: Work) {
    await commitPart(database, run, work);
    storedRows += rows;
    options.onProgress?.(storedRows / totalRows);
    if (storedRows < totalRows) isQuiet = !(await database.engine.letOthersWrite());
  }

  const feedPartSize = () => (isQuiet ? FEED_ROWS_WHEN_QUIET : FEED_ROWS_PER_PART);
  const seenBy = idMaker()();
  const file = { ...options, format: reading.format, isOneMeet: meets.length === 1 };
  const parts = meetParts(meets);
  await rehearse(database, parts, file);
  try {
    for (const part of parts) await store(swimsIn(part), (writer) => storeMeets(writer, part, file));
    for await (const { feeds, rows } of feedParts(kept ?? reading.batches(), feedPartSize)) {
      await store(rows, async (writer) => {
        for (const feed of feeds) await storeFeed(writer, feed, seenBy);
      });
    }
  } catch (error) {
    // A few faults show only against the file's own earlier parts, or an import that came between.
    if (error instanceof ReadError && run.id) await undoImport(database, run.id);
    throw error;
  }
  return resultOf(run, meets, swimsRead);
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
