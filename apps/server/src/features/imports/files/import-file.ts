import path from 'node:path';
import type { Reading } from '@swimtrack/formats/batch';
import type { ReadOptions } from '@swimtrack/formats/options';
import { ReadError } from '@swimtrack/formats/read-error';
import { readFile } from '@swimtrack/formats/read-file';
import type { Database } from '../../../db/database.ts';
import { systemReason } from '../../../operator-error.ts';
import { importReading, type ImportResult, type ReadingOptions } from '../import-reading.ts';
import type { FoundFile } from './find-files.ts';
import { isStray } from './stray-files.ts';

export type FileOutcome =
  | ({ file: string; status: 'imported' | 'unchanged' } & ImportResult & Omit<Reading, 'batches'>)
  | { file: string; status: 'failed' | 'ignored'; error: string };

export type FileOptions = ReadOptions & Pick<ReadingOptions, 'dryRun' | 'onProgress'>;

/** What is wrong with the file, or nothing if the fault lies elsewhere. */
function faultOf(error: unknown): string | undefined {
  if (error instanceof ReadError) return error.message;
  return (error as NodeJS.ErrnoException).path ? systemReason(error) : undefined;
}

/** Imports one file, all or nothing. A fault in the file is an outcome; any other is thrown. */
export async function importFile(
  database: Database,
  found: FoundFile,
  options: FileOptions,
): Promise<FileOutcome> {
  const file = found.path;
  const { dryRun, onProgress, ...readOptions } = options;
  try {
    const reading = await readFile(file, readOptions);
    const result = await importReading(database, reading, { source: path.resolve(file), dryRun, onProgress });
    const { format, skipped, notes } = reading;
    const status = Object.keys(result.counts).length > 0 ? 'imported' : 'unchanged';
    return { file, status, format, ...result, skipped, notes };
  } catch (error) {
    const fault = faultOf(error);
    if (!fault) throw error;
    const isIgnored = found.inFolder && error instanceof ReadError && (await isStray(file));
    return { file, status: isIgnored ? 'ignored' : 'failed', error: fault };
  }
}
