import { NO_SETUP } from '@swimtrack/api/meet-setup';
import { isBonusLevel } from '@swimtrack/core/standards/levels';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { MeetCalendarButton } from '@/parts/meet-day/calendar-button';
import { saveLimit } from '@/resources/entries';
import { saveSetup } from '@/resources/meet-setups';
import { deleteOwnCuts } from '@/resources/own-standards';
import { saveMeet, stopAimingFor, useTargetMeets, type PlannedMeet } from '@/resources/target-meets';
import { PremiumOnly } from '@/shell/gates';
import { Loaded } from '@/shell/loaded';
import { goBack, Screen } from '@/shell/screen';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { EmptyState } from '@/ui/empty-state';
import { useEntered } from '../data';
import { SetupForm } from './setup-form';

/** An event file's cuts go with their meet, unless another meet has come to use them. */
function RemoveMeet({ meet, meets, hasFile }: { meet: PlannedMeet; meets: PlannedMeet[]; hasFile: boolean }) {
  const takesCuts =
    hasFile && meets.every((other) => other === meet || other.publication.id !== meet.publication.id);
  async function remove() {
    const message = `Its entries${takesCuts ? ', cuts' : ''} and rules are deleted. Swimmers and their times stay.`;
    if (!(await confirm({ title: `Remove ${meet.name}?`, message, action: 'Remove' }))) return;
    await stopAimingFor(meet);
    if (takesCuts && meet.publication.isOwn) await deleteOwnCuts(meet.publication);
    goBack('/swimmers/squad');
  }
  return <Button kind="danger" label="Remove this meet" onPress={remove} />;
}

function Rules({ meet, meets }: { meet: PlannedMeet; meets: PlannedMeet[] }) {
  const { publication, meetPlan } = meet;
  const times = publication.sets.flatMap((set) => set.times);
  return (
    <Loaded from={useEntered(meet)}>
      {({ terms }) => (
        <>
          <SetupForm
            start={{
              meetPlan,
              setup: terms.setup ?? { ...NO_SETUP, id: meet.id },
              eventLimit: terms.rules.limits.individual,
            }}
            hasCuts={times.length > 0}
            hasBonusTimes={times.some(({ level }) => isBonusLevel(publication, level))}
            onSave={async (rules, start) => {
              await saveMeet(meet.name, start.meetPlan, rules.meetPlan);
              await saveSetup(meet.name, start.setup, rules.setup);
              if (rules.eventLimit !== start.eventLimit) await saveLimit(terms, rules.eventLimit);
            }}
            onSaved={() => goBack('/swimmers/squad')}
          />
          <MeetCalendarButton meet={meet} />
          <RemoveMeet {...{ meet, meets }} hasFile={terms.rules.eventFile !== null} />
        </>
      )}
    </Loaded>
  );
}

export function EntryRulesScreen() {
  const { planId } = useLocalSearchParams<{ planId?: string }>();
  const meets = useTargetMeets();
  const meet = meets.data?.find(({ id }) => id === planId);
  return (
    <Screen title="Entry rules" subtitle={meet?.name} back="/swimmers/squad" narrow>
      <PremiumOnly reason="Premium picks a squad’s entries within a meet’s rules.">
        <Loaded from={meets}>
          {(all) =>
            meet ? (
              <Rules meet={meet} meets={all} />
            ) : (
              <EmptyState icon={SearchX} title="No such meet" message="Go back and choose another." />
            )
          }
        </Loaded>
      </PremiumOnly>
    </Screen>
  );
}
