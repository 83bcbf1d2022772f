import { randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { testAppleSigner } from '../../../test/app-store.ts';
import { onLoopback, settingsFile } from '../../../test/loopback.ts';
import { NOW, testServer } from '../../../test/server.ts';

const day = (offset) => NOW.getTime() + offset * 86_400_000;
const premiumUntil = (offset) => ({ plan: 'premium', premiumExpires: new Date(day(offset)).toISOString() });
const FREE = { plan: 'free', premiumExpires: null };
const APP = { bundleId: 'com.example.swim', environment: 'Production' };

async function serverTrusting({ rootPem }, cleanUp, { checksRevocation = false, ...settings } = {}) {
  const rootCertificateFiles = [await settingsFile(rootPem, cleanUp)];
  const apple = { ...APP, appId: 42, productIds: ['premium.yearly'], rootCertificateFiles, checksRevocation };
  return testServer({ cleanUp, settings: { apple, localPurchases: false, ...settings } });
}

const apple = await testAppleSigner();
const server = await serverTrusting(apple, afterAll);

const transactionOf = ({ user }, changes) => ({
  ...APP,
  transactionId: randomUUID(),
  originalTransactionId: user.id,
  productId: 'premium.yearly',
  appAccountToken: user.id.toUpperCase(),
  signedDate: day(-9),
  expiresDate: day(30),
  ...changes,
});
const redeem = async (buyer, token) => buyer.post('/users/me/plan', { store: 'apple', token: await token });
const planOf = async (buyer) => (await buyer.get('/users/me/plan')).body;

async function notify(notificationType, transaction, { renewal, signInner = apple.sign, to = server } = {}) {
  const { signedDate, environment } = transaction;
  const data = {
    ...APP,
    environment,
    appAppleId: environment === 'Production' ? 42 : undefined,
    signedTransactionInfo: await signInner(transaction),
    signedRenewalInfo: await apple.sign({ environment, signedDate, ...renewal }),
  };
  const signedPayload = await apple.sign({ notificationType, signedDate, data });
  return (await to.visitor.post('/purchases/apple', { signedPayload })).status;
}

test('a forged, unsigned, altered, expired, revoked or misdirected receipt never grants premium', async () => {
  const [buyer, other, forger] = await Promise.all([server.signUp(), server.signUp(), testAppleSigner()]);
  const signed = (changes) => apple.sign(transactionOf(buyer, changes));
  const encode = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');
  const unsigned = (environment) =>
    `${encode({ alg: 'none' })}.${encode(transactionOf(buyer, { environment }))}.`;
  const [header, , signature] = (await signed({ expiresDate: day(-1) })).split('.');

  const receipts = {
    forged: [400, forger.sign(transactionOf(buyer))],
    unsigned: [400, unsigned('Production')],
    'unsigned, from Xcode': [400, unsigned('Xcode')],
    'unsigned, from local testing': [400, unsigned('LocalTesting')],
    altered: [400, `${header}.${encode(transactionOf(buyer))}.${signature}`],
    'not a token': [400, 'hello'],
    sandbox: [400, signed({ environment: 'Sandbox' })],
    'wrong app': [400, signed({ bundleId: 'com.example.other' })],
    'wrong product': [400, signed({ productId: 'stickers' })],
    "another account's": [403, apple.sign(transactionOf(other))],
    "nobody's": [403, signed({ appAccountToken: undefined })],
    expired: [200, signed({ expiresDate: day(-1) })],
    revoked: [200, signed({ revocationDate: day(-9) })],
  };
  for (const [name, [status, token]] of Object.entries(receipts)) {
    expect([(await redeem(buyer, token)).status, await planOf(buyer)], name).toEqual([status, FREE]);
  }
  expect((await redeem(buyer, signed())).body).toEqual(premiumUntil(30));
  expect(await planOf(other)).toEqual(FREE);
});

test('the plan follows expiry, grace, renewal and refund, whatever is sent twice or late', async () => {
  const buyer = await server.signUp();
  const first = transactionOf(buyer, { expiresDate: day(-2) });
  expect(await notify('EXPIRED', first)).toBe(200);
  expect(await planOf(buyer)).toEqual(FREE);

  const renewal = { isInBillingRetryPeriod: true, gracePeriodExpiresDate: day(14) };
  const failToRenew = () => notify('DID_FAIL_TO_RENEW', { ...first, signedDate: day(-8) }, { renewal });
  await failToRenew();
  const atLaunch = await redeem(buyer, apple.sign({ ...first, signedDate: day(-7) }));
  expect(atLaunch.body).toEqual(premiumUntil(14));

  const second = transactionOf(buyer, { signedDate: day(-6), expiresDate: day(363) });
  await notify('DID_RENEW', second);
  await notify('REFUND', { ...first, signedDate: day(-5), revocationDate: day(-5) });
  expect(await planOf(buyer)).toEqual(premiumUntil(363));

  await notify('REFUND', { ...second, signedDate: day(-4), revocationDate: day(-4) });
  await notify('DID_RENEW', second);
  await failToRenew();
  expect((await redeem(buyer, apple.sign(second))).body).toEqual(FREE);

  await notify('REFUND_REVERSED', { ...second, signedDate: day(-3) });
  expect(await planOf(buyer)).toEqual(premiumUntil(363));

  await buyer.delete('/users/me');
  expect(await notify('DID_RENEW', transactionOf(buyer))).toBe(200);
});

test('a notification grants nothing unless Apple signed it and the transaction inside it', async () => {
  const [buyer, forger] = await Promise.all([server.signUp(), testAppleSigner()]);
  expect(await notify('SUBSCRIBED', transactionOf(buyer), { signInner: forger.sign })).toBe(400);
  const data = { ...APP, appAppleId: 42, signedTransactionInfo: await apple.sign(transactionOf(buyer)) };
  const signedPayload = await forger.sign({ notificationType: 'SUBSCRIBED', data });
  expect((await server.visitor.post('/purchases/apple', { signedPayload })).status).toBe(400);
  expect(await notify('SUBSCRIBED', transactionOf(buyer, { environment: 'Sandbox' }))).toBe(200);
  expect(await planOf(buyer)).toEqual(FREE);
});

test('sandbox purchases count where the operator accepts them', async () => {
  const review = await serverTrusting(apple, onTestFinished, { acceptsTestPurchases: true });
  const buyer = await review.signUp();
  const purchase = transactionOf(buyer, { environment: 'Sandbox' });
  expect((await redeem(buyer, apple.sign(purchase))).body).toEqual(premiumUntil(30));
  await notify('REFUND', { ...purchase, signedDate: day(0), revocationDate: day(0) }, { to: review });
  expect(await planOf(buyer)).toEqual(FREE);
});

test('an outage of the revocation check asks for another try', async () => {
  const down = new Hono().all('*', (http) => http.text('', 503));
  const signer = await testAppleSigner(await onLoopback(down, onTestFinished));
  const buyer = await (await serverTrusting(signer, onTestFinished, { checksRevocation: true })).signUp();
  expect((await redeem(buyer, signer.sign(transactionOf(buyer)))).body.error.code).toBe('unavailable');
  expect(await planOf(buyer)).toEqual(FREE);
});

test('a local purchase, or one from a store that is not set up, is refused', async () => {
  const buyer = await server.signUp({ premium: true });
  expect((await buyer.post('/users/me/plan', { store: 'local' })).status).toBe(403);
  expect((await buyer.post('/users/me/plan', { store: 'google', token: 'abc' })).status).toBe(403);
  expect(await planOf(buyer)).toEqual(FREE);
  const offer = await server.visitor.get('/purchases/offer');
  expect(offer.body).toMatchObject({ apple: ['premium.yearly'], google: [], local: false });
});
