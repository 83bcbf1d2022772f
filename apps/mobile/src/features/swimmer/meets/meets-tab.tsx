import { LegendList } from '@legendapp/list/react-native';
import { countOf } from '@swimtrack/core/numbers';
import { meetHistory } from '@swimtrack/core/progression';
import { seasonOf } from '@swimtrack/core/season';
import { formatTime } from '@swimtrack/core/time';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import type { SwimmerProfile } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { meetLink } from '@/parts/swimmers/links';
import { usePullToRefresh } from '@/shell/scroller';
import { Tag } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { space, useColors } from '@/ui/theme';
import { joinFacts } from '@/ui/wording';
import { summaryOf, useFirstCuts } from './history';
import { NewCuts } from './new-cuts';

function useMeetRows(profile: SwimmerProfile) {
  const firstCuts = useFirstCuts(profile);
  const today = useToday();
  return useMemo(
    () =>
      meetHistory(profile.swims)
        .map((meet) => ({ ...meet, ...summaryOf(meet, firstCuts, today) }))
        .map((meet) => ({ ...meet, season: seasonOf(meet.startDate) }))
        .map((meet, at, meets) => ({ ...meet, opensSeason: meet.season !== meets[at - 1]?.season })),
    [profile, firstCuts, today],
  );
}

function MeetRow({ meet, swimmerId }: { meet: ReturnType<typeof useMeetRows>[number]; swimmerId: string }) {
  const { muted } = useColors();
  return (
    <Column gap="sm" style={styles.row}>
      {meet.opensSeason && (
        <Text variant="small" tone="muted" bold role="heading" aria-level={2}>
          {meet.season} season
        </Text>
      )}
      <Card onPress={() => router.push(meetLink(swimmerId, meet.meetId))}>
        <Row>
          <Column gap="none" grow>
            <Text variant="heading">{meet.name}</Text>
            <Text variant="small" tone="muted">
              {joinFacts(
                meet.when,
                countOf(meet.steps.length, 'swim'),
                meet.isFromFile && 'from a results file',
              )}
            </Text>
            {meet.bestTimes > 0 && (
              <Text variant="small" tone="success" bold>
                {joinFacts(countOf(meet.bestTimes, 'best time'), `${formatTime(meet.droppedCs)} dropped`)}
              </Text>
            )}
          </Column>
          {meet.isTyped && <Tag label="Unofficial" />}
          <ChevronRight size={18} color={muted} />
        </Row>
        <NewCuts cuts={meet.newCuts} />
      </Card>
    </Column>
  );
}

export function MeetsTab({ profile }: { profile: SwimmerProfile }) {
  return (
    <LegendList
      {...usePullToRefresh()}
      testID="meets"
      data={useMeetRows(profile)}
      keyExtractor={({ meetId }) => meetId}
      estimatedItemSize={120}
      recycleItems
      renderItem={({ item }) => <MeetRow meet={item} swimmerId={profile.swimmer.id} />}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, row: { paddingBottom: space.md } });
