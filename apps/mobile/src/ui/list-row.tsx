import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './text';
import { ruleAbove, space, themedStyles, useColors } from './theme';
import { Touchable } from './touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Replaces the chevron. Not a button when the row itself can be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Leaves out the rule above the row. */
  first?: boolean;
  highlighted?: boolean;
  testID?: string;
}

/** A row of a flush card. */
export function ListRow({
  title,
  subtitle,
  icon: Icon,
  leading,
  trailing,
  onPress,
  first,
  highlighted,
  testID,
}: ListRowProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      testID={testID}
      onPress={onPress}
      style={[styles.row, !first && styles.ruled, highlighted && styles.highlighted]}
    >
      {Icon ? <Icon size={22} color={colors.accent} /> : leading}
      <Column gap="none" grow>
        <Text bold>{title}</Text>
        {subtitle ? (
          <Text variant="small" tone="muted">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {trailing ?? (onPress && <ChevronRight size={18} color={colors.muted} />)}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 10,
    backgroundColor: colors.surface,
  },
  highlighted: { backgroundColor: colors.accentSoft },
  ruled: ruleAbove(colors),
}));
