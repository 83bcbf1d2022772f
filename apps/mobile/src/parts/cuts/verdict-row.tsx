import { canBeGoal } from '@swimtrack/core/goals/goal-cut';
import { reasonFor } from '@swimtrack/core/season-planning/reason';
import type { Doubt, Verdict } from '@swimtrack/core/season-planning/verdict';
import { formatTime } from '@swimtrack/core/time';
import { useState, type ReactNode } from 'react';
import { competitorOf } from '@/resources/standards';
import type { SwimmerProfile } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { Box } from '@/platform/elements';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { ruleAbove, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { joinFacts } from '@/ui/wording';
import { GoalButton } from './goal-button';
import { VerdictTag } from './verdict-tag';

interface VerdictRowProps {
  title: string;
  verdict: Verdict;
  profile: SwimmerProfile;
  first: boolean;
  /** Doubts that the list's heading states. */
  stated?: readonly Doubt[];
  /** Called before the row leaves for another screen. */
  onLeave?: () => void;
  /** Shown with the reason. */
  children?: ReactNode;
}

/** Where a swimmer stands against one cut. A tap gives the reason. */
export function VerdictRow({ title, verdict, profile, first, stated, onLeave, children }: VerdictRowProps) {
  const styles = useStyles();
  const today = useToday();
  const [isOpen, setOpen] = useState(false);
  const { timeCs, cut } = verdict;
  const canChase = canBeGoal(verdict, competitorOf(profile), today);
  const needed = `cut ${formatTime(cut.timeCs)} ${cut.course}`;
  return (
    <Box testID={`standing-${title}`} style={!first && styles.ruled}>
      <Box style={styles.row}>
        <Touchable
          aria-expanded={isOpen}
          onPress={() => setOpen(!isOpen)}
          style={[styles.summary, !canChase && styles.padded]}
        >
          <Column gap="none" grow>
            <Text bold>{title}</Text>
            <Text variant="small" tone="muted">
              {joinFacts(timeCs !== null && formatTime(timeCs), needed)}
            </Text>
          </Column>
          <Box style={styles.status}>
            <VerdictTag verdict={verdict} stated={stated} />
          </Box>
        </Touchable>
        {canChase && <GoalButton swimmerId={profile.swimmer.id} aim={verdict} onLeave={onLeave} />}
      </Box>
      {isOpen && (
        <Column gap="sm" style={styles.reason}>
          <Text>{reasonFor(verdict, profile, today)}</Text>
          {children}
        </Column>
      )}
    </Box>
  );
}

const useStyles = themedStyles((colors) => ({
  ruled: ruleAbove(colors),
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: 14,
    paddingVertical: 10,
  },
  padded: { paddingRight: 14 },
  status: { maxWidth: '54%' },
  reason: { paddingHorizontal: 14, paddingBottom: space.md },
}));
