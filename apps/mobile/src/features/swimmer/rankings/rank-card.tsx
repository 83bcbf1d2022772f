import type { Ranking } from '@swimtrack/api/rankings';
import { eventName } from '@swimtrack/core/event';
import type { Sex } from '@swimtrack/core/sex';
import { router } from 'expo-router';
import { progressionLink } from '@/parts/swimmers/links';
import { Box } from '@/platform/elements';
import { Card } from '@/ui/card';
import { Time } from '@/parts/time';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { openLeaderboard } from './links';
import { fieldSize, listName, placeName, scopeName, topShare } from './wording';

const PODIUM = 3;

function RankTile({ ranking, label, sex }: { ranking: Ranking; label: string; sex: Sex }) {
  const styles = useStyles();
  const { rank, of, percentile, official, timeCs } = ranking;
  const isOnPodium = rank <= PODIUM && rank !== of;
  const place = placeName(ranking);
  const note = official ? 'Official' : topShare(percentile);
  const hasLeaderboard = timeCs !== null;
  return (
    <Touchable
      onPress={hasLeaderboard ? () => openLeaderboard(ranking, sex) : undefined}
      style={[styles.tile, isOnPodium && styles.podium]}
    >
      <Text variant="tiny" tone="muted" bold center numberOfLines={2}>
        {label}
      </Text>
      <Text
        variant={place.length > 6 ? 'small' : 'heading'}
        tone={isOnPodium ? 'accent' : 'text'}
        bold
        center
      >
        {place}
      </Text>
      {of !== null && (
        <Text variant="tiny" tone="muted" center>
          {fieldSize(of)}
        </Text>
      )}
      {note && (
        <Text variant="tiny" tone={official ? 'success' : 'muted'} bold={official} center>
          {note}
        </Text>
      )}
    </Touchable>
  );
}

/** The ranks of one event in one age group. */
export function RankCard({ ranks, sex }: { ranks: [Ranking, ...Ranking[]]; sex: Sex }) {
  const styles = useStyles();
  const [{ swimmerId, event, course, ageGroup }] = ranks;
  const times = ranks.flatMap(({ timeCs }) => timeCs ?? []);
  // After a transfer there are two ranks of a kind, which only their names tell apart.
  const labelOf = ({ scope, withinName, official }: Ranking) =>
    ranks.filter((other) => other.scope === scope).length > 1
      ? listName(scope, withinName)
      : scopeName({ scope, official });
  return (
    <Card testID={`ranks ${event} ${ageGroup}`}>
      <Touchable
        accessibilityHint="Shows the progression"
        onPress={() => router.push(progressionLink(swimmerId, { event, course }))}
        style={styles.race}
      >
        <Text variant="heading">{eventName(event)}</Text>
        <Text variant="small" tone="muted" grow>
          {ageGroup}
        </Text>
        {times.length > 0 && <Time variant="figure" cs={Math.min(...times)} />}
      </Touchable>
      <Box style={styles.tiles}>
        {ranks.map((ranking) => (
          <RankTile
            key={`${ranking.scope} ${ranking.within}`}
            ranking={ranking}
            label={labelOf(ranking)}
            sex={sex}
          />
        ))}
      </Box>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  race: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginVertical: -space.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  tile: {
    flexGrow: 1,
    flexBasis: '22%',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.background,
  },
  podium: { backgroundColor: colors.accentSoft },
}));
