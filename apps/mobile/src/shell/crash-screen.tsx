import { reloadAppAsync } from 'expo';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Box } from '@/platform/elements';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { useColors } from '@/ui/theme';

/** On the web, the usual cause is a screen whose files could not be downloaded. */
export function CrashScreen() {
  return (
    <Box style={{ flex: 1, justifyContent: 'center', backgroundColor: useColors().background }}>
      <EmptyState
        icon={CircleAlert}
        title="Couldn't open this screen"
        message="Everything you saved is safe. Check your connection and try again."
      >
        <Button label="Try again" onPress={() => reloadAppAsync()} />
      </EmptyState>
    </Box>
  );
}
