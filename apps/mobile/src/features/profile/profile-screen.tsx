import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { isSaved, useSelectedSwimmer, type SwimmerProfile } from '@/data/swimmers';
import { WithProfile } from '@/features/swimmers/with-profile';
import { Screen } from '@/shell/screen';
import { ProfileBody } from './body';
import { ProfileActions, ProfileFacts } from './header';

function Profile({ profile }: { profile: SwimmerProfile }) {
  const { swimmer } = profile;
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const [, select] = useSelectedSwimmer();
  const savedId = isSaved(swimmer) && swimmer.id;
  useEffect(() => {
    if (savedId) select(savedId);
  }, [savedId, select]);

  return (
    <Screen
      title={swimmer.name}
      subtitle={<ProfileFacts profile={profile} />}
      actions={<ProfileActions profile={profile} />}
      back="/swimmers"
      scroll={false}
    >
      <ProfileBody profile={profile} tab={tab} onTab={(chosen) => router.setParams({ tab: chosen })} />
    </Screen>
  );
}

export const ProfileScreen = () => (
  <WithProfile title="Swimmer">{(profile) => <Profile profile={profile} />}</WithProfile>
);
