import { formatDate } from '@swimtrack/core/calendar';
import type { Mark } from '@swimtrack/core/records/record';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { holderText, originText } from './wording';

/** Everyone who shares a record, each with their team and date. */
export function Holders({ marks, event }: { marks: Mark[]; event: string }) {
  return marks.map((mark, index) => {
    const isEncore = mark.holder === marks[index - 1]?.holder;
    return (
      <Column key={`${mark.holder} ${mark.date}`} gap="none">
        {!isEncore && <Text>{`${index > 0 ? 'Tied by ' : ''}${holderText(mark, event)}`}</Text>}
        <Text variant="small" tone="muted">
          {isEncore && mark.date ? `Swam the same time again: ${formatDate(mark.date)}` : originText(mark)}
        </Text>
      </Column>
    );
  });
}
