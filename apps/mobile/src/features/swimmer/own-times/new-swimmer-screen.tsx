import type { PrivateSwimmer } from '@swimtrack/api/saved-swimmers';
import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useHasRoomForSwimmer } from '@/parts/swimmers/data';
import { addTimesLink, profileLink } from '@/parts/swimmers/links';
import { SignedInOnly } from '@/shell/gates';
import { Screen } from '@/shell/screen';
import { Text } from '@/ui/text';
import { savePrivateSwimmer } from '@/resources/own-times';
import { PrivateSwimmerForm } from './private-swimmer-form';

export function NewSwimmerScreen() {
  const { name } = useLocalSearchParams<{ name?: string }>();
  const hasRoom = useHasRoomForSwimmer();

  async function add(details: PrivateSwimmer, markSaved: () => void) {
    if (!hasRoom()) return;
    const id = randomUUID();
    await savePrivateSwimmer(id, details);
    markSaved();
    // The profile goes beneath the form, so that the first time saved lands on its cuts.
    router.replace(profileLink(id));
    router.push(addTimesLink(id));
  }

  return (
    <Screen
      title="Add a swimmer"
      subtitle="Seen only by you and those you share with"
      back="/swimmers"
      narrow
    >
      <SignedInOnly reason="An account keeps your swimmers and their times on all your devices.">
        <PrivateSwimmerForm start={{ name }} action="Next: add a time" onSave={add} />
        <Text variant="small" tone="muted">
          If their official results reach this server later, you can link the two and keep everything.
        </Text>
      </SignedInOnly>
    </Screen>
  );
}
