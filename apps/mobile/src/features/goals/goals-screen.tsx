import { LegendList } from '@legendapp/list/react-native';
import { router, type Href } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Flag from 'lucide-react-native/icons/flag';
import Medal from 'lucide-react-native/icons/medal';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useSavedSwimmers } from '@/resources/swimmers';
import { Box } from '@/platform/elements';
import { Screen } from '@/shell/screen';
import { usePullToRefresh } from '@/shell/scroller';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { plainChoices } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { Segmented } from '@/ui/segmented';
import { Sheet } from '@/ui/sheet';
import { space, useIsWide } from '@/ui/theme';
import { useHasRoomForGoal, type TrackedGoal } from '@/resources/tracked-goals';
import { goalLink } from '@/parts/goal-wording';
import { GoalCard } from './goal-card';
import { WithGoals } from './with-goals';

const SHELVES = {
  Active: {
    icon: Flag,
    title: 'No goals yet',
    message: 'Set one here, or tap the flag beside any cut.',
  },
  Archived: { icon: Archive, title: 'Nothing archived', message: 'Archive a goal to keep it as a record.' },
};

function NewGoalSheet({ onClose }: { onClose: () => void }) {
  const open = (href: Href) => {
    onClose();
    router.push(href);
  };
  return (
    <Sheet title="New goal" onClose={onClose}>
      <Card flush>
        <ListRow
          first
          icon={Timer}
          title="Time goal"
          subtitle="A cut, a drop from the best, or any time"
          onPress={() => open('/goals/new')}
        />
        <ListRow
          icon={Medal}
          title="IMX goal"
          subtitle="A score, and the times that reach it"
          onPress={() => open('/goals/imx')}
        />
      </Card>
    </Sheet>
  );
}

function GoalList({ goals, showSwimmers }: { goals: TrackedGoal[]; showSwimmers: boolean }) {
  const [shelf, setShelf] = useState<keyof typeof SHELVES>('Active');
  const [isAdding, setAdding] = useState(false);
  const hasRoom = useHasRoomForGoal(goals);
  const columns = useIsWide() ? 2 : 1;
  const shelved = goals.filter(({ archived }) => archived === (shelf === 'Archived'));
  return (
    <>
      <Segmented
        label="Goals"
        value={shelf}
        options={plainChoices(['Active', 'Archived'] as const)}
        onChange={setShelf}
      />
      {shelved.length === 0 && <EmptyState {...SHELVES[shelf]} />}
      <LegendList
        key={columns}
        numColumns={columns}
        columnWrapperStyle={{ columnGap: space.md }}
        {...usePullToRefresh()}
        data={shelved}
        extraData={showSwimmers}
        keyExtractor={({ id }) => id}
        estimatedItemSize={150}
        recycleItems
        renderItem={({ item }) => (
          <Box style={{ paddingBottom: space.md }}>
            <GoalCard goal={item} showSwimmer={showSwimmers} onPress={() => router.push(goalLink(item.id))} />
          </Box>
        )}
        style={{ flex: 1, marginHorizontal: columns > 1 ? -space.md / 2 : 0 }}
      />
      <Box style={[{ paddingBottom: space.md }, columns > 1 && { alignItems: 'flex-end' }]}>
        <Button icon={Plus} label="New goal" onPress={() => setAdding(hasRoom('active'))} />
      </Box>
      {isAdding && <NewGoalSheet onClose={() => setAdding(false)} />}
    </>
  );
}

export function GoalsScreen() {
  const saved = useSavedSwimmers().data ?? [];
  return (
    <Screen title="Goals" choosesSpace subtitle={saved.length === 1 && saved[0]?.name} scroll={false}>
      <WithGoals>{(goals) => <GoalList goals={goals} showSwimmers={saved.length > 1} />}</WithGoals>
    </Screen>
  );
}
