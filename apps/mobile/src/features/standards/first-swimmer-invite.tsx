import { router } from 'expo-router';
import { useUser } from '@/sync/session';
import { useSavedSwimmers } from '@/resources/swimmers';
import { HeadlineLink } from '@/ui/headline-link';

/** Leads a newcomer from the tables to a swimmer of their own. */
export function FirstSwimmerInvite() {
  const user = useUser();
  const saved = useSavedSwimmers().data;
  if (user && saved?.length !== 0) return null;
  return (
    <HeadlineLink
      title="See your swimmer’s cuts"
      detail="Find them, or type one time"
      onPress={() => router.navigate('/swimmers')}
    />
  );
}
