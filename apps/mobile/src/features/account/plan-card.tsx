import type { PlanStatus } from '@swimtrack/api/account';
import { dateOf, formatDate } from '@swimtrack/core/calendar';
import { limitOf } from '@swimtrack/core/plan';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { ActivityIndicator, Linking } from 'react-native';
import { usePlan, usePlanStatus } from '@/resources/subscription';
import { useScope } from '@/sync/space';
import { offerUpgrade } from '@/sync/upgrade-offer';
import { useAction } from '@/sync/use-action';
import type { PurchaseService } from '@/platform/purchases/purchase-service';
import { Loaded } from '@/shell/loaded';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { NOTHING_TO_RESTORE, restorePurchases, useShop } from './purchases';

const FREE_LIMITS = `${limitOf('savedSwimmers', 'free')} saved swimmers, ${limitOf('activeGoals', 'free')} active goals, and every standard, record and calculator.`;

function describePremium({ plan, premiumExpires }: PlanStatus): string {
  if (premiumExpires) return `Active until ${formatDate(dateOf(Date.parse(premiumExpires)))}`;
  return plan === 'premium' ? 'Everyone on this server has it' : 'For the swimmers who are shared with you';
}

function StoreRows({
  service,
  userId,
  isPremium,
}: {
  service: PurchaseService;
  userId: string;
  isPremium: boolean;
}) {
  const restore = useAction(
    async () =>
      toast((await restorePurchases(service, userId)) ? 'Premium is restored.' : NOTHING_TO_RESTORE),
    ({ message }) => toast(`Couldn't restore purchases. ${message}`),
  );
  const { manageUrl } = service;
  return (
    <Card flush>
      <ListRow
        first
        icon={RotateCcw}
        title="Restore purchases"
        trailing={restore.isPending ? <ActivityIndicator aria-label="Working" /> : undefined}
        onPress={() => restore.mutate()}
      />
      {isPremium && manageUrl && (
        <ListRow
          icon={CreditCard}
          title="Manage subscription"
          onPress={() => void Linking.openURL(manageUrl)}
        />
      )}
    </Card>
  );
}

export function PlanCard({ userId }: { userId: string }) {
  const { status, isUnconfirmed } = usePlanStatus({ own: true });
  const isMember = useScope()?.spaceId !== undefined;
  const isCovered = usePlan().data === 'premium' && isMember;
  const service = useShop().data?.service;
  return (
    <Loaded from={status}>
      {({ plan, premiumExpires }) => (
        <>
          {plan === 'premium' || isCovered ? (
            <Card tone="accent">
              <Text variant="figure" tone="onAccent">
                Premium
              </Text>
              <Text tone="onAccent">
                {isUnconfirmed
                  ? 'Paused until you next have a connection'
                  : describePremium({ plan, premiumExpires })}
              </Text>
            </Card>
          ) : (
            <Card>
              <Text variant="figure">Free plan</Text>
              <Text tone="muted">{FREE_LIMITS}</Text>
              <Button
                icon={Sparkles}
                label="Upgrade"
                onPress={() => offerUpgrade('For big families, coaches and whole squads.')}
              />
            </Card>
          )}
          {service && <StoreRows service={service} userId={userId} isPremium={premiumExpires !== null} />}
        </>
      )}
    </Loaded>
  );
}
