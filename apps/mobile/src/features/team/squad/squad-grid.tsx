import { distanceOf, eventName } from '@swimtrack/core/event';
import { memo, useMemo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Box } from '@/platform/elements';
import { Card } from '@/ui/card';
import { plainChoices, SelectChip } from '@/ui/chip';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { groupOf } from './columns';
import type { Entered } from './data';
import { NAME_WIDTH, type RowActions } from './grid-row';
import { GridRows } from './grid-rows';
import { ORDERS, type Member } from './members';

const CELL_WIDTH = { least: 47, roomy: 62 };

interface SquadGridProps extends RowActions {
  members: Member[];
  events: string[];
  entered: Entered;
}

export const SquadGrid = memo(function SquadGrid({
  members,
  events,
  entered,
  onOpen,
  onToggle,
}: SquadGridProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const [order, setOrder] = useState('cuts');
  const [chosenGroup, setGroup] = useState<string>();

  const groups = [...new Set(events.map(groupOf))];
  const cellWidth = (shown: string[]) => (width - NAME_WIDTH) / shown.length / fontScale;
  const group =
    cellWidth(events) >= CELL_WIDTH.least
      ? undefined
      : (groups.find((each) => each === chosenGroup) ?? groups[0]);
  const columns = useMemo(
    () => events.filter((event) => !group || groupOf(event) === group),
    [events, group],
  );
  const isDense = cellWidth(columns) < CELL_WIDTH.roomy;

  return (
    <View
      testID="squad-grid"
      style={styles.grid}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
    >
      {width > 0 && group && (
        <Segmented label="Stroke" value={group} options={plainChoices(groups)} onChange={setGroup} />
      )}
      {width > 0 && (
        <Card flush style={styles.fill}>
          <Box style={styles.headings}>
            <Box style={styles.corner}>
              <SelectChip label="Sort by" value={order} options={ORDERS} onChange={setOrder} />
            </Box>
            {columns.map((event) => (
              <Touchable
                key={event}
                aria-label={`Sort by ${eventName(event)}`}
                onPress={() => setOrder(event)}
                style={[styles.heading, event === order && styles.sorted]}
              >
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
          <GridRows {...{ members, order, columns, entered, isDense, onOpen, onToggle }} />
        </Card>
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  grid: { flex: 1, gap: space.sm },
  fill: { flex: 1 },
  headings: { flexDirection: 'row', gap: 2, paddingHorizontal: 2, paddingVertical: space.xs },
  corner: { width: NAME_WIDTH, alignItems: 'flex-start', paddingLeft: space.xs },
  heading: { flex: 1, justifyContent: 'center', borderRadius: radius.sm },
  sorted: { backgroundColor: colors.accentSoft },
}));
