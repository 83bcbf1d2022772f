import * as api from '@swimtrack/api/account';
import type { InputOf } from '@swimtrack/api/endpoint';
import { forgetAccount, startSession } from './account';
import { request } from '@/sync/client';
import { sendOutbox } from '@/sync/outbox';
import { shareFile } from '@/platform/share-file';

export const signUp = (body: api.Credentials) => startSession(() => request(api.signUp, { body }));
export const signIn = (body: api.Credentials) => startSession(() => request(api.signIn, { body }));

export const requestPasswordReset = (body: { email: string }) => request(api.requestPasswordReset, { body });

export const resetPassword = (body: InputOf<typeof api.resetPassword>['body']) =>
  request(api.resetPassword, { body });

export const changePassword = (body: InputOf<typeof api.changePassword>['body']) =>
  request(api.changePassword, { body });

export async function downloadMyData(): Promise<void> {
  await sendOutbox();
  const data = await request(api.downloadAccount, {});
  const content = JSON.stringify(data, null, 2);
  await shareFile({ name: 'swimtrack-my-data.json', mimeType: 'application/json', content });
}

export async function deleteAccount(userId: string): Promise<void> {
  await request(api.deleteAccount, {});
  await forgetAccount(userId);
}
