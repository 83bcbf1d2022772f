import type { SavedSwimmer } from '@swimtrack/api/saved-swimmers';
import { countOf } from '@swimtrack/core/numbers';
import type { Publication } from '@swimtrack/core/standards/publication';
import { formatTime } from '@swimtrack/core/time';
import { memo, useMemo } from 'react';
import { useProfileOf } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { Ladder } from '@/parts/cuts/ladder';
import { ageOf } from '@/parts/swimmers/describe';
import { LevelBadge } from '@/parts/cuts/level-badge';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';
import { raceName } from '@/parts/race-name';
import { joinFacts } from '@/ui/wording';
import { glanceAt } from './glance';

interface SwimmerCardProps {
  swimmer: SavedSwimmer;
  editions: readonly Publication[] | undefined;
  isSelected: boolean;
  onOpen: (swimmer: SavedSwimmer) => void;
}

export const SwimmerCard = memo(function SwimmerCard({
  swimmer,
  editions,
  isSelected,
  onOpen,
}: SwimmerCardProps) {
  const styles = useStyles();
  const today = useToday();
  const profile = useProfileOf(swimmer).data;
  const glance = useMemo(
    () => profile && glanceAt(profile, editions ?? [], today),
    [profile, editions, today],
  );
  const { top, nearest, latestMeet } = glance ?? {};
  return (
    <Card
      testID={`swimmer-${swimmer.id}`}
      onPress={() => onOpen(swimmer)}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Row>
        <Column gap="none" grow>
          <Text variant="heading">{swimmer.name}</Text>
          <Text variant="small" tone="muted">
            {joinFacts(
              profile && ageOf(profile, today),
              swimmer.isPrivate ? 'Added by you' : swimmer.teamName,
            )}
          </Text>
        </Column>
        {top && (
          <>
            <LevelBadge level={top.level} />
            <Text variant="small" tone="muted">
              in {countOf(top.events, 'event')}
            </Text>
          </>
        )}
      </Row>
      {nearest && (
        <Column gap="xs">
          <Text testID="nearest-cut">
            <Text bold>{formatTime(nearest.gapCs)}</Text> from {nearest.level} in the {raceName(nearest)}
          </Text>
          <Ladder ladder={nearest.ladder} />
        </Column>
      )}
      <Text variant="small" tone="muted" numberOfLines={2}>
        {latestMeet ?? ' '}
      </Text>
    </Card>
  );
});

const useStyles = themedStyles((colors) => ({
  card: { flex: 1, padding: 12, borderWidth: 2, borderColor: colors.surface },
  selected: { borderColor: colors.accent },
}));
