import { limitOf } from '@swimtrack/core/plan';
import { useAtom } from 'jotai';
import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { ActivityIndicator } from 'react-native';
import { useSpaces } from '@/resources/sharing';
import { usePlanStatus } from '@/resources/subscription';
import { useUser } from '@/sync/session';
import { upgradeReasonAtom } from '@/sync/upgrade-offer';
import { askToSignIn } from '@/shell/gates';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { Checkout } from './checkout';

const BENEFITS = [
  'Unlimited saved swimmers and goals',
  `Up to ${limitOf('comparedSwimmers', 'premium')} swimmers side by side`,
  'Several standards checked at once',
  'Rankings by level, age group and event',
  'Full team rosters and team records',
  'IMX goal plans as PDF',
];

function NextStep({ onDone }: { onDone: () => void }) {
  const user = useUser();
  const { current } = useSpaces();
  const { status, isUnconfirmed } = usePlanStatus();
  const { refetch, isFetchedAfterMount } = status;
  // It may have been bought on another device since this one last asked.
  useEffect(() => void (user && refetch()), [user, refetch]);

  const signIn = () => {
    onDone();
    askToSignIn();
  };
  if (!user) return <Button label="Sign in to upgrade" onPress={signIn} />;
  if (isUnconfirmed)
    return <Notice>Your Premium has not been confirmed for 3 days. Connect to get it back.</Notice>;
  if (!isFetchedAfterMount) return <ActivityIndicator aria-label="Checking your plan" />;
  if (status.data?.plan === 'premium') {
    return (
      <>
        <Notice tone="accent">You already have Premium.</Notice>
        <Button label="Carry on" onPress={onDone} />
      </>
    );
  }
  if (current && !current.isOwner) {
    return (
      <Notice tone="accent">{`These swimmers go by the plan of ${current.name}, who shared them. Once that account has Premium, so do you here.`}</Notice>
    );
  }
  return <Checkout userId={user.id} onPremium={onDone} />;
}

export function UpgradeSheet() {
  const [reason, setReason] = useAtom(upgradeReasonAtom);
  const { success } = useColors();
  if (!reason) return null;
  const close = () => setReason(null);
  return (
    <Sheet title="Upgrade to Premium" onClose={close}>
      <Text>{reason}</Text>
      <Card>
        {BENEFITS.map((benefit) => (
          <Row key={benefit}>
            <Check size={18} color={success} />
            <Text grow>{benefit}</Text>
          </Row>
        ))}
      </Card>
      <NextStep onDone={close} />
    </Sheet>
  );
}
