import type { TargetMeet } from '@swimtrack/core/season-planning/meet';
import { isMet, type Qualification } from '@swimtrack/core/season-planning/qualification';
import { reasonFor } from '@swimtrack/core/season-planning/reason';
import { formatTime } from '@swimtrack/core/time';
import { useState, type ReactNode } from 'react';
import type { SwimmerProfile } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { Box } from '@/platform/elements';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { ruleAbove, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { joinFacts } from '@/ui/wording';
import { GoalButton } from './goal-button';
import { StatusTag } from './status-tag';

interface QualificationRowProps {
  title: string;
  qualification: Qualification;
  meet: TargetMeet;
  profile: SwimmerProfile;
  first: boolean;
  /** Follows the times, such as "unconfirmed". */
  note?: string | false;
  /** Called before the row leaves for another screen. */
  onLeave?: () => void;
  /** Shown with the reason. */
  children?: ReactNode;
}

/** Where a swimmer stands against one cut. A tap gives the reason. */
export function QualificationRow({
  title,
  qualification,
  meet,
  profile,
  first,
  note,
  onLeave,
  children,
}: QualificationRowProps) {
  const styles = useStyles();
  const today = useToday();
  const [isOpen, setOpen] = useState(false);
  const { status, swim, cut } = qualification;
  const canChase = !isMet(qualification) && status !== 'too-fast' && status !== 'cannot-tell';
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
              {joinFacts(
                swim && formatTime(swim.timeCs),
                needed,
                swim?.unofficial && 'unofficial time',
                note,
              )}
            </Text>
          </Column>
          <Box style={styles.status}>
            <StatusTag qualification={qualification} />
          </Box>
        </Touchable>
        {canChase && (
          <GoalButton
            swimmerId={profile.swimmer.id}
            cut={cut}
            publication={meet.publication}
            from={qualification.counting}
            onLeave={onLeave}
          />
        )}
      </Box>
      {isOpen && (
        <Column gap="sm" style={styles.reason}>
          <Text>{reasonFor(qualification, meet, profile, today)}</Text>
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
  status: { maxWidth: '45%' },
  reason: { paddingHorizontal: 14, paddingBottom: space.md },
}));
