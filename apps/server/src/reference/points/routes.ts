import { listPoints } from '@swimtrack/api/points';
import { BUNDLED_POINTS_ROWS } from '@swimtrack/core/points/bundled';
import { readPage } from '../../http/paging.ts';
import { sharedRoute } from '../../http/route.ts';
import { readImportedPointsRows } from './imported-rows.ts';

const PAGE_SIZE = 2000;
const FILTERS = ['kind', 'event', 'course', 'sex', 'source'] as const;

export const pointsRoutes = [
  sharedRoute(listPoints, ({ db, query }) =>
    readPage(query.cursor, PAGE_SIZE, async ({ offset, limit }) =>
      [...(await readImportedPointsRows(db)), ...BUNDLED_POINTS_ROWS]
        .filter((row) => FILTERS.every((name) => query[name] === undefined || query[name] === row[name]))
        .slice(offset, offset + limit),
    ),
  ),
];
