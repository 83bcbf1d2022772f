import { NO_MEET_NAME } from '@swimtrack/api/account-swims';
import type { SavedSwimmer } from '@swimtrack/api/saved-swimmers';
import { formatDate } from '@swimtrack/core/calendar';
import { countOf } from '@swimtrack/core/numbers';
import { meetHistory } from '@swimtrack/core/progression';
import { aimName } from '@swimtrack/core/season-planning/closest-cuts';
import { doubtLine, toGo } from '@swimtrack/core/season-planning/reason';
import { MOTIVATIONAL_LEVELS } from '@swimtrack/core/standards/levels';
import { remember } from '@swimtrack/core/standards/remember';
import { memo } from 'react';
import { LevelBadge } from '@/parts/cuts/level-badge';
import { eventsMade, meetDoubts, meetTally, meetVerdict, shortMeetName } from '@/parts/meets/meet-summary';
import { raceName } from '@/parts/race-name';
import { ageOf } from '@/parts/swimmers/describe';
import { seasonOf, type Season, type SeasonSources } from '@/resources/season';
import { useProfileOf, type SwimmerProfile } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { Card } from '@/ui/card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { joinFacts } from '@/ui/wording';
import { summaryOf } from '../meets/history';

const latestVisitOf = remember(({ swims }: SwimmerProfile) => meetHistory(swims)[0] ?? null);

function latestMeetLine(profile: SwimmerProfile, today: string): string {
  const latest = latestVisitOf(profile);
  if (!latest) return 'No results yet';
  const { name, startDate, bestTimes } = summaryOf(latest, new Map(), today);
  const where = name === NO_MEET_NAME ? ', typed in' : ` at ${name}`;
  return joinFacts(formatDate(startDate, today), bestTimes > 0 ? countOf(bestTimes, 'best') + where : name);
}

function topLevelOf({ bests }: Season) {
  const holding = (level: string) => bests.filter(({ ladder }) => ladder?.reached?.level === level).length;
  const level = MOTIVATIONAL_LEVELS.filter(holding).at(-1);
  return level && { level, events: holding(level) };
}

/** The profile's headline and closest cut, in a line each. */
function SeasonLines({ season: { ahead, closest } }: { season: Season }) {
  const styles = useStyles();
  const [[next], [nearest]] = [ahead, closest];
  const isIn = next && eventsMade(next.events)[0]?.status === 'qualified';
  const more = next && joinFacts(meetTally(next.events), meetDoubts(next.events));
  const doubts = nearest && doubtLine(nearest);
  return (
    <>
      {next && (
        <Text testID="meet-line" tone={isIn ? 'success' : 'text'} style={[styles.meet, isIn && styles.isIn]}>
          <Text tone={isIn ? 'success' : 'text'} bold>
            {shortMeetName(next.meet)}: {meetVerdict(next.events).toLowerCase()}
          </Text>
          {more && ` · ${more}`}
        </Text>
      )}
      {nearest && (
        <Text testID="nearest-cut">
          <Text bold>{toGo(nearest.gapCs)}</Text> for {aimName(nearest)} in the {raceName(nearest.cut)}
          {doubts && ` (${doubts})`}
        </Text>
      )}
    </>
  );
}

interface SwimmerCardProps {
  swimmer: SavedSwimmer;
  sources: SeasonSources | undefined;
  isSelected: boolean;
  onOpen: (swimmer: SavedSwimmer) => void;
}

export const SwimmerCard = memo(function SwimmerCard({
  swimmer,
  sources,
  isSelected,
  onOpen,
}: SwimmerCardProps) {
  const styles = useStyles();
  const today = useToday();
  const profile = useProfileOf(swimmer).data;
  const season = profile && sources && seasonOf(profile, sources);
  const top = season && topLevelOf(season);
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
              swimmer.teamName ?? (swimmer.isPrivate && 'Added by you'),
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
      {season && <SeasonLines season={season} />}
      <Text variant="small" tone="muted" numberOfLines={2}>
        {profile ? latestMeetLine(profile, today) : ' '}
      </Text>
    </Card>
  );
});

const useStyles = themedStyles((colors) => ({
  card: { flex: 1, padding: 12, borderWidth: 2, borderColor: colors.surface },
  selected: { borderColor: colors.accent },
  meet: {
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
  isIn: { backgroundColor: colors.successSoft },
}));
