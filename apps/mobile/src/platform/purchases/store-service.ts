import type { Offer } from '@swimtrack/api/purchases';
import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import type { Product, Purchase, PurchaseService } from './purchase-service';
import { basePlansOf, type BasePlan } from './base-plans';

const STORES = {
  apple: { name: 'App Store', manageUrl: 'https://apps.apple.com/account/subscriptions' },
  google: { name: 'Google Play', manageUrl: 'https://play.google.com/store/account/subscriptions' },
};
const store = Platform.OS === 'ios' ? 'apple' : 'google';

const OUTCOME_OF_ERROR: Partial<Record<string, 'pending' | 'cancelled'>> = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
};

/** Gives no receipt until the purchase is paid for. On iOS the token is the signed transaction. */
function paid(purchase: iap.Purchase): Purchase[] {
  const { purchaseState, purchaseToken: token } = purchase;
  if (purchaseState !== 'purchased' || !token) return [];
  return [{ receipt: { store, token }, finish: () => iap.finishTransaction({ purchase }) }];
}

/** The store reports the outcome through events, and a failure sometimes through the call as well. */
function buy({ sku, offerToken }: BasePlan, userId: string): ReturnType<Product['buy']> {
  const listeners: { remove: () => void }[] = [];
  return new Promise<Awaited<ReturnType<Product['buy']>>>((resolve, reject) => {
    const fail = ({ code = '', message }: { code?: string; message: string }) => {
      const outcome = OUTCOME_OF_ERROR[code];
      return outcome ? resolve(outcome) : reject(new Error(message));
    };
    const complete = (purchase: iap.Purchase) => {
      if (purchase.productId === sku) resolve(paid(purchase)[0] ?? 'pending');
    };
    listeners.push(iap.purchaseUpdatedListener(complete), iap.purchaseErrorListener(fail));
    const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
    const request = {
      apple: { sku, appAccountToken: userId },
      google: { skus: [sku], subscriptionOffers, obfuscatedAccountId: userId },
    };
    iap.requestPurchase({ type: 'subs', request }).then((result) => {
      // iOS sends no event for a transaction that it has already reported.
      for (const purchase of [result ?? []].flat()) complete(purchase);
    }, fail);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

/** Null where the server sells nothing through this phone's store. */
export function storeService(offer: Offer): PurchaseService | null {
  const skus = offer[store];
  if (skus.length === 0) return null;
  const isPremium = ({ productId }: iap.Purchase) => skus.includes(productId);
  const { name, manageUrl } = STORES[store];

  async function owned() {
    await iap.initConnection();
    return (await iap.getAvailablePurchases()).filter(isPremium).flatMap(paid);
  }

  return {
    manageUrl,
    terms: `Charged to your ${name} account. It renews at the same price until you cancel it there, at least 24 hours before the period ends.`,
    owned,
    async products() {
      await iap.initConnection();
      const subscriptions = (await iap.fetchProducts({ skus, type: 'subs' })) as
        iap.ProductSubscription[] | null;
      return (subscriptions ?? [])
        .flatMap(basePlansOf)
        .map((plan) => ({ ...plan, buy: (userId) => buy(plan, userId) }));
    },
    async restore() {
      await iap.initConnection();
      await iap.restorePurchases();
      return owned();
    },
    watch(listener) {
      const subscription = iap.purchaseUpdatedListener((purchase) => {
        if (isPremium(purchase)) paid(purchase).forEach(listener);
      });
      return () => subscription.remove();
    },
  };
}
