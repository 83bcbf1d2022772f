import { listClubRecords, putClubRecords, removeClubRecords } from '@swimtrack/api/club-records';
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

  route(removeClubRecords, async (request) => {
    const rows = request.body.remove.map((id) => ({ id, userId: request.space.id }));
    await deleteRows(request, 'clubRecords', KEY, rows);
    return DONE;
  }),
];
