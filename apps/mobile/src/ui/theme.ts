import { remember } from '@swimtrack/core/standards/remember';
import { useSyncExternalStore } from 'react';
import {
  Appearance,
  Platform,
  StyleSheet,
  useWindowDimensions,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

const light = {
  background: '#F3F6FA',
  surface: '#FFFFFF',
  sunken: '#E2E8F0',
  raised: '#FFFFFF',
  border: '#DDE4ED',
  fieldBorder: '#8392A7',
  text: '#0F1B2D',
  muted: '#4F5F75',
  accent: '#0369A1',
  onAccent: '#FFFFFF',
  accentSoft: '#E0F0FA',
  success: '#166F37',
  successSoft: '#E2F3E8',
  warning: '#854008',
  warningSoft: '#FEF3C7',
  danger: '#B91C1C',
  dangerSoft: '#FDE8E8',
  scrim: '#0A142199',
};

export type Colors = typeof light;

/** For what is printed or shared, whatever the screen is showing. */
export const LIGHT_COLORS = light;

const dark: Colors = {
  background: '#0A1421',
  surface: '#142233',
  sunken: '#22344A',
  raised: '#405875',
  border: '#273A51',
  fieldBorder: '#66799A',
  text: '#F1F5F9',
  muted: '#9FB0C5',
  accent: '#38BDF8',
  onAccent: '#06182A',
  accentSoft: '#12354D',
  success: '#4ADE80',
  successSoft: '#133A2B',
  warning: '#FCD34D',
  warningSoft: '#3A2F12',
  danger: '#FCA5A5',
  dangerSoft: '#431D25',
  scrim: '#000000B3',
};

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 8, md: 12, lg: 16, pill: 999 } as const;
export const TOUCH_TARGET = 44;
/** Android's largest text. iOS goes on to three times, where a time no longer fits beside its event. */
export const MAX_FONT_SCALE = 2;
export const FONT_FAMILY = Platform.select({ web: '"Inter Variable", system-ui, sans-serif' });

// Every text asks, so one listener serves all: `useColorScheme` would query the browser for each.
let isDark = Appearance.getColorScheme() === 'dark';
const schemeListeners = new Set<() => void>();

Appearance.addChangeListener(({ colorScheme }) => {
  isDark = colorScheme === 'dark';
  schemeListeners.forEach((listener) => listener());
});

function watchScheme(listener: () => void) {
  schemeListeners.add(listener);
  return () => schemeListeners.delete(listener);
}

const readIsDark = () => isDark;

export const useIsDark = (): boolean => useSyncExternalStore(watchScheme, readIsDark);
export const useColors = (): Colors => (useIsDark() ? dark : light);

/** True on a tablet or laptop, where navigation moves to the side. */
export const useIsWide = (): boolean => useWindowDimensions().width >= 900;

/** Styles built once for light or dark, when first used, as a hook. */
export function themedStyles<Styles extends Record<string, ViewStyle | TextStyle>>(
  build: (colors: Colors) => Styles,
) {
  const sheetFor = remember((colors: Colors) => StyleSheet.create(build(colors)));
  return function useStyles() {
    return sheetFor(useColors());
  };
}

/** The line between two rows of a card. */
export const ruleAbove = ({ border }: Colors) => ({ borderTopWidth: 1, borderTopColor: border });
