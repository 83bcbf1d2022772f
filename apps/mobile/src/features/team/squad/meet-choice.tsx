import type { PublicationSummary } from '@swimtrack/api/standards';
import { formatDate } from '@swimtrack/core/calendar';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useAtom, useSetAtom } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { preferenceAtom } from '@/sync/preference';
import { useSelectedSwimmer } from '@/resources/swimmers';
import type { PlannedMeet } from '@/resources/target-meets';
import { meetDetailsLink } from '@/parts/meets/links';
import { MeetPicker } from '@/parts/meets/meet-picker';
import { editMeet } from '@/parts/meets/meet-rules';
import { Button } from '@/ui/button';
import { SelectChip } from '@/ui/chip';
import { joinFacts } from '@/ui/wording';

const [ADD, EDIT] = ['/add', '/edit'];
const NO_HOME = { lsc: null, zone: null };

const chosenAtom = preferenceAtom<string | null>('squad-meet', null);

export function useChosenMeet(meets: PlannedMeet[] | undefined): PlannedMeet | undefined {
  const [chosenId] = useAtom(chosenAtom);
  return meets?.find(({ id }) => id === chosenId) ?? meets?.[0];
}

export const meetFacts = ({ firstDay, courses }: PlannedMeet): string =>
  joinFacts(firstDay && formatDate(firstDay), courses.join(', '));

/** Switches between the account's meets, edits one or adds one. With no meet yet, it is a button that adds. */
export function MeetChoice({ meets }: { meets: PlannedMeet[] }) {
  const meet = useChosenMeet(meets);
  const choose = useSetAtom(chosenAtom);
  const home = useSelectedSwimmer();
  const [isAdding, setAdding] = useState(false);

  function add({ id, type }: PublicationSummary) {
    const isOnlyOne = type !== 'motivational' && !meets.some(({ publication }) => publication.id === id);
    const planId = isOnlyOne ? id : randomUUID();
    choose(planId);
    router.push(meetDetailsLink({ planId, publicationId: id }));
  }

  return (
    <>
      {meet ? (
        <SelectChip
          label="Meet"
          short="Meet"
          value={meet.id}
          options={[
            ...meets.map((each) => ({ value: each.id, label: each.name, detail: meetFacts(each) })),
            { value: EDIT, label: 'Edit this meet’s dates and rules' },
            { value: ADD, label: 'Add a meet' },
          ]}
          onChange={(value) =>
            value === ADD ? setAdding(true) : value === EDIT ? editMeet(meet) : choose(value)
          }
        />
      ) : (
        <Button icon={Plus} label="Add a meet" onPress={() => setAdding(true)} />
      )}
      {isAdding && <MeetPicker home={home ?? NO_HOME} onPick={add} onClose={() => setAdding(false)} />}
    </>
  );
}
