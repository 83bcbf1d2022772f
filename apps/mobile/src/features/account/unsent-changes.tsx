import { useAtomValue } from 'jotai';
import Trash from 'lucide-react-native/icons/trash';
import { discardWrite, outboxAtom } from '@/sync/outbox';
import type { QueuedWrite } from '@/sync/queued-write';
import { IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

const titleOf = ({ action }: QueuedWrite) => action.charAt(0).toUpperCase() + action.slice(1);

async function discard(write: QueuedWrite) {
  const message = `“${titleOf(write)}” has not reached the server, and will be undone.`;
  if (await confirm({ title: 'Discard this change?', message, action: 'Discard' })) await discardWrite(write);
}

export function UnsentChanges() {
  const writes = useAtomValue(outboxAtom);
  if (writes.length === 0) return null;
  return (
    <Section title="Waiting to be sent">
      <Text variant="small" tone="muted">
        These are safe on this device, and go by themselves when the server can be reached.
      </Text>
      <Card flush>
        {writes.map((write, index) => (
          <ListRow
            key={write.key}
            first={index === 0}
            title={titleOf(write)}
            trailing={
              <IconButton icon={Trash} label={`Discard: ${write.action}`} onPress={() => discard(write)} />
            }
          />
        ))}
      </Card>
    </Section>
  );
}
