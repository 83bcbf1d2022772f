import { searchSwimmers, type Swimmer } from '@swimtrack/api/swimmers';
import { addSavedSwimmer, removeSavedSwimmer } from '@/resources/saved-swimmers';
import { useHasRoom } from '@/resources/subscription';
import { useApi } from '@/sync/query';
import { useSavedSwimmers } from '@/resources/swimmers';
import { confirm } from '@/ui/confirm';

export const useSwimmerSearch = (query: { q: string; team?: string; lsc?: string }, enabled: boolean) =>
  useApi(searchSwimmers, { query }, { enabled, keepPrevious: true });

/** Gives a check that one more swimmer fits the plan. When none does, the upgrade sheet opens. */
export function useHasRoomForSwimmer(): () => boolean {
  const hasRoom = useHasRoom();
  const held = useSavedSwimmers().data?.length ?? 0;
  return () => hasRoom('savedSwimmers', held);
}

/** Gives a function that saves a swimmer and says whether the plan had room. */
export function useSaveSwimmer(): (swimmer: Swimmer) => Promise<boolean> {
  const hasRoom = useHasRoomForSwimmer();
  return async (swimmer) => {
    if (!hasRoom()) return false;
    await addSavedSwimmer(swimmer);
    return true;
  };
}

/** Asks first, and says whether the answer was yes. */
export async function deleteSwimmer(swimmer: Swimmer): Promise<boolean> {
  const message =
    'Their goals, and any times and birthday typed for them, are deleted too, also for anyone you share with.';
  if (!(await confirm({ title: `Delete ${swimmer.name}?`, message, action: 'Delete' }))) return false;
  await removeSavedSwimmer(swimmer);
  return true;
}
