import { canAdd, limitOf, type Plan } from '@swimtrack/core/plan';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { useMemo, useState } from 'react';
import { allOf } from '@/sync/loadable';
import { useHasRoom, usePlan } from '@/resources/subscription';
import { useSavedSwimmers, useSelectedSwimmer } from '@/resources/swimmers';
import { SignedInOnly } from '@/shell/gates';
import { Loaded } from '@/shell/loaded';
import { Screen } from '@/shell/screen';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { toast } from '@/ui/toast';
import { AddSwimmerSheet } from './add-swimmer-sheet';
import { Comparison } from './comparison';
import { useCompared } from '@/resources/comparison';

const MOST = limitOf('comparedSwimmers', 'premium');

/** The swimmers are named in the link. With none named, the selected swimmer meets another saved one. */
function useChosenIds(plan: Plan, savedIds: string[]): string[] {
  const selected = useSelectedSwimmer();
  const usual = [...new Set(selected && [selected.id, ...savedIds])].slice(0, 2).join();
  const { ids = usual } = useLocalSearchParams<{ ids?: string }>();
  return useMemo(
    () => [...new Set(String(ids).split(','))].filter(Boolean).slice(0, limitOf('comparedSwimmers', plan)),
    [ids, plan],
  );
}

// A lone comma keeps an emptied comparison from reading as one with nobody named.
const choose = (ids: string[]) => router.setParams({ ids: ids.join() || ',' });

function Compare({ plan, savedIds }: { plan: Plan; savedIds: string[] }) {
  const ids = useChosenIds(plan, savedIds);
  const { swimmers, profiles } = useCompared(ids);
  const hasRoom = useHasRoom();
  const [isAdding, setAdding] = useState(false);

  function startAdding() {
    if (!canAdd('comparedSwimmers', 'premium', ids.length))
      toast(`You can compare up to ${MOST} swimmers. Remove one first.`);
    else if (hasRoom('comparedSwimmers', ids.length)) setAdding(true);
  }

  return (
    <>
      <Row wrap>
        {ids.map((id, index) => {
          const name = swimmers[index]?.name ?? `#${index + 1}`;
          return (
            <Chip
              key={id}
              label={name.split(' ')[0] ?? name}
              spokenLabel={`Remove ${name}`}
              icon={X}
              onPress={() => choose(ids.filter((other) => other !== id))}
            />
          );
        })}
        <Button kind="quiet" icon={Plus} label="Add swimmer" onPress={startAdding} />
      </Row>
      {ids.length < 2 ? (
        <EmptyState
          icon={Users}
          title="Choose two swimmers"
          message="Their best times appear side by side, with the fastest marked."
        />
      ) : (
        <Loaded from={profiles}>{(loaded) => <Comparison profiles={loaded} />}</Loaded>
      )}
      {isAdding && (
        <AddSwimmerSheet
          chosenIds={ids}
          onClose={() => setAdding(false)}
          onAdd={(id) => {
            setAdding(false);
            choose([...ids, id]);
          }}
        />
      )}
    </>
  );
}

export function CompareScreen() {
  const account = allOf({ plan: usePlan(), saved: useSavedSwimmers() });
  return (
    <Screen title="Compare" subtitle="Best times side by side" back="/swimmers">
      <SignedInOnly reason="Compare swimmers’ best times side by side.">
        <Loaded from={account}>
          {({ plan, saved }) => <Compare plan={plan} savedIds={saved.map(({ id }) => id)} />}
        </Loaded>
      </SignedInOnly>
    </Screen>
  );
}
