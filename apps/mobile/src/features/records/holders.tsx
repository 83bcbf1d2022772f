import type { Mark } from '@swimtrack/core/records/record';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { holderText, originText } from './wording';

/** Everyone who shares a record, each with their team and date. */
export function Holders({ marks, event }: { marks: Mark[]; event: string }) {
  return marks.map((mark, index) => (
    <Column key={`${mark.holder} ${mark.date}`} gap="none">
      <Text>{holderText(mark, event)}</Text>
      <Text variant="small" tone="muted">
        {originText(mark)}
        {index > 0 && ' · tied'}
      </Text>
    </Column>
  ));
}
