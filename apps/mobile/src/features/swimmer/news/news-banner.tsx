import { lazy, Suspense } from 'react';
import { useUnseen } from './last-seen';

const NewsCard = lazy(() => import('./news-card').catch(() => ({ default: () => null })));

/** Loads the rules that tell the news only once some results have changed. */
export function NewsBanner() {
  const unseen = useUnseen();
  if (unseen.length === 0) return null;
  return (
    <Suspense>
      <NewsCard unseen={unseen} />
    </Suspense>
  );
}
