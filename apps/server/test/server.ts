import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { recordLocalPurchase } from '../src/account/stores/local-purchase.ts';
import { createApp } from '../src/http/app.ts';
import { clientOf, PASSWORD } from './client.ts';
import { testDatabase } from './database.ts';

export const NOW = new Date('2027-01-06T12:00:00Z');
export { PASSWORD };

/** The real app on a real, empty database, called without a socket. */
export async function testServer({ cleanUp = onTestFinished, settings = {}, now = () => NOW } = {}) {
  const database = await testDatabase({ cleanUp });
  const app = await createApp(database, { demo: false, localPurchases: true, ...settings }, now);
  const visitor = clientOf(app);

  async function signUp({ premium = false, email = `${randomUUID()}@example.com` } = {}) {
    const { body } = await visitor.post('/auth/signup', { email, password: PASSWORD });
    if (premium) await recordLocalPurchase(database.db, body.user.id, now());
    return { ...clientOf(app, body.token), ...body };
  }

  return { ...database, app, visitor, signUp };
}
