import { z } from 'zod';
import { endpoint } from './endpoint.ts';

export const getHealth = endpoint({
  method: 'get',
  path: '/health',
  summary: 'Answers once the server and its database are ready',
  access: 'public',
  response: z.object({ ok: z.literal(true), demo: z.boolean() }),
});
