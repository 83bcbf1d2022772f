import type { ImxGoal, TimeGoal } from '@swimtrack/api/goals';
import { dateOf } from '@swimtrack/core/calendar';
import { goalCutOf } from '@swimtrack/core/goals/goal-cut';
import { imxGoalProgress, type NeededTimes } from '@swimtrack/core/goals/imx-goal';
import { timeGoalProgress } from '@swimtrack/core/goals/time-goal';
import type { Db } from '../../db/tables.ts';
import { mapInTurns } from '../../http/in-turns.ts';
import type { SpaceRequest } from '../../http/route.ts';
import type { Space } from '../../http/space.ts';
import type { GoalRow } from '../../db/tables/goals.ts';
import { readAccountSwims } from '../own-times/account-swims.ts';
import { loadPointsTables } from '../../reference/points/scorer.ts';
import { publicationsOfSets } from '../own-standards/lookups.ts';
import { readMeetPlans } from '../target-meets/meet-plans.ts';
import { readSavedSwimmers } from '../saved-swimmers/saved-swimmers.ts';

/** Pairs goals with their swimmers, oldest first. A hidden swimmer's goals are left out with them. */
async function withSwimmers<Row extends GoalRow>(db: Db, space: Space, rows: Row[]) {
  const paired = await mapInTurns(
    Map.groupBy(rows, (row) => row.swimmerId),
    async ([swimmerId, goals]) => {
      const [saved] = await readSavedSwimmers(db, space, swimmerId);
      if (!saved) return [];
      const { swims, birthWindow: birth } = await readAccountSwims(db, space, saved);
      const swimmer = { sex: saved.sex, birth, swims };
      return goals.map(({ archived, ...row }) => ({ row: { ...row, archived: archived === 1 }, swimmer }));
    },
  );
  return paired
    .flat()
    .sort((a, b) => a.row.createdAt.localeCompare(b.row.createdAt) || a.row.id.localeCompare(b.row.id));
}

export async function readTimeGoals(
  { db, engine, space, now }: SpaceRequest,
  ids: string[],
): Promise<TimeGoal[]> {
  const all = db.selectFrom('timeGoals').selectAll().where('userId', '=', space.id);
  const rows = await all.where(engine.isIn('id', ids)).execute();
  const setIds = rows.flatMap(({ standardRef }) => standardRef ?? []);
  const publicationOf = await publicationsOfSets(db, space.id, setIds);
  const publications = [...new Set(publicationOf.values())];
  const meetPlans = publications.length > 0 ? await readMeetPlans(db, space.id) : [];
  return mapInTurns(await withSwimmers(db, space, rows), ({ row, swimmer }) => {
    const publicationId = publicationOf.get(row.standardRef ?? '')?.id ?? null;
    const goal = { ...row, publicationId, baselineWasSwum: row.baselineWasSwum === 1 };
    return {
      ...goal,
      ...timeGoalProgress(goal, swimmer, goalCutOf(goal, publications, meetPlans, dateOf(now()))),
    };
  });
}

export async function readImxGoals({ db, engine, space }: SpaceRequest, ids: string[]): Promise<ImxGoal[]> {
  const all = db.selectFrom('imxGoals').selectAll().where('userId', '=', space.id);
  const rows = await all.where(engine.isIn('id', ids)).execute();
  const tables = await loadPointsTables(db);
  return mapInTurns(await withSwimmers(db, space, rows), ({ row, swimmer }) => {
    const goal = { ...row, neededTimes: JSON.parse(row.neededTimes) as NeededTimes };
    return { ...goal, ...imxGoalProgress(tables, goal, swimmer) };
  });
}
