import type { Format } from '@swimtrack/formats/batch';
import type { Database } from '../../db/database.ts';
import { addCounts, type Counts } from '../../db/shared-data/writer.ts';
import { applyChange, inSharedTransaction, type SharedTransaction, type Work } from './transaction.ts';
import { saveSteps } from './undo/steps.ts';

export interface ImportOptions {
  /** The file's path, or another word on where the data came from. */
  source: string;
  /** Digests of a sheet's bytes and of the options that it was read with. */
  fingerprint?: { fileDigest: string; optionsDigest: string };
  /** Data that ships with the program. It is neither listed nor undone. */
  bundled?: boolean;
  dryRun?: boolean;
}

/** One import as it goes. A results file is stored in one part; a long feed or sheet in several. */
export interface ImportRun extends ImportOptions {
  format: Format;
  /** Null until a part has changed something. */
  id: number | null;
  counts: Counts;
  notes: string[];
  stepsSaved: number;
}

export const startImport = (format: Format, options: ImportOptions): ImportRun => ({
  ...options,
  format,
  id: null,
  counts: {},
  notes: [],
  stepsSaved: 0,
});

/** Stores one part, and records the import with what it takes to undo that part. */
export async function storePart(transaction: SharedTransaction, run: ImportRun, work: Work): Promise<void> {
  const writer = await applyChange(transaction, work, run.id, run.bundled);
  addCounts(run.counts, writer.counts);
  run.notes.push(...writer.notes);
  if (run.dryRun || !writer.hasChanges) return;

  run.id = writer.importId;
  const counts = JSON.stringify(run.counts);
  await writer.db
    .insertInto('imports')
    .values({
      id: run.id,
      source: run.source,
      format: run.format,
      bundled: run.bundled ? 1 : 0,
      importedAt: new Date().toISOString(),
      counts,
      ...run.fingerprint,
    })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ counts }))
    .execute();
  if (run.bundled) return;
  await saveSteps(writer, run.stepsSaved);
  run.stepsSaved += writer.steps.length;
}

/** Stores one part in a transaction of its own. */
export const commitPart = (database: Database, run: ImportRun, work: Work): Promise<void> =>
  inSharedTransaction(database, (transaction) => storePart(transaction, run, work), run.dryRun);
