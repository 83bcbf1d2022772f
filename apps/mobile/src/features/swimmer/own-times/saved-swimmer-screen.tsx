import type { SavedSwimmer } from '@swimtrack/api/saved-swimmers';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import type { ReactNode } from 'react';
import { isSaved, type SwimmerProfile } from '@/resources/swimmers';
import { useSaveSwimmer } from '@/parts/swimmers/data';
import { profileLink } from '@/parts/swimmers/links';
import { WithProfile } from '@/parts/swimmers/with-profile';
import { Screen } from '@/shell/screen';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';

interface SavedSwimmerScreenProps {
  title: string;
  children: (profile: SwimmerProfile, swimmer: SavedSwimmer) => ReactNode;
}

/** The frame of a form about a saved swimmer. */
export function SavedSwimmerScreen({ title, children }: SavedSwimmerScreenProps) {
  const save = useSaveSwimmer();
  return (
    <WithProfile title={title}>
      {(profile) => (
        <Screen title={title} subtitle={profile.swimmer.name} back={profileLink(profile.swimmer.id)} narrow>
          {isSaved(profile.swimmer) ? (
            children(profile, profile.swimmer)
          ) : (
            <EmptyState
              icon={UserRoundPlus}
              title="Save this swimmer first"
              message="What you add is seen only by you and those you share with."
            >
              <Button label="Save swimmer" onPress={() => save(profile.swimmer)} />
            </EmptyState>
          )}
        </Screen>
      )}
    </WithProfile>
  );
}
