import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import { lazy, Suspense, type ComponentProps } from 'react';
import { isSaved } from '@/data/swimmers';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { addTimesLink } from '../links';

// The list and the profile both show the tabs, which would otherwise put them in the first download.
const ProfileTabs = lazy(() => import('./tabs'));

export function ProfileBody(props: ComponentProps<typeof ProfileTabs>) {
  const { swimmer, swims } = props.profile;
  if (swims.length > 0) {
    return (
      <Suspense>
        <ProfileTabs {...props} />
      </Suspense>
    );
  }
  return (
    <EmptyState
      icon={Timer}
      title="No results yet"
      message={`${isSaved(swimmer) ? 'Type' : 'Save this swimmer, then type'} or paste a few times to see which cuts they reach.`}
    >
      {isSaved(swimmer) && <Button label="Add times" onPress={() => router.push(addTimesLink(swimmer.id))} />}
    </EmptyState>
  );
}
