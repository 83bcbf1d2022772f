import type { MouseEvent } from 'react';
import { Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FONT_FAMILY, radius, space, themedStyles, TOUCH_TARGET, useColors } from '@/ui/theme';
import type { Tab } from './tab';

interface TabBarProps {
  tabs: Tab[];
  current: string | undefined;
  isWide: boolean;
  onOpen: (name: string) => void;
}

/** Links, which a modifier key leaves to the browser to open in a tab of its own. */
export function TabBar({ tabs, current, isWide, onOpen }: TabBarProps) {
  const styles = useStyles();
  const { accent, muted } = useColors();
  const { top, bottom, left } = useSafeAreaInsets();
  const follow = (name: string) => (event: MouseEvent) => {
    if (event.metaKey || event.ctrlKey || event.shiftKey) return;
    event.preventDefault();
    onOpen(name);
  };
  return (
    <View style={[styles.bar, isWide ? { paddingTop: top, paddingLeft: left } : { paddingBottom: bottom }]}>
      <View role="tablist" style={isWide ? styles.side : styles.bottom}>
        {tabs.map(({ name, title, Icon }) => {
          const isCurrent = name === current;
          const look = isWide ? [styles.sideTab, isCurrent && styles.currentSideTab] : styles.bottomTab;
          return (
            <a
              key={name}
              href={`/${name}`}
              role="tab"
              aria-selected={isCurrent}
              onClick={follow(name)}
              className={isWide ? 'tab' : 'tab even'}
            >
              <View style={look}>
                <Icon size={22} color={isCurrent ? accent : muted} />
                <Text style={[styles.label, isWide && styles.sideLabel, isCurrent && styles.currentLabel]}>
                  {title}
                </Text>
              </View>
            </a>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { backgroundColor: colors.surface },
  bottom: { flexDirection: 'row', height: 60, borderTopWidth: 1, borderColor: colors.border },
  bottomTab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: space.md },
  side: {
    flex: 1,
    width: 200,
    padding: space.md,
    gap: space.xs,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  sideTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.lg,
    borderRadius: radius.md,
  },
  currentSideTab: { backgroundColor: colors.accentSoft },
  label: { fontFamily: FONT_FAMILY, fontSize: 11, fontWeight: '600', color: colors.muted },
  sideLabel: { fontSize: 15 },
  currentLabel: { color: colors.accent },
}));
