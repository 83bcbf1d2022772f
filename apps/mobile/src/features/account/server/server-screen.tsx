import { zodResolver } from '@hookform/resolvers/zod';
import { countOf } from '@swimtrack/core/numbers';
import { Redirect } from 'expo-router';
import { useForm } from 'react-hook-form';
import { endSession, forgetAccount } from '@/resources/account';
import { unsentCount } from '@/sync/outbox';
import { currentUser } from '@/sync/session';
import { restartOnServer, serverAddress } from '@/platform/server-address';
import { goBack, Screen } from '@/shell/screen';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { FormField } from '@/ui/form-field';
import { Text } from '@/ui/text';
import { serverForm } from './address';
import { problemWithServer } from '@/resources/server-check';

/** False when the user would rather stay. */
async function leaveAccount(): Promise<boolean> {
  const user = currentUser();
  if (!user) return true;
  const unsent = unsentCount();
  const question =
    unsent > 0
      ? {
          title: 'Change server and lose changes?',
          message: `${countOf(unsent, 'change')} made here will be lost, unless you stay until ${serverAddress()} can be reached.`,
          action: 'Change anyway',
        }
      : {
          title: 'Change server?',
          message: `This signs you out. Your account stays on ${serverAddress()}, and each server has its own accounts.`,
          action: 'Sign out and change',
        };
  if (!(await confirm(question))) return false;
  await endSession(user.id);
  // There will be no later contact with this server, so a token kept for one goes too.
  await forgetAccount(user.id);
  return true;
}

function ServerForm({ restartOn }: { restartOn: (address: string) => Promise<void> }) {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(serverForm),
    defaultValues: { address: serverAddress() ?? '' },
  });
  const refuse = (message: string) => setError('address', { message });
  const connect = handleSubmit(async ({ address }) => {
    const problem = await problemWithServer(address);
    if (problem) return refuse(problem);
    if (address === serverAddress()) return goBack('/');
    try {
      if (await leaveAccount()) await restartOn(address);
    } catch {
      refuse("Couldn't save the address. This device may be out of storage.");
    }
  });

  const submit = () => void connect();

  return (
    <>
      <Text tone="muted">
        Results and accounts are kept on a server that your club or LSC runs. Its address is the one that
        opens this app in a browser.
      </Text>
      <FormField
        control={control}
        name="address"
        label="Server address"
        placeholder="swim.example.org"
        inputMode="url"
        autoCapitalize="none"
        enterKeyHint="go"
        maxLength={2000}
        onSubmitEditing={submit}
      />
      <Button label="Connect" busy={formState.isSubmitting} onPress={submit} />
    </>
  );
}

export function ServerScreen() {
  if (!restartOnServer) return <Redirect href="/" />;
  const isFirstLaunch = serverAddress() === null;
  return (
    <Screen
      title={isFirstLaunch ? 'Choose your server' : 'Server'}
      back={isFirstLaunch ? undefined : '/account'}
      narrow
    >
      <ServerForm restartOn={restartOnServer} />
    </Screen>
  );
}
