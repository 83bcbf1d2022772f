import { getSwimmer, listSwims, searchSwimmers } from '@swimtrack/api/swimmers';
import { readPage } from '../../http/paging.ts';
import { route } from '../../http/route.ts';
import { findSwimmers } from './search/search.ts';
import { requireSwimmer } from './swimmers.ts';
import { readSwims } from './swims.ts';

/** A whole career, nearly always. */
const SWIMS_PER_PAGE = 2000;

export const swimmerRoutes = [
  route(searchSwimmers, ({ db, query }) => findSwimmers(db, query)),

  route(getSwimmer, ({ db, params }) => requireSwimmer(db, params.swimmerId)),

  route(listSwims, async ({ db, params, query }) => {
    const swimmer = await requireSwimmer(db, params.swimmerId);
    return readPage(query.cursor, SWIMS_PER_PAGE, (range) => readSwims(db, swimmer, range));
  }),
];
