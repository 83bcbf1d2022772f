import type { AccountSwim } from '@swimtrack/api/account-swims';
import { addYears, formatDate } from '@swimtrack/core/calendar';
import { COURSES, EVENT_PATTERN, eventName, pairedEvent, type Course } from '@swimtrack/core/event';
import { progressionOf } from '@swimtrack/core/progression';
import { ladderOn } from '@swimtrack/core/standards/ladder';
import { bestSwim, stands, type Standing } from '@swimtrack/core/swim';
import { formatTime } from '@swimtrack/core/time';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Timer from 'lucide-react-native/icons/timer';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { competitorOf, useMotivational } from '@/resources/standards';
import { isSaved, type SwimmerProfile } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { useFirstCuts } from '../meets/history';
import { addTimesLink, profileLink } from '@/parts/swimmers/links';
import { WithProfile } from '@/parts/swimmers/with-profile';
import { NotFoundScreen } from '@/shell/not-found-screen';
import { Screen } from '@/shell/screen';
import { Tag } from '@/ui/badge';
import { Button, IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column, Grid, Row } from '@/ui/layout';
import { CourseChip } from '@/parts/race-chips';
import { Time } from '@/parts/time';
import { Text } from '@/ui/text';
import { joinFacts } from '@/ui/wording';
import { ProgressionChart } from './chart';
import { NextCuts } from './next-cuts';
import { AllSwims, SelectedSwim } from './swims';

interface RaceProps {
  profile: SwimmerProfile;
  event: string;
  course: Course;
}

function Best({ best, first }: { best: Standing<AccountSwim>; first: Standing<AccountSwim> | undefined }) {
  const droppedCs = (first?.timeCs ?? 0) - best.timeCs;
  return (
    <Row wrap>
      <Time cs={best.timeCs} variant="hero" />
      {best.unofficial && <Tag label={best.file ? 'Results file' : 'Unofficial'} />}
      <Text variant="small" tone="muted" grow style={styles.since}>
        {first && droppedCs > 0
          ? `${formatTime(droppedCs)} faster since ${formatDate(first.date.slice(0, 7))}`
          : `Best since ${formatDate(best.date)}`}
      </Text>
    </Row>
  );
}

function Progression({ profile, event, course }: RaceProps) {
  const today = useToday();
  const editions = useMotivational().data ?? [];
  const firstCuts = useFirstCuts(profile);
  const [selectedId, select] = useState<string>();
  const [isRecent, setRecent] = useState(false);
  const steps = useMemo(
    () => progressionOf(profile.swims.filter((swim) => swim.event === event && swim.course === course)),
    [profile, event, course],
  );
  if (steps.length === 0) return <EmptyState icon={Timer} title="No results yet" />;

  const best = bestSwim(profile.swims, event, course);
  const ladder = best ? ladderOn(editions, competitorOf(profile), best, today) : null;
  const recent = steps.filter(({ swim }) => stands(swim) && swim.date >= addYears(today, -1));
  const charted = isRecent ? recent : steps;
  const selected = steps.find(({ swim }) => swim.id === selectedId);
  const standing = steps.map(({ swim }) => swim).filter(stands);
  const canZoom = recent.length > 1 && recent.length < standing.length;

  return (
    <>
      {best && <Best best={best} first={standing[0]} />}
      <ProgressionChart
        profile={profile}
        editions={editions}
        ladder={ladder}
        steps={charted}
        selectedId={selectedId}
        onSelect={select}
        action={
          canZoom && (
            <Button
              kind="quiet"
              label={isRecent ? 'All years' : 'Past year'}
              onPress={() => setRecent(!isRecent)}
            />
          )
        }
      />
      {selected && <SelectedSwim step={selected} sex={profile.swimmer.sex} firstCuts={firstCuts} />}
      <Grid>
        {ladder && (
          <Column>
            <NextCuts profile={profile} ladder={ladder} />
          </Column>
        )}
        <AllSwims steps={steps} firstCuts={firstCuts} />
      </Grid>
    </>
  );
}

function Actions({ profile: { swimmer, swims }, event, course }: RaceProps) {
  const courses = COURSES.filter(
    (other) => other === course || bestSwim(swims, pairedEvent(event, other), other),
  );
  return (
    <>
      {courses.length > 1 && (
        <CourseChip
          value={course}
          among={courses}
          onChange={(chosen) => router.setParams({ event: pairedEvent(event, chosen), course: chosen })}
        />
      )}
      {isSaved(swimmer) && (
        <IconButton
          icon={Plus}
          label="Add a time"
          tone="accent"
          onPress={() => router.push(addTimesLink(swimmer.id, { event, course }))}
        />
      )}
    </>
  );
}

export function ProgressionScreen() {
  const { event = '', ...params } = useLocalSearchParams<{ event?: string; course?: string }>();
  const course = COURSES.find((known) => known === params.course);
  if (!course || !EVENT_PATTERN.test(event)) return <NotFoundScreen />;
  return (
    <WithProfile title={eventName(event)}>
      {(profile) => (
        <Screen
          title={eventName(event)}
          subtitle={joinFacts(profile.swimmer.name, course)}
          back={profileLink(profile.swimmer.id)}
          actions={<Actions profile={profile} event={event} course={course} />}
        >
          <Progression key={event + course} profile={profile} event={event} course={course} />
        </Screen>
      )}
    </WithProfile>
  );
}

const styles = StyleSheet.create({ since: { minWidth: 120, textAlign: 'right' } });
