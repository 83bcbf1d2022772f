import type { Database } from '../../db/database.ts';
import { updateNameWords } from './name-words.ts';
import { updateRankings } from './rankings/update-rankings.ts';

/** Few enough that another server's writes hardly wait. */
const SWIMMERS_AT_A_TIME = 200;

async function updateSwimmers(transaction: Database, ids: string[]): Promise<void> {
  const { db, engine } = transaction;
  await engine.lock(db, 'import');
  const swimmers = await db.selectFrom('swimmers').selectAll().where(engine.isIn('id', ids)).execute();
  const rows = await db.selectFrom('entrants').selectAll().where(engine.isIn('swimmerId', ids)).execute();
  const entrants = Map.groupBy(rows, ({ swimmerId }) => swimmerId);
  await updateNameWords(transaction, swimmers, (id) => entrants.get(id) ?? []);
  await updateRankings(transaction, { added: [], rebuild: ids });
  await db.deleteFrom('outdatedSwimmers').where(engine.isIn('id', ids)).execute();
}

/** Works out anew the rankings and search words that a migration listed. If stopped, it carries on next time. */
export async function updateOutdatedSwimmers({ db, engine }: Database): Promise<void> {
  const next = db.selectFrom('outdatedSwimmers').select('id').orderBy('id').limit(SWIMMERS_AT_A_TIME);
  for (let rows = await next.execute(); rows.length > 0; rows = await next.execute()) {
    const ids = rows.map(({ id }) => id);
    await db.transaction().execute((transaction) => updateSwimmers({ db: transaction, engine }, ids));
    await engine.letOthersWrite();
  }
}
