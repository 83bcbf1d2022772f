import { formatGap, formatTime } from '@swimtrack/core/time';
import { StyleSheet } from 'react-native';
import { Text, type TextProps } from '@/ui/text';

const styles = StyleSheet.create({ time: { fontVariant: ['tabular-nums'], textAlign: 'right' } });

/** From here a time has one more digit than narrow columns allow for. */
export const TEN_MINUTES_CS = 60_000;

/** A time, or with `gap` a signed difference, right-aligned in equal-width digits. */
export function Time({ cs, gap, style, ...props }: TextProps & { cs: number; gap?: boolean }) {
  return (
    <Text {...props} style={[styles.time, style]}>
      {gap ? formatGap(cs) : formatTime(cs)}
    </Text>
  );
}
