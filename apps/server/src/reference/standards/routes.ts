import {
  deleteSavedStandard,
  getPublication,
  getStandardSet,
  listPublications,
  listSavedStandards,
  listStandardSets,
  saveStandard,
} from '@swimtrack/api/standards';
import type { Db } from '../../db/tables.ts';
import { withinLimit } from '../../http/list-limits.ts';
import { readPage } from '../../http/paging.ts';
import { DONE, onlyPage, route, sharedRoute } from '../../http/route.ts';
import { coversSeason, describeSet, listSummaries, readPublication, readSet, selectSets } from './queries.ts';

const PAGE_SIZE = 200;

const selectSaved = (db: Db, userId: string) =>
  selectSets(db)
    .innerJoin('savedStandards', 'setId', 'sets.id')
    .select(['setId', 'addedAt'])
    .where('userId', '=', userId);

export const standardRoutes = [
  sharedRoute(listPublications, async ({ db }) => onlyPage(await listSummaries(db))),

  sharedRoute(getPublication, ({ db, params }) => readPublication(db, params.publicationId)),

  sharedRoute(listStandardSets, ({ db, query: { cursor, age, type, course, sex, season } }) =>
    readPage(cursor, PAGE_SIZE, async ({ offset, limit }) => {
      let sets = selectSets(db).where((eb) => eb.and({ type, course, sex }));
      if (season) sets = sets.where(coversSeason(season));
      if (age !== undefined) {
        sets = sets
          .where((eb) => eb('ageMin', 'is', null).or('ageMin', '<=', age))
          .where((eb) => eb('ageMax', 'is', null).or('ageMax', '>=', age));
      }
      const rows = await sets
        .orderBy('season', (order) => order.desc().nullsLast())
        .orderBy('sets.id')
        .limit(limit)
        .offset(offset)
        .execute();
      return rows.map(describeSet);
    }),
  ),

  sharedRoute(getStandardSet, ({ db, params }) => readSet(db, params.setId)),

  route(listSavedStandards, async ({ db, space }) =>
    onlyPage(await selectSaved(db, space.id).orderBy('addedAt').orderBy('setId').execute()),
  ),

  route(saveStandard, async (request) => {
    const {
      db,
      space,
      params: { setId },
      now,
    } = request;
    await readSet(db, setId);
    await withinLimit(request, 'savedStandards', () =>
      db
        .insertInto('savedStandards')
        .values({ userId: space.id, setId, addedAt: now().toISOString() })
        .onConflict((conflict) => conflict.doNothing())
        .execute(),
    );
    return selectSaved(db, space.id).where('setId', '=', setId).executeTakeFirstOrThrow();
  }),

  route(deleteSavedStandard, async ({ db, space, params: { setId } }) => {
    await db.deleteFrom('savedStandards').where('userId', '=', space.id).where('setId', '=', setId).execute();
    return DONE;
  }),
];
