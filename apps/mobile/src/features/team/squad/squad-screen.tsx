import { router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Users from 'lucide-react-native/icons/users';
import { useDeferredValue } from 'react';
import { withData } from '@/sync/loadable';
import { useSavedProfiles, type SwimmerProfile } from '@/resources/swimmers';
import { useTargetMeets, type PlannedMeet } from '@/resources/target-meets';
import { OpenFileButton } from '@/parts/files/open-file-button';
import { Box } from '@/platform/elements';
import { PremiumOnly } from '@/shell/gates';
import { Loaded } from '@/shell/loaded';
import { Screen } from '@/shell/screen';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { space } from '@/ui/theme';
import { joinFacts } from '@/ui/wording';
import { useEntered } from './data';
import { MeetChoice, meetFacts, useChosenMeet } from './meet-choice';
import { SquadEntries } from './squad-entries';
import { SquadRelays } from './squad-relays';

interface MeetProps {
  meet: PlannedMeet;
  showsRelays: boolean;
}

/** Apart from the profiles, so that an entry does not read a whole squad's swims again. */
function Entries({ meet, showsRelays, profiles }: MeetProps & { profiles: SwimmerProfile[] }) {
  const Content = showsRelays ? SquadRelays : SquadEntries;
  return <Loaded from={useEntered(meet)}>{(entered) => <Content {...{ meet, profiles, entered }} />}</Loaded>;
}

function Squad(props: MeetProps) {
  const saved = useSavedProfiles();
  // The screen opens first, and then the whole squad is judged.
  const hasOpened = useDeferredValue(true, false);
  return (
    <Loaded from={withData([saved], hasOpened ? saved.data : undefined)}>
      {(profiles) =>
        profiles.length > 0 ? (
          <Entries {...props} profiles={profiles} />
        ) : (
          <EmptyState
            icon={Users}
            title="Add your swimmers first"
            message="Open a results file or a roster sheet. Or find any of your swimmers, open their team, and save its roster."
          >
            <OpenFileButton />
            <Button kind="secondary" label="Find a swimmer" onPress={() => router.navigate('/swimmers')} />
          </EmptyState>
        )
      }
    </Loaded>
  );
}

export function SquadScreen() {
  const showsRelays = useLocalSearchParams<{ view?: string }>().view === 'relays';
  const meets = useTargetMeets();
  const meet = useChosenMeet(meets.data);
  return (
    <Screen
      title={showsRelays ? 'Relays' : 'Entries'}
      subtitle={meet && joinFacts(meet.name, meetFacts(meet))}
      back={showsRelays ? '/swimmers/squad' : '/swimmers/coach'}
      scroll={showsRelays}
      fullWidth={!showsRelays}
      actions={
        meet &&
        !showsRelays && (
          <Box style={{ marginHorizontal: space.sm }}>
            <MeetChoice meets={meets.data ?? []} />
          </Box>
        )
      }
    >
      <PremiumOnly reason="Premium shows your whole squad against a meet’s cuts, and picks and exports the entries.">
        <Loaded from={meets}>
          {(all) =>
            meet ? (
              <Squad key={meet.id} meet={meet} showsRelays={showsRelays} />
            ) : (
              <EmptyState
                icon={CalendarDays}
                title="Which meet are you entering?"
                message="Open the event file that the host sent (.ev3, .hyv or their zip), or choose the meet’s cuts."
              >
                <MeetChoice meets={all} />
              </EmptyState>
            )
          }
        </Loaded>
      </PremiumOnly>
    </Screen>
  );
}
