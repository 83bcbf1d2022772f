import * as api from '@swimtrack/api/kept-swims';
import { nameAnswers } from '@swimtrack/api/name-answers';
import { sql } from 'kysely';
import { DONE, onlyPage, route, type SpaceRequest } from '../../http/route.ts';
import { rowRoutes } from '../rows.ts';
import { ATTACHED_TABLES } from '../saved-swimmers/move-swimmer.ts';
import { requireSavedSwimmer } from '../saved-swimmers/saved-swimmers.ts';
import { keep } from './keep.ts';
import { markKeptSwimsChanged, readKeptSwims } from './kept-swims.ts';

async function removeSwims({ db, space }: SpaceRequest, column: 'id' | 'fileId', value: string) {
  const removed = await db
    .deleteFrom('keptSwims')
    .where('userId', '=', space.id)
    .where(column, '=', value)
    .returning('swimmerId')
    .execute();
  await markKeptSwimsChanged(
    db,
    space,
    removed.map(({ swimmerId }) => swimmerId),
  );
}

/** A swimmer stays once they have anything else: another file's swims, a typed time, a goal or an entry. */
async function removeSwimmersAddedBy({ db, space }: SpaceRequest, fileId: string) {
  const hasNothing = Object.keys(ATTACHED_TABLES)
    .filter((table) => table !== 'nameAnswers')
    .map(
      (table) => sql`not exists (
        select 1 from ${sql.table(table)} as attached
        where attached."userId" = ${space.id} and attached."swimmerId" = "savedSwimmers"."swimmerId")`,
    );
  await db
    .deleteFrom('savedSwimmers')
    .where(({ and }) => and({ userId: space.id, addedByFile: fileId }))
    .where(sql<boolean>`${sql.join(hasNothing, sql` and `)}`)
    .execute();
}

export const keptSwimRoutes = [
  ...rowRoutes(nameAnswers, { table: 'nameAnswers', json: ['isSame'] }),

  route(api.listKeptSwims, async ({ db, space, params }) =>
    onlyPage(await readKeptSwims(db, space, (await requireSavedSwimmer(db, space, params.swimmerId)).id)),
  ),

  route(api.listKeptFiles, async ({ db, space }) => {
    const count = (table: string, column: string) =>
      sql<number>`(select count(*) from ${sql.table(table)} where "userId" = ${space.id} and ${sql.id(column)} = "keptFiles"."id")`;
    const files = await db
      .selectFrom('keptFiles')
      .select([
        'id',
        'name',
        'keptAt',
        count('keptSwims', 'fileId').as('swimCount'),
        count('savedSwimmers', 'addedByFile').as('addedCount'),
      ])
      .where('userId', '=', space.id)
      .orderBy('position', 'desc')
      .execute();
    return onlyPage(files);
  }),

  route(api.keepSwims, async (request) => {
    await keep(request, request.params.fileId, request.body);
    return DONE;
  }),

  route(api.undoFile, async (request) => {
    const { db, space, params } = request;
    await removeSwims(request, 'fileId', params.fileId);
    await removeSwimmersAddedBy(request, params.fileId);
    await db.deleteFrom('keptFiles').where('userId', '=', space.id).where('id', '=', params.fileId).execute();
    return DONE;
  }),

  route(api.deleteKeptSwim, async (request) => {
    await removeSwims(request, 'id', request.params.swimId);
    return DONE;
  }),
];
