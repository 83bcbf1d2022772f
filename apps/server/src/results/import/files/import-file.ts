import path from 'node:path';
import type { Reading } from '@swimtrack/formats/batch';
import type { ReadOptions } from '@swimtrack/formats/options';
import { ReadError } from '@swimtrack/formats/read-error';
import { readFile } from '@swimtrack/formats/read-file';
import type { Database } from '../../../db/database.ts';
import { systemReason } from '../../../operator-error.ts';
import { importReading, type ImportResult, type ReadingOptions } from '../import-reading.ts';
import type { FoundFile } from './find-files.ts';
import { withFlagHint } from './flag-hint.ts';
import { isStray } from './stray-files.ts';

export type FileOutcome =
  | ({ file: string; status: 'imported' | 'unchanged' } & ImportResult & Omit<Reading, 'batches'>)
  | { file: string; status: 'failed' | 'ignored'; error: string };

export interface FileOptions extends ReadOptions, Pick<ReadingOptions, 'dryRun' | 'onProgress'> {
  /** Lets the transaction or feed in hand finish, and leaves the other files. */
  signal?: AbortSignal;
}

export interface ReadFile extends FoundFile {
  reading: Reading;
}

/** What is wrong with the file, or nothing if the fault lies elsewhere. */
function faultOf(error: unknown): string | undefined {
  if (error instanceof ReadError) return withFlagHint(error);
  return (error as NodeJS.ErrnoException).path ? systemReason(error) : undefined;
}

/** A fault in the file is an outcome; any other is thrown. */
async function failureOf({ path: file, inFolder }: FoundFile, error: unknown): Promise<FileOutcome> {
  const fault = faultOf(error);
  if (!fault) throw error;
  const isIgnored = inFolder && error instanceof ReadError && (await isStray(file));
  return { file, status: isIgnored ? 'ignored' : 'failed', error: fault };
}

export function successOf({ path: file, reading }: ReadFile, result: ImportResult): FileOutcome {
  const { format, skipped, notes } = reading;
  const status = Object.keys(result.counts).length > 0 ? 'imported' : 'unchanged';
  return { file, status, format, ...result, skipped, notes };
}

export const readFound = (found: FoundFile, options: ReadOptions): Promise<ReadFile | FileOutcome> =>
  readFile(found.path, options).then(
    (reading) => ({ ...found, reading }),
    (error) => failureOf(found, error),
  );

/** Imports one file by itself, all or nothing. */
export const importAlone = (database: Database, file: ReadFile, { dryRun, onProgress }: FileOptions) =>
  importReading(database, file.reading, { source: path.resolve(file.path), dryRun, onProgress }).then(
    (result) => successOf(file, result),
    (error) => failureOf(file, error),
  );
