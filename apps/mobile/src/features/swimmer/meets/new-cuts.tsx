import { eventName } from '@swimtrack/core/event';
import type { Cut } from '@swimtrack/core/standards/cuts';
import { LevelBadge } from '@/parts/cuts/level-badge';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';

export function NewCuts({ cuts }: { cuts: readonly Cut[] }) {
  if (cuts.length === 0) return null;
  return (
    <Row wrap>
      <Text variant="small" tone="muted">
        New
      </Text>
      {cuts.map(({ event, course, level }) => (
        <Row key={event + course} gap="xs">
          <LevelBadge level={level} />
          <Text variant="small">{eventName(event)}</Text>
        </Row>
      ))}
    </Row>
  );
}
