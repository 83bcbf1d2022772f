import { nationalTargets } from '@swimtrack/core/season-planning/national-cuts';
import { motivationalOn } from '@swimtrack/core/standards/editions';
import { sourceLine } from '@swimtrack/core/standards/names';
import { personalBests } from '@swimtrack/core/swim';
import { router } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Timer from 'lucide-react-native/icons/timer';
import { useMemo } from 'react';
import { useMotivational, useNationalMeets } from '@/resources/standards';
import type { SwimmerProfile } from '@/resources/swimmers';
import { useMeetPlans } from '@/resources/target-meets';
import { useToday } from '@/sync/today';
import { CourseChips, useCourseChoice } from '@/parts/course-choice';
import { seasonLink } from '@/parts/meets/links';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Column, Grid, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { BestCard } from './best-card';
import { SeasonHeadline } from './season-headline';

/** Each event's best with its place on the ladder. The times show even while the standards cannot. */
export function BestsTab({ profile }: { profile: SwimmerProfile }) {
  const today = useToday();
  const motivational = useMotivational();
  const national = useNationalMeets();
  const plans = useMeetPlans().data;
  const { course } = useCourseChoice(profile);
  const bests = useMemo(() => personalBests(profile.swims), [profile.swims]);
  const nationalMeets = useMemo(
    () => national.data && nationalTargets(national.data, today, plans),
    [national.data, today, plans],
  );
  if (!course)
    return (
      <EmptyState icon={Timer} title="No best times yet" message="Every swim so far was disqualified." />
    );

  const edition = motivational.data && motivationalOn(motivational.data, today);
  const failed = [motivational, national].find(({ data, error }) => !data && error);
  return (
    <Column>
      <SeasonHeadline profile={profile} course={course} />
      <Row spread wrap>
        <CourseChips profile={profile} />
        <Button
          kind="quiet"
          icon={CalendarCheck}
          label="Season plan"
          onPress={() => router.push(seasonLink(profile.swimmer.id))}
        />
      </Row>
      {failed && (
        <Notice action={<Button kind="quiet" label="Try again" onPress={failed.refetch} />}>
          Some cuts are missing: their standards are not on this device yet.
        </Notice>
      )}
      <Grid>
        {bests
          .filter((best) => best.course === course)
          .map((best) => (
            <BestCard
              key={best.event}
              best={best}
              profile={profile}
              motivational={motivational.data ?? []}
              nationalMeets={nationalMeets}
            />
          ))}
      </Grid>
      {motivational.data && (
        <Text variant="small" tone="muted">
          {edition
            ? `Levels: ${sourceLine(edition)}, by age group up to 18. Tap a flag to make that cut a goal.`
            : 'This server has no motivational standards in force today.'}
        </Text>
      )}
    </Column>
  );
}
