import { z } from 'zod';
import { planStatus } from './account.ts';
import { done, endpoint } from './endpoint.ts';
import * as field from './fields.ts';

const productIds = z.array(z.string());

export const getOffer = endpoint({
  method: 'get',
  path: '/purchases/offer',
  summary: 'Where this server sells Premium',
  access: 'public',
  response: z.object({
    apple: productIds,
    google: productIds,
    local: z.boolean(),
    termsUrl: z.string().nullable(),
    privacyUrl: z.string().nullable(),
  }),
});
export type Offer = z.infer<typeof getOffer.response>;

const signedToken = z.string().min(1).max(50_000);

const receipt = z.discriminatedUnion('store', [
  z.object({ store: z.literal('local') }),
  z.object({ store: z.literal('apple'), token: signedToken.describe('The signed transaction') }),
  z.object({
    store: z.literal('google'),
    token: field
      .text(2000)
      .regex(/^[\w-][\w.-]*$/, 'Not a Google Play purchase token')
      .describe('The purchase token'),
  }),
]);
export type Receipt = z.infer<typeof receipt>;

export const submitReceipt = endpoint({
  method: 'post',
  path: '/users/me/plan',
  summary: "Verify a store's receipt and record the plan that it grants",
  access: 'user',
  rateLimit: 'costly',
  body: receipt,
  response: planStatus,
});

export const appleNotification = endpoint({
  method: 'post',
  path: '/purchases/apple',
  summary: 'Receive an App Store Server Notification, signed by Apple',
  access: 'public',
  body: z.object({ signedPayload: signedToken }),
  response: done,
});

export const googleNotification = endpoint({
  method: 'post',
  path: '/purchases/google',
  summary: 'Receive a Google Play notification, as an authenticated Pub/Sub push',
  access: 'public',
  body: z.object({ message: z.object({ data: z.base64() }) }),
  response: done,
});
