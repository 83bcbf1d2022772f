import { router } from 'expo-router';
import Timer from 'lucide-react-native/icons/timer';
import type { ComponentProps } from 'react';
import { isPrivate, isSaved } from '@/resources/swimmers';
import { OpenFileButton } from '@/parts/files/open-file-button';
import { addTimesLink } from '@/parts/swimmers/links';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { SameSwimQuestion } from '../own-times/same-swim-question';
import { LinkNotice } from './link-notice';
import { ProfileTabs } from './tabs';

type ProfileBodyProps = ComponentProps<typeof ProfileTabs>;

function Results(props: ProfileBodyProps) {
  const { swimmer, swims } = props.profile;
  if (swims.length > 0) return <ProfileTabs {...props} />;
  return (
    <EmptyState
      icon={Timer}
      title="No results yet"
      message={`${isSaved(swimmer) ? 'Open' : 'Save this swimmer, then open'} a meet’s results, or type a few times, to see which cuts they reach.`}
    >
      {isSaved(swimmer) && <OpenFileButton />}
      {isSaved(swimmer) && (
        <Button kind="secondary" label="Add times" onPress={() => router.push(addTimesLink(swimmer.id))} />
      )}
    </EmptyState>
  );
}

export function ProfileBody(props: ProfileBodyProps) {
  const { swimmer } = props.profile;
  return (
    <>
      {isPrivate(swimmer) && <LinkNotice key={swimmer.id} swimmer={swimmer} />}
      <SameSwimQuestion profile={props.profile} />
      <Results {...props} />
    </>
  );
}
