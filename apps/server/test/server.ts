import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { recordLocalPurchase } from '../src/features/plans/local-purchase.ts';
import { createApp } from '../src/http/app.ts';
import { testDatabase } from './database.ts';

export const NOW = new Date('2027-01-06T12:00:00Z');
export const PASSWORD = 'lane-four-finals';

function clientOf(app, token) {
  const call = (method) => async (path, body, headers) => {
    const response = await app.request(`/api${path}`, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: body && JSON.stringify(body),
    });
    return { status: response.status, headers: response.headers, body: await response.json() };
  };
  return {
    get: call('GET'),
    put: call('PUT'),
    post: call('POST'),
    patch: call('PATCH'),
    delete: call('DELETE'),
  };
}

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
