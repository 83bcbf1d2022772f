import { signIn, signOut, signUp, type credentials } from '@swimtrack/api/account';
import { getDefaultStore } from 'jotai';
import type { z } from 'zod';
import { keepToken } from '@/platform/session-token';
import { forgetAccountData } from './cache';
import { forgetAnswers, request } from './client';
import { userAtom } from './session';

export async function startSession(mode: 'sign-in' | 'sign-up', body: z.input<typeof credentials>): Promise<void> {
  const { token, user } = await request(mode === 'sign-up' ? signUp : signIn, { body });
  await keepToken(token);
  getDefaultStore().set(userAtom, user);
}

export async function endSession(userId: string): Promise<void> {
  // With no signal, the device must still forget the account.
  await request(signOut, {}).catch(() => null);
  await keepToken(null);
  getDefaultStore().set(userAtom, null);
  forgetAnswers();
  await forgetAccountData(userId);
}
