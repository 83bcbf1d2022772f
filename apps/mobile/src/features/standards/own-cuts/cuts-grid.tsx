import { gridOf, type CutsPage } from '@swimtrack/core/own-cuts/grid';
import { cutKeyOf, cutTitle, type CutKey, type CutRow } from '@swimtrack/core/own-cuts/rows';
import { isSwumIn } from '@swimtrack/core/event';
import { formatTime } from '@swimtrack/core/time';
import { Time } from '@/parts/time';
import { Box } from '@/platform/elements';
import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, ruleAbove, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface CellProps {
  cut: CutKey;
  row: CutRow | undefined;
  isDoubted: boolean;
  onPress: () => void;
}

function Cell({ cut, row, isDoubted, onPress }: CellProps) {
  const styles = useStyles();
  if (!row && !isSwumIn(cut.event, cut.course)) return <Box style={styles.cell} />;
  const said = row ? `${formatTime(row.timeCs)}${isDoubted ? ', looks wrong' : ''}` : 'no cut';
  return (
    <Touchable aria-label={`${cutTitle(cut)}: ${said}`} onPress={onPress} style={styles.cell}>
      <Box style={[styles.time, isDoubted && styles.doubted]}>
        {row ? (
          <Time cs={row.timeCs} bold={isDoubted} tone={isDoubted ? 'warning' : 'text'} />
        ) : (
          <Text tone="muted">–</Text>
        )}
        {row?.ceilingCs ? (
          <Text variant="tiny" tone="muted">
            limit {formatTime(row.ceilingCs)}
          </Text>
        ) : null}
      </Box>
    </Touchable>
  );
}

interface CutsGridProps {
  rows: CutRow[];
  page: CutsPage;
  /** By `cutKeyOf`. */
  doubted: ReadonlyMap<string, unknown>;
  onOpen: (cut: CutKey) => void;
}

export function CutsGrid({ rows, page, doubted, onOpen }: CutsGridProps) {
  const styles = useStyles();
  const { courses, lines } = gridOf(rows, page);
  return (
    <Card flush style={styles.card}>
      <Row gap="none" style={styles.headings}>
        <Text variant="small" tone="muted" style={styles.event}>
          Event
        </Text>
        {courses.map((course) => (
          <Box key={course} style={styles.cell}>
            <Text variant="small" tone="muted" style={styles.time}>
              {course}
            </Text>
          </Box>
        ))}
      </Row>
      {lines.map(({ title, cells }, line) => (
        <Row key={line} gap="none" style={styles.line}>
          <Text bold style={styles.event}>
            {title}
          </Text>
          {cells.map(({ key, row }) => (
            <Cell
              key={key.course}
              cut={key}
              row={row}
              isDoubted={doubted.has(cutKeyOf(key))}
              onPress={() => onOpen(key)}
            />
          ))}
        </Row>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { paddingLeft: 14, paddingRight: space.sm },
  headings: { minHeight: 40 },
  line: ruleAbove(colors),
  event: { flex: 1.2, paddingVertical: space.xs },
  cell: { flex: 1, alignItems: 'flex-end', justifyContent: 'center' },
  time: { alignItems: 'flex-end', paddingHorizontal: 6, paddingVertical: 2, borderRadius: radius.sm },
  doubted: { backgroundColor: colors.warningSoft },
}));
