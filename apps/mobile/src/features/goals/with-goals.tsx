import { router } from 'expo-router';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { allOf } from '@/sync/loadable';
import { useSavedSwimmers } from '@/resources/swimmers';
import { SignedInOnly } from '@/shell/gates';
import { Loaded } from '@/shell/loaded';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { useGoals, type TrackedGoal } from '@/resources/tracked-goals';

interface WithGoalsProps {
  /** A goal made from a cut saves its swimmer along the way. */
  needsSavedSwimmer?: boolean;
  children: (goals: TrackedGoal[]) => ReactNode;
}

export function WithGoals({ needsSavedSwimmer = true, children }: WithGoalsProps) {
  const needed = allOf({ goals: useGoals(), saved: useSavedSwimmers() });
  return (
    <SignedInOnly reason="Set a target time or IMX score, and watch it come closer after every meet.">
      <Loaded from={needed}>
        {({ goals, saved }) =>
          needsSavedSwimmer && saved.length === 0 ? (
            <EmptyState
              icon={UserRound}
              title="A goal needs a swimmer"
              message="Save or add a swimmer first."
            >
              <Button label="Go to Swimmers" onPress={() => router.navigate('/swimmers')} />
            </EmptyState>
          ) : (
            children(goals)
          )
        }
      </Loaded>
    </SignedInOnly>
  );
}
