import type { User } from '@swimtrack/api/account';
import { useAtomValue } from 'jotai';
import Download from 'lucide-react-native/icons/download';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { endSession, forgetAccount } from '@/resources/account';
import { unsentCount } from '@/sync/outbox';
import { lapsedUserAtom, useUser } from '@/sync/session';
import { useAction } from '@/sync/use-action';
import { ServerRow } from './server/server-row';
import { PrivacyButton } from './privacy-button';
import { SignedInOnly } from '@/shell/gates';
import { Screen } from '@/shell/screen';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { toast } from '@/ui/toast';
import { ChangePasswordSheet } from './change-password-sheet';
import { deleteAccount, downloadMyData } from '@/resources/sign-in';
import { fetchOwnMembers } from '@/resources/sharing';
import { PlanCard } from './plan-card';
import { SharingRow } from './sharing/sharing-row';
import { UnsentChanges } from './unsent-changes';

async function askToSignOut({ id }: User) {
  const unsent = unsentCount();
  const question = {
    title: 'Sign out and lose changes?',
    message: `${unsent === 1 ? '1 change has' : `${unsent} changes have`} not reached the server. Stay signed in to keep your work.`,
    action: 'Sign out anyway',
  };
  if (unsent === 0 || (await confirm(question))) await endSession(id);
}

async function askToDelete({ id, email }: User) {
  const members = (await fetchOwnMembers(id)).map((member) => member.email).join(', ');
  const others = members && ` You share them with ${members}, who will lose them too.`;
  const question = {
    title: 'Delete your account?',
    message: `This removes ${email} with its swimmers, times, goals, cuts and meets, for good.${others}\n\nA Premium subscription keeps billing until you cancel it in the App Store or Google Play, and cannot move to a new account.`,
    action: 'Delete for good',
  };
  if (!(await confirm(question))) return;
  await deleteAccount(id);
  toast('Your account is deleted.');
}

async function askToForget({ id, email }: User) {
  const message = `This removes the saved copy of ${email} from this device, with any changes that were not sent.`;
  if (await confirm({ title: 'Remove from this device?', message, action: 'Remove' }))
    await forgetAccount(id);
}

const report = (action: string) => (error: Error) => toast(`Couldn't ${action}. ${error.message}`);
const spinnerOf = ({ isPending }: { isPending: boolean }) =>
  isPending ? <ActivityIndicator aria-label="Working" /> : undefined;

function AccountDetails({ user }: { user: User }) {
  const [isChangingPassword, setIsChangingPassword] = useState(false);
  const download = useAction(downloadMyData, report('download your data'));
  const signOut = useAction(askToSignOut, report('sign out'));
  const remove = useAction(askToDelete, report('delete your account'));
  return (
    <>
      <UnsentChanges />
      <PlanCard userId={user.id} />
      <SharingRow />
      <Section title="Sign-in and data">
        <Card flush>
          <ListRow
            first
            icon={KeyRound}
            title="Change password"
            onPress={() => setIsChangingPassword(true)}
          />
          <ListRow
            icon={Download}
            title="Download my data"
            subtitle="Everything stored about this account"
            trailing={spinnerOf(download)}
            onPress={() => download.mutate()}
          />
          <ListRow
            icon={LogOut}
            title="Sign out"
            subtitle="Clears this device’s saved copy"
            trailing={spinnerOf(signOut)}
            onPress={() => signOut.mutate(user)}
          />
        </Card>
      </Section>
      <Button
        kind="danger"
        label="Delete account"
        busy={remove.isPending}
        onPress={() => remove.mutate(user)}
      />
      {isChangingPassword && <ChangePasswordSheet onClose={() => setIsChangingPassword(false)} />}
    </>
  );
}

export function AccountScreen() {
  const user = useUser();
  const lapsedUser = useAtomValue(lapsedUserAtom);
  return (
    <Screen title="Account" subtitle={user?.email} back="/" narrow>
      <SignedInOnly reason="An account keeps your swimmers, standards and goals on every device.">
        {user && <AccountDetails user={user} />}
      </SignedInOnly>
      <ServerRow />
      <PrivacyButton />
      {lapsedUser && (
        <Button
          kind="quiet"
          label="Remove my data from this device"
          onPress={() => void askToForget(lapsedUser)}
        />
      )}
    </Screen>
  );
}
