import { weekdayOf } from '@swimtrack/core/calendar';
import { isRelay } from '@swimtrack/core/event';
import { Lanes } from '@/parts/meet-day/lanes';
import { namesIn, placeLine, swimTitle, whenLine } from '@/parts/meet-day/wording';
import { Box } from '@/platform/elements';
import type { DaySwim, Program } from '@/resources/meet-program';
import { useToday } from '@/sync/today';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { joinFacts } from '@/ui/wording';
import type { Meaning } from '../meaning';
import { herOrHis, StakeLines } from './stake-lines';

interface NextCardProps {
  item: DaySwim;
  program: Program;
  meaning: Meaning;
  /** Left out before the swim's day. */
  onType?: () => void;
}

/** The swim to watch for: what would be written on the swimmer's arm, and what is at stake. */
export function NextCard({ item, program, meaning, onType }: NextCardProps) {
  const styles = useStyles();
  const today = useToday();
  const { eventNumber, heat, lane, event } = item.swim;
  const numbers = Object.entries({ Event: eventNumber, Heat: heat, Lane: lane }).filter(
    ([, value]) => value !== null,
  );
  return (
    <Card tone="accent" testID="next-swim" style={styles.card}>
      <Lanes />
      <Column gap="none">
        <Text tone="onAccent">
          {joinFacts(
            item.isOver ? 'No time yet' : 'Next',
            namesIn(program)(item),
            item.date && item.date !== today && weekdayOf(item.date),
            whenLine(item),
            heat === null && placeLine(item),
          )}
        </Text>
        <Text variant="title" tone="onAccent" role="heading" aria-level={2}>
          {swimTitle(item, program)}
        </Text>
      </Column>
      {numbers.length > 0 && (
        <Row>
          {numbers.map(([label, value]) => (
            <Box key={label} style={styles.tile}>
              <Text variant="small" tone="onAccent" center>
                {label}
              </Text>
              <Text variant="hero" tone="onAccent" center>
                {value}
              </Text>
            </Box>
          ))}
        </Row>
      )}
      <StakeLines item={item} meaning={meaning} tone="onAccent" />
      {onType && (
        <Touchable onPress={onType} style={styles.button}>
          <Text variant="heading" tone="accent" center>
            {`Type ${isRelay(event) ? 'the relay’s' : herOrHis(item)} time`}
          </Text>
        </Touchable>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.md },
  tile: { flex: 1, paddingVertical: space.sm, borderRadius: radius.md, backgroundColor: '#FFFFFF1A' },
  button: {
    minHeight: 52,
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.onAccent,
  },
}));
