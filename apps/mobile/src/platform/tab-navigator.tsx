import { Tabs } from 'expo-router/js-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FONT_FAMILY, radius, space, useColors, useIsWide } from '@/ui/theme';
import type { Tab } from './tab';

const styles = StyleSheet.create({
  label: { fontFamily: FONT_FAMILY, fontWeight: '600' },
  beside: { fontSize: 15 },
  // The smallest phones need the tab's padding too.
  below: { fontSize: 11, marginHorizontal: -space.xs, maxWidth: 80 },
});

export function TabNavigator({ tabs }: { tabs: Tab[] }) {
  const colors = useColors();
  const isWide = useIsWide();
  const { bottom, left } = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: colors.background },
        tabBarPosition: isWide ? 'left' : 'bottom',
        tabBarLabelPosition: isWide ? 'beside-icon' : 'below-icon',
        tabBarHideOnKeyboard: true,
        tabBarAllowFontScaling: isWide,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.muted,
        tabBarActiveBackgroundColor: isWide ? colors.accentSoft : undefined,
        tabBarItemStyle: isWide && { borderRadius: radius.md, marginBottom: space.xs },
        tabBarLabelStyle: [styles.label, isWide ? styles.beside : styles.below],
        tabBarStyle: [
          { backgroundColor: colors.surface, borderColor: colors.border },
          isWide
            ? { minWidth: 200 + left, width: 200 + left }
            : { height: 60 + bottom, paddingTop: space.xs },
        ],
      }}
    >
      {tabs.map(({ name, title, Icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{ title, tabBarIcon: ({ color }) => <Icon size={22} color={color} /> }}
        />
      ))}
    </Tabs>
  );
}
