import { ApiError } from '@swimtrack/api/errors';
import { meetDays, meetSessions, meetSwims } from '@swimtrack/api/meet-days';
import type { SpaceRequest } from '../../http/route.ts';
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

export const meetDayRoutes = [
  ...rowRoutes(meetDays, {
    table: 'meetDays',
    check({ firstDay, lastDay }) {
      if (lastDay < firstDay) throw new ApiError('invalid_request', 'The last day is before the first');
    },
  }),
  ...rowRoutes(meetSessions, { table: 'meetSessions', json: ['events', 'inWater'], check: requireMeetDay }),
  ...rowRoutes(meetSwims, { table: 'meetSwims', json: ['withFinals'], check: requireMeetDay }),
];
