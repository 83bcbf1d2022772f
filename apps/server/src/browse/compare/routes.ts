import { compareSwimmers } from '@swimtrack/api/compare';
import { ApiError } from '@swimtrack/api/errors';
import { compareBests } from '@swimtrack/core/comparison';
import { canAdd, limitReason } from '@swimtrack/core/plan';
import type { Db } from '../../db/tables.ts';
import { route } from '../../http/route.ts';
import type { Space } from '../../http/space.ts';
import { readAccountSwims } from '../../space/own-times/account-swims.ts';
import { readPlan } from '../../account/subscription/plan.ts';
import { findSavedSwimmer } from '../../space/saved-swimmers/saved-swimmers.ts';
import { requireSwimmer } from '../swimmers/swimmers.ts';
import { readSwims } from '../swimmers/swims.ts';

/** A saved swimmer comes with the space's typed times. */
async function readCompared(db: Db, space: Space, swimmerId: string) {
  const saved = await findSavedSwimmer(db, space, swimmerId);
  if (saved) return { swimmer: saved, swims: (await readAccountSwims(db, space, saved)).swims };
  const swimmer = await requireSwimmer(db, swimmerId);
  return { swimmer, swims: await readSwims(db, swimmer) };
}

export const compareRoutes = [
  route(compareSwimmers, async (request) => {
    const { db, query, space } = request;
    const ids = query.swimmerIds.split(',');
    const { plan } = await readPlan(request, space.id);
    if (!canAdd('comparedSwimmers', plan, 0, ids.length))
      throw new ApiError('plan_limit', limitReason('comparedSwimmers', plan));
    const compared = await Promise.all(ids.map((id) => readCompared(db, space, id)));
    return {
      swimmers: compared.map(({ swimmer }) => swimmer),
      rows: compareBests(compared.map(({ swims }) => swims)),
    };
  }),
];
