import type { Mark } from '@swimtrack/core/records/record';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { holderLines } from './wording';

/** Everyone who shares a record, each with their team and date. */
export function Holders({ marks, event }: { marks: Mark[]; event: string }) {
  return holderLines(marks, event).map(({ key, holder, origin }) => (
    <Column key={key} gap="none">
      {holder && <Text>{holder}</Text>}
      <Text variant="small" tone="muted">
        {origin}
      </Text>
    </Column>
  ));
}
