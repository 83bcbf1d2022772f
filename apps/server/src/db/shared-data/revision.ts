import { randomInt, randomUUID } from 'node:crypto';
import { prepared } from '../prepared.ts';
import type { Db } from '../tables.ts';

/** Random, so that a restored database never repeats a revision with other data. */
export async function reviseShared(transaction: Db): Promise<void> {
  await transaction.deleteFrom('sharedRevision').execute();
  await transaction.insertInto('sharedRevision').values({ revision: randomUUID() }).execute();
}

const findRevision = prepared((db) => db.selectFrom('sharedRevision').select('revision'));

export async function readSharedRevision(db: Db): Promise<string | undefined> {
  return (await findRevision(db))[0]?.revision;
}

/**
 * Where a swimmer's revisions start to count. A device may hold revisions that a restore or an undo has since
 * taken back, so a count that began in the same place would name other swims by the same number.
 */
export const firstRevision = (): number => randomInt(2 ** 30);

export const raiseRevisions = (transaction: Db) =>
  transaction.updateTable('swimmers').set((column) => ({ revision: column('revision', '+', 1) }));
