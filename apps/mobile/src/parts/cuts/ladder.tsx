import type { Ladder as LadderFacts } from '@swimtrack/core/standards/ladder';
import { formatTime } from '@swimtrack/core/time';
import { Box } from '@/platform/elements';
import { useLevelColors } from './level-colors';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';

const rungsClimbed = ({ rungs, reached }: LadderFacts) =>
  rungs.findIndex((rung) => rung.level === reached?.level) + 1;

function spoken({ reached, next }: LadderFacts): string {
  const held = reached ? `${reached.level} reached` : 'No level yet';
  return next ? `${held}, ${formatTime(next.gapCs)} from ${next.level}` : held;
}

/** The ladder with no labels, for a row that names the level beside it. */
export function SlimLadder({ ladder }: { ladder: LadderFacts }) {
  const styles = useStyles();
  const colorsOf = useLevelColors();
  const climbed = rungsClimbed(ladder);
  return (
    <Box accessible role="img" aria-label={spoken(ladder)} style={styles.ladder}>
      {ladder.rungs.map(({ level }, index) => {
        const ink = { backgroundColor: colorsOf(level).ink };
        return (
          <Box key={level} style={[styles.rung, styles.track, index < climbed && ink]}>
            {index === climbed && (
              <Box style={[styles.fill, ink, { width: `${ladder.progress * 100}%`, opacity: 0.5 }]} />
            )}
          </Box>
        );
      })}
    </Box>
  );
}

/** A bar from the slowest level to the fastest, filled to the swimmer's place. Each segment ends at its cut. */
export function Ladder({ ladder }: { ladder: LadderFacts }) {
  const styles = useStyles();
  const colorsOf = useLevelColors();
  const { rungs, progress } = ladder;
  const climbed = rungsClimbed(ladder);
  return (
    <Box accessible role="img" aria-label={spoken(ladder)} style={styles.ladder}>
      {rungs.map(({ level }, index) => {
        const share = index < climbed ? 1 : index === climbed ? progress : 0;
        const fill = {
          width: `${share * 100}%`,
          opacity: share < 1 ? 0.5 : 1,
          backgroundColor: colorsOf(level).ink,
        } as const;
        return (
          <Box key={level} style={styles.rung}>
            <Box style={styles.track}>{share > 0 && <Box style={[styles.fill, fill]} />}</Box>
            <Text
              variant="tiny"
              tone={index === climbed - 1 ? 'text' : 'muted'}
              bold={index === climbed - 1}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.level}
            >
              {level}
            </Text>
          </Box>
        );
      })}
    </Box>
  );
}

/** "0.31 to A (1:03.99)". */
export function NextCut({ ladder: { next } }: { ladder: Pick<LadderFacts, 'next'> }) {
  if (!next)
    return (
      <Text variant="small" tone="success" bold>
        Top level reached
      </Text>
    );
  return (
    <Text variant="small" tone="muted">
      <Text variant="small" bold>
        {formatTime(next.gapCs)}
      </Text>{' '}
      to {next.level} ({formatTime(next.timeCs)})
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  ladder: { flexDirection: 'row', gap: 3 },
  rung: { flex: 1, gap: space.xs },
  track: { height: 7, borderRadius: radius.pill, backgroundColor: colors.sunken, overflow: 'hidden' },
  fill: { height: 7 },
  level: { textAlign: 'right' },
}));
