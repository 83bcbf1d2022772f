import type { Format } from '@swimtrack/formats/batch';
import { insertRows } from '../../db/bulk.ts';
import type { Database } from '../../db/database.ts';
import { addCounts, Writer, type Counts } from '../../shared-data/writer.ts';
import { refreshDerived } from './derived/refresh.ts';

export interface ImportOptions {
  /** The file's name, or another word on where the data came from. */
  source: string;
  /** Data that ships with the program. It is neither listed nor undone. */
  bundled?: boolean;
  dryRun?: boolean;
}

type Work = (writer: Writer) => Promise<void>;

/** Runs `work` once every other change to shared data has had its turn. */
async function inTurn<T>({ db, engine }: Database, commit: boolean, work: (turn: Database) => Promise<T>) {
  const transaction = await db.startTransaction().execute();
  try {
    await engine.lock(transaction, 'import');
    const result = await work({ db: transaction, engine });
    await (commit ? transaction.commit() : transaction.rollback()).execute();
    return result;
  } catch (error) {
    // The first error names the cause; a rollback that fails too, on a lost connection, would hide it.
    await transaction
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

/** Changes shared data outside any import, as undoing and merging do, and keeps derived data current. */
export const amend = (database: Database, work: Work): Promise<Counts> =>
  inTurn(database, true, async (turn) => {
    const writer = new Writer(turn, await nextImportId(turn), false);
    await work(writer);
    await refreshDerived(writer);
    return writer.counts;
  });

/** One import: a single transaction, or several for a long feed. It is recorded once it changes something. */
export class Import {
  id: number | null = null;
  readonly counts: Counts = {};
  readonly #database: Database;
  readonly #format: Format;
  readonly #options: ImportOptions;
  #steps = 0;

  constructor(database: Database, format: Format, options: ImportOptions) {
    this.#database = database;
    this.#format = format;
    this.#options = options;
  }

  async transaction(work: Work): Promise<void> {
    const { bundled = false, dryRun = false } = this.#options;
    await inTurn(this.#database, !dryRun, async (turn) => {
      const writer = new Writer(turn, this.id ?? (await nextImportId(turn)), bundled);
      await work(writer);
      await refreshDerived(writer);
      addCounts(this.counts, writer.counts);
      if (!dryRun && Object.keys(writer.counts).length > 0) await this.#record(writer);
    });
  }

  async #record(writer: Writer): Promise<void> {
    const counts = JSON.stringify(this.counts);
    await writer.db
      .insertInto('imports')
      .values({
        id: writer.importId,
        source: this.#options.source,
        format: this.#format,
        bundled: writer.bundled ? 1 : 0,
        importedAt: new Date().toISOString(),
        counts,
      })
      .onConflict((conflict) => conflict.column('id').doUpdateSet({ counts }))
      .execute();
    this.id = writer.importId;
    if (writer.bundled) return;
    const steps = writer.steps.map(({ table, key, addedKeys, previousRows }) => ({
      importId: writer.importId,
      step: this.#steps++,
      tableName: table,
      keyColumns: JSON.stringify(key),
      addedKeys: JSON.stringify(addedKeys),
      previousRows: JSON.stringify(previousRows),
    }));
    await insertRows(writer, 'importSteps', steps);
  }
}
