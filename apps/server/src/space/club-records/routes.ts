import {
  editClubRecord,
  listClubRecords,
  putClubRecords,
  removeClubRecords,
} from '@swimtrack/api/club-records';
import { ApiError } from '@swimtrack/api/errors';
import { deleteRows, upsertRows } from '../../db/bulk.ts';
import { withinLimit } from '../../http/list-limits.ts';
import { DONE, onlyPage, route } from '../../http/route.ts';

const KEY = ['userId', 'id'];

export const clubRecordRoutes = [
  route(listClubRecords, async ({ db, space }) =>
    onlyPage(
      await db.selectFrom('clubRecords').selectAll().where('userId', '=', space.id).orderBy('id').execute(),
    ),
  ),

  route(putClubRecords, async (request) => {
    const rows = request.body.records.map((record) => ({ ...record, userId: request.space.id }));
    await withinLimit(request, 'clubRecords', () => upsertRows(request, 'clubRecords', KEY, rows));
    return DONE;
  }),

  route(editClubRecord, async (request) => {
    const { db, space, params, body } = request;
    const stored = await db
      .selectFrom('clubRecords')
      .selectAll()
      .where(({ and }) => and({ userId: space.id, id: params.id }))
      .executeTakeFirstOrThrow(() => new ApiError('not_found', 'That record has been removed'));
    const record = { ...stored, ...body };
    await upsertRows(request, 'clubRecords', KEY, [record]);
    return record;
  }),

  route(removeClubRecords, async (request) => {
    const rows = request.body.remove.map((id) => ({ id, userId: request.space.id }));
    await deleteRows(request, 'clubRecords', KEY, rows);
    return DONE;
  }),
];
