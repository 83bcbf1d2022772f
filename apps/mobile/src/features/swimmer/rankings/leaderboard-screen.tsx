import { leaderboardQuery, type LeaderboardQuery } from '@swimtrack/api/rankings';
import { formatCount } from '@swimtrack/core/numbers';
import { ordinal } from '@swimtrack/core/ranking';
import { router, useLocalSearchParams } from 'expo-router';
import Medal from 'lucide-react-native/icons/medal';
import { ActivityIndicator } from 'react-native';
import { groupName } from '@/parts/swimmers/group-name';
import { SignedInOnly } from '@/shell/gates';
import { Loaded } from '@/shell/loaded';
import { LongList } from '@/shell/long-list';
import { NotFoundScreen } from '@/shell/not-found-screen';
import { Screen } from '@/shell/screen';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { raceName } from '@/parts/race-name';
import { joinFacts } from '@/ui/wording';
import { useLeaderboard } from '@/resources/rankings';
import { LeaderboardFilters } from './leaderboard-filters';
import { LeaderboardRow } from './leaderboard-row';
import { COVERAGE_NOTE, listName } from './wording';

/** A swimmer placed this high is in view from the top. */
const PLACES_IN_VIEW = 7;

type Leaderboard = ReturnType<typeof useLeaderboard>;

function ListEnd({ leaderboard: { hasMore, failedToLoadMore, loadMore } }: { leaderboard: Leaderboard }) {
  if (failedToLoadMore)
    return <Button kind="secondary" label="Couldn't load more. Try again" onPress={loadMore} />;
  if (hasMore) return <ActivityIndicator aria-label="Loading more" />;
  return (
    <Text variant="small" tone="muted">
      {COVERAGE_NOTE}
    </Text>
  );
}

function Entries({ query, leaderboard }: { query: LeaderboardQuery; leaderboard: Leaderboard }) {
  const from = query.from ?? 'top';
  return (
    <Loaded from={leaderboard}>
      {({ items, swimmer, of, withinName }) => (
        <>
          <Text bold>
            {joinFacts(listName(query.scope, withinName), `${formatCount(of)} ranked on this server`)}
          </Text>
          {swimmer && swimmer.rank > PLACES_IN_VIEW && (
            <Segmented
              label="Start of the list"
              value={from}
              options={[
                { value: 'top', label: 'Fastest' },
                { value: 'swimmer', label: `Near ${swimmer.name.split(' ')[0]} (${ordinal(swimmer.rank)})` },
              ]}
              onChange={(start) => router.setParams({ from: start })}
            />
          )}
          {items.length === 0 ? (
            <EmptyState
              icon={Medal}
              title="Nobody is ranked here yet"
              message="Try another level, age group or event."
            />
          ) : (
            <LongList
              key={JSON.stringify(query)}
              items={items}
              keyOf={(entry) => entry.swimmerId}
              renderRow={(entry, index) => (
                <LeaderboardRow
                  entry={entry}
                  own={swimmer}
                  showsMeet={query.scope === 'team'}
                  first={index === 0}
                />
              )}
              footer={<ListEnd leaderboard={leaderboard} />}
              onEndReached={leaderboard.hasMore ? leaderboard.loadMore : undefined}
            />
          )}
        </>
      )}
    </Loaded>
  );
}

function Board({ query }: { query: LeaderboardQuery }) {
  return (
    <>
      <LeaderboardFilters query={query} />
      <Entries query={query} leaderboard={useLeaderboard(query)} />
    </>
  );
}

export function LeaderboardScreen() {
  const { data: query } = leaderboardQuery.safeParse(useLocalSearchParams());
  if (!query) return <NotFoundScreen />;
  return (
    <Screen
      narrow
      scroll={false}
      back="/swimmers"
      title={raceName(query)}
      subtitle={joinFacts(groupName(query.sex, query.ageGroup), query.season)}
    >
      <SignedInOnly reason="Leaderboards name swimmers, so they need an account.">
        <Board query={query} />
      </SignedInOnly>
    </Screen>
  );
}
