import { getPublication, getStandardSet, listPublications, listStandardSets } from '@swimtrack/api/standards';
import { readPage } from '../../http/paging.ts';
import { onlyPage, sharedRoute } from '../../http/route.ts';
import { coversSeason, describeSet, listSummaries, readPublication, readSet, selectSets } from './queries.ts';

const PAGE_SIZE = 200;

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
];
