import type { ReactNode, Ref } from 'react';
import { ScrollView, useWindowDimensions, type ScrollViewInstance, type ScrollViewProps } from 'react-native';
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

interface Widths {
  pinnedWidth: number;
  minCellWidth: number;
}

interface PinnedTableProps extends Widths {
  /** Left out where `PinnedHeadings` shows them apart. */
  headings?: ReactNode[];
  rows: TableRow[];
  rowHeight?: number;
  headingHeight?: number;
  onScroll?: ScrollViewProps['onScroll'];
}

const useScale = () => Math.min(Math.max(1, useWindowDimensions().fontScale), MAX_FONT_SCALE);

function Cells({ cells, width }: { cells: ReactNode[]; width: number }) {
  const styles = useStyles();
  return cells.map((cell, column) => (
    <Box key={column} style={[styles.cell, { width }]}>
      {cell}
    </Box>
  ));
}

/** A short table whose first column is pinned. Sizes are for normal text and grow with the system's. */
export function PinnedTable({
  headings,
  rows,
  pinnedWidth,
  minCellWidth,
  rowHeight = TOUCH_TARGET + 2,
  headingHeight = TOUCH_TARGET,
  onScroll,
}: PinnedTableProps) {
  const styles = useStyles();
  const scale = useScale();
  const width = minCellWidth * scale;
  const rowStyle = (at: number) => [
    styles.row,
    (headings || at > 0) && styles.ruled,
    { height: rowHeight * scale },
  ];
  const headingStyle = [styles.row, { height: headingHeight * scale }];
  return (
    <Card flush style={styles.row}>
      <Box style={{ width: pinnedWidth * scale }}>
        {headings && <Box style={headingStyle} />}
        {rows.map(({ key, pinned, highlighted, onPress }, at) => (
          <Touchable
            key={key}
            onPress={onPress}
            style={[rowStyle(at), styles.pinned, highlighted && styles.highlighted]}
          >
            {pinned}
          </Touchable>
        ))}
      </Box>
      <ScrollView
        horizontal
        tabIndex={0}
        contentContainerStyle={styles.grow}
        onScroll={onScroll}
        scrollEventThrottle={16}
      >
        <Box style={styles.grow}>
          {headings && (
            <Box style={headingStyle}>
              <Cells cells={headings} width={width} />
            </Box>
          )}
          {rows.map(({ key, cells, onPress }, at) => (
            <Touchable
              key={key}
              testID={`cells-${key}`}
              // The pinned cell is the row's button for keyboards and screen readers.
              accessible={false}
              role={undefined}
              onPress={onPress}
              style={rowStyle(at)}
            >
              <Cells cells={cells} width={width} />
            </Touchable>
          ))}
        </Box>
      </ScrollView>
    </Card>
  );
}

/** A table's headings by themselves, for a screen to hold in view. `ref` moves them sideways with the cells. */
export function PinnedHeadings({
  headings,
  pinnedWidth,
  minCellWidth,
  ref,
}: Widths & { headings: ReactNode[]; ref: Ref<ScrollViewInstance> }) {
  const styles = useStyles();
  const scale = useScale();
  return (
    <Box style={styles.held}>
      <Card flush style={[styles.apart, { paddingLeft: pinnedWidth * scale }]}>
        <ScrollView
          ref={ref}
          horizontal
          scrollEnabled={false}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.grow}
        >
          <Cells cells={headings} width={minCellWidth * scale} />
        </ScrollView>
      </Card>
    </Box>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row' },
  ruled: ruleAbove(colors),
  pinned: { alignItems: 'center', paddingLeft: space.sm + 2 },
  highlighted: { backgroundColor: colors.accentSoft },
  cell: { flexGrow: 1, justifyContent: 'center' },
  grow: { flexGrow: 1 },
  held: { backgroundColor: colors.background, paddingBottom: space.xs },
  apart: { paddingVertical: space.sm },
}));
