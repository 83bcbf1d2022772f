import { StyleSheet } from 'react-native';
import { Box } from '@/platform/elements';
import { Text } from './text';
import { radius, space, useColors } from './theme';

export const SOFT_COLOR_OF_TONE = {
  muted: 'sunken',
  accent: 'accentSoft',
  success: 'successSoft',
  warning: 'warningSoft',
  danger: 'dangerSoft',
} as const;

export type StatusTone = keyof typeof SOFT_COLOR_OF_TONE;

/** A word of status, such as "Unofficial" or "DQ". */
export function Tag({ label, tone = 'muted' }: { label: string; tone?: StatusTone }) {
  return (
    <Box style={[styles.badge, { backgroundColor: useColors()[SOFT_COLOR_OF_TONE[tone]] }]}>
      <Text variant="tiny" tone={tone} bold center>
        {label}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 36, paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.sm },
});

export const badgeShape = styles.badge;
