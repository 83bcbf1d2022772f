import { formatAgeRange } from '@swimtrack/core/age';
import { COURSE_LETTERS, eventName, type Course } from '@swimtrack/core/event';
import { isMet, type QualificationStatus } from '@swimtrack/core/season-planning/qualification';
import { statusLine } from '@swimtrack/core/season-planning/reason';
import { isNearMiss } from '@swimtrack/core/season-planning/suggestions';
import { formatGap, formatTime } from '@swimtrack/core/time';
import { memo } from 'react';
import { Text as NativeText, type TextStyle } from 'react-native';
import { Box } from '@/platform/elements';
import { Text } from '@/ui/text';
import { FONT_FAMILY, radius, ruleAbove, space, themedStyles, TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { joinFacts } from '@/ui/wording';
import type { Member, Standing } from './members';

export const ROW_HEIGHT = TOUCH_TARGET + 6;
export const NAME_WIDTH = 148;

const WORD_OF_STATUS: Partial<Record<QualificationStatus, string>> = {
  qualified: 'Cut',
  'window-unknown': 'Cut?',
  bonus: 'Bonus',
  'too-old': 'Old time',
  'too-late': 'Too late',
  'too-fast': 'Too fast',
  'cannot-tell': 'Age?',
};

function lookOf(standing: Standing | undefined, isEntered: boolean) {
  if (isEntered) return standing && isMet(standing) ? 'entered' : 'enteredWithoutCut';
  if (!standing) return 'plain';
  if (isMet(standing)) return 'met';
  return isNearMiss(standing) || standing.status === 'bonus' ? 'near' : 'plain';
}

function cellText(standing: Standing | undefined, isEntered: boolean, course: Course): string {
  const swim = standing?.swim;
  if (!swim) return isEntered ? 'NT\n✓ In' : standing ? '–\n ' : '';
  const word = WORD_OF_STATUS[standing.status] ?? formatGap(standing.gapCs ?? 0);
  const mark = !isEntered ? word : isMet(standing) ? '✓ In' : '✓ No cut';
  const notes = (swim.course === course ? '' : COURSE_LETTERS[swim.course]) + (swim.unofficial ? '*' : '');
  return `${formatTime(swim.timeCs)}${notes}\n${mark}`;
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
        const standing = member.standings.get(event);
        const isEntered = entered.includes(event);
        const isOpen = standing !== undefined || isEntered;
        return (
          <NativeText
            key={column}
            role="checkbox"
            aria-checked={isEntered}
            aria-disabled={!isOpen}
            aria-label={`${name}, ${eventName(event)}, ${standing ? statusLine(standing) : 'not offered'}`}
            maxFontSizeMultiplier={1.3}
            {...NO_TAB_STOP}
            onPress={isOpen ? () => onToggle(member, event) : undefined}
            style={[styles.cell, isDense && styles.dense, styles[lookOf(standing, isEntered)]]}
          >
            {cellText(standing, isEntered, member.course)}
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
