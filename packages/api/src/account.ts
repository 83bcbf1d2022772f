import { PLANS } from '@swimtrack/core/plan';
import { z } from 'zod';
import { done, endpoint } from './endpoint.ts';
import * as field from './fields.ts';

export const MIN_PASSWORD_LENGTH = 8;

const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter an email address such as pat@example.com'));
const anyPassword = z.string().max(128, 'Use at most 128 characters');
const knownPassword = anyPassword.min(1, 'Enter your password');
const newPassword = anyPassword.min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`);

const credentials = z.object({ email, password: newPassword });
export type Credentials = z.infer<typeof credentials>;

const user = z.object({ id: z.string(), email: z.string() });
export type User = z.infer<typeof user>;

const session = z.object({ token: z.string(), user });
export type Session = z.infer<typeof session>;

export const signUp = endpoint({
  method: 'post',
  path: '/auth/signup',
  summary: 'Create an account and sign in',
  access: 'public',
  rateLimit: 'password',
  body: credentials,
  response: session,
});

export const signIn = endpoint({
  ...signUp,
  path: '/auth/signin',
  summary: 'Sign in',
  body: z.object({ email, password: knownPassword }),
});

export const signOut = endpoint({
  method: 'post',
  path: '/auth/signout',
  summary: 'End this session',
  access: 'user',
  response: done,
});

export const renewSession = endpoint({
  ...signOut,
  path: '/auth/renew',
  summary: 'Keep this session for a year from now',
});

export const explainSignOut = endpoint({
  method: 'get',
  path: '/auth/ended',
  summary: "Whether this token's session ended because its account was deleted",
  access: 'public',
  response: z.object({ accountDeleted: z.boolean() }),
});

export const requestPasswordReset = endpoint({
  method: 'post',
  path: '/auth/forgot-password',
  summary: 'Mail a password reset link, if the address has an account',
  access: 'public',
  rateLimit: 'password',
  body: z.object({ email }),
  response: z.object({ canMail: z.boolean().describe('False where the server has no mail settings') }),
});

export const resetPassword = endpoint({
  method: 'post',
  path: '/auth/reset-password',
  summary: "Set a password with a reset link's token, and end every session",
  access: 'public',
  rateLimit: 'password',
  body: z.object({ token: field.id, password: newPassword }),
  response: done,
});

export const changePassword = endpoint({
  method: 'post',
  path: '/users/me/password',
  summary: 'Change the password, and end every other session',
  access: 'user',
  rateLimit: 'costly',
  body: z.object({ currentPassword: knownPassword, password: newPassword }),
  response: done,
});

export const downloadAccount = endpoint({
  method: 'get',
  path: '/users/me/data',
  summary: 'Everything stored about this account',
  access: 'user',
  rateLimit: 'costly',
  response: z.object({
    exportedAt: field.timestamp,
    user: user.extend({ createdAt: field.timestamp }),
    tables: z.record(z.string(), z.array(z.record(z.string(), z.unknown()))),
  }),
});

export const deleteAccount = endpoint({
  method: 'delete',
  path: '/users/me',
  summary: 'Delete this account and everything stored about it',
  access: 'user',
  response: done,
});

export const planStatus = z.object({ plan: z.enum(PLANS), premiumExpires: field.timestamp.nullable() });
export type PlanStatus = z.infer<typeof planStatus>;

export const getPlan = endpoint({
  method: 'get',
  path: '/users/me/plan',
  summary: "The plan of this account, or in a joined space its owner's",
  access: 'user',
  inSpace: true,
  response: planStatus,
});
