import { eventName } from '@swimtrack/core/event';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Time } from '../time';
import { Text } from '@/ui/text';
import type { RelayMember } from './member';

interface LegSheetProps {
  title: string;
  event: string;
  available: readonly RelayMember[];
  isLocked: boolean;
  /** Null unlocks the leg. */
  onLock: (swimmerId: string | null) => void;
  onClose: () => void;
}

export function LegSheet({ title, event, available, isLocked, onLock, onClose }: LegSheetProps) {
  const candidates = available
    .flatMap(({ id, name, times: { [event]: timeCs } }) => (timeCs ? { id, name, timeCs } : []))
    .sort((a, b) => a.timeCs - b.timeCs);
  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="muted">
        Lock a swimmer to this {eventName(event)}. The other legs are worked out again.
      </Text>
      {isLocked && <Button kind="secondary" label="Unlock this leg" onPress={() => onLock(null)} />}
      <Card flush>
        {candidates.map(({ id, name, timeCs }, index) => (
          <ListRow
            key={id}
            first={index === 0}
            title={name}
            trailing={<Time cs={timeCs} />}
            onPress={() => onLock(id)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
