import { readFile } from 'node:fs/promises';
import { androidpublisher } from '@googleapis/androidpublisher';
import { API_BASE } from '@swimtrack/api/endpoint';
import { ApiError } from '@swimtrack/api/errors';
import { googleNotification } from '@swimtrack/api/purchases';
import { JWT, OAuth2Client } from 'google-auth-library';
import { z } from 'zod';
import { log } from '../../log.ts';
import type { GoogleSettings } from '../../settings.ts';

// Short enough that the app hears of an outage before it gives up on this server.
const TIMEOUT_MS = 5000;
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];

const serviceAccount = z.object({ client_email: z.string(), private_key: z.string() });
const accountIds = z.object({ obfuscatedExternalAccountId: z.string().optional() }).optional();

// Google's library hands on whatever came back.
const subscription = z.object({
  subscriptionState: z.string(),
  acknowledgementState: z.string().optional(),
  linkedPurchaseToken: z.string().optional(),
  testPurchase: z.object({}).optional(),
  externalAccountIdentifiers: accountIds,
  outOfAppPurchaseContext: z
    .object({ expiredExternalAccountIdentifiers: accountIds, expiredPurchaseToken: z.string().optional() })
    .optional(),
  lineItems: z.array(
    z.object({
      productId: z.string(),
      expiryTime: z.iso.datetime().optional(),
      autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
    }),
  ),
});
export type Subscription = z.infer<typeof subscription>;

function outage(error: Error & { status?: number }): never {
  // The error's message and request may hold a purchase token.
  log.warn({ status: error.status, error: error.name }, 'a call to Google Play failed');
  throw new ApiError('unavailable', 'Google Play cannot be reached. Try again later.');
}

export async function createPlayClient(settings: GoogleSettings, publicUrl: string) {
  const { packageName, endpoints } = settings;
  const account = serviceAccount.parse(JSON.parse(await readFile(settings.serviceAccountFile, 'utf8')));
  const transporterOptions = { timeout: TIMEOUT_MS };
  const auth = new JWT({
    email: account.client_email,
    key: account.private_key,
    scopes: 'https://www.googleapis.com/auth/androidpublisher',
    transporterOptions,
  });
  // A stand-in for the API has no token service to sign in to.
  if (endpoints) auth.useJWTAccessWithScope = true;
  const { purchases } = androidpublisher({
    version: 'v3',
    auth,
    rootUrl: endpoints?.api,
    timeout: TIMEOUT_MS,
    retry: false,
  });
  const pushVerifier = new OAuth2Client({
    endpoints: endpoints && { oauth2FederatedSignonPemCertsUrl: endpoints.certificates },
    transporterOptions,
  });

  return {
    /** Undefined for a token that Google does not know. */
    read: (token: string): Promise<Subscription | undefined> =>
      purchases.subscriptionsv2
        .get({ packageName, token })
        .then(({ data }) => subscription.parse(data))
        .catch((error) => (UNKNOWN_TOKEN_STATUSES.includes(error.status) ? undefined : outage(error))),

    /** Google takes an account's id here only for a subscription taken up again in the Play Store. */
    acknowledge: (subscriptionId: string, token: string, obfuscatedAccountId?: string) =>
      purchases.subscriptions
        .acknowledge({
          packageName,
          subscriptionId,
          token,
          requestBody: obfuscatedAccountId ? { externalAccountIds: { obfuscatedAccountId } } : {},
        })
        .catch(outage),

    async requireGooglePush(authorization = ''): Promise<void> {
      const idToken = authorization.replace(/^Bearer /, '');
      const audience = `${publicUrl}${API_BASE}${googleNotification.path}`;
      const ticket = await pushVerifier.verifyIdToken({ idToken, audience }).catch(() => undefined);
      const sender = ticket?.getPayload();
      if (!sender?.email_verified || sender.email !== settings.pushAccount) {
        throw new ApiError('forbidden', 'Google did not sign this push for this server');
      }
    },
  };
}
