import { getDefaultStore } from 'jotai';
import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Box } from '@/platform/elements';
import { Text } from './text';
import { radius, space, themedStyles } from './theme';
import { toastAtom } from './toast';

const ABOVE_TAB_BAR = 76;

function Message({ text }: { text?: string }) {
  const styles = useStyles();
  return (
    <Box role="alert" style={styles.toast}>
      <Text style={styles.text}>{text}</Text>
    </Box>
  );
}

const config: ToastConfig = { plain: ({ text1, isVisible }) => isVisible && <Message text={text1} /> };

const store = getDefaultStore();

function showWaiting(): void {
  const text1 = store.get(toastAtom);
  if (text1 === null) return;
  store.set(toastAtom, null);
  Toast.show({ type: 'plain', text1, visibilityTime: 5000 });
}

export function Toasts() {
  useEffect(() => {
    showWaiting();
    return store.sub(toastAtom, showWaiting);
  }, []);
  const bottomOffset = ABOVE_TAB_BAR + useSafeAreaInsets().bottom;
  return <Toast type="plain" config={config} position="bottom" bottomOffset={bottomOffset} />;
}

const useStyles = themedStyles((colors) => ({
  toast: {
    maxWidth: 480,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.text,
  },
  text: { color: colors.background },
}));
