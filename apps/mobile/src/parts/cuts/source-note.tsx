import { formatDate } from '@swimtrack/core/calendar';
import type { QualifyingWindow } from '@swimtrack/core/standards/window';
import type { Publication } from '@swimtrack/core/standards/publication';
import { useMeetOfTable } from '@/resources/target-meets';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

export function windowLine({ from, to, sureUntil }: QualifyingWindow): string {
  if (from === null) return 'Unknown';
  return to === null || sureUntil ? `From ${formatDate(from)}` : `${formatDate(from)} to ${formatDate(to)}`;
}

/** Where a table comes from, and how far to trust it. */
export function SourceNote({
  publication: { name, publisher, confirmed, note, isOwn },
}: {
  publication: Publication;
}) {
  return (
    <Column gap="sm">
      {!confirmed && (
        <Notice>
          Unconfirmed: these times come from one transcription. Check them against the publisher’s.
        </Notice>
      )}
      <Text variant="small" tone="muted">
        {[
          `${isOwn ? 'Your own cuts' : 'Source'}: ${name}${publisher ? `, published by ${publisher}` : ''}.`,
          note,
        ]
          .filter(Boolean)
          .join(' ')}
      </Text>
    </Column>
  );
}

export function WindowNote({ publication }: { publication: Publication }) {
  const { window, isMeet } = useMeetOfTable(publication);
  if (!isMeet) return null;
  return (
    <Text variant="small" tone="muted">
      Qualifying window: {windowLine(window)}
    </Text>
  );
}
