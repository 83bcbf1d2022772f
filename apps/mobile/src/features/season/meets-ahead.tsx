import { countOf } from '@swimtrack/core/numbers';
import { qualifications } from '@swimtrack/core/season-planning/qualification';

import type { PublicationFacts } from '@swimtrack/core/standards/publication';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { competitorOf } from '@/resources/standards';
import type { SwimmerProfile } from '@/resources/swimmers';
import { blankPlan, savePlan, useTargetMeets, type PlannedMeet } from '@/resources/target-meets';
import { useToday } from '@/sync/today';
import { Loaded } from '@/shell/loaded';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Column, Grid, Section } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { joinFacts } from '@/ui/wording';
import { useSuggestions } from '@/resources/season';
import { meetDetailsLink, targetMeetLink } from '@/parts/meets/links';
import { MeetPicker } from '@/parts/meets/meet-picker';
import { meetTally, meetVerdict, meetWhen } from './meet-summary';

async function aimFor(swimmerId: string, { id, type }: PublicationFacts, meets: PlannedMeet[]) {
  // Many meets can ask for motivational times, and each needs a level before it means anything.
  if (type === 'motivational')
    return router.push(meetDetailsLink({ planId: randomUUID(), publicationId: id, swimmerId }));
  const known = meets.find((meet) => meet.publication.id === id);
  if (!known) await savePlan(blankPlan(id));
  router.push(targetMeetLink(swimmerId, known?.id ?? id));
}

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
            <Card flush>
              {suggestions.map(({ meet, met, near, isPast }, index) => (
                <ListRow
                  key={meet.publication.id}
                  first={index === 0}
                  title={meet.name}
                  subtitle={joinFacts(
                    met > 0 && `${countOf(met, 'time')} met`,
                    near > 0 && `${near} within reach`,
                    met + near === 0 && 'A longer-term target',
                    isPast && 'an earlier year’s cuts',
                    !meet.publication.confirmed && 'unconfirmed',
                  )}
                  onPress={() => aimFor(profile.swimmer.id, meet.publication, meets)}
                />
              ))}
            </Card>
          </Section>
        );
      }}
    </Loaded>
  );
}

function MeetList({ profile, meets }: { profile: SwimmerProfile; meets: PlannedMeet[] }) {
  const today = useToday();
  const [isPicking, setPicking] = useState(false);
  const { swimmer } = profile;
  const open = meets
    .map((meet) => ({ meet, events: qualifications(meet, competitorOf(profile)) }))
    .filter(({ events }) => events.length > 0);
  return (
    <>
      {open.length === 0 && <Text tone="muted">Pick a meet to see which events qualify, and why.</Text>}
      <Grid>
        {open.map(({ meet, events }) => (
          <Card key={meet.id} onPress={() => router.push(targetMeetLink(swimmer.id, meet.id))}>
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
              {meetTally(events) ? (
                <Text variant="small" tone="muted">
                  {meetTally(events)}
                </Text>
              ) : null}
            </Column>
          </Card>
        ))}
      </Grid>
      <Button kind="secondary" icon={Plus} label="Add a meet" onPress={() => setPicking(true)} />
      <Suggested profile={profile} meets={meets} />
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
