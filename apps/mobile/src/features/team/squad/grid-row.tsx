import { formatAgeRange } from '@swimtrack/core/age';
import { COURSE_LETTERS, eventName } from '@swimtrack/core/event';
import { courseOf } from '@swimtrack/core/season-planning/meet';
import { verdictLine } from '@swimtrack/core/season-planning/reason';
import { isMet, type Verdict, type VerdictStatus } from '@swimtrack/core/season-planning/verdict';
import { isNearMiss } from '@swimtrack/core/season-planning/suggestions';
import { formatGap, formatTime } from '@swimtrack/core/time';
import { memo } from 'react';
import { Text as NativeText, type TextStyle } from 'react-native';
import { Box } from '@/platform/elements';
import { Text } from '@/ui/text';
import { FONT_FAMILY, radius, ruleAbove, space, themedStyles, TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { joinFacts } from '@/ui/wording';
import type { Member } from './members';

export const ROW_HEIGHT = TOUCH_TARGET + 6;
export const NAME_WIDTH = 148;

const WORD_OF_STATUS: Partial<Record<VerdictStatus, string>> = {
  qualified: 'Cut',
  'window-unknown': 'Cut?',
  bonus: 'Bonus',
  'too-old': 'Old time',
  'too-late': 'Too late',
  'too-fast': 'Too fast',
  'cannot-tell': 'Age?',
};

const ENTERED_WORD_OF_STATUS: Partial<Record<VerdictStatus, string>> = {
  qualified: '✓ In',
  'window-unknown': '✓ In?',
  bonus: '✓ Bonus',
  'too-fast': '✓ Barred',
  'cannot-tell': '✓ Age?',
};

function lookOf(verdict: Verdict | undefined, isEntered: boolean) {
  if (isEntered) return verdict && isMet(verdict) ? 'entered' : 'enteredWithoutCut';
  if (!verdict) return 'plain';
  if (isMet(verdict)) return 'met';
  return isNearMiss(verdict) || verdict.status === 'bonus' ? 'near' : 'plain';
}

/** The time that would be entered, over a word on it. The key under the grid explains the marks. */
function cellText(verdict: Verdict | undefined, isEntered: boolean): string {
  if (!verdict) return isEntered ? 'NT\n✓ Barred' : '';
  const { status, timeCs, gapCs, cut, meet, doubts } = verdict;
  const marks = [
    cut.course !== courseOf(meet) && COURSE_LETTERS[cut.course],
    doubts.includes('unofficial') && '*',
    doubts.includes('altitude') && '^',
  ];
  const time =
    timeCs === null ? (isEntered ? 'NT' : '–') : formatTime(timeCs) + marks.filter(Boolean).join('');
  const word = isEntered
    ? (ENTERED_WORD_OF_STATUS[status] ?? '✓ No cut')
    : (WORD_OF_STATUS[status] ?? (gapCs === null ? ' ' : formatGap(gapCs)));
  return `${time}\n${word}`;
}

export interface RowActions {
  onOpen: (member: Member) => void;
  onToggle: (member: Member, event: string) => void;
}

interface GridRowProps extends RowActions {
  member: Member;
  columns: readonly string[];
  entered: readonly string[];
  limit: number;
  isDense: boolean;
}

/** A laptop shows some 300 cells, so each is a single text element. The swimmer's sheet serves the keyboard. */
export const GridRow = memo(function GridRow({
  member,
  columns,
  entered,
  limit,
  isDense,
  onOpen,
  onToggle,
}: GridRowProps) {
  const styles = useStyles();
  const { name, sex } = member.profile.swimmer;
  return (
    <Box testID="squad-row" style={styles.row}>
      <Touchable onPress={() => onOpen(member)} style={styles.name}>
        <Text variant="small" bold numberOfLines={1}>
          {name}
        </Text>
        <Text variant="tiny" tone={entered.length > limit ? 'danger' : 'muted'} numberOfLines={1}>
          {joinFacts(
            `${sex} ${member.age ? formatAgeRange(member.age) : ''}`,
            `${entered.length} of ${limit} entered`,
          )}
        </Text>
      </Touchable>
      {columns.map((event, column) => {
        const verdict = member.verdicts.get(event);
        const isEntered = entered.includes(event);
        const isOpen = verdict !== undefined || isEntered;
        return (
          <NativeText
            key={column}
            role="checkbox"
            aria-checked={isEntered}
            aria-disabled={!isOpen}
            aria-label={`${name}, ${eventName(event)}, ${verdict ? verdictLine(verdict) : 'not offered'}`}
            maxFontSizeMultiplier={1.3}
            {...NO_TAB_STOP}
            onPress={isOpen ? () => onToggle(member, event) : undefined}
            style={[styles.cell, isDense && styles.dense, styles[lookOf(verdict, isEntered)]]}
          >
            {cellText(verdict, isEntered)}
          </NativeText>
        );
      })}
    </Box>
  );
});

const NO_TAB_STOP = { tabIndex: -1 };

const useStyles = themedStyles((colors) => {
  const look = (color: string, backgroundColor: string): TextStyle => ({
    color,
    backgroundColor,
    fontWeight: '600',
  });
  return {
    row: { flexDirection: 'row', gap: 2, padding: 2, ...ruleAbove(colors) },
    name: { width: NAME_WIDTH, justifyContent: 'center', paddingLeft: space.sm + 2 },
    cell: {
      flex: 1,
      minHeight: TOUCH_TARGET + 1,
      paddingVertical: 6,
      borderRadius: radius.sm,
      overflow: 'hidden',
      fontFamily: FONT_FAMILY,
      fontSize: 13,
      lineHeight: 16,
      fontVariant: ['tabular-nums'],
      textAlign: 'center',
      userSelect: 'none',
    },
    dense: { fontSize: 11, letterSpacing: -0.3 },
    plain: { color: colors.muted },
    near: look(colors.warning, colors.warningSoft),
    met: look(colors.success, colors.successSoft),
    entered: look(colors.onAccent, colors.accent),
    enteredWithoutCut: look(colors.onAccent, colors.warning),
  };
});
