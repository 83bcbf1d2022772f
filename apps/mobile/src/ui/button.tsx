import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { Text, type Tone } from './text';
import { radius, space, themedStyles, useColors } from './theme';
import { Touchable } from './touchable';

const TONE_OF_KIND = { primary: 'onAccent', secondary: 'accent', quiet: 'accent', danger: 'danger' } as const;

interface ButtonProps {
  label: string;
  onPress: () => unknown;
  kind?: keyof typeof TONE_OF_KIND;
  icon?: LucideIcon;
  busy?: boolean;
  disabled?: boolean;
  grow?: boolean;
  /** Read out in place of a label that repeats down a list. */
  spokenLabel?: string;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon: Icon,
  busy,
  disabled,
  grow,
  spokenLabel,
}: ButtonProps) {
  const styles = useStyles();
  const tone = TONE_OF_KIND[kind];
  const color = useColors()[tone];
  return (
    <Touchable
      aria-label={spokenLabel}
      onPress={() => onPress()}
      disabled={disabled || busy}
      style={[styles.button, styles[kind], grow && styles.grow]}
    >
      {busy ? (
        <ActivityIndicator color={color} aria-label="Working" />
      ) : (
        Icon && <Icon size={18} color={color} />
      )}
      <Text tone={tone} bold center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: LucideIcon;
  /** Read out in place of the icon. */
  label: string;
  onPress: () => unknown;
  tone?: Tone;
  filled?: boolean;
}

export function IconButton({ icon: Icon, label, onPress, tone = 'muted', filled }: IconButtonProps) {
  const color = useColors()[tone];
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={useStyles().icon}>
      <Icon size={24} color={color} fill={filled ? color : 'none'} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.accentSoft },
  quiet: { minHeight: 44, paddingHorizontal: space.sm },
  danger: { backgroundColor: colors.dangerSoft },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
  icon: { alignItems: 'center', justifyContent: 'center' },
}));
