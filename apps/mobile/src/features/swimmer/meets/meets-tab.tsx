import { countOf } from '@swimtrack/core/numbers';
import { meetHistory } from '@swimtrack/core/progression';
import { seasonOf } from '@swimtrack/core/season';
import { formatTime } from '@swimtrack/core/time';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, useState } from 'react';
import type { SwimmerProfile } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { meetLink } from '@/parts/swimmers/links';
import { Tag } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Gradually } from '@/ui/gradually';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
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
    <Column gap="sm">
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

const AT_A_TIME = 12;

export function MeetsTab({ profile }: { profile: SwimmerProfile }) {
  const meets = useMeetRows(profile);
  const [limit, setLimit] = useState(AT_A_TIME);
  return (
    <Column testID="meets">
      <Gradually first={3}>
        {meets.slice(0, limit).map((meet) => (
          <MeetRow key={meet.meetId} meet={meet} swimmerId={profile.swimmer.id} />
        ))}
      </Gradually>
      {meets.length > limit && (
        <Button kind="quiet" label="Show earlier meets" onPress={() => setLimit(limit + 2 * AT_A_TIME)} />
      )}
    </Column>
  );
}
