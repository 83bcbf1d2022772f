import { sourceLine } from '@swimtrack/core/standards/names';
import Timer from 'lucide-react-native/icons/timer';
import { useDeferredValue } from 'react';
import { CourseChips, useCourseChoice } from '@/parts/course-choice';
import { OpenFileButton } from '@/parts/files/open-file-button';
import type { Season } from '@/resources/season';
import type { SwimmerProfile } from '@/resources/swimmers';
import { useNationalTargets } from '@/resources/target-meets';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Gradually } from '@/ui/gradually';
import { Grid, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { BestRow } from './best-row';
import { CutsGrid } from './cuts-grid';

/** Enough to fill a phone under the tabs, wherever the page is scrolled to. */
const FIRST_ROWS = 5;

/** Each event's best with its place on the ladder. The times show even while the standards cannot. */
export function BestsTab({ profile, season }: { profile: SwimmerProfile; season: Season }) {
  const { ladder } = season.sources;
  const isWide = useIsWide();
  const hasAnswered = useDeferredValue(true, false);
  const national = useNationalTargets();
  const { course } = useCourseChoice(profile);
  if (!course)
    return (
      <EmptyState icon={Timer} title="No best times yet" message="Every swim so far was disqualified." />
    );

  const rows = season.bests
    .filter(({ best }) => best.course === course)
    .map((each, index) => (
      <BestRow
        key={each.best.event}
        {...each}
        profile={profile}
        season={season}
        nationalMeets={national.data}
        isRuled={!isWide && index > 0}
      />
    ));
  return (
    <>
      <Row spread wrap>
        <CourseChips profile={profile} />
        <OpenFileButton kind="quiet" />
      </Row>
      {!national.data && national.error && (
        <Notice action={<Button kind="quiet" label="Try again" onPress={national.refetch} />}>
          The national cuts are not on this device yet.
        </Notice>
      )}
      {isWide && <CutsGrid profile={profile} season={season} course={course} />}
      {isWide ? (
        hasAnswered && (
          <Grid>
            {rows.map((row) => (
              <Card flush key={row.key}>
                {row}
              </Card>
            ))}
          </Grid>
        )
      ) : (
        <Card flush key={course}>
          <Gradually first={FIRST_ROWS}>{rows}</Gradually>
        </Card>
      )}
      <Text variant="small" tone="muted">
        {ladder
          ? `Levels: ${sourceLine(ladder)}, by age group up to 18. Tap a flag to make that cut a goal.`
          : 'There are no motivational standards here for today.'}
      </Text>
    </>
  );
}
