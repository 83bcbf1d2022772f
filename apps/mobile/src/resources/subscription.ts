import { getPlan } from '@swimtrack/api/account';
import { canAdd, limitReason, PLAN_KEPT_MS, type Limit, type Plan } from '@swimtrack/core/plan';
import { withData, type Loadable } from '@/sync/loadable';
import { useApi } from '@/sync/query';
import { useIsPast } from '@/sync/today';
import { offerUpgrade } from '@/sync/upgrade-offer';

/** The account's own plan, also while it is in a space that it has joined. */
const getOwnPlan = { ...getPlan, inSpace: undefined };

/**
 * The plan that applies in the present space, or with `own` the account's. `isUnconfirmed`: the device's copy is of
 * a subscription, and too old to be believed.
 */
export function usePlanStatus({ own = false } = {}) {
  const status = useApi(own ? getOwnPlan : getPlan, {}, { offline: true });
  const isOld = useIsPast(status.dataUpdatedAt + PLAN_KEPT_MS);
  return { status, isUnconfirmed: isOld && Boolean(status.data?.premiumExpires) };
}

export function usePlan(): Loadable<Plan> {
  const { status, isUnconfirmed } = usePlanStatus();
  if (!isUnconfirmed) return withData([status], status.data?.plan);
  return withData([status], status.isFetching && !status.error ? undefined : 'free');
}

/** Gives a check that the plan has room beside what is held. When it has none, the upgrade sheet opens. */
export function useHasRoom(): (limit: Limit, held: number) => boolean {
  const plan = usePlan().data;
  return (limit, held) => {
    // With the plan still unknown, the server decides.
    if (!plan || canAdd(limit, plan, held)) return true;
    offerUpgrade(limitReason(limit, plan));
    return false;
  };
}
