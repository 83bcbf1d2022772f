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
  useStoredGoals();
  useStoredEntries();
  useStoredMeetDays();
  useOlderRecords();
  useRelaySwimmersOffline();
  useImportedPointsRows();
  useEffect(() => void loadEveryScreen().catch(() => null), []);
  return null;
}

// Each of these is apart from the rest, since it is slow to render or renders often.

function StandardsCopy() {
  useStandardsOffline();
  return null;
}

function PurchaseSync() {
  usePurchaseSync();
  return null;
}

function SwimmersCopy() {
  useLastSeen(useSwimmersOffline());
  return null;
}

/** All that runs beside the screens, and that the first of them can be drawn without. */
export default function Background({ hasLaunched }: { hasLaunched: boolean }) {
  return (
    <>
      {hasLaunched && (
        <>
          <PurchaseSync />
          <OfflineCopy />
          <StandardsCopy />
          <SwimmersCopy />
        </>
      )}
      <UpgradeSheet />
      <Toasts />
    </>
  );
}
