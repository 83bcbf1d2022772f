import { lazy, Suspense, useMemo } from 'react';
import { useUnseen } from './last-seen';

const NewsCard = lazy(() => import('./news-card').catch(() => ({ default: () => null })));

/** Loads the rules that tell the news only once some results have changed. It may be of one swimmer alone. */
export function NewsBanner({ swimmerId }: { swimmerId?: string }) {
  const all = useUnseen();
  const unseen = useMemo(
    () => all.filter(({ profile }) => !swimmerId || profile.swimmer.id === swimmerId),
    [all, swimmerId],
  );
  if (unseen.length === 0) return null;
  return (
    <Suspense>
      <NewsCard unseen={unseen} isOnProfile={Boolean(swimmerId)} />
    </Suspense>
  );
}
