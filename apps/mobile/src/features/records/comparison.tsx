import { chaseOf, formatDistance } from '@swimtrack/core/records/chase';
import { scopeKey, standingMarks, type SwimRecord } from '@swimtrack/core/records/record';
import { formatGap } from '@swimtrack/core/time';
import { Box } from '@/platform/elements';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { RuledRow } from '@/ui/ruled-row';
import { Time } from '@/parts/time';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { ChaseStrip } from './chase-strip';
import { useChaser } from './chaser';
import type { FullRecordList } from '@/resources/records';
import { Holders } from './holders';
import { openRecord } from './links';
import { ListStatus } from './list-status';
import { groupName } from './wording';

export interface Contender {
  list: FullRecordList;
  record: SwimRecord;
}

function titleOf({ list, record }: Contender): string {
  const name = list.shortName ?? list.name;
  return record.ageMin === null && record.ageMax === null
    ? name
    : `${name}, ${groupName(record).toLowerCase()}`;
}

/** Each record's gap to the fastest, as bars on one scale. */
function GapBars({ contenders, fastest }: { contenders: Contender[]; fastest: SwimRecord }) {
  const styles = useStyles();
  const widestCs = Math.max(1, ...contenders.map(({ record }) => record.timeCs - fastest.timeCs));
  return (
    <Card style={styles.bars} testID="gap-bars">
      {contenders.map((contender) => {
        const { timeCs, course } = contender.record;
        const { gapCs, distanceBehind } = chaseOf(fastest, timeCs);
        return (
          <Column key={scopeKey(contender.record)} gap="xs">
            <Row>
              <Text bold grow>
                {titleOf(contender)}
              </Text>
              <Text variant="small" tone={gapCs > 0 ? 'muted' : 'success'} bold={gapCs === 0}>
                {gapCs > 0 ? `${formatGap(gapCs)} · ${formatDistance(distanceBehind, course)}` : 'Fastest'}
              </Text>
              <Time cs={timeCs} variant="heading" />
            </Row>
            <Box aria-hidden style={styles.track}>
              <Box style={styles.wall} />
              <Box style={[styles.gap, { flexBasis: `${(100 * gapCs) / widestCs}%` }]} />
            </Box>
          </Column>
        );
      })}
      <Text variant="small" tone="muted">
        Each bar is the gap to the fastest, with the distance left to swim at the touch.
      </Text>
    </Card>
  );
}

export function Comparison({ contenders }: { contenders: Contender[] }) {
  const chaser = useChaser();
  const fastestFirst = [...contenders].sort((a, b) => a.record.timeCs - b.record.timeCs);
  const fastest = fastestFirst[0]?.record;
  if (!fastest) return null;
  return (
    <>
      <GapBars contenders={fastestFirst} fastest={fastest} />
      <Card flush>
        {fastestFirst.map(({ list, record }, index) => {
          const best = chaser?.bestAgainst(record, list);
          return (
            <RuledRow key={scopeKey(record)} first={index === 0} onPress={() => openRecord(record)}>
              <Row>
                <Text variant="heading" grow>
                  {titleOf({ list, record })}
                </Text>
                <Time cs={record.timeCs} variant="heading" />
              </Row>
              <Holders marks={standingMarks(record)} event={record.event} />
              <ListStatus list={list} />
              {best && <ChaseStrip record={record} best={best} />}
            </RuledRow>
          );
        })}
      </Card>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  bars: { gap: space.md },
  track: { flexDirection: 'row', height: 12, borderRadius: 3, backgroundColor: colors.background },
  wall: { width: 4, borderRadius: 2, backgroundColor: colors.success },
  gap: {
    flexShrink: 1,
    borderTopRightRadius: radius.pill,
    borderBottomRightRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
