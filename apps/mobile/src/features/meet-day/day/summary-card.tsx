import { countOf } from '@swimtrack/core/numbers';
import { doubtLine } from '@swimtrack/core/season-planning/reason';
import { doubtsOfAll, sourceDoubts } from '@swimtrack/core/season-planning/verdict';
import { formatTime } from '@swimtrack/core/time';
import { StyleSheet } from 'react-native';
import { Lanes } from '@/parts/meet-day/lanes';
import { meetDates, namesIn, swimTitle } from '@/parts/meet-day/wording';
import { Box } from '@/platform/elements';
import type { DaySwim, Program } from '@/resources/meet-program';
import { Column, Row } from '@/ui/layout';
import { Text, type TextProps } from '@/ui/text';
import { LIGHT_COLORS as INK, space } from '@/ui/theme';
import { joinFacts } from '@/ui/wording';
import type { Meaning } from '../meaning';
import { earnedLine, isGoodNews, resultText } from '../result-wording';

const MOST_ROWS = 10;

/** The picture is the same whatever the device's theme and text size. */
const Line = ({ color = INK.text, style, ...props }: TextProps & { color?: string }) => (
  <Text allowFontScaling={false} {...props} style={[{ color }, style]} />
);

/** The swims that have a time. A DQ is left off a picture. */
export const timedSwims = (swims: readonly DaySwim[]) =>
  swims.filter((item) => (resultText(item) ?? 'DQ') !== 'DQ');

export function summarize(swims: readonly DaySwim[], meaning: Meaning) {
  const rows = timedSwims(swims).map((item) => ({
    item,
    earned: item.result && meaning.earnedBy(item, item.result),
  }));
  const earned = rows.flatMap((row) => row.earned ?? []);
  const cuts = earned.flatMap((each) => each.cuts);
  const bests = earned.filter(({ dropCs }) => dropCs).length;
  const droppedCs = earned.reduce((sum, { dropCs }) => sum + (dropCs ?? 0), 0);
  // A relay's time has no result of its own, and was typed.
  const sources = rows.map(({ item }) => ({ doubts: sourceDoubts(item.result ?? { unofficial: true }) }));
  return {
    rows,
    title:
      cuts.length > 0
        ? countOf(cuts.length, 'new cut')
        : bests > 0
          ? countOf(bests, 'best time')
          : countOf(rows.length, 'swim'),
    detail: joinFacts(
      bests + cuts.length > 0 && countOf(rows.length, 'swim'),
      cuts.length > 0 && bests > 0 && countOf(bests, 'best time'),
      droppedCs > 0 && `${formatTime(droppedCs)} dropped`,
    ),
    doubts: doubtLine({ doubts: doubtsOfAll([...cuts, ...sources]) }),
  };
}

/** A meet, or some of its swims, as a picture to share. */
export function SummaryCard({
  program,
  swims,
  meaning,
}: {
  program: Program;
  swims: readonly DaySwim[];
  meaning: Meaning;
}) {
  const { rows, title, detail, doubts } = summarize(swims, meaning);
  const nameOf = namesIn(program);
  const worthOf = ({ earned }: (typeof rows)[number]) =>
    earned ? earned.cuts.length + Number(isGoodNews(earned)) : 0;
  const highlights = new Set([...rows].sort((a, b) => worthOf(b) - worthOf(a)).slice(0, MOST_ROWS));
  return (
    <Box testID="meet-summary" style={styles.card}>
      <Column gap="xs" style={styles.top}>
        <Lanes />
        <Line bold color={INK.onAccent}>
          {program.meet.name}
        </Line>
        <Line variant="title" color={INK.onAccent}>
          {title}
        </Line>
        {detail ? (
          <Line variant="small" color={INK.onAccent}>
            {detail}
          </Line>
        ) : null}
      </Column>
      <Column gap="sm" style={styles.list}>
        {rows
          .filter((row) => highlights.has(row))
          .map(({ item, earned }) => (
            <Row key={item.swim.id}>
              <Column gap="none" grow>
                <Line variant="small" bold>
                  {joinFacts(nameOf(item), swimTitle(item, program))}
                </Line>
                {item.result && earned && isGoodNews(earned) && (
                  <Line variant="tiny" color={INK.success}>
                    {earnedLine(item.result, earned)}
                  </Line>
                )}
              </Column>
              <Line variant="heading" style={styles.time}>
                {resultText(item)}
              </Line>
            </Row>
          ))}
        <Line variant="tiny" color={INK.muted}>
          {joinFacts(
            rows.length > MOST_ROWS && `and ${rows.length - MOST_ROWS} more`,
            meetDates(program.meet),
            program.meet.course,
            doubts,
          )}
        </Line>
      </Column>
    </Box>
  );
}

const styles = StyleSheet.create({
  card: { width: 288, backgroundColor: INK.surface },
  top: { padding: space.lg, paddingVertical: 20, backgroundColor: INK.accent },
  list: { padding: space.lg },
  time: { width: 76, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
