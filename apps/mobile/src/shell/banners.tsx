import { formatDate } from '@swimtrack/core/calendar';
import { useAtomValue } from 'jotai';
import { isOfflineAtom, lastContactAtom } from '@/data/connectivity';
import { useIsDemo } from '@/data/sync';
import { useToday } from '@/data/today';
import { Notice } from '@/ui/notice';

export function Banners() {
  const isOffline = useAtomValue(isOfflineAtom);
  const lastContact = useAtomValue(lastContactAtom);
  const today = useToday();
  return (
    <>
      {useIsDemo() && <Notice tone="muted">Demo data: swimmers, clubs and results are made up</Notice>}
      {isOffline && (
        <Notice>
          {lastContact ? `Offline – showing saved data from ${formatDate(lastContact, today)}` : 'Offline'}
        </Notice>
      )}
    </>
  );
}
