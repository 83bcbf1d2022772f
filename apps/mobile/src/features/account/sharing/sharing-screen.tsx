import type { User } from '@swimtrack/api/account';
import { MAX_MEMBERS, type Member } from '@swimtrack/api/spaces';
import { router } from 'expo-router';
import QrIcon from 'lucide-react-native/icons/qr-code';
import {
  cancelInvites,
  createInvite,
  leaveSpace,
  removeMember,
  useMembers,
  useSpaces,
} from '@/resources/sharing';
import { Failure } from '@/shell/failure';
import { SignedInOnly } from '@/shell/gates';
import { Loaded } from '@/shell/loaded';
import { Screen } from '@/shell/screen';
import { SpaceSwitcher } from '@/shell/space-switcher';
import { useUser } from '@/sync/session';
import { useScope } from '@/sync/space';
import { useAction } from '@/sync/use-action';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { InviteSheet } from './invite-sheet';
import { WhatIsShared } from './what-is-shared';

interface SharingProps {
  user: User;
  members: Member[];
}

function AsOwner({ user, members }: SharingProps) {
  const invite = useAction(createInvite);
  const cancel = useAction(() =>
    cancelInvites().then(() => toast('Links that nobody has used no longer work.')),
  );
  const remove = useAction(async ({ id, email }: Member) => {
    const message = `${email} loses your swimmers at once. What they added stays with you.`;
    if (await confirm({ title: 'Stop sharing?', message, action: 'Remove' })) await removeMember(user.id, id);
  });
  const isFull = members.length >= MAX_MEMBERS;
  return (
    <>
      <Text tone="muted">{`Up to ${MAX_MEMBERS} people can follow your swimmers with you, each with their own password. Your plan covers them all.`}</Text>
      <WhatIsShared />
      <Failure
        error={invite.error ?? cancel.error ?? remove.error}
        unreachable="Sharing needs a connection."
      />
      {isFull ? (
        <Text tone="muted">To invite someone else, remove one person first.</Text>
      ) : (
        <Button
          icon={QrIcon}
          label="Invite someone"
          busy={invite.isPending}
          onPress={() => invite.mutate()}
        />
      )}
      {members.length > 0 && (
        <Section title="Shared with">
          <Card flush>
            {members.map((member, index) => (
              <ListRow
                key={member.id}
                first={index === 0}
                title={member.email}
                trailing={
                  <Button
                    kind="quiet"
                    label="Remove"
                    spokenLabel={`Remove ${member.email}`}
                    onPress={() => remove.mutate(member)}
                  />
                }
              />
            ))}
          </Card>
        </Section>
      )}
      <Button
        kind="quiet"
        label="Cancel unused links"
        busy={cancel.isPending}
        onPress={() => cancel.mutate()}
      />
      {invite.data && <InviteSheet invite={invite.data} onClose={invite.reset} />}
    </>
  );
}

function AsMember({ user, members }: SharingProps) {
  const owner = useSpaces().current?.name ?? 'Their owner';
  const leave = useAction(async () => {
    const message = `The swimmers stay with ${owner}, and leave your devices. To come back you need a new link.`;
    if (!(await confirm({ title: 'Leave these swimmers?', message, action: 'Leave' }))) return;
    await leaveSpace(user.id);
    router.dismissTo('/swimmers');
  });
  return (
    <>
      <Card flush>
        <ListRow first title={owner} subtitle="Owns these swimmers, and invites others" />
        {members.map(({ id, email }) => (
          <ListRow key={id} title={email} subtitle={id === user.id ? 'You' : null} />
        ))}
      </Card>
      <WhatIsShared />
      <Failure error={leave.error} unreachable="Leaving needs a connection." />
      <Button kind="danger" label="Leave" busy={leave.isPending} onPress={() => leave.mutate()} />
    </>
  );
}

export function SharingScreen() {
  const user = useUser();
  const Sharing = useScope()?.spaceId ? AsMember : AsOwner;
  const members = useMembers();
  return (
    <Screen title="Sharing" back="/account" narrow>
      <SignedInOnly reason="Share your swimmers with family or coaches, each on their own account.">
        <SpaceSwitcher />
        {user && <Loaded from={members}>{(all) => <Sharing user={user} members={all} />}</Loaded>}
      </SignedInOnly>
    </Screen>
  );
}
