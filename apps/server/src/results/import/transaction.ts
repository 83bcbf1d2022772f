import type { Database } from '../../db/database.ts';
import { reviseShared } from '../../db/shared-data/revision.ts';
import { Writer, type Counts } from '../../db/shared-data/writer.ts';
import { refreshProfiles, refreshRankings } from '../derived/refresh.ts';

export type Work = (writer: Writer) => Promise<void>;

/** A transaction on the data that all accounts share. It can hold several imports, each with its own writer. */
export interface SharedTransaction extends Database {
  writers: Writer[];
}

/** Waits until no other change to shared data is running, runs `work`, updates the rankings and commits. */
export async function inSharedTransaction<T>(
  { db, engine }: Database,
  work: (transaction: SharedTransaction) => Promise<T>,
  dryRun = false,
): Promise<T> {
  const open = await db.startTransaction().execute();
  try {
    await engine.lock(open, 'import');
    const transaction: SharedTransaction = { db: open, engine, writers: [] };
    const result = await work(transaction);
    const { writers } = transaction;
    if (!dryRun) {
      const touched = writers.map((writer) => writer.touched);
      await refreshRankings(transaction, touched);
      if (writers.some(({ hasChanges }) => hasChanges)) await reviseShared(open);
    }
    await (dryRun ? open.rollback() : open.commit()).execute();
    return result;
  } catch (error) {
    // The first error names the cause; a rollback that fails too, on a lost connection, would hide it.
    await open
      .rollback()
      .execute()
      .catch(() => {});
    throw error;
  }
}

async function nextImportId({ db }: Database): Promise<number> {
  const last = await db.selectFrom('imports').select('id').orderBy('id', 'desc').limit(1).executeTakeFirst();
  return (last?.id ?? 0) + 1;
}

/** Runs one change and updates the swimmers that it touched at once, as the next file is matched against them. */
export async function applyChange(
  transaction: SharedTransaction,
  work: Work,
  importId: number | null = null,
  bundled = false,
): Promise<Writer> {
  const writer = new Writer(transaction, importId ?? (await nextImportId(transaction)), bundled);
  await work(writer);
  await refreshProfiles(writer);
  transaction.writers.push(writer);
  return writer;
}

/** Changes shared data outside any import, as undoing and merging do. */
export const amend = (database: Database, work: Work, dryRun = false): Promise<Counts> =>
  inSharedTransaction(database, async (transaction) => (await applyChange(transaction, work)).counts, dryRun);
