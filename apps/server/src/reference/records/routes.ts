import { ApiError } from '@swimtrack/api/errors';
import {
  getRecordList,
  getTopPerformers,
  listOrSearchRecords,
  listTopPerformers,
  type Performer,
} from '@swimtrack/api/records';
import { onlyPage, sharedRoute } from '../../http/route.ts';
import { readList, readLists } from './queries.ts';
import { findRecords } from './search.ts';

export const recordRoutes = [
  sharedRoute(listOrSearchRecords, async ({ db, query: { q, cursor } }) =>
    q === undefined ? onlyPage(await readLists(db)) : findRecords(db, q, cursor),
  ),

  sharedRoute(getRecordList, ({ db, params }) => readList(db, params.listId)),

  sharedRoute(listTopPerformers, async ({ db }) =>
    onlyPage(
      await db
        .selectFrom('performerLists')
        .select(['id', 'name', 'season', 'publisher', 'note'])
        .orderBy('season', 'desc')
        .orderBy('id')
        .execute(),
    ),
  ),

  sharedRoute(getTopPerformers, async ({ db, params: { listId } }) => {
    const list = await db
      .selectFrom('performerLists')
      .selectAll()
      .where('id', '=', listId)
      .executeTakeFirst();
    if (!list) throw new ApiError('not_found', 'This list of top performers is not on this server');
    return { ...list, performers: JSON.parse(list.performers) as Performer[] };
  }),
];
