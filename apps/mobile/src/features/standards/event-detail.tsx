import { isRelay } from '@swimtrack/core/event';
import { cutsOfSet, type Cut } from '@swimtrack/core/standards/cuts';
import type { Publication, StandardSet } from '@swimtrack/core/standards/publication';
import { fitOf } from '@swimtrack/core/season-planning/table-verdicts';
import { formatTime } from '@swimtrack/core/time';
import { router } from 'expo-router';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { competitorOf } from '@/resources/standards';
import { useSavedProfiles, useSelectedSwimmer, type SwimmerProfile } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { SignedInOnly } from '@/shell/gates';
import { Loaded } from '@/shell/loaded';
import { LevelBadge } from '@/parts/cuts/level-badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Column, Row } from '@/ui/layout';
import { Time } from '@/parts/time';
import { Text } from '@/ui/text';
import { EventSwimmerCard, type EventCuts } from './event-swimmer-card';

export function eventCutsOf(
  publication: Publication,
  set: StandardSet,
  event: string,
): EventCuts | undefined {
  const cuts = cutsOfSet(publication, set).get(event);
  return cuts && { publication, set, event, cuts };
}

function Levels({ cuts }: { cuts: readonly Cut[] }) {
  const ceilingCs = cuts.find((cut) => cut.ceilingCs !== null)?.ceilingCs;
  return (
    <Card>
      <Row wrap gap="none">
        {cuts.map(({ level, timeCs }) => (
          <Column key={level} gap="xs" style={styles.level}>
            <LevelBadge level={level} />
            <Time cs={timeCs} variant="heading" />
          </Column>
        ))}
      </Row>
      {ceilingCs ? (
        <Text variant="small" tone="muted" center>
          {formatTime(ceilingCs)} or faster may not enter this event
        </Text>
      ) : null}
    </Card>
  );
}

/** A squad's worth of cards would make the screen slow to open. */
const CARDS_AT_A_TIME = 10;

function Swimmers({ profiles, table }: { profiles: SwimmerProfile[]; table: EventCuts }) {
  const today = useToday();
  const selected = useSelectedSwimmer();
  const [limit, setLimit] = useState(CARDS_AT_A_TIME);
  const fit = (profile: SwimmerProfile) => fitOf(table.set, competitorOf(profile), today);
  const rank = (profile: SwimmerProfile) =>
    profile.swimmer.id === selected?.id ? 0 : fit(profile) === 'own' ? 1 : 2;
  const listed = profiles.filter((profile) => fit(profile) !== 'other-sex').sort((a, b) => rank(a) - rank(b));
  if (listed.length === 0) {
    return (
      <EmptyState
        icon={UserRoundPlus}
        title="No saved swimmer fits this table"
        message="Save one to see how far they are from each level."
      >
        <Button kind="secondary" label="Find a swimmer" onPress={() => router.navigate('/swimmers')} />
      </EmptyState>
    );
  }
  return (
    <>
      <Column>
        {listed.slice(0, limit).map((profile) => (
          <EventSwimmerCard key={profile.swimmer.id} profile={profile} {...table} />
        ))}
      </Column>
      {listed.length > limit && (
        <Button
          kind="secondary"
          label={`Show more (${listed.length - limit})`}
          onPress={() => setLimit(limit + CARDS_AT_A_TIME)}
        />
      )}
      <Text variant="small" tone="muted">
        Tap a flagged cut to make it a goal.
      </Text>
    </>
  );
}

/** Each level's time, and every saved swimmer's distance from it. */
export function EventDetail({ table }: { table: EventCuts }) {
  const profiles = useSavedProfiles();
  return (
    <>
      <Levels cuts={table.cuts} />
      {!isRelay(table.event) && (
        <SignedInOnly reason="Save a swimmer to see how far they are from each level.">
          <Loaded from={profiles}>{(saved) => <Swimmers profiles={saved} table={table} />}</Loaded>
        </SignedInOnly>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  level: { flexGrow: 1, flexBasis: '33%', alignItems: 'center', paddingVertical: 6 },
});
