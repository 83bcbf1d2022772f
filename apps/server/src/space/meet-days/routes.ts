import { ApiError } from '@swimtrack/api/errors';
import { meetDays, meetSessions, meetSwims, putMeetSwims } from '@swimtrack/api/meet-days';
import { mapInTurns } from '../../http/in-turns.ts';
import { DONE, route, type SpaceRequest } from '../../http/route.ts';
import { rowRoutes } from '../rows.ts';

async function requireMeetDay({ meetDayId }: { meetDayId: string }, { db, space }: SpaceRequest) {
  const found = await db
    .selectFrom('meetDays')
    .select('id')
    .where('userId', '=', space.id)
    .where('id', '=', meetDayId)
    .executeTakeFirst();
  if (!found) throw new ApiError('not_found', 'That meet day has been deleted');
}

const swimRoutes = rowRoutes(meetSwims, { table: 'meetSwims', json: ['withFinals'], check: requireMeetDay });
const putSwim = swimRoutes.find(({ endpoint }) => endpoint === meetSwims.put);

export const meetDayRoutes = [
  ...rowRoutes(meetDays, {
    table: 'meetDays',
    check({ firstDay, lastDay }) {
      if (lastDay < firstDay) throw new ApiError('invalid', 'The last day is before the first');
    },
  }),
  ...rowRoutes(meetSessions, { table: 'meetSessions', json: ['events', 'inWater'], check: requireMeetDay }),
  ...swimRoutes,
  route(putMeetSwims, async (request) => {
    await mapInTurns(request.body.swims, ({ id, ...body }) =>
      putSwim?.handle({ ...request, params: { id }, body } as never),
    );
    return DONE;
  }),
];
