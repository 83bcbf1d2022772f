import type { Writer } from '../../../db/shared-data/writer.ts';
import { isFromFile } from '../../identity/entrant.ts';

/** Of these swimmers, those on whom the operator has decided or whom a user has saved. */
async function claimed({ db, engine }: Writer, ids: Set<string>): Promise<Set<string | null>> {
  const naming = (table: 'swimmersApart' | 'savedSwimmers') =>
    db.selectFrom(table).select('swimmerId').where(engine.isIn('swimmerId', ids));
  const rows = await db
    .selectFrom('swimmers')
    .select('mergedInto as swimmerId')
    .where(engine.isIn('mergedInto', ids))
    .union(
      db
        .selectFrom('swimmers')
        .select('id as swimmerId')
        .where(engine.isIn('id', ids))
        .where('hidden', '=', 1),
    )
    .union(naming('swimmersApart'))
    .union(naming('savedSwimmers'))
    .execute();
  return new Set(rows.map(({ swimmerId }) => swimmerId));
}

/**
 * Forgets how a file wrote its swimmers, except where a swim rests on that or where it is how the same
 * swimmer would be known again. Gives the teams of the entrants forgotten.
 */
export async function forgetEntrants(writer: Writer, ids: string[]): Promise<string[]> {
  const { db, engine } = writer;
  const entrants = await db.selectFrom('entrants').selectAll().where(engine.isIn('id', ids)).execute();
  const swimmerIds = new Set(entrants.map(({ swimmerId }) => swimmerId));
  const theirs = engine.isIn('swimmerId', swimmerIds);
  const uses = await db
    .selectFrom('swims')
    .select(['swimmerId', 'entrantId'])
    .distinct()
    .where(theirs)
    .execute();
  const written = await db.selectFrom('entrants').select(['id', 'swimmerId']).where(theirs).execute();

  const kept = await claimed(writer, swimmerIds);
  const statedByFeed = new Set(written.flatMap(({ id, swimmerId }) => (isFromFile(id) ? [] : swimmerId)));
  // The feed can give swims to someone whom only files have described.
  for (const { swimmerId, entrantId } of uses)
    if (!isFromFile(entrantId) && !statedByFeed.has(swimmerId)) kept.add(swimmerId);
  const used = new Set(uses.map(({ entrantId }) => entrantId));
  const removed = entrants.filter(({ id, swimmerId }) => !used.has(id) && !kept.has(swimmerId));
  await writer.writeDerived('entrants', ['id'], { added: [], changed: [], removed });
  return removed.flatMap(({ teamId }) => teamId ?? []);
}
