import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useUser } from '@/sync/session';
import { useSavedProfiles } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { askToSignIn } from '@/shell/gates';
import { Loaded } from '@/shell/loaded';
import { Button, IconButton } from '@/ui/button';
import { isNamedIn, memberOf, type RelayMember } from '@/parts/relays/member';
import { useRelayChoices } from '@/parts/relays/relay-choices';
import { RelayPlanner } from '@/parts/relays/relay-planner';
import { SwimmerSheet } from '@/parts/relays/swimmer-sheet';
import { useTypedSwimmers } from '@/parts/relays/typed-swimmers';

/** Relays from the saved swimmers and any typed in. */
export function RelayBuilder() {
  const { race, course } = useRelayChoices();
  const isSignedIn = useUser() !== null;
  const today = useToday();
  const saved = useSavedProfiles();
  const typed = useTypedSwimmers(course);
  const [editing, setEditing] = useState<{ member: RelayMember | null } | null>(null);
  const squad = useMemo(() => {
    const savedMembers = (saved.data ?? []).map((profile) => memberOf(profile, course, today));
    // Someone typed in may have been saved since.
    return [...savedMembers, ...typed.members.filter(({ name }) => !isNamedIn(savedMembers, name))];
  }, [saved.data, typed.members, course, today]);

  const editButton = (member: RelayMember) =>
    typed.members.some((each) => each === member) && (
      <IconButton icon={Pencil} label={`Edit ${member.name}`} onPress={() => setEditing({ member })} />
    );

  function removeEdited() {
    if (editing?.member) typed.remove(editing.member.id);
    setEditing(null);
  }

  return (
    <RelayPlanner squad={squad} actionFor={editButton}>
      <Button icon={Plus} label="Add a swimmer" onPress={() => setEditing({ member: null })} />
      {isSignedIn ? (
        <Loaded from={saved}>{() => null}</Loaded>
      ) : (
        <Button kind="quiet" label="Sign in to use saved swimmers" onPress={askToSignIn} />
      )}
      {editing && (
        <SwimmerSheet
          member={editing.member}
          squad={squad}
          race={race}
          course={course}
          onSave={typed.save}
          onRemove={removeEdited}
          onClose={() => setEditing(null)}
        />
      )}
    </RelayPlanner>
  );
}
