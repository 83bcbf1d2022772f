import { chaseOf, formatDistance } from '@swimtrack/core/records/chase';
import type { SwimRecord } from '@swimtrack/core/records/record';
import { Box } from '@/platform/elements';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { Time } from '@/parts/time';
import { Text } from '@/ui/text';
import { radius, useColors } from '@/ui/theme';
import type { ChasingSwim } from './chaser';
import { PoolDrawing, usePoolColors } from './pool-drawing';

function LaneKey({ name, timeCs, color }: ChasingSwim & { color: string }) {
  return (
    <Row>
      <Box style={{ width: 10, height: 10, borderRadius: radius.pill, backgroundColor: color }} />
      <Text grow>{name}</Text>
      <Time cs={timeCs} bold />
    </Row>
  );
}

export function ChaseCard({ record, best }: { record: SwimRecord; best: ChasingSwim }) {
  const { accent } = useColors();
  const { holder } = usePoolColors();
  const { gapCs, distanceBehind, lengthsBehind } = chaseOf(record, best.timeCs);
  const headline =
    gapCs > 0
      ? `${formatDistance(distanceBehind, record.course)} behind at the touch`
      : 'At or under this record';
  const lengths = lengthsBehind >= 1 ? `That is ${lengthsBehind.toFixed(1)} lengths. ` : '';
  return (
    <Card>
      <Row>
        <Text variant="heading" grow>
          {headline}
        </Text>
        <Time cs={gapCs} gap variant="heading" tone={gapCs > 0 ? 'accent' : 'success'} />
      </Row>
      <LaneKey name={record.holder} timeCs={record.timeCs} color={holder} />
      <PoolDrawing
        lengthsBehind={lengthsBehind}
        label={`Two lanes at the finish. ${best.name}: ${headline}`}
      />
      <LaneKey {...best} color={accent} />
      <Text variant="small" tone="muted">
        {gapCs > 0
          ? `${lengths}At an even pace; dotted lines are walls.`
          : "A swim becomes a record once the list's keeper accepts it."}
      </Text>
    </Card>
  );
}
