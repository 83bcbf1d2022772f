import type { SavedStandard } from '@swimtrack/api/standards';
import { editionName, tableName } from '@swimtrack/core/standards/names';
import type { Publication, StandardSet } from '@swimtrack/core/standards/publication';
import { router } from 'expo-router';
import { atom, useAtom } from 'jotai';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Star from 'lucide-react-native/icons/star';
import { useEffect } from 'react';
import { usePlan } from '@/resources/subscription';
import { useUser } from '@/sync/session';
import { saveSet, unsaveSet, useCatalogue, useSavedStandards } from '@/resources/standards';
import { offerUpgrade } from '@/sync/upgrade-offer';
import { askToSignIn } from '@/shell/gates';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { SelectChip } from '@/ui/chip';
import { ListRow } from '@/ui/list-row';
import { toast } from '@/ui/toast';

async function star(publication: Publication, set: StandardSet) {
  await saveSet(publication, set);
  if (publication.type !== 'motivational') toast("Saved, and added to your swimmers' season plans");
}

/** What a visitor starred, which is saved once they have signed in. */
const waitingStarAtom = atom<Parameters<typeof star> | null>(null);

export function SaveStar({ publication, set }: { publication: Publication; set: StandardSet }) {
  const user = useUser();
  const isSaved = useSavedStandards().data?.some(({ id }) => id === set.id) ?? false;
  const [waiting, setWaiting] = useAtom(waitingStarAtom);
  useEffect(() => {
    if (!user || !waiting) return;
    setWaiting(null);
    void star(...waiting);
  }, [user, waiting, setWaiting]);

  function toggle() {
    if (user) return isSaved ? unsaveSet(set.id) : star(publication, set);
    setWaiting([publication, set]);
    return askToSignIn();
  }
  return (
    <IconButton
      icon={Star}
      label={isSaved ? 'Remove from saved standards' : 'Save this standard'}
      tone={isSaved ? 'accent' : 'muted'}
      filled={isSaved}
      onPress={toggle}
    />
  );
}

/** Gives a saved set's name, short enough for a chip or a column. */
export function useSavedSetName(): (set: SavedStandard) => string {
  const catalogue = useCatalogue().data;
  return ({ publicationId, name }) => {
    const publication = catalogue?.find(({ id }) => id === publicationId);
    return publication ? editionName(publication) : name;
  };
}

/** The way back to a starred set. */
export function SavedSetsChip({ onOpen }: { onOpen: (set: SavedStandard) => void }) {
  const saved = useSavedStandards().data ?? [];
  const nameOf = useSavedSetName();
  if (saved.length === 0) return null;
  return (
    <SelectChip
      label="Saved standards"
      short={`★ ${saved.length}`}
      value={undefined}
      options={saved.map((set) => ({ value: set.id, label: nameOf(set), detail: tableName(set) }))}
      onChange={(id) => saved.filter((set) => set.id === id).forEach(onOpen)}
    />
  );
}

export const CHECK_PITCH = 'Check one swimmer against up to six saved standards at once.';

export function MultiCheckLink() {
  const isFree = usePlan().data === 'free';
  return (
    <Card flush>
      <ListRow
        first
        icon={ListChecks}
        title="Multi-Standards Check"
        subtitle="One swimmer against several saved standards"
        onPress={() => (isFree ? offerUpgrade(CHECK_PITCH) : router.push('/standards/check'))}
      />
    </Card>
  );
}
