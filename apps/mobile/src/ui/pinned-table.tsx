import type { ReactNode } from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';
import { Card } from './card';
import { MAX_FONT_SCALE, ruleAbove, space, themedStyles, TOUCH_TARGET } from './theme';
import { Touchable } from './touchable';

interface TableRow {
  key: string;
  /** Stays in view while the cells scroll sideways. */
  pinned: ReactNode;
  cells: ReactNode[];
  highlighted?: boolean;
  onPress?: () => void;
}

interface PinnedTableProps {
  headings: ReactNode[];
  rows: TableRow[];
  pinnedWidth: number;
  minCellWidth: number;
  rowHeight?: number;
  headingHeight?: number;
}

/** A short table whose first column is pinned. Sizes are for normal text and grow with the system's. */
export function PinnedTable({
  headings,
  rows,
  pinnedWidth,
  minCellWidth,
  rowHeight = TOUCH_TARGET + 2,
  headingHeight = TOUCH_TARGET,
}: PinnedTableProps) {
  const styles = useStyles();
  const scale = Math.min(Math.max(1, useWindowDimensions().fontScale), MAX_FONT_SCALE);
  const rowStyle = [styles.row, styles.ruled, { height: rowHeight * scale }];
  const headingStyle = [styles.row, { height: headingHeight * scale }];
  const cellsOf = (cells: ReactNode[]) =>
    cells.map((cell, column) => (
      <View key={column} style={[styles.cell, { width: minCellWidth * scale }]}>
        {cell}
      </View>
    ));
  return (
    <Card flush style={styles.row}>
      <View style={{ width: pinnedWidth * scale }}>
        <View style={headingStyle} />
        {rows.map(({ key, pinned, highlighted, onPress }) => {
          const Container = onPress ? Touchable : View;
          return (
            <Container
              key={key}
              {...(onPress && { onPress })}
              style={[rowStyle, styles.pinned, highlighted && styles.highlighted]}
            >
              {pinned}
            </Container>
          );
        })}
      </View>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.grow}>
        <View style={styles.grow}>
          <View style={headingStyle}>{cellsOf(headings)}</View>
          {rows.map(({ key, cells, onPress }) => (
            <Pressable
              key={key}
              testID={`cells-${key}`}
              accessible={false}
              tabIndex={-1}
              onPress={onPress}
              style={({ pressed }) => [rowStyle, pressed && onPress && styles.pressed]}
            >
              {cellsOf(cells)}
            </Pressable>
          ))}
        </View>
      </ScrollView>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row' },
  ruled: ruleAbove(colors),
  pinned: { alignItems: 'center', paddingLeft: space.sm + 2 },
  highlighted: { backgroundColor: colors.accentSoft },
  cell: { flexGrow: 1, justifyContent: 'center' },
  grow: { flexGrow: 1 },
  pressed: { opacity: 0.6 },
}));
