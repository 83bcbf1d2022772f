import { doubtLine, statusLine } from '@swimtrack/core/season-planning/reason';
import type { Doubt, Verdict, VerdictStatus } from '@swimtrack/core/season-planning/verdict';
import { StyleSheet } from 'react-native';
import { Box } from '@/platform/elements';
import { Tag, type StatusTone } from '@/ui/badge';
import { Text } from '@/ui/text';

/** A plain miss is the usual case, so it has no tag. */
const TONE_OF_STATUS: Record<VerdictStatus, StatusTone | null> = {
  qualified: 'success',
  'window-unknown': 'accent',
  bonus: 'accent',
  'too-old': 'warning',
  'too-late': 'warning',
  'cannot-tell': 'warning',
  'too-fast': 'danger',
  'not-yet': null,
  'no-time': null,
};

interface VerdictTagProps {
  verdict: Verdict;
  /** Doubts that a heading just above already states. */
  stated?: readonly Doubt[];
  align?: 'left' | 'center' | 'right';
}

/** A verdict's status, with its doubts under it. */
export function VerdictTag({ verdict, stated = [], align = 'right' }: VerdictTagProps) {
  const { status } = verdict;
  const [tone, hasGap] = [TONE_OF_STATUS[status], verdict.gapCs !== null];
  const doubts = doubtLine({ status, doubts: verdict.doubts.filter((doubt) => !stated.includes(doubt)) });
  return (
    <Box style={[styles.verdict, styles[align]]}>
      {tone ? (
        <Tag label={statusLine(verdict)} tone={tone} />
      ) : (
        <Text variant="small" bold={hasGap} tone={hasGap ? 'text' : 'muted'} style={{ textAlign: align }}>
          {statusLine(verdict)}
        </Text>
      )}
      {doubts ? (
        <Text variant="tiny" tone="warning" style={{ textAlign: align }}>
          {doubts}
        </Text>
      ) : null}
    </Box>
  );
}

const styles = StyleSheet.create({
  verdict: { flexShrink: 1, gap: 2 },
  left: { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  right: { alignItems: 'flex-end' },
});
