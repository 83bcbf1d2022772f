import type { Database } from '../../db/database.ts';
import { reviseShared } from '../../db/shared-data/revision.ts';
import type { Touched } from '../../db/shared-data/touched.ts';
import { Writer, type Counts } from '../../db/shared-data/writer.ts';
import { refreshProfiles, refreshRankings } from '../derived/refresh.ts';

export type Work = (writer: Writer) => Promise<void>;

async function nextImportId({ db }: Database): Promise<number> {
  const last = await db.selectFrom('imports').select('id').orderBy('id', 'desc').limit(1).executeTakeFirst();
  return (last?.id ?? 0) + 1;
}

/** One transaction on shared data, which can hold several imports. It keeps derived data current. */
export class Turn {
  readonly transaction: Database;
  readonly #touched: Touched[] = [];
  #hasChanges = false;

  private constructor(transaction: Database) {
    this.transaction = transaction;
  }

  /** Runs `work` once every other change to shared data has had its turn. */
  static async take<T>({ db, engine }: Database, work: (turn: Turn) => Promise<T>, dryRun = false) {
    const transaction = await db.startTransaction().execute();
    try {
      await engine.lock(transaction, 'import');
      const turn = new Turn({ db: transaction, engine });
      const result = await work(turn);
      await refreshRankings(turn.transaction, turn.#touched);
      if (turn.#hasChanges) await reviseShared(transaction);
      await (dryRun ? transaction.rollback() : transaction.commit()).execute();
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

  /** Swimmers follow at once, since the next import is matched against them. Rankings wait for the turn's end. */
  async write(work: Work, importId: number | null = null, bundled = false): Promise<Writer> {
    const writer = new Writer(this.transaction, importId ?? (await nextImportId(this.transaction)), bundled);
    await work(writer);
    this.#hasChanges ||= writer.hasChanges;
    await refreshProfiles(writer);
    this.#touched.push(writer.touched);
    return writer;
  }
}

/** Changes shared data outside any import, as undoing and merging do. */
export const amend = (database: Database, work: Work): Promise<Counts> =>
  Turn.take(database, async (turn) => (await turn.write(work)).counts);
