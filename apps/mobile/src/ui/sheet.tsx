import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '@/platform/elements';
import { IconButton } from './button';
import { Row } from './layout';
import { useSheetTurn } from './sheet-turn';
import { Text } from './text';
import { space, themedStyles, useIsWide } from './theme';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Rises from the bottom of a phone and floats on a wide screen. It is open while it is rendered. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const styles = useStyles();
  const isWide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  const paddingBottom = space.lg + bottom;
  const isInFront = useIsFocused();
  // The browser's Back can cover the screen that opened it.
  useEffect(() => void (isInFront || onClose()), [isInFront, onClose]);
  return (
    <Modal
      visible={useSheetTurn()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: top }, isWide && styles.centered]}
        onAccessibilityEscape={onClose}
      >
        <Box style={[styles.sheet, isWide && styles.floating]}>
          <Row style={styles.header}>
            <Text variant="figure" role="heading" aria-level={2} grow>
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.body, { paddingBottom }]}
          >
            {children}
          </ScrollView>
        </Box>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  centered: { justifyContent: 'center' },
  sheet: {
    zIndex: 1,
    width: '100%',
    maxWidth: 520,
    maxHeight: '88%',
    backgroundColor: colors.background,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  floating: { borderRadius: 24, borderWidth: 1, borderColor: colors.border },
  header: { paddingLeft: space.lg, paddingRight: space.sm, paddingTop: space.md, paddingBottom: space.xs },
  body: { paddingHorizontal: space.lg, paddingTop: space.xs, gap: space.md },
}));
