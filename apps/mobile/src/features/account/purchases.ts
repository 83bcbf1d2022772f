import { getPlan } from '@swimtrack/api/account';
import { getOffer, submitReceipt } from '@swimtrack/api/purchases';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { persister, queryClient } from '@/sync/cache';
import { request } from '@/sync/client';
import { withData } from '@/sync/loadable';
import { keyOf, useApi } from '@/sync/query';
import { useUser } from '@/sync/session';
import { localService } from '@/platform/purchases/local-service';
import type { Purchase, PurchaseService } from '@/platform/purchases/purchase-service';
import { storeService } from '@/platform/purchases/store-service';

/** What the server sells, and the service that sells it on this device, if any. */
export function useShop() {
  const offer = useApi(getOffer, {}, { offline: true, enabled: useUser() !== null });
  const { data } = offer;
  const shop = useMemo(
    () => data && { ...data, service: data.local ? localService : storeService(data) },
    [data],
  );
  return withData([offer], shop);
}

export const useProducts = (service: PurchaseService) =>
  useQuery({
    queryKey: ['products'],
    queryFn: async () => {
      const products = await service.products();
      if (products.length === 0) throw new Error('The store has no price for Premium just now.');
      return products;
    },
  });

/** Has the server verify a purchase, and says whether the account is then Premium. */
export async function redeem({ receipt, finish }: Purchase, userId: string): Promise<boolean> {
  const status = await request(submitReceipt, { body: receipt });
  const queryKey = keyOf(userId, getPlan.path);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, status);
  // The server has the purchase, and the store offers an unfinished one again at the next launch.
  await Promise.allSettled([persister.persistQueryByKey(queryKey, queryClient), finish()]);
  return status.plan === 'premium';
}

export const NOTHING_TO_RESTORE = 'There is no active subscription to restore.';

/** Says whether the store had a subscription for this account. */
export async function restorePurchases(service: PurchaseService, userId: string): Promise<boolean> {
  const outcomes = await Promise.allSettled(
    (await service.restore()).map((purchase) => redeem(purchase, userId)),
  );
  if (outcomes.some((outcome) => outcome.status === 'fulfilled' && outcome.value)) return true;
  const failure = outcomes.find((outcome) => outcome.status === 'rejected');
  if (failure) throw failure.reason;
  return false;
}

/**
 * Rechecks the plan at launch and follows the store from then on. A failure needs no message: the last known
 * plan holds, and the next launch tries again.
 */
export function usePurchaseSync(): void {
  const userId = useUser()?.id;
  const service = useShop().data?.service;
  useApi(getPlan, {}, { offline: true });
  useEffect(() => {
    if (!service || !userId) return;
    const recheck = (purchase: Purchase) => void redeem(purchase, userId).catch(() => null);
    service.owned().then(
      (purchases) => purchases.forEach(recheck),
      () => null,
    );
    try {
      return service.watch(recheck);
    } catch {
      // A build without the store's native module, such as Expo Go, has nothing to watch.
    }
  }, [service, userId]);
}
