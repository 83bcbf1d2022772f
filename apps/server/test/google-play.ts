import { generateKeyPairSync } from 'node:crypto';
import { Hono } from 'hono';
import { jwtVerify, SignJWT } from 'jose';
import { onLoopback, settingsFile } from './loopback.ts';

const PURCHASES = '/androidpublisher/v3/applications/com.example.swim/purchases';
const newKeys = () => generateKeyPairSync('rsa', { modulusLength: 2048 });

/** A stand-in for the Play Developer API and for the keys that sign Pub/Sub's pushes, built from their types. */
export async function testGooglePlay(publicUrl, cleanUp) {
  const [accountKeys, googleKeys] = [newKeys(), newKeys()];
  const play = { subscriptions: new Map(), failing: undefined };

  const app = new Hono()
    .get('/certs', (http) => http.json({ key: googleKeys.publicKey.export({ type: 'spki', format: 'pem' }) }))
    .use(async (http, next) => {
      await jwtVerify(http.req.header('Authorization').slice('Bearer '.length), accountKeys.publicKey);
      return play.failing === http.req.method ? http.json({ error: { code: 503 } }, 503) : next();
    })
    .get(`${PURCHASES}/subscriptionsv2/tokens/:token`, (http) => {
      const subscription = play.subscriptions.get(http.req.param('token'));
      return subscription ? http.json(subscription) : http.json({ error: { code: 400 } }, 400);
    })
    .post(`${PURCHASES}/subscriptions/premium.yearly/tokens/:call`, async (http) => {
      const subscription = play.subscriptions.get(http.req.param('call').replace(/:acknowledge$/, ''));
      const { externalAccountIds: ids } = await http.req.json();
      if (ids && !subscription.outOfAppPurchaseContext) return http.json({ error: { code: 400 } }, 400);
      if (ids)
        subscription.externalAccountIdentifiers = { obfuscatedExternalAccountId: ids.obfuscatedAccountId };
      subscription.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
      delete subscription.outOfAppPurchaseContext;
      return http.body(null, 204);
    });
  const url = await onLoopback(app, cleanUp);

  const account = {
    client_email: 'server@example.com',
    private_key: accountKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
  const settings = {
    packageName: 'com.example.swim',
    productIds: ['premium.yearly'],
    serviceAccountFile: await settingsFile(JSON.stringify(account), cleanUp),
    pushAccount: 'push@example.com',
    endpoints: { api: url, certificates: `${url}/certs` },
  };

  const pushToken = ({ forged, ...claims } = {}) =>
    new SignJWT({
      email: settings.pushAccount,
      email_verified: true,
      aud: `${publicUrl}/api/purchases/google`,
      ...claims,
    })
      .setProtectedHeader({ alg: 'RS256', kid: 'key' })
      .setIssuer('https://accounts.google.com')
      .setIssuedAt()
      .setExpirationTime('1h')
      .sign((forged ? accountKeys : googleKeys).privateKey);

  return Object.assign(play, { settings, pushToken });
}
