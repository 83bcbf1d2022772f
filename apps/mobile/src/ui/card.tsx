import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { radius, space, themedStyles } from './theme';
import { Touchable } from './touchable';

interface CardProps {
  children: ReactNode;
  /** `accent` is for a screen's one headline, with `onAccent` text. */
  tone?: 'surface' | 'accent';
  /** No padding, for rows and tables that bring their own. */
  flush?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ tone = 'surface', flush, onPress, style, ...props }: CardProps) {
  const styles = useStyles();
  return (
    <Touchable
      {...props}
      onPress={onPress}
      style={[styles.card, styles[tone], flush ? styles.flush : styles.padded, style]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  card: { borderRadius: radius.lg },
  surface: { backgroundColor: colors.surface },
  accent: { backgroundColor: colors.accent },
  padded: { padding: 14, gap: space.sm },
  flush: { overflow: 'hidden' },
}));
