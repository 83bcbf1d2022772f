import type { RecordList } from '@swimtrack/api/records';
import { Tag } from '@/ui/badge';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { asOfText } from './wording';

/** A list's as-of date, and whether to trust it. */
export function ListStatus({ list }: { list: RecordList }) {
  return (
    <Row wrap gap="xs">
      <Text variant="small" tone="muted">
        {asOfText(list)}{' '}
      </Text>
      {list.outOfDate && <Tag label="Out of date" tone="warning" />}
      {!list.confirmed && <Tag label="Unconfirmed" />}
    </Row>
  );
}

export function ListWarning({ list }: { list: RecordList }) {
  const warnings = [
    list.outOfDate && 'Out of date: newer records may be missing.',
    !list.confirmed && 'Unconfirmed: read from a single source.',
  ].filter(Boolean);
  return warnings.length > 0 && <Notice>{warnings.join(' ')}</Notice>;
}

export function SourceNote({ publisher, note }: Pick<RecordList, 'publisher' | 'note'>) {
  const text = [publisher && `Source: ${publisher}.`, note].filter(Boolean).join(' ');
  return text ? (
    <Text variant="small" tone="muted">
      {text}
    </Text>
  ) : null;
}
