import { cutDoubts } from '@swimtrack/core/news/wording';
import { doubtLine } from '@swimtrack/core/season-planning/reason';
import { formatTime } from '@swimtrack/core/time';
import { memo } from 'react';
import { placeLine, whenLine } from '@/parts/meet-day/wording';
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

/** Opens a swim's result, or else asks for it. It must keep its identity. */
export type OpenSwim = (swimId: string, hasTime: boolean) => void;

interface RowProps {
  title: string;
  /** The event's number. */
  badge?: string | null;
  first: boolean;
  onOpen: OpenSwim;
}

type DrawnProps = RowProps & Facts & { swimId: string; hasTime: boolean; awaitsTime: boolean; place: string };

/** Takes plain values, so that one result redraws one row of a squad's hundreds. */
const DrawnRow = memo(function DrawnRow(props: DrawnProps) {
  const styles = useStyles();
  const { title, badge, first, outcome, isGood, figure, caption, doubts, awaitsTime, place } = props;
  const onPress = () => props.onOpen(props.swimId, props.hasTime);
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
            {outcome ?? place}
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
});

export function SwimRow({ item, meaning, ...row }: RowProps & { item: DaySwim; meaning: Meaning }) {
  const facts = factsOf(item, meaning);
  return (
    <DrawnRow
      {...row}
      {...facts}
      swimId={item.swim.id}
      hasTime={item.result !== null}
      awaitsTime={item.isOver && !facts.outcome}
      place={joinFacts(placeLine(item), !item.isOver && whenLine(item))}
    />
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
