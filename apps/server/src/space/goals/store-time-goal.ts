import { ApiError } from '@swimtrack/api/errors';
import type { TimeGoal, TimeGoalInput } from '@swimtrack/api/goals';
import { dateOf, latestToday } from '@swimtrack/core/calendar';
import { baselineFor, targetProblem } from '@swimtrack/core/goals/time-goal';
import { refuseIf, requireSame, type GoalWrite } from './goal-write.ts';

export async function storeTimeGoal({
  db,
  input,
  earlier,
  row,
  swimmer,
  now,
}: GoalWrite<TimeGoalInput, TimeGoal>) {
  requireSame(earlier, { event: input.event, course: input.course });
  const baseline = earlier ?? baselineFor(input, swimmer.swims, dateOf(now));
  if (!baseline)
    throw new ApiError(
      'invalid',
      'baselineCs: The swimmer has no time in this event, so give one to start from',
    );
  const { baselineCs, baselineDate } = baseline;
  refuseIf(
    baselineDate > latestToday(now) ? 'baselineDate: The starting time cannot be in the future' : null,
  );
  refuseIf(targetProblem(input.targetCs, baselineCs));

  const values = {
    ...input,
    ...row,
    baselineCs,
    baselineDate,
    baselineWasSwum: baseline.baselineWasSwum ? 1 : 0,
  } as const;
  await db
    .insertInto('timeGoals')
    .values(values)
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet(values))
    .execute();
}
