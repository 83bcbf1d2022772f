import { baselineFor, targetProblem } from '@swimtrack/core/goals/time-goal';
import { useAtom } from 'jotai';
import { useEffect, useEffectEvent, useState } from 'react';
import { tappedCutAtom, type TimeGoalDraft } from '@/resources/goals';
import { useProfile, useSelectedSwimmer, type SwimmerProfile } from '@/resources/swimmers';
import { useToday } from '@/sync/today';
import { useAction } from '@/sync/use-action';
import { Loaded } from '@/shell/loaded';
import { Screen } from '@/shell/screen';
import type { TrackedGoal } from '@/resources/tracked-goals';
import { WithGoals } from '../with-goals';
import { TimeGoalForm } from './time-goal-form';
import { useCreateGoal } from './use-create-goal';

interface FromCutProps {
  cut: TimeGoalDraft;
  profile: SwimmerProfile;
  goals: TrackedGoal[];
}

/** Saves at once. The form appears only when something is missing, such as a time to start from. */
function FromCut({ cut, profile, goals }: FromCutProps) {
  const create = useCreateGoal(goals);
  const baseline = baselineFor(cut, profile.swims, useToday());
  const [terms] = useState(
    baseline && !targetProblem(cut.targetCs, baseline.baselineCs) && { ...cut, ...baseline },
  );
  const saving = useAction(async () => terms && create(terms, profile));
  const save = useEffectEvent(() => saving.mutate());
  useEffect(() => save(), []);
  const isSaving = terms && saving.data !== false && !saving.error;
  return isSaving ? null : <TimeGoalForm profile={profile} goals={goals} cut={cut} />;
}

export function NewTimeGoalScreen() {
  const [tappedCut, setTappedCut] = useAtom(tappedCutAtom);
  const [cut] = useState(tappedCut);
  useEffect(() => setTappedCut(null), [setTappedCut]);
  const selected = useSelectedSwimmer();
  const profile = useProfile(cut?.swimmerId ?? selected?.id);
  return (
    <Screen title="New time goal" subtitle={profile.data?.swimmer.name} back="/goals" narrow>
      <WithGoals needsSavedSwimmer={!cut}>
        {(goals) => (
          <Loaded from={profile}>
            {(loaded) =>
              cut ? (
                <FromCut cut={cut} profile={loaded} goals={goals} />
              ) : (
                <TimeGoalForm profile={loaded} goals={goals} />
              )
            }
          </Loaded>
        )}
      </WithGoals>
    </Screen>
  );
}
