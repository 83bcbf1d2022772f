import { getHealth } from '@swimtrack/api/server-status';
import { sql } from 'kysely';
import { DONE, route } from '../../http/route.ts';

export const healthRoutes = [
  route(getHealth, async ({ db, settings }) => {
    await sql`select 1`.execute(db);
    return { ...DONE, demo: settings.demo };
  }),
];
