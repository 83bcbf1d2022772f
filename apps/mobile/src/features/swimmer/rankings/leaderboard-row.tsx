import type { LeaderboardEntry } from '@swimtrack/api/rankings';
import { formatCount } from '@swimtrack/core/numbers';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { profileLink } from '@/parts/swimmers/links';
import { Column } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Time } from '@/parts/time';
import { Text } from '@/ui/text';
import { joinFacts } from '@/ui/wording';

interface RowProps {
  entry: LeaderboardEntry;
  /** The swimmer whose rank opened the list. */
  own: LeaderboardEntry | null;
  /** On a team's own list, the meet says more than the team. */
  showsMeet: boolean;
  first: boolean;
}

export function LeaderboardRow({ entry, own, showsMeet, first }: RowProps) {
  const isOwn = entry.swimmerId === own?.swimmerId;
  const tone = isOwn ? 'accent' : 'text';
  return (
    <ListRow
      testID="leaderboard-row"
      first={first}
      highlighted={isOwn}
      leading={
        <Text variant="heading" tone={tone} center style={styles.rank}>
          {formatCount(entry.rank)}
        </Text>
      }
      title={entry.name}
      subtitle={joinFacts(
        entry.age !== null && `Age ${entry.age}`,
        showsMeet ? entry.meetName : entry.teamName,
      )}
      trailing={
        <Column gap="none">
          <Time variant="heading" tone={tone} cs={entry.timeCs} />
          {own && !isOwn && <Time variant="small" tone="muted" gap cs={entry.timeCs - own.timeCs} />}
        </Column>
      }
      onPress={() => router.push(profileLink(entry.swimmerId))}
    />
  );
}

const styles = StyleSheet.create({ rank: { minWidth: 24, fontVariant: ['tabular-nums'] } });
