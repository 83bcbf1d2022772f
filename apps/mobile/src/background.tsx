import { useEffect } from 'react';
import { useOlderRecords } from '@/resources/club-records';
import { useStoredEntries } from '@/resources/entries';
import { useStoredGoals } from '@/resources/goals';
import { useStoredMeetDays } from '@/resources/meet-days';
import { useRelaySwimmersOffline } from '@/resources/relay-swimmers';
import { useSwimmersOffline } from '@/resources/swimmers';
import { useStandardsOffline } from '@/resources/target-meets';
import { usePurchaseSync } from '@/features/account/purchases';
import { useLastSeen } from '@/features/swimmer/news/last-seen';
import { useImportedPointsRows } from '@/resources/points';
import { loadEveryScreen } from '@/platform/offline-shell';
import { UpgradeSheet } from '@/features/account/upgrade-sheet';
import { Toasts } from '@/ui/toasts';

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

/** All that runs beside the screens, and that the first of them can be drawn without. */
export default function Background({ hasLaunched }: { hasLaunched: boolean }) {
  return (
    <>
      {hasLaunched && <OfflineCopy />}
      {hasLaunched && <SwimmersCopy />}
      <UpgradeSheet />
      <Toasts />
    </>
  );
}
