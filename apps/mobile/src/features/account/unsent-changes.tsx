import { countOf } from '@swimtrack/core/numbers';
import { useAtomValue } from 'jotai';
import Trash from 'lucide-react-native/icons/trash';
import { discardWrite, outboxAtom, pendingAtom, retryWrites, withDependants } from '@/sync/outbox';
import type { QueuedWrite } from '@/sync/queued-write';
import { useAction } from '@/sync/use-action';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { Column, Row, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

const LINES_SHOWN = 12;

const titleOf = ({ action }: QueuedWrite) => action.charAt(0).toUpperCase() + action.slice(1);

function detailOf({ detail }: QueuedWrite): string | undefined {
  const lines = detail?.split('\n') ?? [];
  if (lines.length <= LINES_SHOWN) return detail;
  return [...lines.slice(0, LINES_SHOWN), `and ${lines.length - LINES_SHOWN} more`].join('\n');
}

async function discard(write: QueuedWrite) {
  const others = withDependants(write).length - 1;
  const also = others > 0 ? `, with ${countOf(others, 'later change')} that cannot stand without it` : '';
  const message = `“${titleOf(write)}” is not on the server, and will be lost${also}.`;
  if (await confirm({ title: 'Discard this change?', message, action: 'Discard' })) await discardWrite(write);
}

const Described = ({ write }: { write: QueuedWrite }) => (
  <Column gap="none">
    <Text bold>{titleOf(write)}</Text>
    {write.detail ? (
      <Text variant="small" tone="muted">
        {detailOf(write)}
      </Text>
    ) : null}
  </Column>
);

function RefusedChange({ write }: { write: QueuedWrite }) {
  const waiting = withDependants(write).slice(1);
  return (
    <Card>
      <Described write={write} />
      <Text variant="small" tone="danger">
        {write.refusal?.message}
      </Text>
      {waiting.length > 0 && (
        <Text variant="small" tone="muted">
          Waiting with it:
        </Text>
      )}
      {waiting.map((each) => (
        <Described key={each.key} write={each} />
      ))}
      <Row>
        <Button
          grow
          kind="secondary"
          label="Retry"
          spokenLabel={`Retry: ${write.action}`}
          onPress={() => retryWrites([write])}
        />
        <Button
          grow
          kind="danger"
          label="Discard"
          spokenLabel={`Discard: ${write.action}`}
          onPress={() => discard(write)}
        />
      </Row>
    </Card>
  );
}

function RefusedChanges() {
  const refused = useAtomValue(outboxAtom).filter(({ refusal }) => refusal);
  const retry = useAction(retryWrites);
  if (refused.length === 0) return null;
  return (
    <Section title="Not saved">
      <Text variant="small" tone="muted">
        The server turned these down. They stay on this device until you retry or discard them.
      </Text>
      {refused.length > 1 && (
        <Button kind="secondary" label="Retry all" onPress={() => retry.mutate(refused)} />
      )}
      {refused.map((write) => (
        <RefusedChange key={write.key} write={write} />
      ))}
    </Section>
  );
}

function WaitingChanges() {
  const writes = useAtomValue(pendingAtom);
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
            subtitle={detailOf(write)}
            trailing={
              <IconButton icon={Trash} label={`Discard: ${write.action}`} onPress={() => discard(write)} />
            }
          />
        ))}
      </Card>
    </Section>
  );
}

export const UnsentChanges = () => (
  <>
    <RefusedChanges />
    <WaitingChanges />
  </>
);
