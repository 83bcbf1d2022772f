import { useAtom } from 'jotai';
import { preferenceAtom } from '@/sync/preference';

/**
 * Remembered filters, as a hook. The `personal` ones, such as sex and age, are dropped when the swimmer
 * changes, so that the screen falls back on the new swimmer's own.
 */
export function swimmerChoices<Choices extends object>(name: string, personal: readonly (keyof Choices)[]) {
  const storedAtom = preferenceAtom<{ swimmerId?: string }>(name, {});

  return function useChoices(selectedId: string | undefined) {
    const [{ swimmerId: storedId, ...stored }, store] = useAtom(storedAtom);
    const swimmerId = selectedId ?? storedId;
    const isKept = (key: string) => swimmerId === storedId || !personal.includes(key as keyof Choices);
    const chosen = Object.fromEntries(
      Object.entries(stored).filter(([key]) => isKept(key)),
    ) as Partial<Choices>;
    return [chosen, (change: Partial<Choices>) => store({ ...chosen, ...change, swimmerId })] as const;
  };
}
