import { isTyped } from '@swimtrack/api/account-swims';
import { eventName } from '@swimtrack/core/event';
import { countOf } from '@swimtrack/core/numbers';
import { meetHistory } from '@swimtrack/core/progression';
import { formatTime } from '@swimtrack/core/time';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useMemo } from 'react';
import { Lanes } from '@/parts/meet-day/lanes';
import type { SwimmerProfile } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { editTimeLink, profileLink, progressionLink } from '@/parts/swimmers/links';
import { WithProfile } from '@/parts/swimmers/with-profile';
import { Screen } from '@/shell/screen';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Grid } from '@/ui/layout';
import { Text } from '@/ui/text';
import { joinFacts } from '@/ui/wording';
import { FromFiles } from './from-files';
import { summaryOf, useFirstCuts } from './history';
import { SwimResult } from './swim-result';

function Headline({ bestTimes, droppedCs, newCuts }: ReturnType<typeof summaryOf>) {
  const lines = [
    newCuts.length > 0 &&
      `New ${newCuts.length > 1 ? 'cuts' : 'cut'}: ${newCuts.map((cut) => `${eventName(cut.event)} ${cut.level}`).join(', ')}`,
    bestTimes > 0 && joinFacts(countOf(bestTimes, 'best time'), `${formatTime(droppedCs)} dropped`),
  ];
  const [headline, detail] = lines.filter(Boolean);
  if (!headline) return null;
  return (
    <Card tone="accent">
      <Lanes />
      <Text variant="heading" tone="onAccent">
        {headline}
      </Text>
      {detail && <Text tone="onAccent">{detail}</Text>}
    </Card>
  );
}

function MeetSwims({ profile }: { profile: SwimmerProfile }) {
  const { swimmer, swims } = profile;
  const { meetId } = useLocalSearchParams<{ meetId: string }>();
  const meet = useMemo(() => meetHistory(swims).find((visit) => visit.meetId === meetId), [swims, meetId]);
  const firstCuts = useFirstCuts(profile);
  const today = useToday();
  const back = profileLink(swimmer.id, 'meets');
  if (!meet) {
    return (
      <Screen title="Meet" subtitle={swimmer.name} back={back}>
        <EmptyState
          icon={CalendarX}
          title="No swims at this meet"
          message="Go back to see the other meets."
        />
      </Screen>
    );
  }

  const summary = summaryOf(meet, firstCuts, today);
  return (
    <Screen title={summary.name} subtitle={joinFacts(swimmer.name, summary.when)} back={back}>
      <Headline {...summary} />
      <Grid>
        {meet.steps.map((step) => {
          const { swim } = step;
          const link = isTyped(swim) ? editTimeLink(swimmer.id, swim.id) : progressionLink(swimmer.id, swim);
          return (
            <Card key={swim.id} onPress={() => router.push(link)}>
              <SwimResult
                title={eventName(swim.event)}
                step={step}
                sex={swimmer.sex}
                firstCuts={firstCuts.get(swim)}
              />
            </Card>
          );
        })}
      </Grid>
      {summary.isFromFile && <FromFiles swims={meet.steps.map(({ swim }) => swim)} />}
      {summary.isTyped && (
        <Text variant="small" tone="muted">
          You typed these times. Tap one to change or delete it.
        </Text>
      )}
    </Screen>
  );
}

export const MeetScreen = () => (
  <WithProfile title="Meet">{(profile) => <MeetSwims profile={profile} />}</WithProfile>
);
