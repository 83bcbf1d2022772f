import { targetProblem } from '@swimtrack/core/goals/time-goal';
import { formatTime } from '@swimtrack/core/time';
import { readTypedTime } from '@swimtrack/core/typed-time';
import { useState } from 'react';
import { targetOfTime } from '@/resources/goals';
import { Button } from '@/ui/button';
import { TimeField } from '@/parts/fields/time-field';
import { Sheet } from '@/ui/sheet';
import {
  draftTimeGoal,
  useHasRoomForGoal,
  type TrackedGoal,
  type TrackedTimeGoal,
} from '@/resources/tracked-goals';
import { changeTarget } from '@/resources/goal-writes';

interface EditTargetSheetProps {
  goal: TrackedTimeGoal;
  goals: TrackedGoal[];
  onClose: () => void;
}

export function EditTargetSheet({ goal, goals, onClose }: EditTargetSheetProps) {
  const [text, setText] = useState(formatTime(goal.targetCs));
  const [error, setError] = useState<string>();
  const hasRoom = useHasRoomForGoal(goals);

  async function save() {
    const { timeCs: targetCs, problem } = readTypedTime(text, goal);
    const refusal = targetCs ? targetProblem(targetCs, goal.baselineCs) : problem;
    if (!targetCs || refusal) return setError(refusal ?? undefined);
    onClose();
    if (targetCs === goal.targetCs) return;
    const edited = draftTimeGoal(
      { ...goal, ...targetOfTime(targetCs), source: 'manual' },
      goal.profile,
      goal,
    );
    if (hasRoom(edited.status, goal.status)) await changeTarget(edited);
  }

  return (
    <Sheet title="Edit goal" onClose={onClose}>
      <TimeField
        race={goal}
        label="Target time"
        hint={`The starting time stays ${formatTime(goal.baselineCs)}.`}
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={save}
      />
      <Button label="Save" onPress={save} />
    </Sheet>
  );
}
