import { setTimeout as sleep } from 'node:timers/promises';
import type { MeetResults, Reading } from '@swimtrack/formats/batch';
import type { Database } from '../../../db/database.ts';
import { storageFault } from '../../../db/storage-fault.ts';
import { PAUSE_MS, resultOf } from '../import-reading.ts';
import { startImport, storePart } from '../import-run.ts';
import { hasChoice } from '../meets/conflict.ts';
import { storeMeets } from '../meets/store-meets.ts';
import { meetParts, MOST_SWIMS_IN_MEET, swimsIn } from '../parts.ts';
import { inSharedTransaction, type SharedTransaction } from '../transaction.ts';
import type { FoundFile } from './find-files.ts';
import { failureOf, importAlone, readFound, successOf } from './import-file.ts';
import type { FileOptions, FileOutcome, ReadFile } from './import-file.ts';

/** How far files are read ahead of their transaction, so that it waits for no reader. */
const AHEAD = { files: 20, swims: 30_000 };

/** A transaction takes no further file after this long, so that with its rankings it lasts about a second. */
const STORING_MS = 600;

/** A file of results yet to be stored, or one that could not be read and has yet to be reported. */
type Waiting = (ReadFile & { meets: MeetResults[] }) | FileOutcome;

const areEnough = (files: Waiting[]) =>
  files.length >= AHEAD.files ||
  swimsIn(files.flatMap((file) => ('reading' in file ? file.meets : []))) >= AHEAD.swims;

/** The meets of a file that holds nothing else and is stored in one part. Any other file is imported by itself. */
async function onlyMeets({ format, batches }: Reading): Promise<MeetResults[] | undefined> {
  if (format === 'feed') return undefined;
  const all = await Array.fromAsync(batches());
  const meets = all.flatMap((batch) => (batch.kind === 'meet' ? batch.meet : []));
  const swims = swimsIn(meets);
  return swims > 0 &&
    swims <= MOST_SWIMS_IN_MEET &&
    meets.length === all.length &&
    meetParts(meets).length === 1
    ? meets
    : undefined;
}

async function outcomeOf(transaction: SharedTransaction, file: Waiting): Promise<FileOutcome> {
  if ('status' in file) return file;
  const run = startImport(file.reading.format, file.origin);
  await storePart(transaction, run, (writer) => storeMeets(writer, file.meets, run));
  return successOf(file, resultOf(run, file.meets));
}

/** Stores the first of the files, and as many more as one transaction has time for. */
const storeTogether = (database: Database, files: Waiting[]) =>
  inSharedTransaction(database, async (transaction) => {
    const deadline = performance.now() + STORING_MS;
    const outcomes = [];
    for (const file of files) {
      outcomes.push(await outcomeOf(transaction, file));
      if (performance.now() > deadline) break;
    }
    return outcomes;
  });

/** Takes some files off the front of `waiting`, and gives their outcomes once they are committed. */
async function* storeNext(database: Database, waiting: Waiting[]): AsyncGenerator<FileOutcome> {
  try {
    const outcomes = await storeTogether(database, waiting);
    waiting.splice(0, outcomes.length);
    yield* outcomes;
  } catch (error) {
    if (storageFault(error)) throw error;
    // One at a time, so that only the file at fault stays out.
    for (const file of waiting.splice(0)) {
      if ('status' in file) yield file;
      else yield* await storeTogether(database, [file]).catch(async (own) => [await failureOf(file, own)]);
    }
  }
}

async function* storeWaiting(database: Database, waiting: Waiting[], isDue = (_: Waiting[]) => true) {
  while (waiting.length > 0 && isDue(waiting)) {
    yield* storeNext(database, waiting);
    if (waiting.length > 0) await sleep(PAUSE_MS);
  }
}

/**
 * Imports files in order, each whole or not at all and as an import of its own. Results files that follow one
 * another share transactions, since a commit writes most of the same pages whether it holds one meet or ten.
 */
export async function* importFiles(database: Database, files: FoundFile[], options: FileOptions) {
  const waiting: Waiting[] = [];
  for (const found of files) {
    if (options.signal?.aborted) return;
    let file;
    try {
      file = await readFound(found, options);
    } catch (error) {
      yield* storeWaiting(database, waiting);
      throw error;
    }
    if ('status' in file) {
      if (waiting.length > 0) waiting.push(file);
      else yield file;
      continue;
    }
    const meets = options.dryRun || hasChoice(options) ? undefined : await onlyMeets(file.reading);
    if (meets) {
      waiting.push({ ...file, meets });
      yield* storeWaiting(database, waiting, areEnough);
    } else {
      yield* storeWaiting(database, waiting);
      yield await importAlone(database, file, options);
    }
  }
  yield* storeWaiting(database, waiting);
}
