import { isBonusLevel } from '@swimtrack/core/standards/levels';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { saveLimit } from '@/resources/entries';
import { saveSetup } from '@/resources/meet-setups';
import { saveMeet, useTargetMeets, type PlannedMeet } from '@/resources/target-meets';
import { PremiumOnly } from '@/shell/gates';
import { Loaded } from '@/shell/loaded';
import { goBack, Screen } from '@/shell/screen';
import { EmptyState } from '@/ui/empty-state';
import { useEntered } from '../data';
import { SetupForm } from './setup-form';

const NO_SETUP = { eventFile: null, dayLimit: null, bonus: null };

function Rules({ meet }: { meet: PlannedMeet }) {
  const { publication, meetPlan } = meet;
  const times = publication.sets.flatMap((set) => set.times);
  return (
    <Loaded from={useEntered(meet)}>
      {({ terms }) => (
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
            await saveSetup(meet.name, terms.setup && start.setup, rules.setup);
            if (rules.eventLimit !== start.eventLimit) await saveLimit(terms, rules.eventLimit);
          }}
          onSaved={() => goBack('/swimmers/squad')}
        />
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
          {() =>
            meet ? (
              <Rules meet={meet} />
            ) : (
              <EmptyState icon={SearchX} title="No such meet" message="Go back and choose another." />
            )
          }
        </Loaded>
      </PremiumOnly>
    </Screen>
  );
}
