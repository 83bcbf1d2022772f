import { ApiError } from '@swimtrack/api/errors';
import { router, useLocalSearchParams } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState } from 'react';
import { acceptInvite, showSpace, useInvite } from '@/resources/sharing';
import { Failure } from '@/shell/failure';
import { Loaded } from '@/shell/loaded';
import { Screen } from '@/shell/screen';
import { useUser } from '@/sync/session';
import { useAction } from '@/sync/use-action';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { CredentialsForm, type CredentialsMode } from '../sign-in-screen';
import { WhatIsShared } from './what-is-shared';

const WORDS = {
  space: {
    headline: (name: string) => `${name} is sharing their swimmers with you`,
    action: 'Join',
    done: (name: string) => `You now share the swimmers of ${name}.`,
  },
  team: {
    headline: (name: string) => `This link makes you a coach of ${name}, with its birth dates and member ids`,
    action: 'Accept',
    done: (name: string) => `You are now a coach of ${name}.`,
  },
};

function Invitation({ code, kind, name }: { code: string; kind: keyof typeof WORDS; name: string }) {
  const user = useUser();
  const [mode, setMode] = useState<CredentialsMode>('signUp');
  const { headline, action, done } = WORDS[kind];
  const accept = useAction(async () => {
    const space = await acceptInvite(code);
    if (kind === 'space') showSpace(space);
    toast(done(name));
    router.dismissTo('/swimmers');
  });
  return (
    <>
      <Card tone="accent">
        <Text variant="heading" tone="onAccent">
          {headline(name)}
        </Text>
      </Card>
      {user ? (
        <>
          <Text tone="muted">{`You are signed in as ${user.email}. Any swimmers of your own stay yours alone.`}</Text>
          <Failure error={accept.error} />
          <Button label={action} busy={accept.isPending} onPress={() => accept.mutate()} />
        </>
      ) : (
        <CredentialsForm key={mode} mode={mode} onSwitch={setMode} onSignedIn={() => accept.mutate()} />
      )}
      {kind === 'space' && <WhatIsShared />}
    </>
  );
}

/** Where a link to a space, or to a team, opens. */
export function JoinScreen() {
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const invite = useInvite(code, code !== '');
  const isDead =
    !code || (!invite.data && invite.error instanceof ApiError && invite.error.code === 'not_found');
  return (
    <Screen title="You’re invited" back="/" narrow>
      {isDead ? (
        <EmptyState
          icon={Unlink}
          title="This link no longer works"
          message="A link works once, for seven days. If you have not joined yet, ask for a new one."
        >
          <Button label="Go to Swimmers" onPress={() => router.replace('/swimmers')} />
        </EmptyState>
      ) : (
        <Loaded from={invite}>{(offer) => <Invitation code={code} {...offer} />}</Loaded>
      )}
    </Screen>
  );
}
