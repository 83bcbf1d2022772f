import { eventName } from '@swimtrack/core/event';
import { isMet, sharedDoubts, verdictsOf, type Verdict } from '@swimtrack/core/season-planning/verdict';
import { editionName } from '@swimtrack/core/standards/names';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarCog from 'lucide-react-native/icons/calendar-cog';
import SearchX from 'lucide-react-native/icons/search-x';
import { Lanes } from '@/parts/meet-day/lanes';
import { withData } from '@/sync/loadable';
import { competitorOf } from '@/resources/standards';
import { isSaved, type SwimmerProfile } from '@/resources/swimmers';
import { stopAimingFor, useTargetMeets, type PlannedMeet } from '@/resources/target-meets';
import { useToday } from '@/sync/today';
import { VerdictRow } from '@/parts/cuts/verdict-row';
import { SourceNote } from '@/parts/cuts/source-note';
import { editSwimmerLink } from '@/parts/swimmers/links';
import { WithProfile } from '@/parts/swimmers/with-profile';
import { Loaded } from '@/shell/loaded';
import { goBack, Screen } from '@/shell/screen';
import { Button, IconButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { confirm } from '@/ui/confirm';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { MeetCalendarButton } from '@/parts/meet-day/calendar-button';
import { seasonLink } from '@/parts/meets/links';
import { editMeet, MeetRules } from '@/parts/meets/meet-rules';
import { meetDoubts, meetTally, meetVerdict, meetWhen, nearestFirst } from '@/parts/meets/meet-summary';

interface MeetProps {
  meet: PlannedMeet;
  profile: SwimmerProfile;
}

/** Asks for the one thing that would settle the most. */
function WhatToSupply({ meet, profile: { swimmer }, events }: MeetProps & { events: Verdict[] }) {
  const needs = events.find((event) => event.needs)?.needs;
  const setDates = <Button kind="quiet" label="Set dates" onPress={() => editMeet(meet)} />;
  if (needs === 'birthday') {
    const add = (
      <Button kind="quiet" label="Add birthday" onPress={() => router.push(editSwimmerLink(swimmer.id))} />
    );
    return (
      <Notice action={isSaved(swimmer) && add}>
        The age on the first day depends on the birthday.
        {isSaved(swimmer) ? '' : ' Save this swimmer to add it.'}
      </Notice>
    );
  }
  if (needs)
    return <Notice action={setDates}>The cuts go by age on the meet’s first day, which is not set.</Notice>;
  if (meet.window.from === null)
    return (
      <Notice action={setDates}>The qualifying window is unknown. The meet’s announcement gives it.</Notice>
    );
  if (events.some(({ status }) => status === 'window-unknown')) {
    return <Notice action={setDates}>The entry deadline decides whether the latest swims count.</Notice>;
  }
  if (events.some(({ status }) => status === 'too-late')) {
    return (
      <Notice action={setDates}>
        This window has closed. Set a later meet’s first day to aim for these times again.
      </Notice>
    );
  }
  return null;
}

function MeetEvents({ meet, profile }: MeetProps) {
  const today = useToday();
  const events = verdictsOf(meet, competitorOf(profile)).sort(nearestFirst);
  const shared = sharedDoubts(events);

  async function stop() {
    const message =
      "It leaves every swimmer's plan, with its dates, its entries and the stars on its tables.";
    if (!(await confirm({ title: 'Stop aiming for this meet?', message, action: 'Remove meet' }))) return;
    goBack(seasonLink(profile.swimmer.id));
    await stopAimingFor(meet);
  }

  return (
    <>
      {events.length === 0 ? (
        <Notice>This meet has no cuts for a swimmer of this age.</Notice>
      ) : (
        <>
          <Card tone="accent">
            <Lanes />
            <Column gap="none">
              <Text variant="title" tone="onAccent">
                {meetVerdict(events)}
              </Text>
              <Text tone="onAccent">
                {[meetDoubts(events), meetTally(events), meetWhen(meet, profile, today)]
                  .filter(Boolean)
                  .join('\n')}
              </Text>
            </Column>
          </Card>
          <WhatToSupply meet={meet} profile={profile} events={events} />
          <Text variant="small" tone="muted">
            Tap an event for the reason, or a flag to set a goal.
          </Text>
          <Card flush>
            {events.map((event, index) => (
              <VerdictRow
                key={event.event}
                title={eventName(event.cut.event)}
                verdict={event}
                stated={isMet(event) ? [] : shared}
                profile={profile}
                first={index === 0}
              />
            ))}
          </Card>
        </>
      )}
      <MeetRules meet={meet} />
      <MeetCalendarButton meet={meet} />
      <SourceNote publication={meet.publication} />
      <Button kind="danger" label="Stop aiming for this meet" onPress={stop} />
    </>
  );
}

function TargetMeet({ profile }: { profile: SwimmerProfile }) {
  const { planId } = useLocalSearchParams<{ planId: string }>();
  const meets = useTargetMeets();
  const meet = meets.data?.find(({ id }) => id === planId);
  return (
    <Screen
      title={meet ? (meet.meetPlan.name ?? editionName(meet.publication)) : 'Meet'}
      subtitle={profile.swimmer.name}
      back={seasonLink(profile.swimmer.id)}
      actions={
        meet && <IconButton icon={CalendarCog} label="Edit the meet's dates" onPress={() => editMeet(meet)} />
      }
      narrow
    >
      <Loaded from={withData([meets], meet ?? (meets.data && !meets.error ? null : undefined))}>
        {() =>
          meet ? (
            <MeetEvents meet={meet} profile={profile} />
          ) : (
            <EmptyState
              icon={SearchX}
              title="Not in the season plan"
              message="Go back and add this meet to aim for it."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}

export const TargetMeetScreen = () => (
  <WithProfile title="Meet">{(profile) => <TargetMeet profile={profile} />}</WithProfile>
);
