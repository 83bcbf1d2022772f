import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import Calculator from 'lucide-react-native/icons/calculator';
import Flag from 'lucide-react-native/icons/flag';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Trophy from 'lucide-react-native/icons/trophy';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { serverAddress } from '@/platform/server-address';
import { FONT_FAMILY, radius, space, useColors, useIsWide } from '@/ui/theme';

const TABS = [
  { name: 'standards', title: 'Standards', Icon: ListChecks },
  { name: 'swimmers', title: 'Swimmers', Icon: UserRound },
  { name: 'records', title: 'Records', Icon: Trophy },
  { name: 'goals', title: 'Goals', Icon: Flag },
  { name: 'tools', title: 'Tools', Icon: Calculator },
];

const styles = StyleSheet.create({
  label: { fontFamily: FONT_FAMILY, fontWeight: '600' },
  beside: { fontSize: 15 },
  // The smallest phones need the tab's padding too.
  below: { fontSize: 11, marginHorizontal: -space.xs, maxWidth: 80 },
});

export function AppTabs() {
  const colors = useColors();
  const isWide = useIsWide();
  const { bottom, left } = useSafeAreaInsets();
  if (!serverAddress()) return <Redirect href="/server" />;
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
      {TABS.map(({ name, title, Icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{ title, tabBarIcon: ({ color }) => <Icon size={22} color={color} /> }}
        />
      ))}
    </Tabs>
  );
}
