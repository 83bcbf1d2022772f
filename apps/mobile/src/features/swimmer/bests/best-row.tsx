import { formatDate } from '@swimtrack/core/calendar';
import { eventName } from '@swimtrack/core/event';
import { levelsMeet, type TargetMeet } from '@swimtrack/core/season-planning/meet';
import { router } from 'expo-router';
import { memo } from 'react';
import { GoalButton } from '@/parts/cuts/goal-button';
import { NextCut, SlimLadder } from '@/parts/cuts/ladder';
import { LevelBadge } from '@/parts/cuts/level-badge';
import { progressionLink } from '@/parts/swimmers/links';
import { Time } from '@/parts/time';
import { Box } from '@/platform/elements';
import type { Season } from '@/resources/season';
import type { SwimmerProfile } from '@/resources/swimmers';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { ruleAbove, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { joinFacts } from '@/ui/wording';
import { MeetStatus } from './meet-status';

type BestRowProps = Season['bests'][number] & {
  profile: SwimmerProfile;
  season: Season;
  /** Undefined until they have loaded. */
  nationalMeets: TargetMeet[] | undefined;
  isRuled: boolean;
};

export const BestRow = memo(function BestRow({
  best,
  ladder,
  profile,
  season,
  nationalMeets,
  isRuled,
}: BestRowProps) {
  const styles = useStyles();
  const { today } = season.sources;
  const swimmerId = profile.swimmer.id;
  return (
    <Box testID={`best-${best.event}`} style={isRuled && styles.ruled}>
      <Touchable
        accessibilityHint="Shows the progression"
        onPress={() => router.push(progressionLink(swimmerId, best))}
        style={styles.top}
      >
        <Row>
          <Text variant="heading" grow>
            {eventName(best.event)}
          </Text>
          <Time cs={best.timeCs} variant="figure" />
          {ladder?.reached && <LevelBadge level={ladder.reached.level} />}
        </Row>
        <Text variant="small" tone="muted" style={styles.source}>
          {joinFacts(
            best.file ? 'Results file' : best.unofficial && 'Unofficial',
            best.meetName,
            formatDate(best.date, today),
            best.leadOff && 'lead-off',
          )}
        </Text>
        {ladder && <SlimLadder ladder={ladder} />}
      </Touchable>
      <Row spread wrap style={styles.foot}>
        <MeetStatus best={best} profile={profile} season={season} nationalMeets={nationalMeets} />
        {ladder?.next ? (
          <GoalButton
            swimmerId={swimmerId}
            aim={{ cut: ladder.next, meet: levelsMeet(ladder.publication, today) }}
          >
            <NextCut ladder={ladder} />
          </GoalButton>
        ) : (
          ladder && <NextCut ladder={ladder} />
        )}
      </Row>
    </Box>
  );
});

const useStyles = themedStyles((colors) => ({
  ruled: ruleAbove(colors),
  source: { marginBottom: space.sm },
  top: { paddingHorizontal: 14, paddingTop: 10 },
  foot: { minHeight: 44, rowGap: 0, paddingHorizontal: 14 },
}));
