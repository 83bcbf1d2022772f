import { getPlan } from '@swimtrack/api/account';
import { ApiError } from '@swimtrack/api/errors';
import { submitReceipt } from '@swimtrack/api/purchases';
import { route } from '../../http/route.ts';
import { recordLocalPurchase } from './local-purchase.ts';
import { readPlan } from './plan.ts';

export const planRoutes = [
  route(getPlan, (request) => readPlan(request, request.user.id)),
  route(submitReceipt, async (request) => {
    if (!request.settings.localPurchases)
      throw new ApiError('forbidden', 'This server has no local purchases');
    await recordLocalPurchase(request.db, request.user.id, request.now());
    return readPlan(request, request.user.id);
  }),
];
