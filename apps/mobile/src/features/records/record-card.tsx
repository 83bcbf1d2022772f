import { standingMarks, type SwimRecord } from '@swimtrack/core/records/record';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { Time } from '@/parts/time';
import { Text } from '@/ui/text';
import { ChaseStrip } from './chase-strip';
import type { ChasingSwim } from './chaser';
import { Holders } from './holders';
import { openRecord } from './links';

interface RecordCardProps {
  title: string;
  record: SwimRecord;
  best: ChasingSwim | undefined;
  footnote?: string;
}

export function RecordCard({ title, record, best, footnote }: RecordCardProps) {
  return (
    <Card onPress={() => openRecord(record)} style={{ gap: 2, flexGrow: 1 }}>
      <Row>
        <Text variant="heading" grow>
          {title}
        </Text>
        <Time cs={record.timeCs} variant="figure" />
      </Row>
      <Holders marks={standingMarks(record)} event={record.event} />
      {footnote && (
        <Text variant="small" tone="muted">
          {footnote}
        </Text>
      )}
      {best && <ChaseStrip record={record} best={best} />}
    </Card>
  );
}
