import { formatDate } from '@swimtrack/core/calendar';
import { usePathname } from 'expo-router';
import { useAtomValue } from 'jotai';
import { updateAdviceAtom } from '@/sync/api-version';
import { isOfflineAtom, lastContactAtom } from '@/sync/connectivity';
import { lapsedUserAtom } from '@/sync/session';
import { useIsDemo } from '@/resources/refresh';
import { useToday } from '@/sync/today';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { space, useColors } from '@/ui/theme';
import { askToSignIn } from './gates';

export function DemoStrip() {
  const backgroundColor = useColors().sunken;
  if (!useIsDemo()) return null;
  return (
    <Text
      variant="tiny"
      tone="muted"
      bold
      center
      maxFontSizeMultiplier={1.1}
      style={{ backgroundColor, padding: space.xs }}
    >
      Demo data: made-up swimmers, real cuts and records
    </Text>
  );
}

export function Banners() {
  const isOffline = useAtomValue(isOfflineAtom);
  const lastContact = useAtomValue(lastContactAtom);
  const lapsedUser = useAtomValue(lapsedUserAtom);
  const updateAdvice = useAtomValue(updateAdviceAtom);
  const isSigningIn = usePathname() === '/sign-in';
  const today = useToday();
  return (
    <>
      {lapsedUser && !isSigningIn && (
        <Notice action={<Button kind="quiet" label="Sign in" onPress={askToSignIn} />}>
          You were signed out. Nothing is lost.
        </Notice>
      )}
      {updateAdvice && <Notice>{updateAdvice}</Notice>}
      {isOffline && (
        <Notice>
          {lastContact ? `Offline – showing saved data from ${formatDate(lastContact, today)}` : 'Offline'}
        </Notice>
      )}
    </>
  );
}
