import { distanceOf, eventName } from '@swimtrack/core/event';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useCallback, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Box } from '@/platform/elements';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { plainChoices, SelectChip } from '@/ui/chip';
import { Row } from '@/ui/layout';
import { Segmented } from '@/ui/segmented';
import { forgetLastTap } from '@/ui/single-tap';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { pagesOf, type GridColumn } from './columns';
import type { Entered } from './data';
import { NAME_WIDTH, type RowActions } from './grid-row';
import { GridRows } from './grid-rows';
import { ORDERS, type Member } from './members';

const CELL_WIDTH = { least: 54, roomy: 68 };

interface SquadGridProps extends RowActions {
  members: Member[];
  allColumns: GridColumn[];
  entered: Entered;
}

/** The grid never scrolls sideways. It shows all columns if they fit, and otherwise one tab's, a page at a time. */
function usePages(all: GridColumn[], most: number) {
  const pages = useMemo(() => {
    if (all.length <= most) return [all];
    const tabs = [...new Set(all.map(({ tab }) => tab))];
    return tabs.flatMap((name) =>
      pagesOf(
        all.filter(({ tab }) => tab === name),
        most,
      ),
    );
  }, [all, most]);
  const [shown, show] = useState<GridColumn>();
  // Filters and resizing change the pages, so the place is kept by a column, or else by its tab.
  const at = Math.max(
    0,
    pages.findIndex(([first]) => first?.tab === shown?.tab),
    pages.findIndex((page) => page.some(({ tab, event }) => tab === shown?.tab && event === shown.event)),
  );
  const onTurn = useCallback(
    (step: number) => {
      const first = pages[at + step]?.[0];
      if (first) show(first);
      return first !== undefined;
    },
    [pages, at],
  );
  return { pages, at, show, onTurn };
}

export const SquadGrid = memo(function SquadGrid({
  members,
  allColumns,
  entered,
  onOpen,
  onToggle,
}: SquadGridProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const [order, setOrder] = useState(members.some(({ cuts }) => cuts > 0) ? 'cuts' : 'name');

  const room = (width - NAME_WIDTH) / fontScale;
  const { pages, at, show, onTurn } = usePages(allColumns, Math.max(2, Math.floor(room / CELL_WIDTH.least)));
  const columns = pages[at] ?? allColumns;
  const tabs = [...new Set(allColumns.map(({ tab }) => tab))];
  const isDense = room / columns.length < CELL_WIDTH.roomy;
  const showsDays = pages.length === 1 && new Set(columns.map(({ day }) => day)).size > 1;

  function turn(step: number) {
    forgetLastTap();
    onTurn(step);
  }
  const pager = (step: number, label: string) =>
    pages.length > tabs.length && (
      <IconButton
        icon={step < 0 ? ChevronLeft : ChevronRight}
        label={label}
        tone={pages[at + step] ? 'accent' : 'muted'}
        onPress={() => turn(step)}
      />
    );

  return (
    <View
      testID="squad-grid"
      style={styles.grid}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {width > 0 && pages.length > 1 && (
        <Row gap="none">
          {pager(-1, 'Earlier events')}
          <Box style={styles.tabs}>
            <Segmented
              label={columns[0]?.day ? 'Day' : 'Stroke'}
              value={columns[0]?.tab}
              options={plainChoices(tabs)}
              onChange={(name) => show(allColumns.find(({ tab }) => tab === name))}
            />
          </Box>
          {pager(1, 'Later events')}
        </Row>
      )}
      {width > 0 && (
        <Card flush style={styles.fill}>
          <Box style={styles.headings}>
            <Box style={styles.corner}>
              <SelectChip label="Sort by" value={order} options={ORDERS} onChange={setOrder} />
            </Box>
            {columns.map(({ event, tab }, index) => (
              <Touchable
                key={tab + event}
                aria-label={`Sort by ${eventName(event)}`}
                onPress={() => setOrder(event)}
                style={[styles.heading, event === order && styles.sorted]}
              >
                {showsDays && (
                  <Text variant="tiny" tone="accent" bold center numberOfLines={1}>
                    {tab === columns[index - 1]?.tab ? ' ' : tab}
                  </Text>
                )}
                <Text variant="small" bold center tone={event === order ? 'accent' : 'text'}>
                  {distanceOf(event)}
                  {event === order && ' ↓'}
                </Text>
                <Text variant="tiny" tone="muted" center>
                  {eventName(event).replace(/^\d+ /, '')}
                </Text>
              </Touchable>
            ))}
          </Box>
          <GridRows {...{ members, order, columns, entered, isDense, onOpen, onToggle, onTurn }} />
        </Card>
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  grid: { flex: 1, gap: space.sm },
  tabs: { flex: 1 },
  fill: { flex: 1 },
  headings: { flexDirection: 'row', gap: 2, paddingHorizontal: 2, paddingVertical: space.xs },
  corner: { width: NAME_WIDTH, alignItems: 'flex-start', paddingLeft: space.xs },
  heading: { flex: 1, justifyContent: 'center', borderRadius: radius.sm },
  sorted: { backgroundColor: colors.accentSoft },
}));
