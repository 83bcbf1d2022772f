import type { Offer } from '@swimtrack/api/purchases';
import { Linking } from 'react-native';
import { useAction } from '@/sync/use-action';
import type { Product, PurchaseService } from '@/platform/purchases/purchase-service';
import { Failure } from '@/shell/failure';
import { Loaded } from '@/shell/loaded';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { NOTHING_TO_RESTORE, redeem, restorePurchases, useProducts, useShop } from './purchases';

interface CheckoutProps {
  userId: string;
  onPremium: () => void;
}

const PENDING = 'Your purchase is waiting for approval or payment. Premium starts when it goes through.';
const UNCONFIRMED = 'Your purchase is safe with the store. Once you are connected, tap Restore purchases.';

function whereToBuy({ apple, google }: Offer): string {
  const phones = [apple.length > 0 && 'iPhone', google.length > 0 && 'Android'].filter(Boolean);
  return phones.length > 0
    ? `Premium is sold in the ${phones.join(' or ')} app. Sign in there with this account and subscribe, and it works here too.`
    : 'Premium is not sold on this server. Whoever runs it, often your club, can give it to everyone for free: ask them to set PREMIUM_FOR_ALL=true.';
}

function StoreCheckout({ service, userId, onPremium }: CheckoutProps & { service: PurchaseService }) {
  const products = useProducts(service);

  /** Gives a message where the account is not Premium afterwards. */
  const order = useAction(async (choice: Product | 'restore') => {
    if (choice === 'restore') {
      if (!(await restorePurchases(service, userId))) return NOTHING_TO_RESTORE;
    } else {
      const purchase = await choice.buy(userId);
      if (purchase === 'cancelled') return null;
      if (purchase === 'pending' || !(await redeem(purchase, userId))) return PENDING;
    }
    onPremium();
    toast('You have Premium. Thank you!');
    return null;
  });
  const buttonFor = (choice: Product | 'restore') => ({
    busy: order.isPending && order.variables === choice,
    disabled: order.isPending,
    onPress: () => order.mutate(choice),
  });

  return (
    <>
      <Failure error={order.error} unreachable={UNCONFIRMED} />
      {order.data && <Notice tone="accent">{order.data}</Notice>}
      <Loaded from={products}>
        {(list) =>
          list.map((product, index) => (
            <Button
              key={product.id}
              kind={index === 0 ? 'primary' : 'secondary'}
              label={`Subscribe for ${product.price} per ${product.period}`}
              {...buttonFor(product)}
            />
          ))
        }
      </Loaded>
      <Text variant="small" tone="muted" center>
        {service.terms}
      </Text>
      <Button kind="quiet" label="Restore purchases" {...buttonFor('restore')} />
    </>
  );
}

export function Checkout(props: CheckoutProps) {
  return (
    <Loaded from={useShop()}>
      {({ service, ...offer }) => {
        if (!service) return <Notice tone="accent">{whereToBuy(offer)}</Notice>;
        const { termsUrl, privacyUrl } = offer;
        return (
          <>
            <StoreCheckout service={service} {...props} />
            {termsUrl && privacyUrl && (
              <Row>
                <Button grow kind="quiet" label="Terms of use" onPress={() => Linking.openURL(termsUrl)} />
                <Button
                  grow
                  kind="quiet"
                  label="Privacy policy"
                  onPress={() => Linking.openURL(privacyUrl)}
                />
              </Row>
            )}
          </>
        );
      }}
    </Loaded>
  );
}
