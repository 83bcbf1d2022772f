import { formatDate } from '@swimtrack/core/calendar';
import { usePathname } from 'expo-router';
import { useAtomValue } from 'jotai';
import { isOfflineAtom, lastContactAtom } from '@/data/connectivity';
import { lapsedUserAtom } from '@/data/session';
import { useIsDemo } from '@/data/sync';
import { useToday } from '@/data/today';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { askToSignIn } from './gates';

export function Banners() {
  const isOffline = useAtomValue(isOfflineAtom);
  const lastContact = useAtomValue(lastContactAtom);
  const lapsedUser = useAtomValue(lapsedUserAtom);
  const isSigningIn = usePathname() === '/sign-in';
  const today = useToday();
  return (
    <>
      {useIsDemo() && <Notice tone="muted">Demo data: swimmers, clubs and results are made up</Notice>}
      {lapsedUser && !isSigningIn && (
        <Notice action={<Button kind="quiet" label="Sign in" onPress={askToSignIn} />}>
          You were signed out. Nothing is lost.
        </Notice>
      )}
      {isOffline && (
        <Notice>
          {lastContact ? `Offline – showing saved data from ${formatDate(lastContact, today)}` : 'Offline'}
        </Notice>
      )}
    </>
  );
}
