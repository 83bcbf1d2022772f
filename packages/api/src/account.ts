import { PLANS } from '@swimtrack/core/plan';
import { z } from 'zod';
import { done, endpoint } from './endpoint.ts';
import * as field from './fields.ts';

export const MIN_PASSWORD_LENGTH = 8;

export const credentials = z.object({
  email: z.string().trim().max(254).pipe(z.email('Enter an email address such as pat@example.com')),
  password: z
    .string()
    .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`)
    .max(128, 'Use at most 128 characters'),
});

export const user = z.object({ id: z.string(), email: z.string() });
export type User = z.infer<typeof user>;

const session = z.object({ token: z.string(), user });

export const signUp = endpoint({
  method: 'post',
  path: '/auth/signup',
  summary: 'Create an account and sign in',
  access: 'public',
  body: credentials,
  response: session,
});

export const signIn = endpoint({ ...signUp, path: '/auth/signin', summary: 'Sign in' });

export const signOut = endpoint({
  method: 'post',
  path: '/auth/signout',
  summary: 'End this session',
  access: 'user',
  response: done,
});

export const planStatus = z.object({ plan: z.enum(PLANS), premiumExpires: field.timestamp.nullable() });
export type PlanStatus = z.infer<typeof planStatus>;

export const getPlan = endpoint({
  method: 'get',
  path: '/users/me/plan',
  summary: 'The plan of this account',
  access: 'user',
  response: planStatus,
});
