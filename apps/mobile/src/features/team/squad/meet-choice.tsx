import type { PublicationSummary } from '@swimtrack/api/standards';
import { formatDate } from '@swimtrack/core/calendar';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useAtomValue } from 'jotai';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useSelectedSwimmer } from '@/resources/swimmers';
import type { PlannedMeet } from '@/resources/target-meets';
import { OpenFileButton, pickAndOpen } from '@/parts/files/open-file-button';
import { meetDetailsLink } from '@/parts/meets/links';
import { MeetPicker } from '@/parts/meets/meet-picker';
import { editMeet } from '@/parts/meets/meet-rules';
import { squadMeetAtom, useChooseMeet } from '@/parts/meets/squad-meet';
import { Button } from '@/ui/button';
import { SelectChip } from '@/ui/chip';
import { joinFacts } from '@/ui/wording';

const [ADD, EDIT, OPEN] = ['/add', '/edit', '/open'];
const NO_HOME = { lsc: null, zone: null };

export function useChosenMeet(meets: PlannedMeet[] | undefined): PlannedMeet | undefined {
  const chosenId = useAtomValue(squadMeetAtom);
  return meets?.find(({ id }) => id === chosenId) ?? meets?.[0];
}

export const meetFacts = ({ firstDay, courses }: PlannedMeet): string =>
  joinFacts(firstDay && formatDate(firstDay), courses[0]);

/** Switches between the account's meets, edits one or adds one. With no meet yet, it is the buttons that add one. */
export function MeetChoice({ meets }: { meets: PlannedMeet[] }) {
  const meet = useChosenMeet(meets);
  const choose = useChooseMeet();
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
            {
              value: OPEN,
              label: 'Open a meet’s event file',
              detail: 'The host’s .ev3 or .hyv, or their zip',
            },
            { value: ADD, label: 'Add a meet by its cuts' },
          ]}
          onChange={(value) => {
            if (value === OPEN) void pickAndOpen();
            else if (value === ADD) setAdding(true);
            else if (value === EDIT) editMeet(meet);
            else choose(value);
          }}
        />
      ) : (
        <>
          <OpenFileButton label="Open its event file" />
          <Button kind="secondary" icon={Plus} label="Add a meet" onPress={() => setAdding(true)} />
        </>
      )}
      {isAdding && (
        <MeetPicker forSquad home={home ?? NO_HOME} onPick={add} onClose={() => setAdding(false)} />
      )}
    </>
  );
}
