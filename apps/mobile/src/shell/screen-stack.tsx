import { Stack } from 'expo-router';
import { screenSlot } from '@/platform/screen-slot';
import { useColors } from '@/ui/theme';

/** Screens draw their own headers. */
export function ScreenStack() {
  return (
    <Stack
      screenLayout={screenSlot}
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: useColors().background } }}
    />
  );
}
