import { ApiError } from '@swimtrack/api/errors';
import { PLAN_KEPT_MS } from '@swimtrack/core/plan';
import { z } from 'zod';
import type { Db } from '../../db/tables.ts';
import type { GoogleSettings } from '../../settings.ts';
import { createPlayClient, type Subscription } from './google-play-client.ts';
import { ENDED, recordPurchase, requireOwnPremium, testPurchaseRefusal } from './purchase.ts';

type StoreContext = { db: Db; now: () => Date };

// A cancelled subscription runs to the end of the period that was paid for.
const GRANTING_STATES = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'].map(
  (state) => `SUBSCRIPTION_STATE_${state}`,
);
/** Dates a statement that no later one may replace. */
const FINAL = Date.UTC(9999, 0);

const aboutPurchase = z.object({ purchaseToken: z.string() }).optional();
const notification = z.object({
  subscriptionNotification: aboutPurchase,
  voidedPurchaseNotification: aboutPurchase,
});

function purchaseTokenOf(message: string): string | undefined {
  try {
    const sent = notification.parse(JSON.parse(Buffer.from(message, 'base64').toString()));
    return (sent.subscriptionNotification ?? sent.voidedPurchaseNotification)?.purchaseToken;
  } catch {
    throw new ApiError('invalid', 'message.data: Not a Google Play notification');
  }
}

const stored = (db: Db, token: string) =>
  db
    .selectFrom('purchases')
    .selectAll()
    .where('store', '=', 'google')
    .where('purchaseId', '=', token)
    .executeTakeFirst();

/** One taken up again in the Play Store names no account of its own, only the subscription that came before. */
async function ownerOf(db: Db, token: string, subscription: Subscription): Promise<string | undefined> {
  const { externalAccountIdentifiers, outOfAppPurchaseContext: before, linkedPurchaseToken } = subscription;
  const named =
    externalAccountIdentifiers?.obfuscatedExternalAccountId ??
    before?.expiredExternalAccountIdentifiers?.obfuscatedExternalAccountId;
  if (named) return named;
  const earlier = linkedPurchaseToken ?? before?.expiredPurchaseToken;
  const known = (await stored(db, token)) ?? (earlier ? await stored(db, earlier) : undefined);
  return known?.userId;
}

/** A renewal that Google cannot be asked about is taken on trust, once and for a few days. */
async function keepThroughOutage({ db, now }: StoreContext, token: string, userId: string): Promise<void> {
  const known = await stored(db, token);
  if (!known?.renews || known.expiresAt > now().toISOString()) return;
  const expiresAt = Date.parse(known.expiresAt) + PLAN_KEPT_MS;
  await recordPurchase(db, {
    ...known,
    userId,
    expiresAt,
    statedAt: Date.parse(known.statedAt),
    renews: false,
  });
}

export async function openGooglePlay(
  settings: GoogleSettings,
  { acceptsTestPurchases, publicUrl }: { acceptsTestPurchases: boolean; publicUrl: string },
) {
  const play = await createPlayClient(settings, publicUrl);

  async function lookUp({ db, now }: StoreContext, token: string) {
    const statedAt = now().getTime();
    const subscription = await play.read(token);
    if (!subscription) return undefined;
    const item = subscription.lineItems.find(({ productId }) => settings.productIds.includes(productId));
    const owner = await ownerOf(db, token, subscription);
    const grants = GRANTING_STATES.includes(subscription.subscriptionState);
    return {
      owner,
      isPremium: item !== undefined,
      isAccepted: !subscription.testPurchase || acceptsTestPurchases,
      async record(userId: string) {
        const purchase = { store: 'google', userId } as const;
        const expiresAt = grants && item?.expiryTime ? Date.parse(item.expiryTime) : ENDED;
        const renews = grants && item?.autoRenewingPlan?.autoRenewEnabled;
        await recordPurchase(db, { ...purchase, purchaseId: token, expiresAt, statedAt, renews });
        const replaced = grants && subscription.linkedPurchaseToken;
        if (!replaced) return;
        const formerOwner = (await stored(db, replaced))?.userId ?? userId;
        await recordPurchase(db, {
          ...purchase,
          userId: formerOwner,
          purchaseId: replaced,
          expiresAt: ENDED,
          statedAt: FINAL,
        });
      },
      /** Google refunds a purchase that is not acknowledged in three days, as is right if nobody got it. */
      async acknowledge() {
        const isDue = grants && subscription.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING';
        if (!item || !isDue || !(await stored(db, token))) return;
        await play.acknowledge(item.productId, token, subscription.outOfAppPurchaseContext && owner);
      },
    };
  }

  return {
    async redeem(context: StoreContext, token: string, userId: string): Promise<void> {
      const purchase = await lookUp(context, token).catch(async (error: unknown) => {
        await keepThroughOutage(context, token, userId);
        throw error;
      });
      if (!purchase) throw new ApiError('invalid', 'Google Play does not know this purchase');
      if (!purchase.isAccepted) throw testPurchaseRefusal();
      requireOwnPremium(purchase, userId);
      await purchase.record(userId);
      // The buyer need not wait on this: the purchase's notification is sent again until it succeeds.
      await purchase.acknowledge().catch(() => {});
    },

    /** A notification only names a purchase, whose state is then read afresh. */
    async follow(context: StoreContext, message: string, authorization?: string): Promise<void> {
      await play.requireGooglePush(authorization);
      const token = purchaseTokenOf(message);
      const purchase = token ? await lookUp(context, token) : undefined;
      if (!purchase?.owner || !purchase.isPremium || !purchase.isAccepted) return;
      await purchase.record(purchase.owner);
      await purchase.acknowledge();
    },
  };
}
