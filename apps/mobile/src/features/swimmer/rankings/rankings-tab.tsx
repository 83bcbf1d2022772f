import type { Ranking } from '@swimtrack/api/rankings';
import { eventName, type Course } from '@swimtrack/core/event';
import { SCOPE_NAMES, SCOPES } from '@swimtrack/core/ranking';
import type { Sex } from '@swimtrack/core/sex';
import { useAtom } from 'jotai';
import Medal from 'lucide-react-native/icons/medal';
import { useState } from 'react';
import { usePlan } from '@/resources/subscription';
import { preferenceAtom } from '@/sync/preference';
import { isPrivate, type SwimmerProfile } from '@/resources/swimmers';
import { groupName } from '@/parts/swimmers/group-name';
import { Loaded } from '@/shell/loaded';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { plainChoices, SelectChip } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Column, Grid, Row } from '@/ui/layout';
import { CourseChip } from '@/parts/race-chips';
import { Text } from '@/ui/text';
import { joinFacts } from '@/ui/wording';
import { useRankings } from '@/resources/rankings';
import { openLeaderboard } from './links';
import { ALL, byCard, narrow, withoutRepeatedLists, type Filters } from './narrow';
import { PremiumChip } from './premium-chip';
import { RankCard } from './rank-card';
import { COVERAGE_NOTE, fieldSize, listName, placeName, topShare } from './wording';

const filtersAtom = preferenceAtom<Filters>('ranking-filters', {});

const distinct = <Value,>(values: Value[]) => [...new Set(values)];

function Headline({ ranks, sex }: { ranks: Ranking[]; sex: Sex }) {
  const [best] = ranks
    .filter(({ official, percentile }) => !official && percentile)
    .sort(
      (a, b) =>
        (b.percentile ?? 0) - (a.percentile ?? 0) ||
        a.rank - b.rank ||
        SCOPES.indexOf(b.scope) - SCOPES.indexOf(a.scope),
    );
  if (!best?.of) return null;
  return (
    <Card tone="accent" onPress={() => openLeaderboard(best, sex)}>
      <Column gap="xs">
        <Text variant="heading" tone="onAccent">
          Highest ranked: {eventName(best.event)}
        </Text>
        <Text tone="onAccent">
          {joinFacts(`${placeName(best)} ${fieldSize(best.of)} on this server`, topShare(best.percentile))}
        </Text>
        <Text variant="small" tone="onAccent">
          {joinFacts(groupName(sex, best.ageGroup), listName(best.scope, best.withinName))}
        </Text>
      </Column>
    </Card>
  );
}

interface SeasonProps {
  profile: SwimmerProfile;
  ranks: Ranking[];
  seasons: string[];
  onSeason: (season: string) => void;
}

function SeasonRanks({ profile: { swimmer, swims }, ranks, seasons, onSeason }: SeasonProps) {
  const [filters, setFilters] = useAtom(filtersAtom);
  const isPremium = usePlan().data === 'premium';
  const isRanked = (course?: Course) => ranks.some((rank) => rank.course === course);
  const course = [filters.course, swims[0]?.course, ranks[0]?.course].find(isRanked);
  const { shown, applied, offered } = narrow(ranks, { ...(isPremium && filters), course });

  const premiumChip = <Name extends 'scope' | 'ageGroup' | 'event'>(
    name: Name,
    label: string,
    all: string,
    nameOf: (value: Ranking[Name]) => string,
  ) => (
    <PremiumChip
      label={label}
      value={applied[name] ?? ALL}
      options={[
        { value: ALL, label: all },
        ...distinct(offered[name].map((rank) => rank[name])).map((value) => ({
          value,
          label: nameOf(value),
        })),
      ]}
      onChange={(value: string) => setFilters({ ...filters, [name]: value })}
    />
  );

  return (
    <Column>
      <Row wrap>
        <SelectChip
          label="Season"
          value={ranks[0]?.season}
          options={plainChoices(seasons)}
          onChange={onSeason}
        />
        <CourseChip
          value={course}
          among={distinct(ranks.map((rank) => rank.course))}
          onChange={(chosen) => setFilters({ ...filters, course: chosen })}
        />
        {premiumChip('scope', 'Level', 'All levels', (scope) => SCOPE_NAMES[scope])}
        {premiumChip('ageGroup', 'Age group', 'All ages', String)}
        {premiumChip('event', 'Event', 'All events', eventName)}
      </Row>
      <Headline ranks={shown} sex={swimmer.sex} />
      <Grid>
        {byCard(shown).map(([key, card]) => (
          <RankCard key={key} ranks={card} sex={swimmer.sex} />
        ))}
      </Grid>
      <Text variant="small" tone="muted">
        {COVERAGE_NOTE} A T marks a tie.
      </Text>
    </Column>
  );
}

function NotRanked() {
  return (
    <EmptyState
      icon={Medal}
      title="Not ranked yet"
      message="Ranks come from imported meet results. Times that you type are never ranked."
    />
  );
}

function ImportedSwimmerRanks({ profile }: { profile: SwimmerProfile }) {
  const [season, setSeason] = useState<string>();
  const rankings = useRankings(profile.swimmer.id, season);
  return (
    <>
      <Loaded from={rankings}>
        {({ items, seasons }) =>
          items.length > 0 ? (
            <SeasonRanks
              profile={profile}
              ranks={withoutRepeatedLists(items)}
              seasons={seasons}
              onSeason={setSeason}
            />
          ) : (
            <NotRanked />
          )
        }
      </Loaded>
      {season && !rankings.data?.items.length && (
        <Button kind="quiet" label="Back to the latest season" onPress={() => setSeason(undefined)} />
      )}
    </>
  );
}

export function RankingsTab({ profile }: { profile: SwimmerProfile }) {
  return isPrivate(profile.swimmer) ? <NotRanked /> : <ImportedSwimmerRanks profile={profile} />;
}
