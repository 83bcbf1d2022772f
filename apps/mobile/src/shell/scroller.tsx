import { useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { refreshEverything } from '@/resources/refresh';
import { space } from '@/ui/theme';

/** Pull to refresh, as props for a `RefreshControl` or a list. */
export function usePullToRefresh() {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = () => {
    setRefreshing(true);
    void refreshEverything().finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}

/** A scrolling column with pull to refresh, whose buttons work while the keyboard is open. */
export function Scroller({ contentContainerStyle, ...props }: ScrollViewProps) {
  return (
    <ScrollView
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      refreshControl={<RefreshControl {...usePullToRefresh()} />}
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { gap: space.md, paddingBottom: space.xl } });
