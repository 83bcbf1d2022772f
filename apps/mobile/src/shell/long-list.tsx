import { LegendList } from '@legendapp/list/react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '@/platform/elements';
import { radius, space } from '@/ui/theme';
import { usePullToRefresh } from './scroller';

interface LongListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Usually a `ListRow`, with `first={index === 0}`. */
  renderRow: (item: Item, index: number) => ReactNode;
  header?: ReactElement;
  footer?: ReactElement;
  onEndReached?: () => void;
}

/** A flush card of any length that mounts only the rows in view. Its `Screen` takes `scroll={false}`. */
export function LongList<Item>({
  items,
  keyOf,
  renderRow,
  header,
  footer,
  onEndReached,
}: LongListProps<Item>) {
  return (
    <LegendList
      {...usePullToRefresh()}
      data={items}
      extraData={renderRow}
      keyExtractor={keyOf}
      estimatedItemSize={60}
      recycleItems
      renderItem={({ item, index }) => (
        <Box style={[styles.row, index === 0 && styles.first, index === items.length - 1 && styles.last]}>
          {renderRow(item, index)}
        </Box>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListHeaderComponentStyle={header && styles.header}
      ListFooterComponentStyle={styles.footer}
      onEndReached={onEndReached}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  header: { paddingBottom: space.md },
  footer: { paddingVertical: space.md },
  row: { overflow: 'hidden' },
  first: { borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  last: { borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
});
