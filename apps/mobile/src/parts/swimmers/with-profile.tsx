import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useProfile, type SwimmerProfile } from '@/resources/swimmers';
import { SignedInOnly } from '@/shell/gates';
import { Loaded } from '@/shell/loaded';
import { Screen } from '@/shell/screen';

interface WithProfileProps {
  /** Shown until the swimmer is known. */
  title: string;
  children: (profile: SwimmerProfile) => ReactNode;
}

/** Gives a screen under `/swimmers/[swimmerId]` its swimmer, and stands in for it until then. */
export function WithProfile({ title, children }: WithProfileProps) {
  const profile = useProfile(useLocalSearchParams<{ swimmerId: string }>().swimmerId);
  if (profile.data) return children(profile.data);
  return (
    <Screen title={title} back="/swimmers">
      <SignedInOnly reason="Swimmers' results are shown only to people with an account.">
        <Loaded from={profile}>{children}</Loaded>
      </SignedInOnly>
    </Screen>
  );
}
