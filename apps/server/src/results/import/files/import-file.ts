import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import path from 'node:path';
import type { Format, Reading } from '@swimtrack/formats/batch';
import type { ReadOptions } from '@swimtrack/formats/options';
import { ReadError } from '@swimtrack/formats/read-error';
import { readFile } from '@swimtrack/formats/read-file';
import { withCutsAsFeed } from '@swimtrack/formats/reference-sheet/cuts-feed';
import type { Database } from '../../../db/database.ts';
import { digestOf } from '../../../digest.ts';
import { systemReason } from '../../../operator-error.ts';
import { importReading, type ImportResult, type ReadingOptions } from '../import-reading.ts';
import type { ImportOptions } from '../import-run.ts';
import { ChoiceNeeded, type Choice } from '../meets/conflict.ts';
import type { FoundFile } from './find-files.ts';
import { withFlagHint } from './flag-hint.ts';
import { saveMemoryIfLarge } from './large-file.ts';
import { isStray } from './stray-files.ts';

export type FileOutcome =
  | ({ file: string; status: 'imported' | 'unchanged' } & ImportResult & Omit<Reading, 'batches'>)
  | { file: string; status: 'failed' | 'ignored'; error: string };

export interface FileOptions extends ReadOptions, Choice, Pick<ReadingOptions, 'dryRun' | 'onProgress'> {
  /** Lets the transaction or feed in hand finish, and leaves the other files. */
  signal?: AbortSignal;
}

export interface ReadFile extends FoundFile {
  reading: Reading;
  /** Its whole path, and its fingerprint. */
  origin: ImportOptions;
}

/** What is wrong with the file, or nothing if the fault lies elsewhere. */
function faultOf(error: unknown): string | undefined {
  if (error instanceof ReadError) return withFlagHint(error);
  return (error as NodeJS.ErrnoException).path ? systemReason(error) : undefined;
}

/** A fault in the file is an outcome; any other is thrown. */
export async function failureOf({ path: file, inFolder }: FoundFile, error: unknown): Promise<FileOutcome> {
  const fault = faultOf(error);
  if (!fault) throw error;
  const isUnreadable = error instanceof ReadError && !(error instanceof ChoiceNeeded);
  const isIgnored = inFolder && isUnreadable && (await isStray(file));
  return { file, status: isIgnored ? 'ignored' : 'failed', error: fault };
}

export function successOf({ path: file, reading }: ReadFile, result: ImportResult): FileOutcome {
  const { format, skipped, notes } = reading;
  const status = Object.keys(result.counts).length > 0 ? 'imported' : 'unchanged';
  return { file, status, format, ...result, skipped, notes: [...notes, ...result.notes] };
}

const NEED_NO_OPTIONS: Format[] = ['hy3', 'sdif', 'lenex', 'feed'];

/** What a sheet gives depends on the options, so the same bytes under other options replace the first reading. */
async function fingerprintOf(file: string, options: ReadOptions): Promise<ImportOptions['fingerprint']> {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(file)) hash.update(chunk);
  const { sex, course, dateOrder, columns, swimmer, meet, date, team, encoding } = options;
  return {
    fileDigest: hash.digest('hex').slice(0, 32),
    optionsDigest: digestOf([sex, course, dateOrder, columns, swimmer, meet, date, team, encoding]),
  };
}

export async function readFound(found: FoundFile, options: ReadOptions): Promise<ReadFile | FileOutcome> {
  try {
    await saveMemoryIfLarge(found.path);
    const reading = await withCutsAsFeed(await readFile(found.path, options), options);
    const fingerprint = NEED_NO_OPTIONS.includes(reading.format)
      ? undefined
      : await fingerprintOf(found.path, options);
    return { ...found, reading, origin: { source: path.resolve(found.path), fingerprint } };
  } catch (error) {
    return failureOf(found, error);
  }
}

/** Imports one file by itself, all or nothing. */
export function importAlone(database: Database, file: ReadFile, options: FileOptions): Promise<FileOutcome> {
  const { dryRun, onProgress, replaces, corrects, separate } = options;
  return importReading(database, file.reading, {
    ...file.origin,
    dryRun,
    onProgress,
    replaces,
    corrects,
    separate,
  }).then(
    (result) => successOf(file, result),
    (error) => failureOf(file, error),
  );
}
