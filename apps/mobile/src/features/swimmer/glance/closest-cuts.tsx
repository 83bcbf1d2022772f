import { eventName, type Course } from '@swimtrack/core/event';
import { aimName, type CloseCut } from '@swimtrack/core/season-planning/closest-cuts';
import { nearness } from '@swimtrack/core/season-planning/reach';
import { doubtLine, statusLine } from '@swimtrack/core/season-planning/reason';
import { formatTime } from '@swimtrack/core/time';
import { router } from 'expo-router';
import { useLevelColors } from '@/parts/cuts/level-colors';
import { seasonLink } from '@/parts/meets/links';
import { raceName } from '@/parts/race-name';
import { progressionLink } from '@/parts/swimmers/links';
import { Box } from '@/platform/elements';
import type { SwimmerProfile } from '@/resources/swimmers';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, ruleAbove, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { joinFacts } from '@/ui/wording';

const MOST_SHOWN = 2;

interface CloseRowProps {
  close: CloseCut;
  swimmerId: string;
  /** The course last raced, which goes without saying. */
  course: Course | undefined;
  first: boolean;
}

function CloseRow({ close, swimmerId, course, first }: CloseRowProps) {
  const styles = useStyles();
  const { cut, gapCs, meet } = close;
  const timeCs = cut.timeCs + gapCs;
  const { fill } = useLevelColors()(meet.isMeet ? 'Gold' : cut.level);
  const isBest = !close.outside && timeCs === close.swim?.timeCs;
  return (
    <Touchable
      testID="close-cut"
      accessibilityHint="Shows the progression"
      onPress={() => router.push(progressionLink(swimmerId, cut))}
      style={[styles.row, !first && styles.ruled]}
    >
      <Row>
        <Text bold>{cut.course === course ? eventName(cut.event) : raceName(cut)}</Text>
        <Text variant="tiny" numberOfLines={1} style={[styles.badge, { backgroundColor: fill }]}>
          {aimName(close)}
        </Text>
        <Text bold style={styles.gap}>
          {statusLine(close)}
        </Text>
      </Row>
      <Box style={styles.track}>
        <Box style={[styles.fill, { width: `${Math.max(3, nearness(timeCs, cut.timeCs) * 100)}%` }]} />
      </Box>
      <Row style={styles.figures}>
        <Text variant="small" tone="muted" grow>
          {joinFacts(`${isBest ? 'Best' : 'Counts as'} ${formatTime(timeCs)}`, doubtLine(close))}
        </Text>
        <Text variant="small" tone="muted">
          Needs {formatTime(cut.timeCs)}
        </Text>
      </Row>
    </Touchable>
  );
}

export function ClosestCuts({ profile, closest }: { profile: SwimmerProfile; closest: CloseCut[] }) {
  const styles = useStyles();
  const swimmerId = profile.swimmer.id;
  return (
    <>
      <Row style={styles.heading}>
        {closest.length > 0 && (
          <Text variant="heading" role="heading" aria-level={2}>
            Closest cuts
          </Text>
        )}
        <Touchable
          aria-label="Season plan"
          onPress={() => router.push(seasonLink(swimmerId))}
          style={styles.plan}
        >
          <Text tone="accent" bold>
            Season plan ›
          </Text>
        </Touchable>
      </Row>
      {closest.length > 0 && (
        <Card flush>
          {closest.slice(0, MOST_SHOWN).map((close, index) => (
            <CloseRow
              key={close.cut.event}
              close={close}
              swimmerId={swimmerId}
              course={profile.swims[0]?.course}
              first={index === 0}
            />
          ))}
        </Card>
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  // The link's target reaches into the gaps above and below.
  heading: { marginVertical: -space.sm },
  plan: { marginLeft: 'auto', justifyContent: 'center' },
  row: { gap: 6, paddingHorizontal: 14, paddingVertical: 10 },
  ruled: ruleAbove(colors),
  badge: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
    overflow: 'hidden',
    color: '#FFFFFF',
    fontWeight: '700',
  },
  gap: { marginLeft: 'auto', maxWidth: '45%', textAlign: 'right' },
  track: { height: 7, borderRadius: radius.pill, backgroundColor: colors.sunken },
  fill: { height: 7, borderRadius: radius.pill, backgroundColor: colors.accent },
  figures: { alignItems: 'flex-start', marginTop: -2 },
}));
