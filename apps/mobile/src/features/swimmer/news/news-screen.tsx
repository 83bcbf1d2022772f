import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { Lanes } from '@/parts/meet-day/lanes';
import { SignedInOnly } from '@/shell/gates';
import { Loaded } from '@/shell/loaded';
import { LongList } from '@/shell/long-list';
import { goBack, Screen } from '@/shell/screen';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Text } from '@/ui/text';
import { useStories, type Story } from './data';
import { headlineOf, summarise } from './describe';
import { markSeen, useUnseen } from './last-seen';
import { ShareSheet } from './share-sheet';
import { StoryRow } from './story-row';

const NewsHeadline = ({ title, doubts }: { title: string; doubts: string }) => (
  <Card tone="accent" testID="news-headline">
    <Lanes />
    <Text variant="title" tone="onAccent">
      {title}
    </Text>
    {doubts ? <Text tone="onAccent">{doubts}</Text> : null}
  </Card>
);

/** The news stays until the user says that they have read it, however they leave this screen. */
export function NewsScreen() {
  const unseen = useUnseen();
  const stories = useStories(unseen);
  const [shared, setShared] = useState<Story>();
  const headline = stories.data && headlineOf(stories.data);
  function markRead() {
    goBack('/swimmers');
    markSeen(unseen);
  }
  return (
    <Screen
      narrow
      scroll={false}
      back="/swimmers"
      title="What’s new"
      subtitle={stories.data && summarise(stories.data)}
      actions={stories.data?.[0] && <Button kind="quiet" label="Mark read" onPress={markRead} />}
    >
      <SignedInOnly reason="See your swimmers’ new bests and cuts each time you come back.">
        <Loaded from={stories}>
          {(all) =>
            all.length > 0 ? (
              <LongList
                header={headline ? <NewsHeadline {...headline} /> : undefined}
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
