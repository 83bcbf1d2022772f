import type { SavedSwimmer } from '@swimtrack/api/saved-swimmers';
import { formatDate } from '@swimtrack/core/calendar';
import { countOf } from '@swimtrack/core/numbers';
import { meetHistory } from '@swimtrack/core/progression';
import { shareToDrop } from '@swimtrack/core/season-planning/reach';
import { ladderOn } from '@swimtrack/core/standards/ladder';
import { MOTIVATIONAL_LEVELS } from '@swimtrack/core/standards/levels';
import type { Publication } from '@swimtrack/core/standards/publication';
import { personalBests } from '@swimtrack/core/swim';
import { formatTime } from '@swimtrack/core/time';
import { useMemo } from 'react';
import { competitorOf } from '@/data/standards';
import { useProfileOf, type SwimmerProfile } from '@/data/swimmers';
import { useToday } from '@/data/today';
import { Ladder } from '@/features/cuts/ladder';
import { summaryOf } from '@/features/meets/history';
import { ageOf } from '@/features/swimmers/describe';
import { LevelBadge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { themedStyles } from '@/ui/theme';
import { joinFacts, raceName } from '@/ui/wording';

function latestMeetOf({ swims }: SwimmerProfile, today: string): string {
  const [latest] = meetHistory(swims);
  if (!latest) return 'No results yet';
  const { name, startDate, bestTimes } = summaryOf(latest, new Map(), today);
  return joinFacts(
    formatDate(startDate, today),
    bestTimes > 0 ? `${countOf(bestTimes, 'best')} at ${name}` : name,
  );
}

/** The highest level held, the nearest one in the course now being raced, and how the latest meet went. */
function glanceAt(profile: SwimmerProfile, editions: readonly Publication[], today: string) {
  const ladders = personalBests(profile.swims).flatMap((best) => {
    const ladder = ladderOn(editions, competitorOf(profile), best, today);
    return ladder ? { ...ladder, best } : [];
  });
  const holding = (level: string) => ladders.filter(({ reached }) => reached?.level === level).length;
  const level = MOTIVATIONAL_LEVELS.filter(holding).at(-1);
  const [nearest] = ladders
    .filter(({ best }) => best.course === profile.swims[0]?.course)
    .flatMap((ladder) => {
      const { next, best } = ladder;
      return next ? { ...next, ladder, share: shareToDrop(best.timeCs, next.timeCs) } : [];
    })
    .sort((a, b) => a.share - b.share);
  return {
    top: level && { level, events: holding(level) },
    nearest,
    latestMeet: latestMeetOf(profile, today),
  };
}

interface SwimmerCardProps {
  swimmer: SavedSwimmer;
  editions: readonly Publication[] | undefined;
  isSelected: boolean;
  onPress: () => void;
}

export function SwimmerCard({ swimmer, editions, isSelected, onPress }: SwimmerCardProps) {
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
      onPress={onPress}
      style={[styles.card, isSelected && styles.selected]}
    >
      <Row>
        <Column gap="none" grow>
          <Text variant="heading">{swimmer.name}</Text>
          <Text variant="small" tone="muted">
            {joinFacts(
              profile && ageOf(profile, today),
              swimmer.isPrivate ? 'Private swimmer' : swimmer.teamName,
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
}

const useStyles = themedStyles((colors) => ({
  card: { flex: 1, padding: 12, borderWidth: 2, borderColor: colors.surface },
  selected: { borderColor: colors.accent },
}));
