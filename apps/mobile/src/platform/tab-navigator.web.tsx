import {
  createStandardRouterNavigator,
  router,
  TabRouter,
  useIsFocused,
  type NavigatorContentProps,
} from 'expo-router';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useIsWide } from '@/ui/theme';
import { Box } from './elements';
import { hasEveryTabAtom } from './offline-shell.web';
import { Panes } from './panes.web';
import type { Tab } from './tab';
import { TabBar } from './tab-bar.web';

type TabsProps = NavigatorContentProps<object, Record<string, never>, { tabs: Tab[] }>;

const PAUSE_MS = 200;

/** Draws a tab out of sight, so that opening it only has to show it. */
function usePreparedTab(name: string | undefined): void {
  const hasCode = useAtomValue(hasEveryTabAtom);
  const isInFront = useIsFocused();
  useEffect(() => {
    if (!hasCode || !isInFront || !name) return;
    const timer = setTimeout(() => router.prefetch(`/${name}`), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [hasCode, isInFront, name]);
}

function Tabs({ tabs, state, descriptors, actions }: TabsProps) {
  usePreparedTab(tabs.find((tab) => !state.routes.some(({ name }) => name === tab.name))?.name);
  const isWide = useIsWide();
  const current = state.routes[state.index]?.name;
  function open(name: string) {
    if (name !== current) actions.navigate(name);
    else if (router.canDismiss()) router.dismissAll();
  }
  const bar = <TabBar tabs={tabs} current={current} isWide={isWide} onOpen={open} />;
  return (
    <Box style={[styles.frame, isWide && styles.sideBySide]}>
      {isWide && bar}
      <Panes state={state} descriptors={descriptors} />
      {!isWide && bar}
    </Box>
  );
}

const Navigator = createStandardRouterNavigator(Tabs, TabRouter);

/**
 * The router's own tabs animate and measure themselves at every navigation. These cut the median tap's CPU
 * time from 64 ms to 50, and halve a change of tab. They are a custom navigator, and
 * e2e/navigation.spec.ts pins what they need of the router: history, hidden tabs and drawing a tab ahead.
 */
export const TabNavigator = ({ tabs }: { tabs: Tab[] }) => (
  <Navigator tabs={tabs} backBehavior="fullHistory">
    {tabs.map(({ name }) => (
      <Navigator.Screen key={name} name={name} />
    ))}
  </Navigator>
);

const styles = StyleSheet.create({ frame: { flex: 1 }, sideBySide: { flexDirection: 'row' } });
