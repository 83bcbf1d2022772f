import { Stack } from 'expo-router';
import { useColors } from '@/ui/theme';

/** Screens draw their own headers. */
export function ScreenStack() {
  return (
    <Stack
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: useColors().background } }}
    />
  );
}
