import { groupsOf } from '@swimtrack/core/groups';
import type { Sex } from '@swimtrack/core/sex';
import { addSwimmersFrom } from '@/resources/kept-swims';
import { answerIsThis } from '@/resources/name-answers';
import { useHasRoom } from '@/resources/subscription';
import { useSavedSwimmers } from '@/resources/swimmers';
import { useAction } from '@/sync/use-action';
import { toast } from '@/ui/toast';
import { asNewSwimmer, type Entrant } from './entrants';

export interface Chosen {
  entrant: Entrant;
  sex: Sex;
}

/** Adds people from the open files to the space. Past the plan's limit, the upgrade sheet opens instead. */
export function useAddSwimmers(onAdded: () => void) {
  const hasRoom = useHasRoom();
  const held = useSavedSwimmers().data?.length ?? 0;
  return useAction(
    async (chosen: Chosen[]) => {
      if (!hasRoom('savedSwimmers', held + chosen.length - 1)) return;
      for (const group of groupsOf(chosen, ({ entrant }) => entrant.file)) {
        await addSwimmersFrom(
          group[0].entrant.file,
          group.map(({ entrant, sex }) => asNewSwimmer(entrant, sex)),
        );
      }
      // A name with neither age nor team would be asked about, even in the file that it came from.
      for (const { entrant, sex } of chosen)
        if (entrant.age === null) await answerIsThis(asNewSwimmer(entrant, sex).id, entrant, true);
      onAdded();
    },
    ({ message }) => toast(`Couldn't add them. ${message}`),
  );
}
