import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect, useRef, useState } from 'react';
import { SignedInOnly } from '@/shell/gates';
import { Loaded } from '@/shell/loaded';
import { LongList } from '@/shell/long-list';
import { Screen } from '@/shell/screen';
import { EmptyState } from '@/ui/empty-state';
import { useStories, type Story } from './data';
import { summarise } from './describe';
import { markSeen, useUnseen, type Unseen } from './last-seen';
import { ShareSheet } from './share-sheet';
import { StoryRow } from './story-row';

/** The news counts as seen once the user leaves it. */
function useSeenOnLeaving(shown: Unseen[] | undefined) {
  const latest = useRef(shown);
  useEffect(() => void (latest.current = shown), [shown]);
  useEffect(() => () => markSeen(latest.current ?? []), []);
}

export function NewsScreen() {
  const unseen = useUnseen();
  const stories = useStories(unseen);
  const [shared, setShared] = useState<Story>();
  useSeenOnLeaving(stories.data && unseen);
  return (
    <Screen
      narrow
      scroll={false}
      back="/swimmers"
      title="What’s new"
      subtitle={stories.data && summarise(stories.data)}
    >
      <SignedInOnly reason="See your swimmers’ new bests and cuts each time you come back.">
        <Loaded from={stories}>
          {(all) =>
            all.length > 0 ? (
              <LongList
                items={all}
                keyOf={({ key }) => key}
                renderRow={(story, index) => (
                  <StoryRow story={story} first={index === 0} onShare={() => setShared(story)} />
                )}
              />
            ) : (
              <EmptyState
                icon={Sparkles}
                title="You are up to date"
                message="New bests, cuts and corrections appear here when results come in."
              />
            )
          }
        </Loaded>
      </SignedInOnly>
      {shared?.kind === 'swim' && (
        <ShareSheet news={shared} swimmer={shared.profile.swimmer} onClose={() => setShared(undefined)} />
      )}
    </Screen>
  );
}
