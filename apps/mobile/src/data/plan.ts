import { getPlan } from '@swimtrack/api/account';
import { canAdd, limitReason, type Limit, type Plan } from '@swimtrack/core/plan';
import { withData, type Loadable } from './loadable';
import { useApi } from './query';
import { offerUpgrade } from './upgrade-offer';

export function usePlan(): Loadable<Plan> {
  const status = useApi(getPlan, {}, { offline: true });
  return withData([status], status.data?.plan);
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
