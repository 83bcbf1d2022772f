import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { lazy, memo, Suspense, useEffect } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '@/sync/cache';
import { useHasLaunched } from '@/sync/launched';
import { useSync } from '@/resources/refresh';
import { FileOpener } from '@/features/files/opening/file-opener';
import { keepAppOffline } from '@/platform/offline-shell';
import { ScreenStack } from '@/platform/screen-stack';
import { ConfirmSheet } from '@/ui/confirm';

export { CrashScreen as ErrorBoundary } from '@/shell/crash-screen';

function Sync() {
  useSync();
  useEffect(() => keepAppOffline(), []);
  return null;
}

// If the signal goes before a browser has this code, the first screen must stay.
const Background = lazy(() => import('@/background').catch(() => ({ default: () => <></> })));

/** A browser downloads it after its first screen. A phone has it already. */
function LateBackground() {
  const hasLaunched = useHasLaunched();
  return (
    <Suspense>{(hasLaunched || Platform.OS !== 'web') && <Background hasLaunched={hasLaunched} />}</Suspense>
  );
}

function RootLayout() {
  return (
    <QueryClientProvider client={queryClient}>
      {/* On the web, the router's own provider reports no notch or home bar. */}
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <ScreenStack />
        <Sync />
        <FileOpener />
        <ConfirmSheet />
        <LateBackground />
      </SafeAreaProvider>
    </QueryClientProvider>
  );
}

export default memo(RootLayout);
