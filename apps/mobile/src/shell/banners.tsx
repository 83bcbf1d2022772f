import { formatDate } from '@swimtrack/core/calendar';
import { countOf } from '@swimtrack/core/numbers';
import { router, usePathname } from 'expo-router';
import { atom, useAtomValue } from 'jotai';
import { updateAdviceAtom } from '@/sync/api-version';
import { isOfflineAtom, lastContactAtom } from '@/sync/connectivity';
import { lapsedUserAtom } from '@/sync/session';
import { outboxAtom } from '@/sync/outbox';
import { useLapsedUser } from '@/resources/account';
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
      Demo data: the swimmers and State meet are made up
    </Text>
  );
}

const refusedCountAtom = atom((get) => get(outboxAtom).filter(({ refusal }) => refusal).length);

const openAccount = () => router.push('/account');

function SignedOutNotice() {
  const path = usePathname();
  const lapsed = useLapsedUser();
  if (!lapsed || path === '/sign-in') return null;
  if (lapsed.isDeleted) {
    return (
      <Notice action={path !== '/account' && <Button kind="quiet" label="Remove it" onPress={openAccount} />}>
        {`The account ${lapsed.email} was deleted. A copy of its data is still on this device.`}
      </Notice>
    );
  }
  return (
    <Notice action={<Button kind="quiet" label="Sign in" onPress={askToSignIn} />}>
      {lapsed.isDeleted === false ? 'You were signed out. Nothing is lost.' : 'You were signed out.'}
    </Notice>
  );
}

function RefusedNotice({ count }: { count: number }) {
  if (usePathname() === '/account') return null;
  return (
    <Notice action={<Button kind="quiet" label="Review" onPress={openAccount} />}>
      {`${countOf(count, 'change')} could not be saved`}
    </Notice>
  );
}

function OfflineNotice() {
  const lastContact = useAtomValue(lastContactAtom);
  const today = useToday();
  return (
    <Notice>
      {lastContact ? `Offline – showing saved data from ${formatDate(lastContact, today)}` : 'Offline'}
    </Notice>
  );
}

/** Every open screen has these, so only a notice that is showing follows the path or the clock. */
export function Banners() {
  const isOffline = useAtomValue(isOfflineAtom);
  const refusedCount = useAtomValue(refusedCountAtom);
  const isLapsed = useAtomValue(lapsedUserAtom) !== null;
  const updateAdvice = useAtomValue(updateAdviceAtom);
  return (
    <>
      {isLapsed && <SignedOutNotice />}
      {refusedCount > 0 && <RefusedNotice count={refusedCount} />}
      {updateAdvice && <Notice>{updateAdvice}</Notice>}
      {isOffline && <OfflineNotice />}
    </>
  );
}
