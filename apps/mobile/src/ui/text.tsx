import { StyleSheet } from 'react-native';
import type { WordsProps } from '@/platform/element-props';
import { Words } from '@/platform/elements';
import { FONT_FAMILY, MAX_FONT_SCALE, themedStyles } from './theme';

const variants = StyleSheet.create({
  hero: { fontSize: 40, lineHeight: 48, fontWeight: '700', letterSpacing: -0.8 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.6 },
  figure: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  heading: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21 },
  small: { fontSize: 13, lineHeight: 18 },
  tiny: { fontSize: 11, lineHeight: 14 },
});

const styles = StyleSheet.create({
  text: { fontFamily: FONT_FAMILY },
  bold: { fontWeight: '600' },
  center: { textAlign: 'center' },
  grow: { flex: 1 },
});

const useTones = themedStyles((colors) => ({
  text: { color: colors.text },
  muted: { color: colors.muted },
  accent: { color: colors.accent },
  onAccent: { color: colors.onAccent },
  success: { color: colors.success },
  warning: { color: colors.warning },
  danger: { color: colors.danger },
}));

export type Tone = keyof ReturnType<typeof useTones>;

export interface TextProps extends WordsProps {
  variant?: keyof typeof variants;
  tone?: Tone;
  bold?: boolean;
  center?: boolean;
  /** Takes the spare width of a row, and wraps within it. */
  grow?: boolean;
}

export function Text({ variant = 'body', tone = 'text', bold, center, grow, style, ...props }: TextProps) {
  const color = useTones()[tone];
  const options = [bold && styles.bold, center && styles.center, grow && styles.grow];
  return (
    <Words
      maxFontSizeMultiplier={variant === 'hero' || variant === 'title' ? 1.3 : MAX_FONT_SCALE}
      {...props}
      style={[styles.text, variants[variant], options, color, style]}
    />
  );
}
