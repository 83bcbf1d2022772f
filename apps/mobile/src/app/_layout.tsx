import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '@/sync/cache';
import { useOlderRecords } from '@/resources/club-records';
import { useStoredEntries } from '@/resources/entries';
import { useStoredGoals } from '@/resources/goals';
import { useStoredMeetDays } from '@/resources/meet-days';
import { useRelaySwimmersOffline } from '@/resources/relay-swimmers';
import { useHasLaunched } from '@/sync/launched';
import { useSwimmersOffline } from '@/resources/swimmers';
import { useSync } from '@/resources/refresh';
import { useStandardsOffline } from '@/resources/target-meets';
import { usePurchaseSync } from '@/features/account/purchases';
import { UpgradeSheet } from '@/features/account/upgrade-sheet';
import { FileOpener } from '@/features/files/opening/file-opener';
import { useLastSeen } from '@/features/swimmer/news/last-seen';
import { useImportedPointsRows } from '@/resources/points';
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
  useStoredMeetDays();
  useOlderRecords();
  useRelaySwimmersOffline();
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
      {/* On the web, the router's own provider reports no notch or home bar. */}
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <ScreenStack />
        <Sync />
        <AfterLaunch>
          <OfflineCopy />
          <SwimmersCopy />
        </AfterLaunch>
        <FileOpener />
        <UpgradeSheet />
        <ConfirmSheet />
        <Toasts />
      </SafeAreaProvider>
    </QueryClientProvider>
  );
}
