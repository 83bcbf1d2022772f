import { groupOf, NO_GROUP, trainingGroups } from '@swimtrack/core/club/training-groups';
import { countOf } from '@swimtrack/core/numbers';
import { remember } from '@swimtrack/core/standards/remember';
import type { SavedSwimmer } from '@swimtrack/api/saved-swimmers';
import { useAtomValue, useSetAtom } from 'jotai';
import { useMemo } from 'react';
import { useSavedSwimmers } from '@/resources/swimmers';
import { preferenceAtom } from '@/sync/preference';
import { SelectChip } from '@/ui/chip';

const ALL_GROUPS = '';
const NOBODY: SavedSwimmer[] = [];

const chosenAtom = preferenceAtom('training-group', ALL_GROUPS);

const groupsAmong = remember((saved: SavedSwimmer[]) =>
  saved.some((swimmer) => groupOf(swimmer) !== NO_GROUP) ? trainingGroups(saved) : [],
);

/** Empty until someone has been given a group. */
export const useTrainingGroups = () => groupsAmong(useSavedSwimmers().data ?? NOBODY);

/** The group that `TrainingGroupChip` shows, on every screen alike. `name` is null for everyone. */
export function useChosenGroup() {
  const chosen = useAtomValue(chosenAtom);
  const group = useTrainingGroups().find(({ name }) => name === chosen);
  return useMemo(() => {
    const ids = group && new Set(group.members.map(({ id }) => id));
    return { name: group?.name ?? null, includes: (swimmerId: string) => ids?.has(swimmerId) ?? true };
  }, [group]);
}

/** Draws nothing for a space without training groups. */
export function TrainingGroupChip() {
  const groups = useTrainingGroups();
  const { name } = useChosenGroup();
  const choose = useSetAtom(chosenAtom);
  if (groups.length === 0) return null;
  const options = groups.map((group) => ({
    value: group.name,
    label: group.name,
    detail: countOf(group.members.length, 'swimmer'),
  }));
  return (
    <SelectChip
      label="Training group"
      value={name ?? ALL_GROUPS}
      options={[{ value: ALL_GROUPS, label: 'All groups' }, ...options]}
      onChange={choose}
    />
  );
}
