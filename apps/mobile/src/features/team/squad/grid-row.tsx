import { formatAgeRange } from '@swimtrack/core/age';
import { memo } from 'react';
import { Text as NativeText, type TextStyle } from 'react-native';
import { Box } from '@/platform/elements';
import { Text } from '@/ui/text';
import { FONT_FAMILY, radius, ruleAbove, space, themedStyles, TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { joinFacts } from '@/ui/wording';
import { cellsOf } from './cells';
import type { GridColumn } from './columns';
import type { Terms } from './data';
import type { Member } from './members';
import { entriesOf } from './tally';

export const ROW_HEIGHT = TOUCH_TARGET + 6;
export const NAME_WIDTH = 148;

export interface RowActions {
  onOpen: (member: Member) => void;
  onToggle: (member: Member, event: string) => void;
}

interface GridRowProps extends RowActions {
  member: Member;
  columns: readonly GridColumn[];
  events: readonly string[];
  terms: Terms;
  isDense: boolean;
  /** The column that the arrow keys are on, if they are on this row. */
  cursor: number | null;
}

/** A laptop shows some 300 cells, so each is a single text element. */
export const GridRow = memo(function GridRow(props: GridRowProps) {
  const { member, columns, events, terms, isDense, cursor, onOpen, onToggle } = props;
  const styles = useStyles();
  const { name, sex } = member.profile.swimmer;
  const isOver = entriesOf(terms, member, events).excess !== undefined;
  const count = `${events.length} of ${terms.rules.limits.individual} entered`;
  return (
    <Box testID="squad-row" style={styles.row}>
      <Touchable onPress={() => onOpen(member)} style={styles.name}>
        <Text variant="small" bold numberOfLines={1}>
          {name}
        </Text>
        <Text variant="tiny" tone={isOver ? 'danger' : 'muted'} numberOfLines={1}>
          {joinFacts(
            `${sex} ${member.age ? formatAgeRange(member.age) : ''}`,
            isOver ? 'over a limit' : count,
          )}
        </Text>
      </Touchable>
      {cellsOf(terms, member, events, columns).map(({ text, look, spoken, isEntered, canToggle }, at) => (
        <NativeText
          key={at}
          role="checkbox"
          aria-checked={isEntered}
          aria-disabled={!canToggle}
          aria-label={spoken}
          maxFontSizeMultiplier={1.3}
          {...NO_TAB_STOP}
          onPress={canToggle ? () => onToggle(member, columns[at]?.event ?? '') : undefined}
          style={[styles.cell, isDense && styles.dense, styles[look], at === cursor && styles.cursor]}
        >
          {text}
        </NativeText>
      ))}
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
    open: { color: colors.text, backgroundColor: colors.background },
    cursor: { outlineWidth: 2, outlineStyle: 'solid', outlineColor: colors.text },
    near: look(colors.warning, colors.warningSoft),
    met: look(colors.success, colors.successSoft),
    entered: look(colors.onAccent, colors.accent),
    doubtful: look(colors.onAccent, colors.warning),
  };
});
