import type { AccountSwim } from '@swimtrack/api/account-swims';
import { bandName } from '@swimtrack/core/age-group';
import { eventName } from '@swimtrack/core/event';
import { countOf } from '@swimtrack/core/numbers';
import type { Step } from '@swimtrack/core/progression';
import { cutPeriods } from '@swimtrack/core/standards/history';
import type { Ladder } from '@swimtrack/core/standards/ladder';
import { levelsOf } from '@swimtrack/core/standards/levels';
import type { Publication } from '@swimtrack/core/standards/publication';
import { stands } from '@swimtrack/core/swim';
import { formatTime } from '@swimtrack/core/time';
import type { ReactNode } from 'react';
import { competitorOf } from '@/resources/standards';
import type { SwimmerProfile } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { TimeChart } from '@/platform/chart/time-chart';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { useLevelColors } from '@/parts/cuts/level-colors';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';

interface ProgressionChartProps {
  profile: SwimmerProfile;
  editions: readonly Publication[];
  /** Of one event and course, oldest first. */
  steps: readonly Step<AccountSwim>[];
  ladder: Ladder | null;
  selectedId: string | undefined;
  onSelect: (swimId: string | undefined) => void;
  action: ReactNode;
}

export function ProgressionChart({
  profile,
  editions,
  steps,
  ladder,
  selectedId,
  onSelect,
  action,
}: ProgressionChartProps) {
  const today = useToday();
  const colorsOf = useLevelColors();
  const isWide = useIsWide();
  const points = steps.flatMap(({ swim, wasBest }) => (stands(swim) ? { ...swim, hollow: !wasBest } : []));
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last) return null;

  // With no cuts today, as past 18, the chart ends on those of the last swim.
  const to = ladder ? today : last.date;
  const periods = cutPeriods(editions, competitorOf(profile), first, { from: first.date, to });
  const lines = levelsOf(periods.flatMap(({ cuts }) => cuts)).map((level) => ({
    label: level,
    color: colorsOf(level).ink,
    steps: periods.map(({ from, cuts }) => ({
      date: from,
      timeCs: cuts.find((cut) => cut.level === level)?.timeCs ?? null,
    })),
    keepInView: level === ladder?.next?.level || level === ladder?.reached?.level,
  }));
  const marks = periods.slice(1).map(({ from, cuts: [cut] }, at) => ({
    date: from,
    label: !cut ? '' : cut.ageMax === periods[at]?.cuts[0]?.ageMax ? 'New cuts' : bandName(cut),
  }));
  // The labels at the right are today's cuts, so an age-up since the last swim has to be on the chart.
  const hasSteppedSince = periods.some(({ from }) => from > last.date);

  return (
    <Card>
      <TimeChart
        label={`Chart of ${countOf(points.length, 'swim')} in the ${eventName(first.event)}, from ${formatTime(first.timeCs)} to ${formatTime(last.timeCs)}`}
        height={isWide ? 360 : 260}
        points={points}
        lines={lines}
        marks={marks}
        until={hasSteppedSince ? today : undefined}
        selected={points.findIndex(({ id }) => id === selectedId)}
        onSelect={(at) => onSelect(points[at]?.id)}
      />
      <Row>
        <Text variant="tiny" tone="muted" grow>
          Higher is faster. Filled dots were bests. Tap any dot.
        </Text>
        {action}
      </Row>
    </Card>
  );
}
