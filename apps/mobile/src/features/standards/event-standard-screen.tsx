import { EVENT_PATTERN, eventName, isRelay } from '@swimtrack/core/event';
import { cutsByEvent, setsCovering, type Cut } from '@swimtrack/core/standards/cuts';
import { editionName, tableName } from '@swimtrack/core/standards/names';
import { fitOf } from '@swimtrack/core/standards/set-check';
import { formatTime } from '@swimtrack/core/time';
import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { competitorOf, usePublication } from '@/data/standards';
import { useSavedProfiles, useSelectedSwimmer, type SwimmerProfile } from '@/data/swimmers';
import { useToday } from '@/data/today';
import { SignedInOnly } from '@/shell/gates';
import { Loaded } from '@/shell/loaded';
import { Screen } from '@/shell/screen';
import { LevelBadge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Column, Grid, Row } from '@/ui/layout';
import { Text, Time } from '@/ui/text';
import { EventSwimmerCard, type EventCuts } from './event-swimmer-card';
import { SaveStar } from './saved-sets';
import { SourceNote, WindowNote } from './source-note';

function Levels({ cuts }: { cuts: Cut[] }) {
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
  const [selected] = useSelectedSwimmer();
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
      <Grid>
        {listed.slice(0, limit).map((profile) => (
          <EventSwimmerCard key={profile.swimmer.id} profile={profile} {...table} />
        ))}
      </Grid>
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

export function EventStandardScreen() {
  const {
    publicationId = '',
    setId,
    event = '',
  } = useLocalSearchParams<Partial<Record<'publicationId' | 'setId' | 'event', string>>>();
  const loaded = usePublication(publicationId);
  const profiles = useSavedProfiles();
  const publication = loaded.data;
  const set = publication?.sets.find(({ id }) => id === setId);
  const cuts = publication && set && cutsByEvent(setsCovering(publication, set)).get(event);
  const table = cuts && { publication, set, event, cuts };
  return (
    <Screen
      title={EVENT_PATTERN.test(event) ? eventName(event) : 'Standard'}
      subtitle={table && `${tableName(table.set)} · ${editionName(table.publication)}`}
      actions={table && <SaveStar publication={table.publication} set={table.set} />}
      back="/standards"
    >
      <Loaded from={loaded}>
        {() =>
          table ? (
            <>
              <Levels cuts={table.cuts} />
              {!isRelay(event) && (
                <SignedInOnly reason="Save a swimmer to see how far they are from each level.">
                  <Loaded from={profiles}>{(saved) => <Swimmers profiles={saved} table={table} />}</Loaded>
                </SignedInOnly>
              )}
              <WindowNote publication={table.publication} />
              <SourceNote publication={table.publication} />
            </>
          ) : (
            <EmptyState icon={SearchX} title="No such standard" message="Go back and choose another table." />
          )
        }
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  level: { flexGrow: 1, flexBasis: '33%', alignItems: 'center', paddingVertical: 6 },
});
