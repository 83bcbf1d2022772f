import type { AccountSwim } from '@swimtrack/api/account-swims';
import { eventName } from '@swimtrack/core/event';
import { outcomeText } from '@swimtrack/core/swim';
import { router } from 'expo-router';
import { removeKeptSwim } from '@/resources/kept-swims';
import { useAction } from '@/sync/use-action';
import { Chip, SelectChip } from '@/ui/chip';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { raceFacts } from './swim-result';

/** Says which files a meet's swims were kept from, and lets one that is wrong be removed. */
export function FromFiles({ swims }: { swims: AccountSwim[] }) {
  const remove = useAction(
    (id: string) => removeKeptSwim(id).then(() => toast('Removed. Open the file again to get it back.')),
    ({ message }) => toast(`Couldn't remove it. ${message}`),
  );
  const options = swims.map((swim) => ({
    value: swim.id,
    label: `${eventName(swim.event)} ${outcomeText(swim)}`,
    detail: raceFacts(swim),
  }));
  return (
    <>
      <Text variant="small" tone="muted">
        Kept from {[...new Set(swims.map(({ file }) => file?.name))].join(' and ')}.
      </Text>
      <Row wrap>
        <SelectChip
          label="Remove a swim"
          value={undefined}
          options={options}
          onChange={(id: string) => remove.mutate(id)}
        />
        <Chip label="Undo a file" onPress={() => router.push('/swimmers/files')} />
      </Row>
    </>
  );
}
