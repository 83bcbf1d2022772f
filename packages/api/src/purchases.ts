import { z } from 'zod';
import { planStatus } from './account.ts';
import { endpoint } from './endpoint.ts';

export const receipt = z.discriminatedUnion('store', [z.object({ store: z.literal('local') })]);

export const submitReceipt = endpoint({
  method: 'post',
  path: '/users/me/plan',
  summary: "Verify a store's receipt and record the plan that it grants",
  access: 'user',
  body: receipt,
  response: planStatus,
});
