import { cutDoubts } from '@swimtrack/core/news/wording';
import { doubtLine } from '@swimtrack/core/season-planning/reason';
import { formatTime } from '@swimtrack/core/time';
import { placeLine } from '@/parts/meet-day/wording';
import { Box } from '@/platform/elements';
import type { DaySwim } from '@/resources/meet-program';
import { Column, Row } from '@/ui/layout';
import { RuledRow } from '@/ui/ruled-row';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { joinFacts } from '@/ui/wording';
import type { Meaning } from '../meaning';
import { earnedLine, isGoodNews, resultText } from '../result-wording';

interface Facts {
  /** What became of the swim. Null while it is ahead. */
  outcome: string | null;
  isGood?: boolean;
  figure: string | null;
  caption?: string;
  doubts?: string;
}

/** What a row says of a swim: its result, or else the nearest time that would earn something. */
function factsOf(item: DaySwim, meaning: Meaning): Facts {
  const { swim, result } = item;
  const figure = resultText(item);
  if (result) {
    const earned = meaning.earnedBy(item, result);
    return {
      outcome: earnedLine(result, earned),
      isGood: isGoodNews(earned),
      figure,
      doubts: cutDoubts(earned.cuts),
    };
  }
  if (figure) return { outcome: 'The relay’s result', figure };
  if (swim.outcome === 'scratched') return { outcome: 'Did not swim', figure: null };
  const [stake] = meaning.stakesOf(item);
  if (stake)
    return {
      outcome: null,
      figure: formatTime(stake.timeCs),
      caption: `for ${stake.name}`,
      doubts: doubtLine(stake),
    };
  const best = meaning.bestOf(item);
  return { outcome: null, figure: best ? formatTime(best.timeCs) : null, caption: best && 'best' };
}

interface SwimRowProps {
  item: DaySwim;
  title: string;
  /** The event's number. */
  badge?: string | null;
  when: string;
  meaning: Meaning;
  first: boolean;
  onPress: () => void;
}

export function SwimRow({ item, title, badge, when, meaning, first, onPress }: SwimRowProps) {
  const styles = useStyles();
  const { outcome, isGood, figure, caption, doubts } = factsOf(item, meaning);
  const awaitsTime = item.isOver && !outcome;
  return (
    <RuledRow first={first} onPress={onPress}>
      <Row gap="md">
        {badge ? (
          <Box style={styles.badge}>
            <Text variant="heading" center aria-label={`Event ${badge}`}>
              {badge}
            </Text>
          </Box>
        ) : null}
        <Column gap="none" grow>
          <Text bold>{title}</Text>
          <Text variant="small" tone={isGood ? 'success' : 'muted'}>
            {outcome ?? joinFacts(placeLine(item), !item.isOver && when)}
          </Text>
          {doubts && !awaitsTime ? (
            <Text variant="tiny" tone="muted">
              {doubts}
            </Text>
          ) : null}
        </Column>
        {awaitsTime ? (
          <Text variant="small" tone="accent" bold>
            Add time
          </Text>
        ) : (
          <Column gap="none" style={styles.figures}>
            <Text variant={outcome ? 'heading' : 'body'} bold style={styles.figure}>
              {figure}
            </Text>
            {caption ? (
              <Text variant="small" tone="muted" style={styles.figure}>
                {caption}
              </Text>
            ) : null}
          </Column>
        )}
      </Row>
    </RuledRow>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    minWidth: 40,
    minHeight: 40,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.accentSoft,
  },
  figures: { maxWidth: '38%' },
  figure: { textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
