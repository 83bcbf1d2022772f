import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { testGooglePlay } from '../../../test/google-play.ts';
import { NOW, testServer } from '../../../test/server.ts';

const publicUrl = 'https://swim.example';
const day = (offset) => new Date(NOW.getTime() + offset * 86_400_000).toISOString();
let today;
beforeEach(() => void (today = 0));

const play = await testGooglePlay(publicUrl, afterAll);
const server = await testServer({
  cleanUp: afterAll,
  settings: { publicUrl, google: play.settings },
  now: () => new Date(day(today)),
});

const stateOf = (state, expiry = 30, productId = 'premium.yearly') => ({
  subscriptionState: `SUBSCRIPTION_STATE_${state}`,
  lineItems: [
    { productId, expiryTime: day(expiry), autoRenewingPlan: { autoRenewEnabled: state === 'ACTIVE' } },
  ],
});

function buy({ user }, changes) {
  const token = randomUUID();
  play.subscriptions.set(token, {
    ...stateOf('ACTIVE'),
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    externalAccountIdentifiers: { obfuscatedExternalAccountId: user.id },
    ...changes,
  });
  return token;
}

const isAcknowledged = (token) =>
  play.subscriptions.get(token)?.acknowledgementState.endsWith('ACKNOWLEDGED');
const redeem = (buyer, token) => buyer.post('/users/me/plan', { store: 'google', token });
const expiryOf = async (buyer) => (await buyer.get('/users/me/plan')).body.premiumExpires;

async function notify(purchaseToken, changes, { kind = 'subscriptionNotification', sender } = {}) {
  Object.assign(play.subscriptions.get(purchaseToken), changes);
  const message = { data: btoa(JSON.stringify({ [kind]: { purchaseToken } })) };
  const headers = { Authorization: `Bearer ${await play.pushToken(sender)}` };
  return (await server.visitor.post('/purchases/google', { message }, headers)).status;
}

test('an unknown, unpaid, expired, test or misdirected purchase never grants premium', async () => {
  const [buyer, other] = await Promise.all([server.signUp(), server.signUp()]);
  const purchases = {
    forged: [400, 'made-up'],
    'a path': [400, '..'],
    test: [400, buy(buyer, { testPurchase: {} })],
    'wrong product': [400, buy(buyer, stateOf('ACTIVE', 30, 'stickers'))],
    "another account's": [403, buy(other)],
    "nobody's": [403, buy(buyer, { externalAccountIdentifiers: undefined })],
    pending: [200, buy(buyer, stateOf('PENDING'))],
    revoked: [200, buy(buyer, stateOf('EXPIRED'))],
    expired: [200, buy(buyer, stateOf('EXPIRED', -1))],
  };
  for (const [name, [status, token]] of Object.entries(purchases)) {
    expect([(await redeem(buyer, token)).status, await expiryOf(buyer)], name).toEqual([status, null]);
    expect(isAcknowledged(token), name).toBeFalsy();
  }
  const token = buy(buyer);
  expect((await redeem(buyer, token)).body).toEqual({ plan: 'premium', premiumExpires: day(30) });
  expect(isAcknowledged(token)).toBe(true);
});

test('the plan follows payment, grace, hold, renewal, cancellation and refund', async () => {
  const buyer = await server.signUp();
  const token = buy(buyer);
  const steps = [
    [stateOf('PENDING'), null],
    [stateOf('ACTIVE'), day(30)],
    [stateOf('IN_GRACE_PERIOD', 37), day(37)],
    [stateOf('ON_HOLD', 37), null],
    [stateOf('ACTIVE', 395), day(395)],
    [stateOf('CANCELED', 395), day(395)],
  ];
  for (const [state, expiry] of steps) {
    expect([await notify(token, state), await expiryOf(buyer)], state.subscriptionState).toEqual([
      200,
      expiry,
    ]);
  }
  await notify(token, stateOf('EXPIRED', 395), { kind: 'voidedPurchaseNotification' });
  expect(await expiryOf(buyer)).toBeNull();
});

test('a replaced purchase stays retired, and one taken up again in the Play Store finds its account', async () => {
  const buyer = await server.signUp();
  const yearly = buy(buyer, stateOf('ACTIVE', 300));
  await redeem(buyer, yearly);
  await redeem(buyer, buy(buyer, { linkedPurchaseToken: yearly }));
  expect((await redeem(buyer, yearly)).body.premiumExpires).toBe(day(30));

  const again = buy(buyer, {
    externalAccountIdentifiers: undefined,
    outOfAppPurchaseContext: {
      expiredExternalAccountIdentifiers: { obfuscatedExternalAccountId: buyer.user.id },
    },
  });
  await notify(again, stateOf('ACTIVE', 60));
  await notify(again, stateOf('ACTIVE', 90));
  expect(await expiryOf(buyer)).toBe(day(90));
});

test('a subscription taken up again is traced by the one before it, and then carries its account', async () => {
  const buyer = await server.signUp();
  let previous = buy(buyer, stateOf('EXPIRED', -1));
  await redeem(buyer, previous);
  for (const expiry of [60, 90]) {
    const again = buy(buyer, {
      externalAccountIdentifiers: undefined,
      outOfAppPurchaseContext: { expiredPurchaseToken: previous },
    });
    await notify(again, stateOf('ACTIVE', expiry));
    expect([await expiryOf(buyer), isAcknowledged(again)]).toEqual([day(expiry), true]);
    expect(play.subscriptions.get(again).externalAccountIdentifiers).toEqual({
      obfuscatedExternalAccountId: buyer.user.id,
    });
    previous = again;
  }
});

test("only Google's own pushes for this server are followed", async () => {
  const buyer = await server.signUp();
  const token = buy(buyer);
  const senders = [{ forged: true }, { aud: 'https://other.example' }, { email: 'someone@example.com' }];
  for (const sender of senders) expect(await notify(token, {}, { sender })).toBe(403);
  expect((await server.visitor.post('/purchases/google', { message: { data: 'e30=' } })).status).toBe(403);
  expect(await expiryOf(buyer)).toBeNull();
});

test('through an outage, acknowledgement is retried and a due renewal is trusted for three days', async () => {
  const [buyer, leaver] = await Promise.all([server.signUp(), server.signUp()]);
  const [token, cancelled] = [buy(buyer), buy(leaver, stateOf('CANCELED'))];
  play.failing = 'POST';
  await redeem(leaver, cancelled);
  expect((await redeem(buyer, token)).body.plan).toBe('premium');
  expect([await notify(token), isAcknowledged(token)]).toEqual([503, false]);
  play.failing = undefined;
  expect([await notify(token), isAcknowledged(token)]).toEqual([200, true]);

  play.failing = 'GET';
  today = 31;
  expect((await redeem(buyer, token)).status).toBe(503);
  await redeem(leaver, cancelled);
  expect([await expiryOf(buyer), await expiryOf(leaver)]).toEqual([day(33), null]);
  today = 34;
  await redeem(buyer, token);
  expect(await expiryOf(buyer)).toBeNull();
  play.failing = undefined;
});
