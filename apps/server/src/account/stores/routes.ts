import { ApiError } from '@swimtrack/api/errors';
import { appleNotification, getOffer, googleNotification, submitReceipt } from '@swimtrack/api/purchases';
import { DONE, route } from '../../http/route.ts';
import { readPlan } from '../subscription/plan.ts';
import { recordLocalPurchase } from './local-purchase.ts';

function notSetUp(): never {
  throw new ApiError('forbidden', 'This server does not sell Premium through that store');
}

export const purchaseRoutes = [
  route(getOffer, async ({ settings }) => ({
    apple: settings.apple?.productIds ?? [],
    google: settings.google?.productIds ?? [],
    local: settings.localPurchases,
    termsUrl: settings.termsUrl ?? null,
    privacyUrl: settings.privacyUrl ?? null,
  })),

  route(submitReceipt, async (request) => {
    const { db, now, stores, settings, user, body } = request;
    if (body.store !== 'local') await (stores[body.store] ?? notSetUp()).redeem(request, body.token, user.id);
    else if (settings.localPurchases) await recordLocalPurchase(db, user.id, now());
    else notSetUp();
    return readPlan(request, user.id);
  }),

  route(appleNotification, async (request) => {
    await (request.stores.apple ?? notSetUp()).follow(request, request.body.signedPayload);
    return DONE;
  }),

  route(googleNotification, async (request) => {
    const { stores, body, http } = request;
    await (stores.google ?? notSetUp()).follow(request, body.message.data, http.req.header('Authorization'));
    return DONE;
  }),
];
