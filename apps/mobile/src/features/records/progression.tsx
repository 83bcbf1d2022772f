import { progressionOf, scopeKey, type Mark, type SwimRecord } from '@swimtrack/core/records/record';
import { Box } from '@/platform/elements';
import { Tag } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Column, Row, Section } from '@/ui/layout';
import { Time } from '@/parts/time';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { ProgressionChart } from './progression-chart';
import { holderText, originText } from './wording';

function Milestone({ mark, record, isLast }: { mark: Mark; record: SwimRecord; isLast: boolean }) {
  const styles = useStyles();
  const isStanding = mark.timeCs === record.timeCs;
  return (
    <Row gap="md" role="listitem" style={styles.milestone}>
      <Box style={styles.rail}>
        <Box style={[styles.dot, isStanding && styles.standing]} />
        {!isLast && <Box style={styles.line} />}
      </Box>
      <Column gap="none" grow style={!isLast && styles.spaced}>
        <Row style={styles.top}>
          <Text bold grow>
            {holderText(mark, record.event)}
          </Text>
          {isStanding && <Tag label="Current" tone="accent" />}
          <Time cs={mark.timeCs} bold />
        </Row>
        <Text variant="small" tone="muted">
          {originText(mark)}
          {mark.meet ? `\n${mark.meet}` : ''}
        </Text>
      </Column>
    </Row>
  );
}

/** The chart and timeline of a record's known holders. */
export function Progression({ record, asOf }: { record: SwimRecord; asOf: string | null }) {
  const marks = progressionOf(record);
  if (marks.length < 2) return <Text tone="muted">This list has no earlier holders of this record.</Text>;
  return (
    <Section title="Record progression">
      <ProgressionChart key={scopeKey(record)} marks={marks} event={record.event} asOf={asOf} />
      <Text variant="small" tone="muted">
        These are the known holders. Others may have held the record in between.
      </Text>
      <Card>
        <Box role="list">
          {marks.map((mark, index) => (
            <Milestone
              key={`${mark.timeCs} ${mark.date} ${mark.holder}`}
              mark={mark}
              record={record}
              isLast={index === marks.length - 1}
            />
          ))}
        </Box>
      </Card>
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  milestone: { alignItems: 'stretch' },
  top: { alignItems: 'flex-start' },
  spaced: { paddingBottom: space.md },
  rail: { alignItems: 'center', paddingTop: 5 },
  dot: { width: 12, height: 12, borderRadius: radius.pill, borderWidth: 2, borderColor: colors.fieldBorder },
  standing: { borderColor: colors.accent, backgroundColor: colors.accent },
  line: { flex: 1, width: 2, marginTop: 5, backgroundColor: colors.border },
}));
