import { useSavedSwimmers, useSelectedSwimmer, selectSwimmer } from '@/resources/swimmers';
import { SelectChip } from '@/ui/chip';

/** Changes the selected swimmer, when there is more than one to choose from. */
export function SwimmerChip() {
  const saved = useSavedSwimmers().data ?? [];
  const selected = useSelectedSwimmer();
  if (saved.length < 2) return null;
  const options = saved.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <SelectChip
      label="Swimmer"
      value={selected?.id}
      short={selected?.name.split(' ')[0]}
      options={options}
      onChange={selectSwimmer}
    />
  );
}
