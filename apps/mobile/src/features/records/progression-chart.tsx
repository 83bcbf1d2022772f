import { formatDate } from '@swimtrack/core/calendar';
import type { Mark } from '@swimtrack/core/records/record';
import { formatTime } from '@swimtrack/core/time';
import { useState } from 'react';
import { TimeChart } from '@/platform/chart/time-chart';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Time } from '@/parts/time';
import { Text } from '@/ui/text';
import { holderText, originText } from './wording';

interface ProgressionChartProps {
  /** Newest first. */
  marks: Mark[];
  event: string;
  asOf: string | null;
}

/** A step for each dated swim, which a tap names. */
export function ProgressionChart({ marks, event, asOf }: ProgressionChartProps) {
  const [selected, select] = useState<number>();
  const points = marks.flatMap(({ date, ...mark }) => (date ? { ...mark, date } : [])).reverse();
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || first === last) return null;
  const shown = selected === undefined ? undefined : points[selected];
  const dropCs = first.timeCs - last.timeCs;
  const summary = `${dropCs > 0 ? `${formatTime(dropCs)} faster` : 'Unbeaten'} since ${formatDate(first.date.slice(0, 7))}`;
  return (
    <Card>
      <Row style={{ minHeight: 42 }}>
        <Column gap="none" grow>
          <Text variant="heading">{shown ? holderText(shown, event) : summary}</Text>
          <Text variant="small" tone="muted">
            {shown ? originText(shown) : 'Tap a point to see who swam it'}
          </Text>
        </Column>
        {shown && <Time cs={shown.timeCs} variant="heading" />}
      </Row>
      <TimeChart
        label={`Record progression: ${summary}`}
        points={points}
        stepped
        until={asOf && asOf > last.date ? asOf : undefined}
        selected={selected}
        onSelect={select}
        height={220}
      />
    </Card>
  );
}
