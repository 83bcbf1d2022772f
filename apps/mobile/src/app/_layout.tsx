import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { queryClient } from '@/data/cache';
import { useStoredEntries } from '@/data/entries';
import { useStoredGoals } from '@/data/goals';
import { useHasLaunched } from '@/data/launched';
import { useSwimmersOffline } from '@/data/swimmers';
import { useSync } from '@/data/sync';
import { useStandardsOffline } from '@/data/target-meets';
import { usePurchaseSync } from '@/features/account/purchases';
import { UpgradeSheet } from '@/features/account/upgrade-sheet';
import { useLastSeen } from '@/features/news/last-seen';
import { useImportedPointsRows } from '@/features/points/data';
import { keepAppOffline, loadEveryScreen } from '@/platform/offline-shell';
import { ScreenStack } from '@/platform/screen-stack';
import { ConfirmSheet } from '@/ui/confirm';
import { Toasts } from '@/ui/toast';

export { CrashScreen as ErrorBoundary } from '@/shell/crash-screen';

/** Loads whatever must be on the device before the signal goes, whether or not it has been opened. */
function OfflineCopy() {
  usePurchaseSync();
  useStoredGoals();
  useStoredEntries();
  useStandardsOffline();
  useImportedPointsRows();
  useEffect(() => void loadEveryScreen().catch(() => null), []);
  return null;
}

/** Apart from the rest, since each render of it goes through every saved swimmer. */
function SwimmersCopy() {
  useLastSeen(useSwimmersOffline());
  return null;
}

function Sync() {
  useSync();
  useEffect(() => keepAppOffline(), []);
  return null;
}

const AfterLaunch = ({ children }: { children: ReactNode }) => useHasLaunched() && children;

export default function RootLayout() {
  return (
    <QueryClientProvider client={queryClient}>
      <StatusBar style="auto" />
      <ScreenStack />
      <Sync />
      <AfterLaunch>
        <OfflineCopy />
        <SwimmersCopy />
      </AfterLaunch>
      <UpgradeSheet />
      <ConfirmSheet />
      <Toasts />
    </QueryClientProvider>
  );
}
