import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { usePlan } from '@/resources/subscription';
import { useUser } from '@/sync/session';
import { offerUpgrade } from '@/sync/upgrade-offer';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Loaded } from './loaded';

interface GateProps {
  /** One sentence on what lies behind the gate. */
  reason: string;
  children: ReactNode;
}

export const askToSignIn = (): void => router.push('/sign-in');

export function SignedInOnly({ reason, children }: GateProps) {
  if (useUser()) return children;
  return (
    <EmptyState icon={UserRound} title="Sign in to continue" message={reason}>
      <Button label="Create an account" onPress={() => router.push('/sign-up')} />
      <Button kind="secondary" label="Sign in" onPress={askToSignIn} />
    </EmptyState>
  );
}

export function PremiumOnly({ reason, children }: GateProps) {
  const plan = usePlan();
  const offer = (
    <EmptyState icon={Sparkles} title="Part of Premium" message={reason}>
      <Button label="See Premium" onPress={() => offerUpgrade(reason)} />
    </EmptyState>
  );
  return (
    <SignedInOnly reason={reason}>
      <Loaded from={plan}>{(name) => (name === 'premium' ? children : offer)}</Loaded>
    </SignedInOnly>
  );
}
