import type { CutState } from '@swimtrack/core/standards/judge';
import type { PublicationFacts } from '@swimtrack/core/standards/publication';
import { isTimeMet, type JudgedCut } from '@swimtrack/core/standards/set-check';
import { formatGap } from '@swimtrack/core/time';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import { Box } from '@/platform/elements';
import { LevelBadge } from '@/ui/badge';
import { Text, Time } from '@/ui/text';
import { ruleAbove, space, themedStyles, useColors } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { openGoalFor } from './goal-link';

const STATE_WORDS: Record<CutState, string> = {
  achieved: 'achieved',
  'window-unknown': 'time met, window unknown',
  'too-fast': 'too fast',
  'too-old': 'time too old',
  'too-late': 'swum too late',
  'no-time': 'no time',
  short: '',
};

/** "achieved", "+0.31" or "time too old, +0.22". */
export const verdictWords = ({ state, gapCs }: Pick<JudgedCut, 'state' | 'gapCs'>): string =>
  [STATE_WORDS[state], gapCs !== null && gapCs > 0 && formatGap(gapCs)].filter(Boolean).join(', ');

interface CutRowProps {
  judged: JudgedCut;
  swimmerId: string;
  publication: PublicationFacts;
}

/** A level with its time and the swimmer's distance from it. One that is still to get opens a goal. */
export function CutRow({ judged, swimmerId, publication }: CutRowProps) {
  const styles = useStyles();
  const colors = useColors();
  const { cut, state } = judged;
  const isMet = isTimeMet(judged);
  const isOpen = !isMet && state !== 'too-fast';
  const openGoal = () => openGoalFor(swimmerId, cut, publication, judged.counting);
  return (
    <Touchable
      testID={`cut-${cut.level}`}
      accessibilityHint="Makes this cut a goal"
      onPress={isOpen ? openGoal : undefined}
      style={styles.row}
    >
      <Box style={styles.level}>
        <LevelBadge level={cut.level} />
      </Box>
      <Time cs={cut.timeCs} />
      <Text
        bold
        grow
        tone={state === 'achieved' ? 'success' : state === 'short' ? 'text' : 'muted'}
        style={styles.verdict}
      >
        {verdictWords(judged)}
      </Text>
      {isMet && (
        <Check size={16} strokeWidth={3} color={state === 'achieved' ? colors.success : colors.muted} />
      )}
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
  verdict: { textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
