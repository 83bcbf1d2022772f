import type { Database } from '../../db/database.ts';
import type { Writer } from '../../db/shared-data/writer.ts';
import { moveSavedSwimmer } from '../../space/saved-swimmers/move-swimmer.ts';
import { areNear } from './same-swim.ts';

/** Whether the operator has split any two of these swimmers. */
export async function areSplit({ db, engine }: Database, ids: string[]): Promise<boolean> {
  const pairs = db
    .selectFrom('swimmersApart')
    .select('swimmerId')
    .where(engine.isIn('swimmerId', ids))
    .where(engine.isIn('otherId', ids));
  return Boolean(await pairs.executeTakeFirst());
}

/** Whether any two of these swimmers were split, or have swims at one meet from one file. */
export async function areKnownApart(database: Database, ids: string[]): Promise<boolean> {
  const met = database.db
    .selectFrom('swims')
    .select('meetId')
    .where(database.engine.isIn('swimmerId', ids))
    .groupBy(['meetId', 'importId'])
    .having(({ fn }) => fn.count('swimmerId').distinct(), '>', 1);
  return (await areSplit(database, ids)) || Boolean(await met.executeTakeFirst());
}

async function moveDecisions({ db }: Database, fromId: string, toId: string) {
  const pairs = await db
    .selectFrom('swimmersApart')
    .select('otherId')
    .where('swimmerId', '=', fromId)
    .execute();
  await db
    .deleteFrom('swimmersApart')
    .where(({ or, eb }) => or([eb('swimmerId', '=', fromId), eb('otherId', '=', fromId)]))
    .execute();
  for (const { otherId } of pairs) if (otherId !== toId) await keepApart({ db }, toId, otherId);
  const hidden = db.selectFrom('swimmers').select('id').where('id', '=', fromId).where('hidden', '=', 1);
  await db
    .updateTable('swimmers')
    .set({ hidden: 1 })
    .where('id', '=', toId)
    .where(({ exists }) => exists(hidden))
    .execute();
}

export async function keepApart({ db }: Pick<Database, 'db'>, swimmerId: string, otherId: string) {
  await db
    .insertInto('swimmersApart')
    .values([
      { swimmerId, otherId },
      { swimmerId: otherId, otherId: swimmerId },
    ])
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Makes one swimmer of two, and gives the meets at which that may have doubled a swim. */
export async function joinSwimmers(writer: Writer, fromId: string, toId: string): Promise<string[]> {
  const { db, touched } = writer;
  const meetsOf = (id: string) =>
    db.selectFrom('swims').select(['meetId', 'date']).distinct().where('swimmerId', '=', id).execute();
  const [ours, theirs] = [await meetsOf(fromId), await meetsOf(toId)];

  await db.updateTable('entrants').set({ swimmerId: toId }).where('swimmerId', '=', fromId).execute();
  await db.updateTable('swims').set({ swimmerId: toId }).where('swimmerId', '=', fromId).execute();
  await db
    .updateTable('swimmers')
    .set({ mergedInto: toId })
    .where(({ or, eb }) => or([eb('id', '=', fromId), eb('mergedInto', '=', fromId)]))
    .execute();
  await moveDecisions(writer, fromId, toId);
  await moveSavedSwimmer(db, fromId, toId);
  touched.rebuild(fromId);
  touched.rebuild(toId);
  touched.reaged.add(toId);

  return ours.flatMap((a) => theirs.flatMap((b) => (areNear(a.date, b.date) ? [a.meetId, b.meetId] : [])));
}

/** The same, noted as an import's doing, so that later evidence or an undo can part the two again. */
export async function joinByImport(writer: Writer, fromId: string, toId: string): Promise<string[]> {
  await writer.db
    .insertInto('importJoins')
    .values({ swimmerId: fromId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return joinSwimmers(writer, fromId, toId);
}
