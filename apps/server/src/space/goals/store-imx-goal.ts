import { ApiError } from '@swimtrack/api/errors';
import type { ImxGoal, ImxGoalInput } from '@swimtrack/api/goals';
import { assumedAge } from '@swimtrack/core/age';
import { dateOf } from '@swimtrack/core/calendar';
import {
  imxPeriodProblem,
  imxScoreOfPlan,
  imxScoreSoFar,
  imxTargetProblem,
  neededTimesProblem,
  planImx,
} from '@swimtrack/core/goals/imx-goal';
import { imxPeriods, type ImxPeriod } from '@swimtrack/core/points/imx';
import { seasonOf } from '@swimtrack/core/season';
import { loadPointsTables } from '../../reference/points/scorer.ts';
import { refuseIf, requireSame, type GoalWrite } from './goal-write.ts';

type ImxGoalWrite = GoalWrite<ImxGoalInput, ImxGoal>;

function periodOf({ input, earlier, swimmer }: ImxGoalWrite, today: string): ImxPeriod {
  const known =
    earlier ?? imxPeriods(swimmer.swims).find(({ course }) => course === (input.course ?? course));
  // The latest swims may be of a season or an age that the swimmer has left behind.
  const isPast = !earlier && known && imxPeriodProblem(known, swimmer.birth, today);
  const usual = isPast
    ? { ...known, season: seasonOf(today), age: assumedAge(swimmer.birth, today) ?? known.age }
    : known;
  const { season = usual?.season, course = usual?.course, age = usual?.age } = input;
  if (!season || !course || age === undefined) {
    throw new ApiError('invalid', 'The swimmer has no swims to go by, so give the season, course and age');
  }
  return { season, course, age };
}

export async function storeImxGoal(write: ImxGoalWrite) {
  const { db, input, earlier, row, swimmer } = write;
  const { targetScore } = input;
  const today = dateOf(write.now);
  const period = periodOf(write, today);
  if (!earlier) refuseIf(imxPeriodProblem(period, swimmer.birth, today));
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
