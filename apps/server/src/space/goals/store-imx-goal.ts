import { ApiError } from '@swimtrack/api/errors';
import type { ImxGoal, ImxGoalInput } from '@swimtrack/api/goals';
import {
  imxScoreOfPlan,
  imxScoreSoFar,
  imxTargetProblem,
  neededTimesProblem,
  planImx,
} from '@swimtrack/core/goals/imx-goal';
import { imxPeriods, type ImxPeriod } from '@swimtrack/core/points/imx';
import { loadPointsTables } from '../../reference/points/scorer.ts';
import { refuseIf, requireSame, type GoalWrite } from './goal-write.ts';

type ImxGoalWrite = GoalWrite<ImxGoalInput, ImxGoal>;

function periodOf({ input, earlier, swimmer }: ImxGoalWrite): ImxPeriod {
  const known =
    earlier ?? imxPeriods(swimmer.swims).find(({ course }) => course === (input.course ?? course));
  const { season = known?.season, course = known?.course, age = known?.age } = input;
  if (!season || !course || age === undefined) {
    throw new ApiError('invalid', 'The swimmer has no swims to go by, so give the season, course and age');
  }
  return { season, course, age };
}

export async function storeImxGoal(write: ImxGoalWrite) {
  const { db, input, earlier, row, swimmer } = write;
  const { targetScore } = input;
  const period = periodOf(write);
  requireSame<ImxPeriod>(earlier, period);

  const tables = await loadPointsTables(db);
  const soFar = imxScoreSoFar(tables, period, swimmer);
  const baselineScore = earlier?.baselineScore ?? input.baselineScore ?? soFar.subtotal;
  refuseIf(imxTargetProblem(targetScore, baselineScore));

  const proposal = planImx(soFar, targetScore);
  if ('problem' in proposal) throw new ApiError('invalid', proposal.problem);
  const plan = imxScoreOfPlan(tables, period, swimmer.sex, input.neededTimes ?? proposal.neededTimes);
  refuseIf(neededTimesProblem(plan, targetScore));

  const neededTimes = JSON.stringify(
    Object.fromEntries(plan.events.map(({ event, timeCs }) => [event, timeCs])),
  );
  const values = { ...row, ...period, targetScore, baselineScore, neededTimes };
  await db
    .insertInto('imxGoals')
    .values(values)
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet(values))
    .execute();
}
