import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Box } from '@/platform/elements';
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
    // Scrolls only where it does not fit: with large text, on a screen that does not scroll itself.
    <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" style={styles.frame}>
      <Column style={styles.state}>
        <Box style={styles.halo}>
          <Icon size={28} color={useColors().accent} />
        </Box>
        <Column gap="xs" style={styles.words}>
          <Text variant="heading" center>
            {title}
          </Text>
          {message ? (
            <Text tone="muted" center>
              {message}
            </Text>
          ) : null}
        </Column>
        {children}
      </Column>
    </ScrollView>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flexGrow: 0 },
  state: { alignSelf: 'center', width: '100%', maxWidth: 340, paddingVertical: space.xxl },
  words: { marginBottom: space.sm },
  halo: {
    alignSelf: 'center',
    padding: space.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.accentSoft,
  },
}));
