import {
  asSavedSwimmer,
  deleteSavedSwimmer,
  listSavedSwimmers,
  saveSwimmer,
} from '@swimtrack/api/saved-swimmers';
import { searchSwimmers, type Swimmer } from '@swimtrack/api/swimmers';
import { putRow, removeRow } from '@/sync/collection';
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
    await putRow(listSavedSwimmers, asSavedSwimmer(swimmer, new Date().toISOString()), {
      endpoint: saveSwimmer,
      input: { params: { swimmerId: swimmer.id } },
      action: `save ${swimmer.name}`,
    });
    return true;
  };
}

/** Asks first, and says whether the answer was yes. */
export async function deleteSwimmer({ id, name }: Swimmer): Promise<boolean> {
  const message = 'Their goals, and any times and birthday that you typed, are deleted too.';
  if (!(await confirm({ title: `Delete ${name}?`, message, action: 'Delete' }))) return false;
  await removeRow(listSavedSwimmers, id, {
    endpoint: deleteSavedSwimmer,
    input: { params: { swimmerId: id } },
    action: `delete ${name}`,
  });
  return true;
}
