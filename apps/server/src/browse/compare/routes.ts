import { compareSwimmers } from '@swimtrack/api/compare';
import { ApiError } from '@swimtrack/api/errors';
import { compareBests } from '@swimtrack/core/comparison';
import { canAdd, limitReason } from '@swimtrack/core/plan';
import type { Db } from '../../db/tables.ts';
import { route } from '../../http/route.ts';
import { readAccountSwims } from '../../space/own-times/account-swims.ts';
import { readPlan } from '../../account/subscription/plan.ts';
import { findSavedSwimmer } from '../../space/saved-swimmers/saved-swimmers.ts';
import { requireSwimmer } from '../swimmers/swimmers.ts';
import { readSwims } from '../swimmers/swims.ts';

/** A saved swimmer comes with the account's typed times. */
async function readCompared(db: Db, userId: string, swimmerId: string) {
  const saved = await findSavedSwimmer(db, userId, swimmerId);
  if (saved) return { swimmer: saved, swims: (await readAccountSwims(db, userId, saved)).swims };
  const swimmer = await requireSwimmer(db, swimmerId);
  return { swimmer, swims: await readSwims(db, swimmer) };
}

export const compareRoutes = [
  route(compareSwimmers, async (request) => {
    const { db, query, user } = request;
    const ids = query.swimmerIds.split(',');
    const { plan } = await readPlan(request, user.id);
    if (!canAdd('comparedSwimmers', plan, 0, ids.length))
      throw new ApiError('plan_limit', limitReason('comparedSwimmers', plan));
    const compared = await Promise.all(ids.map((id) => readCompared(db, user.id, id)));
    return {
      swimmers: compared.map(({ swimmer }) => swimmer),
      rows: compareBests(compared.map(({ swims }) => swims)),
    };
  }),
];
