import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { memo, useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { gridKeys } from '@/platform/grid-keys';
import { usePullToRefresh } from '@/shell/scroller';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { cellsOf } from './cells';
import type { GridColumn } from './columns';
import { NONE, type Entered } from './data';
import { GridRow, ROW_HEIGHT, type RowActions } from './grid-row';
import { sortMembers, type Member } from './members';

const KEY =
  'Tap a time to enter it, or a name for the reasons and days away. Amber is a near miss or a bonus time. “+0.31” is 0.31 to go, and “#12” is an event with no cut. “Cut?” or “In?” meets the time but the window is unknown, and “Age?” needs a birthday or the first day. Y, S or L marks another course, * an unofficial time and ^ one adjusted for altitude.';
const KEYS = 'Arrow keys move, Space enters or withdraws, and Enter opens the swimmer.';

// By place, so that sorting redraws the rows in view where they are.
const keyOf = (_: Member, index: number) => String(index);

const within = (value: number, length: number) => Math.max(0, Math.min(length - 1, value));

interface GridRowsProps extends RowActions {
  members: Member[];
  order: string;
  columns: GridColumn[];
  entered: Entered;
  isDense: boolean;
  /** Shows the columns before or after these. False if there are none. */
  onTurn: (step: number) => boolean;
}

/** Mounts only the rows in view. */
export const GridRows = memo(function GridRows(props: GridRowsProps) {
  const { members, order, columns, entered, isDense, onOpen, onToggle, onTurn } = props;
  const list = useRef<LegendListRef>(null);
  const rows = useMemo(() => sortMembers(members, order), [members, order]);
  useEffect(() => void list.current?.scrollToOffset({ offset: 0, animated: false }), [order]);

  // The cursor shows from the first arrow key on, and starts where the last click was.
  const [cursor, setCursor] = useState<{ row: number; column: number } | null>(null);
  const clicked = useRef<{ row: number; column: number } | null>(null);
  const onClick = useCallback(
    (member: Member, event: string) => {
      clicked.current = {
        row: rows.indexOf(member),
        column: columns.findIndex((each) => each.event === event),
      };
      setCursor(null);
      onToggle(member, event);
    },
    [rows, columns, onToggle],
  );
  const at = cursor && {
    row: within(cursor.row, rows.length),
    column: within(cursor.column, columns.length),
  };
  const [member, column] = at ? [rows[at.row], columns[at.column]] : [];
  const eventsOf = ({ id }: Member) => entered.events.get(id) ?? NONE;
  const [cell] = member && column ? cellsOf(entered.terms, member, eventsOf(member), [column]) : [];

  function onMove(down: number, across: number) {
    const from = at ?? clicked.current;
    const row = from ? within(from.row + down, rows.length) : 0;
    const wanted = from ? from.column + across : 0;
    const hasTurned = across !== 0 && wanted !== within(wanted, columns.length) && onTurn(across);
    setCursor({ row, column: hasTurned ? -across * Infinity : wanted });
    void list.current?.scrollIndexIntoView({ index: row, animated: false });
  }
  const keys = gridKeys({
    onMove,
    onToggle: () => member && column && cell?.canToggle && onToggle(member, column.event),
    onOpen: () => member && onOpen(member),
  });

  return (
    <View {...keys} role="group" aria-label={`Entries. ${KEYS}`} style={styles.list}>
      <LegendList
        {...usePullToRefresh()}
        ref={list}
        data={rows}
        extraData={[props, cursor]}
        keyExtractor={keyOf}
        estimatedItemSize={ROW_HEIGHT}
        drawDistance={2 * ROW_HEIGHT}
        recycleItems
        style={styles.list}
        renderItem={({ item, index }) => (
          <GridRow
            {...{ columns, isDense, onOpen }}
            onToggle={onClick}
            member={item}
            events={eventsOf(item)}
            terms={entered.terms}
            cursor={at?.row === index ? at.column : null}
          />
        )}
        ListFooterComponent={
          <Text variant="small" tone="muted" style={styles.key}>
            {rows.length > 0 ? KEY : 'Nobody fits these filters.'}
          </Text>
        }
      />
      {cell && (
        <View aria-live="polite" style={styles.cursorLine}>
          <Text variant="small" numberOfLines={1} testID="grid-cursor">
            {cell.spoken + (cell.isEntered ? ', entered' : '')}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={1}>
            {KEYS}
          </Text>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  list: { flex: 1 },
  key: { padding: space.md, maxWidth: 640 },
  cursorLine: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md, padding: space.sm },
});
