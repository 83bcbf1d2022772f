import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { memo, useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { usePullToRefresh } from '@/shell/scroller';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { NO_EVENTS, type Entered } from './data';
import { GridRow, ROW_HEIGHT, type RowActions } from './grid-row';
import { sortMembers, type Member } from './members';

const KEY =
  'Tap a time to enter it, or a name for the reasons. Amber is a near miss or a bonus time. “+0.31” is 0.31 to go. “Cut?” or “In?” meets the time but the window is unknown, and “Age?” needs a birthday or the first day. Y, S or L marks another course, * an unofficial time and ^ one adjusted for altitude.';

// By place, so that sorting redraws the rows in view where they are.
const keyOf = (_: Member, index: number) => String(index);

interface GridRowsProps extends RowActions {
  members: Member[];
  order: string;
  columns: string[];
  entered: Entered;
  isDense: boolean;
}

/** Mounts only the rows in view. */
export const GridRows = memo(function GridRows(props: GridRowsProps) {
  const { members, order, entered, ...shared } = props;
  const list = useRef<LegendListRef>(null);
  const rows = useMemo(() => sortMembers(members, order), [members, order]);
  useEffect(() => void list.current?.scrollToOffset({ offset: 0, animated: false }), [order]);
  return (
    <LegendList
      {...usePullToRefresh()}
      ref={list}
      data={rows}
      extraData={props}
      keyExtractor={keyOf}
      estimatedItemSize={ROW_HEIGHT}
      drawDistance={2 * ROW_HEIGHT}
      recycleItems
      style={styles.list}
      renderItem={({ item }) => (
        <GridRow
          {...shared}
          member={item}
          entered={entered.events.get(item.id) ?? NO_EVENTS}
          limit={entered.limit}
        />
      )}
      ListFooterComponent={
        <Text variant="small" tone="muted" style={styles.key}>
          {rows.length > 0 ? KEY : 'Nobody fits these filters.'}
        </Text>
      }
    />
  );
});

const styles = StyleSheet.create({ list: { flex: 1 }, key: { padding: space.md, maxWidth: 640 } });
