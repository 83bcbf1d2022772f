import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from './layout';
import { Text } from './text';
import { radius, space, themedStyles, useColors } from './theme';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  message?: string;
  children?: ReactNode;
}

export function EmptyState({ icon: Icon, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Column style={styles.state}>
      <View style={styles.halo}>
        <Icon size={28} color={useColors().accent} />
      </View>
      <Text variant="heading" center>
        {title}
      </Text>
      {message ? (
        <Text tone="muted" center>
          {message}
        </Text>
      ) : null}
      {children}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  state: { alignSelf: 'center', width: '100%', maxWidth: 340, paddingVertical: space.xxl },
  halo: {
    alignSelf: 'center',
    padding: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.accentSoft,
  },
}));
