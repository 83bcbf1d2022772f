import type { Swimmer } from '@swimtrack/api/swimmers';
import { useDeferredValue, useState } from 'react';
import { useSavedSwimmers } from '@/resources/swimmers';
import { useSwimmerSearch } from '@/parts/swimmers/data';
import { SwimmerPicks } from '@/parts/swimmers/swimmer-picks';
import { Loaded } from '@/shell/loaded';
import { SearchField } from '@/ui/search-field';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

interface AddSwimmerProps {
  chosenIds: readonly string[];
  onAdd: (swimmerId: string) => void;
  onClose: () => void;
}

export function AddSwimmerSheet({ chosenIds, onAdd, onClose }: AddSwimmerProps) {
  const [text, setText] = useState('');
  const q = useDeferredValue(text.trim());
  const saved = useSavedSwimmers();
  const search = useSwimmerSearch({ q }, q !== '');

  function choices(swimmers: readonly Swimmer[], whenNone: string) {
    const others = swimmers.filter(({ id }) => !chosenIds.includes(id));
    if (others.length === 0) return <Text tone="muted">{whenNone}</Text>;
    return <SwimmerPicks swimmers={others} onPick={({ id }) => onAdd(id)} />;
  }

  return (
    <Sheet title="Add a swimmer" onClose={onClose}>
      <SearchField
        label="Swimmer's name"
        placeholder="Search any swimmer by name"
        value={text}
        onChangeText={setText}
      />
      {q === '' ? (
        <Loaded from={saved}>
          {(swimmers) => choices(swimmers, 'Type a name. The swimmer need not be saved.')}
        </Loaded>
      ) : (
        <Loaded from={search}>{({ items }) => choices(items, 'Nobody else has that name.')}</Loaded>
      )}
    </Sheet>
  );
}
