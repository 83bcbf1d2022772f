import type { MeetResults } from '@swimtrack/formats/batch';
import type { Database } from '../../../db/database.ts';
import { storageFault } from '../../../db/storage-fault.ts';
import { resultOf } from '../import-reading.ts';
import { startImport, storePart } from '../import-run.ts';
import { storeMeets } from '../meets/store-meets.ts';
import { swimsIn } from '../parts.ts';
import { inSharedTransaction, type SharedTransaction } from '../transaction.ts';
import { failureOf, successOf, type FileOutcome, type ReadFile } from './import-file.ts';

/** How far files are read ahead of their transaction, so that it waits for no reader. */
const AHEAD = { files: 20, swims: 30_000 };

/** A transaction takes no further file after this long, so that with its rankings it lasts about a second. */
const STORING_MS = 600;

/** A file of results yet to be stored, or one that could not be read and has yet to be reported. */
type Waiting = (ReadFile & { meets: MeetResults[] }) | FileOutcome;

async function outcomeOf(transaction: SharedTransaction, file: Waiting): Promise<FileOutcome> {
  if ('status' in file) return file;
  const run = startImport(file.reading.format, file.origin);
  await storePart(transaction, run, (writer) => storeMeets(writer, file.meets, run));
  return successOf(file, resultOf(run, file.meets));
}

/**
 * Results files that have been read, in order. They share transactions, since a commit writes most of the same
 * pages whether it holds one meet or ten. While users are writing, each file has its own.
 */
export class FileQueue {
  readonly #database: Database;
  readonly #files: Waiting[] = [];
  #hasStored = false;

  constructor(database: Database) {
    this.#database = database;
  }

  /** Adds a file, and stores some if that makes enough. */
  async *add(file: Waiting): AsyncGenerator<FileOutcome> {
    if ('status' in file && this.#files.length === 0) return yield file;
    this.#files.push(file);
    while (this.#isFull()) yield* this.#storeNext();
  }

  async *storeAll(): AsyncGenerator<FileOutcome> {
    while (this.#files.length > 0) yield* this.#storeNext();
  }

  #isFull(): boolean {
    const meets = this.#files.flatMap((file) => ('reading' in file ? file.meets : []));
    return this.#files.length >= AHEAD.files || swimsIn(meets) >= AHEAD.swims;
  }

  /** Stores the first of the files, and as many more as one transaction has time for. */
  async #store(files: Waiting[]): Promise<FileOutcome[]> {
    // Nothing is known of other writers until after the first transaction.
    const isShort = !this.#hasStored || (await this.#database.engine.letOthersWrite());
    this.#hasStored = true;
    return inSharedTransaction(this.#database, async (transaction) => {
      const deadline = performance.now() + STORING_MS;
      const outcomes = [];
      for (const file of files) {
        outcomes.push(await outcomeOf(transaction, file));
        if (isShort || performance.now() > deadline) break;
      }
      return outcomes;
    });
  }

  /** Takes some files off the front, and gives their outcomes once they are committed. */
  async *#storeNext(): AsyncGenerator<FileOutcome> {
    try {
      const outcomes = await this.#store(this.#files);
      this.#files.splice(0, outcomes.length);
      yield* outcomes;
    } catch (error) {
      if (storageFault(error)) throw error;
      // One at a time, so that only the file at fault stays out.
      for (const file of this.#files.splice(0)) {
        if ('status' in file) yield file;
        else yield* await this.#store([file]).catch(async (own) => [await failureOf(file, own)]);
      }
    }
  }
}
