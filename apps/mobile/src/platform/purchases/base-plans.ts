import type { ProductSubscription } from 'expo-iap';
import type { Product } from './purchase-service';

export interface BasePlan extends Omit<Product, 'buy'> {
  sku: string;
  offerToken?: string | null;
}

const UNIT_OF_LETTER: Record<string, string> = { D: 'day', W: 'week', M: 'month', Y: 'year' };

const periodOf = (count: number, unit: string) => (count === 1 ? unit : `${count} ${unit}s`);

/** What a subscription costs each period, leaving out introductory offers. */
export function basePlansOf(subscription: ProductSubscription): BasePlan[] {
  const { id: sku, displayPrice } = subscription;
  if (subscription.platform === 'ios') {
    const { subscriptionPeriodNumberIOS: count, subscriptionPeriodUnitIOS: unit } = subscription;
    return unit ? [{ id: sku, sku, price: displayPrice, period: periodOf(Number(count ?? 1), unit) }] : [];
  }
  return subscription.subscriptionOffers.flatMap(
    ({ basePlanIdAndroid, offerTokenAndroid, pricingPhasesAndroid }) => {
      const [phase, laterPhase] = pricingPhasesAndroid?.pricingPhaseList ?? [];
      // An ISO 8601 duration, such as P1Y.
      const [, count, letter = ''] = phase?.billingPeriod.match(/^P(\d+)([DWMY])$/) ?? [];
      const unit = UNIT_OF_LETTER[letter];
      if (!phase || laterPhase || !unit) return [];
      const period = periodOf(Number(count), unit);
      return [
        {
          id: `${sku}/${basePlanIdAndroid}`,
          sku,
          offerToken: offerTokenAndroid,
          price: phase.formattedPrice,
          period,
        },
      ];
    },
  );
}
