import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { queryClient } from '@/data/cache';
import { useStoredGoals } from '@/data/goals';
import { useSwimmersOffline } from '@/data/swimmers';
import { useSync } from '@/data/sync';
import { useStandardsOffline } from '@/data/target-meets';
import { usePurchaseSync } from '@/features/account/purchases';
import { UpgradeSheet } from '@/features/account/upgrade-sheet';
import { useImportedPointsRows } from '@/features/points/data';
import { keepAppOffline } from '@/platform/offline-shell';
import { ScreenStack } from '@/shell/screen-stack';
import { ConfirmSheet } from '@/ui/confirm';
import { Toasts } from '@/ui/toast';

export { CrashScreen as ErrorBoundary } from '@/shell/crash-screen';

/** Loads whatever must be on the device before the signal goes, whether or not it has been opened. */
function OfflineCopy() {
  useSync();
  usePurchaseSync();
  useSwimmersOffline();
  useStoredGoals();
  useStandardsOffline();
  useImportedPointsRows();
  useEffect(() => keepAppOffline(), []);
  return null;
}

export default function RootLayout() {
  return (
    <QueryClientProvider client={queryClient}>
      <StatusBar style="auto" />
      <ScreenStack />
      <OfflineCopy />
      <UpgradeSheet />
      <ConfirmSheet />
      <Toasts />
    </QueryClientProvider>
  );
}
