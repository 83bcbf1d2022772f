import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { Box } from '@/platform/elements';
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
      <Box key={column} style={[styles.cell, { width: minCellWidth * scale }]}>
        {cell}
      </Box>
    ));
  return (
    <Card flush style={styles.row}>
      <Box style={{ width: pinnedWidth * scale }}>
        <Box style={headingStyle} />
        {rows.map(({ key, pinned, highlighted, onPress }) => (
          <Touchable
            key={key}
            onPress={onPress}
            style={[rowStyle, styles.pinned, highlighted && styles.highlighted]}
          >
            {pinned}
          </Touchable>
        ))}
      </Box>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.grow}>
        <Box style={styles.grow}>
          <Box style={headingStyle}>{cellsOf(headings)}</Box>
          {rows.map(({ key, cells, onPress }) => (
            <Touchable
              key={key}
              testID={`cells-${key}`}
              // The pinned cell is the row's button for keyboards and screen readers.
              accessible={false}
              role={undefined}
              onPress={onPress}
              style={rowStyle}
            >
              {cellsOf(cells)}
            </Touchable>
          ))}
        </Box>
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
}));
