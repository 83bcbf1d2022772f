import { isOver } from '@swimtrack/core/season-planning/meet';
import { verdictsOf, type Verdict } from '@swimtrack/core/season-planning/verdict';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { competitorOf } from '@/resources/standards';
import type { SwimmerProfile } from '@/resources/swimmers';
import { useTargetMeets, type PlannedMeet } from '@/resources/target-meets';
import { useToday } from '@/sync/today';
import { Loaded } from '@/shell/loaded';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Grid, Section } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useSuggestions } from '@/resources/season';
import { targetMeetLink } from '@/parts/meets/links';
import { MeetPicker } from '@/parts/meets/meet-picker';
import { aimFor } from '@/parts/meets/aim-for';
import { meetDoubts, meetTally, meetVerdict, meetWhen } from '@/parts/meets/meet-summary';
import { SuggestedMeets } from '@/parts/meets/suggested-meets';

const MOST_SUGGESTED = 6;

function Suggested({ profile, meets }: { profile: SwimmerProfile; meets: PlannedMeet[] }) {
  const isNew = (id: string) => !meets.some((meet) => meet.publication.id === id);
  const suggested = useSuggestions(profile);
  // Suggestions are a help, so with no signal they stand aside.
  if (suggested.error) return null;
  return (
    <Loaded from={suggested}>
      {(all) => {
        const suggestions = all.filter(({ meet }) => isNew(meet.publication.id)).slice(0, MOST_SUGGESTED);
        if (suggestions.length === 0) return null;
        return (
          <Section title="Suggested">
            <Text variant="small" tone="muted">
              These fit the swimmer’s area, age and times. Tap one to aim for it.
            </Text>
            <SuggestedMeets suggestions={suggestions} swimmerId={profile.swimmer.id} planned={meets} />
          </Section>
        );
      }}
    </Loaded>
  );
}

interface MeetCardProps {
  meet: PlannedMeet;
  events: Verdict[];
  profile: SwimmerProfile;
}

function MeetCard({ meet, events, profile }: MeetCardProps) {
  const today = useToday();
  const [doubts, tally] = [meetDoubts(events), meetTally(events)];
  return (
    <Card onPress={() => router.push(targetMeetLink(profile.swimmer.id, meet.id))}>
      <Column gap="none">
        <Text variant="heading">{meet.name}</Text>
        <Text variant="small" tone="muted">
          {meetWhen(meet, profile, today)}
        </Text>
      </Column>
      <Column gap="none">
        <Text bold tone={events.some(({ status }) => status === 'qualified') ? 'success' : 'text'}>
          {meetVerdict(events)}
        </Text>
        {doubts ? (
          <Text variant="small" tone="warning">
            {doubts}
          </Text>
        ) : null}
        {tally ? (
          <Text variant="small" tone="muted">
            {tally}
          </Text>
        ) : null}
      </Column>
    </Card>
  );
}

function MeetList({ profile, meets }: { profile: SwimmerProfile; meets: PlannedMeet[] }) {
  const today = useToday();
  const [isPicking, setPicking] = useState(false);
  const { swimmer } = profile;
  const cardsOf = (listed: PlannedMeet[]) =>
    listed.flatMap((meet) => {
      const events = verdictsOf(meet, competitorOf(profile));
      return events.length > 0 ? <MeetCard key={meet.id} {...{ meet, events, profile }} /> : [];
    });
  const ahead = cardsOf(meets.filter((meet) => !isOver(meet, today)));
  const past = cardsOf(meets.filter((meet) => isOver(meet, today)));
  return (
    <>
      {ahead.length === 0 && <Text tone="muted">Pick a meet to see which events qualify, and why.</Text>}
      <Grid>{ahead}</Grid>
      <Button kind="secondary" icon={Plus} label="Add a meet" onPress={() => setPicking(true)} />
      <Suggested profile={profile} meets={meets} />
      {past.length > 0 && (
        <Section title="Past meets">
          <Grid>{past}</Grid>
        </Section>
      )}
      {isPicking && (
        <MeetPicker
          home={swimmer}
          onClose={() => setPicking(false)}
          onPick={(picked) => aimFor(swimmer.id, picked, meets)}
        />
      )}
    </>
  );
}

export function MeetsAhead({ profile }: { profile: SwimmerProfile }) {
  const meets = useTargetMeets();
  return (
    <Loaded from={meets}>
      {(planned) => (
        <>
          {meets.error && (
            <Notice action={<Button kind="quiet" label="Try again" onPress={meets.refetch} />}>
              A meet is missing here until its cuts can be loaded.
            </Notice>
          )}
          <MeetList profile={profile} meets={planned} />
        </>
      )}
    </Loaded>
  );
}
