import type { Format } from '@swimtrack/formats/batch';
import { insertRows } from '../../db/bulk.ts';
import type { Database } from '../../db/database.ts';
import { addCounts, type Counts, type Writer } from '../../db/shared-data/writer.ts';
import { Turn, type Work } from './turn.ts';

export interface ImportOptions {
  /** The file's name, or another word on where the data came from. */
  source: string;
  /** Data that ships with the program. It is neither listed nor undone. */
  bundled?: boolean;
  dryRun?: boolean;
}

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

  transaction(work: Work): Promise<void> {
    return Turn.take(this.#database, (turn) => this.within(turn, work), this.#options.dryRun);
  }

  /** Writes in a transaction that other imports may share. */
  async within(turn: Turn, work: Work): Promise<void> {
    const writer = await turn.write(work, this.id, this.#options.bundled);
    addCounts(this.counts, writer.counts);
    if (!this.#options.dryRun && writer.hasChanges) await this.#record(writer);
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
