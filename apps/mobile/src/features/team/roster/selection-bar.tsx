import { recordsHeldBy } from '@swimtrack/core/club/record-board';
import { groupNamed } from '@swimtrack/core/club/training-groups';
import { countOf } from '@swimtrack/core/numbers';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { saveOlderRecords } from '@/resources/club-records';
import { saveRosterChanges } from '@/resources/roster';
import { removeSavedSwimmer } from '@/resources/saved-swimmers';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { space } from '@/ui/theme';
import type { ClubSources } from '../club/board-sources';
import type { RosterSwimmer } from '../club/club-swimmers';
import { GroupField, useGroupNames } from './group-field';

interface SelectionBarProps {
  selected: RosterSwimmer[];
  sources: ClubSources;
  onDone: () => void;
}

export function SelectionBar({ selected, sources, onDone }: SelectionBarProps) {
  const names = useGroupNames();
  const [typed, setTyped] = useState<string | null>(null);
  const who = selected.length === 1 ? selected[0]?.name : countOf(selected.length, 'swimmer');

  async function moveTo(name: string) {
    const trainingGroup = groupNamed(name, names);
    setTyped(null);
    await saveRosterChanges(selected.map(({ id }) => ({ swimmerId: id, trainingGroup })));
    onDone();
  }

  async function remove() {
    const held = recordsHeldBy(sources, new Set(selected.map(({ id }) => id)));
    const message =
      'Their times, goals and entries are deleted too, also for anyone you share with.' +
      (held.length > 0 ? ' Their club records stay on the board.' : '');
    if (!(await confirm({ title: `Remove ${who}?`, message, action: 'Remove' }))) return;
    if (held.length > 0) await saveOlderRecords(held.map((record) => ({ ...record, id: randomUUID() })));
    for (const swimmer of selected) await removeSavedSwimmer(swimmer);
    onDone();
  }

  return (
    <Row style={{ paddingBottom: space.md }}>
      <Button grow label={`Move ${selected.length} to a group`} onPress={() => setTyped('')} />
      <Button kind="danger" label="Remove" onPress={remove} />
      {typed !== null && (
        <Sheet title={`Move ${who}`} onClose={() => setTyped(null)}>
          <GroupField
            autoFocus={names.length === 0}
            label="Training group"
            value={typed}
            onChangeText={setTyped}
            onSubmitEditing={() => typed.trim() && moveTo(typed)}
            onPick={moveTo}
          />
          <Button label="Move" disabled={typed.trim() === ''} onPress={() => moveTo(typed)} />
          {selected.some(({ trainingGroup }) => trainingGroup) && (
            <Button kind="quiet" label="Leave without a group" onPress={() => moveTo('')} />
          )}
        </Sheet>
      )}
    </Row>
  );
}
