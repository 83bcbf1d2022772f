import type { LucideIcon } from 'lucide-react-native';
import type { ComponentRef, ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { Box } from '@/platform/elements';
import { Column } from './layout';
import { forgetLastTap } from './single-tap';
import { Text } from './text';
import { FONT_FAMILY, MAX_FONT_SCALE, radius, space, themedStyles, useColors } from './theme';

export interface FieldProps extends TextInputProps {
  label: string;
  /** For a search box, whose placeholder says it all. The label is still read out. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  grow?: boolean;
  icon?: LucideIcon;
  /** An icon button inside the box. */
  trailing?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  grow,
  icon: Icon,
  trailing,
  style,
  ...input
}: FieldProps) {
  const styles = useStyles();
  const { muted } = useColors();
  return (
    <Column gap="xs" grow={grow}>
      {!hideLabel && (
        <Text variant="small" bold>
          {label}
        </Text>
      )}
      <Box>
        <TextInput
          aria-label={label}
          autoCorrect={false}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={muted}
          {...input}
          onChangeText={(text) => {
            forgetLastTap();
            input.onChangeText?.(text);
          }}
          style={[
            styles.input,
            Boolean(error) && styles.invalid,
            Icon && styles.afterIcon,
            Boolean(trailing) && styles.beforeTrailing,
            style,
          ]}
        />
        {Icon && (
          <Box style={styles.icon}>
            <Icon size={18} color={muted} />
          </Box>
        )}
        {trailing && <Box style={styles.trailing}>{trailing}</Box>}
      </Box>
      {(error ?? hint) ? (
        <Text variant="small" tone={error ? 'danger' : 'muted'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: FONT_FAMILY,
    fontSize: 16,
  },
  afterIcon: { paddingLeft: 40 },
  icon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 14,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  beforeTrailing: { paddingRight: 48 },
  trailing: { position: 'absolute', top: 0, right: 2, bottom: 0, justifyContent: 'center' },
  invalid: { borderColor: colors.danger },
}));
