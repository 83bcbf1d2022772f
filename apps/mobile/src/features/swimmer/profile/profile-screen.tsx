import { router, useLocalSearchParams } from 'expo-router';
import { startTransition, useEffect } from 'react';
import { isSaved, selectSwimmer, type SwimmerProfile } from '@/resources/swimmers';
import { WithProfile } from '@/parts/swimmers/with-profile';
import { Screen } from '@/shell/screen';
import { NewsBanner } from '../news/news-banner';
import { ProfileBody } from './body';
import { ProfileActions, ProfileFacts } from './header';

function Profile({ profile }: { profile: SwimmerProfile }) {
  const { swimmer } = profile;
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const savedId = isSaved(swimmer) && swimmer.id;
  useEffect(() => {
    // Only the screens behind this one change, so they can wait.
    if (savedId) startTransition(() => selectSwimmer(savedId));
  }, [savedId]);

  return (
    <Screen
      title={swimmer.name}
      subtitle={<ProfileFacts profile={profile} />}
      actions={<ProfileActions profile={profile} />}
      back="/swimmers"
      scroll={false}
    >
      <ProfileBody profile={profile} tab={tab} onTab={(chosen) => router.setParams({ tab: chosen })}>
        <NewsBanner swimmerId={swimmer.id} />
      </ProfileBody>
    </Screen>
  );
}

export const ProfileScreen = () => (
  <WithProfile title="Swimmer">{(profile) => <Profile profile={profile} />}</WithProfile>
);
