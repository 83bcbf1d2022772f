import { targetProblem } from '@swimtrack/core/goals/time-goal';
import { formatTime, parseTypedTime } from '@swimtrack/core/time';
import { useState } from 'react';
import { Button } from '@/ui/button';
import { TIME_HELP, TimeField } from '@/ui/field';
import { Sheet } from '@/ui/sheet';
import {
  draftTimeGoal,
  saveTimeGoal,
  useHasRoomForGoal,
  type TrackedGoal,
  type TrackedTimeGoal,
} from '@/resources/tracked-goals';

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
    const targetCs = parseTypedTime(text);
    const problem = targetCs && targetProblem(targetCs, goal.baselineCs);
    if (!targetCs || problem) return setError(problem || TIME_HELP);
    onClose();
    if (targetCs === goal.targetCs) return;
    const edited = draftTimeGoal(
      { ...goal, targetCs, source: 'manual', standardRef: null, label: null },
      goal.profile,
      goal,
    );
    if (hasRoom(edited.status, goal.status)) await saveTimeGoal(edited);
  }

  return (
    <Sheet title="Edit goal" onClose={onClose}>
      <TimeField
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
