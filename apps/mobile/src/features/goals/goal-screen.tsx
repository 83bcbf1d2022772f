import { goalStatus } from '@swimtrack/core/goals/status';
import { router, useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';

import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { goBack, Screen } from '@/shell/screen';
import { Button } from '@/ui/button';
import { confirm } from '@/ui/confirm';
import { Row } from '@/ui/layout';
import { useGoals, useHasRoomForGoal, type TrackedGoal } from '@/resources/tracked-goals';
import { deleteGoal, setArchived } from '@/resources/goal-writes';
import { goalTitle } from '@/parts/goal-wording';
import { GoalCard } from './goal-card';
import { ImxGoalDetail } from './imx/imx-goal-detail';
import { NoSuchGoal } from './no-such-goal';
import { EditTargetSheet } from './time/edit-target-sheet';
import { TimeGoalDetail } from './time/time-goal-detail';
import { WithGoals } from './with-goals';

const STATUS_NAMES = { active: 'In progress', achieved: 'Achieved', archived: 'Archived' };

function GoalActions({ goal, goals }: { goal: TrackedGoal; goals: TrackedGoal[] }) {
  const [isEditing, setEditing] = useState(false);
  const hasRoom = useHasRoomForGoal(goals);

  async function toggleArchived() {
    if (!hasRoom(goalStatus(!goal.archived, goal.percent === 100), goal.status)) return;
    await setArchived(goal, !goal.archived);
    goBack('/goals');
  }

  async function remove() {
    const message = 'The swims stay. To keep the goal as a record, archive it instead.';
    if (!(await confirm({ title: 'Delete this goal?', message, action: 'Delete' }))) return;
    goBack('/goals');
    await deleteGoal(goal);
  }

  const edit = () => (goal.kind === 'time' ? setEditing(true) : router.push(`/goals/imx?goalId=${goal.id}`));
  return (
    <>
      <Row>
        <Button grow kind="secondary" icon={Pencil} label="Edit" onPress={edit} />
        <Button
          grow
          kind="secondary"
          icon={goal.archived ? ArchiveRestore : Archive}
          label={goal.archived ? 'Restore' : 'Archive'}
          onPress={toggleArchived}
        />
      </Row>
      <Button kind="danger" label="Delete goal" onPress={remove} />
      {isEditing && goal.kind === 'time' && (
        <EditTargetSheet goal={goal} goals={goals} onClose={() => setEditing(false)} />
      )}
    </>
  );
}

export function GoalScreen() {
  const { goalId } = useLocalSearchParams<{ goalId: string }>();
  const goal = useGoals().data?.find(({ id }) => id === goalId);
  return (
    <Screen
      title={goal ? goalTitle(goal) : 'Goal'}
      subtitle={goal?.profile.swimmer.name}
      back="/goals"
      narrow
    >
      <WithGoals>
        {(goals) =>
          goal ? (
            <>
              <GoalCard goal={goal} title={STATUS_NAMES[goal.status]} />
              {goal.kind === 'time' ? <TimeGoalDetail goal={goal} /> : <ImxGoalDetail goal={goal} />}
              <GoalActions goal={goal} goals={goals} />
            </>
          ) : (
            <NoSuchGoal />
          )
        }
      </WithGoals>
    </Screen>
  );
}
