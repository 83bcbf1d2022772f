import { distanceOf, lengthsIn } from '@swimtrack/core/event';
import { chaseOf, formatDistance } from '@swimtrack/core/records/chase';
import type { SwimRecord } from '@swimtrack/core/records/record';
import { formatGap, formatTime } from '@swimtrack/core/time';
import { Box } from '@/platform/elements';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import type { ChasingSwim } from './chaser';

const MOST_TURNS_DRAWN = 20;

/** A swimmer's best beside a record, over the whole race as one lane with a tick at each turn. */
export function ChaseStrip({ record, best }: { record: SwimRecord; best: ChasingSwim }) {
  const styles = useStyles();
  const { gapCs, distanceBehind } = chaseOf(record, best.timeCs);
  const lengths = lengthsIn(record.event, record.course);
  const turns = lengths > MOST_TURNS_DRAWN ? [] : Array.from({ length: lengths - 1 }, (_, turn) => turn + 1);
  return (
    <Column gap="xs" style={styles.strip}>
      <Box aria-hidden style={styles.lane}>
        {turns.map((turn) => (
          <Box key={turn} style={[styles.turn, { left: `${(100 * turn) / lengths}%` }]} />
        ))}
        <Box style={[styles.swum, { width: `${100 - (100 * distanceBehind) / distanceOf(record.event)}%` }]}>
          <Box style={styles.wake} />
          <Box style={styles.swimmer} />
        </Box>
        <Box style={styles.wall} />
      </Box>
      <Row spread wrap gap="xs">
        <Text variant="small" tone="accent" bold>
          {best.name} {formatTime(best.timeCs)}
        </Text>
        <Text variant="small" tone="muted">
          <Text variant="small" bold>
            {formatGap(gapCs)}
          </Text>
          {gapCs > 0 ? ` · ${formatDistance(distanceBehind, record.course)} behind` : ' · at or under it'}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: { marginTop: space.xs },
  lane: { height: 16, borderRadius: 4, overflow: 'hidden', backgroundColor: colors.accentSoft },
  turn: { position: 'absolute', width: 2, height: 16, backgroundColor: colors.surface },
  swum: { height: 16, flexDirection: 'row', alignItems: 'center' },
  wake: { flex: 1, height: 2, backgroundColor: colors.accent },
  swimmer: { width: 12, height: 12, borderRadius: radius.pill, backgroundColor: colors.accent },
  wall: { position: 'absolute', right: 0, width: 4, height: 16, backgroundColor: colors.text },
}));
