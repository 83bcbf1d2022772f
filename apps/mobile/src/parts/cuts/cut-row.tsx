import { canBeGoal } from '@swimtrack/core/goals/goal-cut';
import type { Doubt, Verdict } from '@swimtrack/core/season-planning/verdict';
import Flag from 'lucide-react-native/icons/flag';
import { competitorOf } from '@/resources/standards';
import type { SwimmerProfile } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { Box } from '@/platform/elements';
import { LevelBadge } from './level-badge';
import { Time } from '../time';
import { ruleAbove, space, themedStyles, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { openGoalFor } from './goal-link';
import { VerdictTag } from './verdict-tag';

interface CutRowProps {
  verdict: Verdict;
  profile: SwimmerProfile;
  /** Doubts that the card above the rows states. */
  stated: readonly Doubt[];
}

/** A level with its time and the swimmer's verdict. One that is still to get opens a goal. */
export function CutRow({ verdict, profile, stated }: CutRowProps) {
  const styles = useStyles();
  const colors = useColors();
  const { cut } = verdict;
  const isOpen = canBeGoal(verdict, competitorOf(profile), useToday());
  return (
    <Touchable
      testID={`cut-${cut.level}`}
      accessibilityHint={isOpen ? 'Makes this cut a goal' : undefined}
      onPress={isOpen ? () => openGoalFor(profile.swimmer.id, verdict) : undefined}
      style={styles.row}
    >
      <Box style={styles.level}>
        <LevelBadge level={cut.level} />
      </Box>
      <Time cs={cut.timeCs} />
      <Box style={styles.verdict}>
        <VerdictTag verdict={verdict} stated={stated} />
      </Box>
      {isOpen && <Flag size={16} color={colors.accent} />}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 44,
    paddingHorizontal: 14,
    ...ruleAbove(colors),
  },
  level: { minWidth: 50 },
  verdict: { flex: 1, paddingVertical: space.xs },
}));
