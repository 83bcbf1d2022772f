import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { MeetResults, Reading } from '@swimtrack/formats/batch';
import type { Database } from '../../../db/database.ts';
import { storageFault } from '../../../db/storage-fault.ts';
import { importMeets, swimsIn } from '../import-reading.ts';
import { Turn } from '../turn.ts';
import type { FoundFile } from './find-files.ts';
import { importAlone, readFound, successOf } from './import-file.ts';
import type { FileOptions, FileOutcome, ReadFile } from './import-file.ts';

/** How far files are read ahead of their transaction, so that it waits for no reader. */
const AHEAD = { files: 20, swims: 30_000 };

/** A transaction takes no further file after this long, so that with its rankings it lasts about a second. */
const STORING_MS = 600;

/** Long enough for a server that is waiting to write to notice that it can. */
const PAUSE_MS = 10;

/** A file of results yet to be stored, or one that could not be read and has yet to be reported. */
type Waiting = (ReadFile & { meets: MeetResults[] }) | FileOutcome;

const areEnough = (files: Waiting[]) =>
  files.length >= AHEAD.files ||
  swimsIn(files.flatMap((file) => ('reading' in file ? file.meets : []))) >= AHEAD.swims;

/** Nothing if there is more in it than meets: that is checked against what the files before it stored. */
async function onlyMeets({ format, batches }: Reading): Promise<MeetResults[] | undefined> {
  if (format === 'feed') return undefined;
  const all = await Array.fromAsync(batches());
  const meets = all.flatMap((batch) => (batch.kind === 'meet' ? batch.meet : []));
  return meets.length > 0 && meets.length === all.length ? meets : undefined;
}

async function outcomeOf(turn: Turn, file: Waiting): Promise<FileOutcome> {
  if ('status' in file) return file;
  return successOf(file, await importMeets(turn, file.meets, file.reading.format, path.resolve(file.path)));
}

/** Stores the first of the files, and as many more as one transaction has time for. */
const storeTogether = (database: Database, files: Waiting[]) =>
  Turn.take(database, async (turn) => {
    const deadline = performance.now() + STORING_MS;
    const outcomes = [];
    for (const file of files) {
      outcomes.push(await outcomeOf(turn, file));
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
    if (waiting.length === 1 || storageFault(error)) throw error;
    // One at a time, so that the files before the one at fault go in.
    for (const file of waiting.splice(0)) yield* await storeTogether(database, [file]);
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
    const meets = options.dryRun ? undefined : await onlyMeets(file.reading);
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
