import { addDays, compareDates } from '@swimtrack/core/calendar';
import { lazy, Suspense } from 'react';
import { useMeetDays } from '@/resources/meet-days';
import { useToday } from '@/sync/today';

// The Swimmers tab is in the web's first download, and most days have no meet.
const MeetCard = lazy(() => import('./meet-card'));

const DAYS_AHEAD = 7;

/** The meets of today and the coming week: the space's, or with `swimmerId` a row for each of that swimmer's. */
export function MeetsAtHand({ swimmerId }: { swimmerId?: string }) {
  const today = useToday();
  return (useMeetDays().data ?? [])
    .filter(({ firstDay, lastDay }) => lastDay >= today && firstDay <= addDays(today, DAYS_AHEAD))
    .sort((a, b) => compareDates(a.firstDay, b.firstDay))
    .map((meet) => (
      <Suspense key={meet.id}>
        <MeetCard meet={meet} swimmerId={swimmerId} />
      </Suspense>
    ));
}
