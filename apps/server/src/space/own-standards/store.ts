import { ApiError } from '@swimtrack/api/errors';
import { OWN_CUTS_LIMITS } from '@swimtrack/api/own-standards';
import type { OwnCuts } from '@swimtrack/core/own-cuts/publication';
import { cutKeyOf, tidyCuts } from '@swimtrack/core/own-cuts/rows';
import { levelsOf } from '@swimtrack/core/standards/levels';
import { setIdOf } from '@swimtrack/core/standards/sets';
import { upsertRows } from '../../db/bulk.ts';
import type { SpaceRequest } from '../../http/route.ts';
import { readMeetPlans, storeMeetPlan } from '../target-meets/meet-plans.ts';
import { asPublication, readOwnCuts } from './lookups.ts';

const JSON_VERSION = 1;
const PLAIN_TIME = { source: 'manual', standardRef: null, meetPlanId: null, label: null } as const;

async function requireRoom({ db, space }: SpaceRequest, { id, times }: OwnCuts) {
  const { tables, timesInSpace } = OWN_CUTS_LIMITS;
  const others = await db
    .selectFrom('ownStandards')
    .select('timeCount')
    .where('userId', '=', space.id)
    .where('id', '!=', id)
    .execute();
  const timeCount = others.reduce((sum, other) => sum + other.timeCount, times.length);
  if (others.length >= tables || timeCount > timesInSpace) {
    throw new ApiError(
      'too_large',
      `There is room for ${tables} tables of your own cuts, with ${timesInSpace} times in all. Delete one first.`,
    );
  }
}

/** Takes the star off those of a table's sets that are not in `kept`. */
async function dropStars({ db, engine, space }: SpaceRequest, id: string, kept: string[]) {
  await db
    .deleteFrom('savedStandards')
    .where('userId', '=', space.id)
    .where('setId', 'like', `${id}-%`)
    .where(({ not }) => not(engine.isIn('setId', kept)))
    .execute();
}

/**
 * A goal knows its cut by the time, so it has to follow a time that is mended. A goal whose cut is taken out is left
 * as a plain time, and loses the cut's name.
 */
async function moveGoals({ db, space, now }: SpaceRequest, id: string, times: OwnCuts['times']) {
  const goals = await db
    .selectFrom('timeGoals')
    .selectAll()
    .where('userId', '=', space.id)
    .where('standardRef', 'like', `${id}-%`)
    .execute();
  if (goals.length === 0) return;
  const [stored] = await readOwnCuts(db, space.id, id);
  const keys = new Map(
    stored?.times.map((cut) => [
      [setIdOf({ ...cut, publicationId: id }), cut.event, cut.timeCs].join(),
      cutKeyOf(cut),
    ]),
  );
  const mended = new Map(times.map((cut) => [cutKeyOf(cut), cut.timeCs]));
  for (const goal of goals) {
    const key = keys.get([goal.standardRef, goal.event, goal.targetCs].join());
    const targetCs = mended.get(key ?? '');
    if (!key || targetCs === goal.targetCs) continue;
    await db
      .updateTable('timeGoals')
      .set({ ...(targetCs ? { targetCs } : PLAIN_TIME), updatedAt: now().toISOString() })
      .where(({ and }) => and({ userId: space.id, id: goal.id }))
      .execute();
  }
}

export async function storeOwnCuts(request: SpaceRequest, given: OwnCuts) {
  const { db, space } = request;
  const cuts = { ...given, times: tidyCuts(given.times) };
  await requireRoom(request, cuts);
  await moveGoals(request, cuts.id, cuts.times);
  const row = {
    ...cuts,
    userId: space.id,
    confirmed: Number(cuts.confirmed),
    timeCount: cuts.times.length,
    times: JSON.stringify({ version: JSON_VERSION, value: cuts.times }),
  };
  await upsertRows(request, 'ownStandards', ['userId', 'id'], [row]);

  const publication = asPublication(cuts);
  await dropStars(
    request,
    cuts.id,
    publication.sets.map(({ id }) => id),
  );
  // A meet that names a level or course which has gone could not be edited again.
  if (cuts.times.length === 0) return publication;
  const levels = levelsOf(cuts.times);
  for (const plan of await readMeetPlans(db, space.id)) {
    if (plan.publicationId !== cuts.id || (!plan.level && !plan.courses)) continue;
    const courses = plan.courses?.filter((course) => publication.courses.includes(course));
    const level = levels.find((each) => each === plan.level) ?? null;
    await storeMeetPlan(db, space.id, { ...plan, level, courses: courses?.length ? courses : null });
  }
  return publication;
}

/** Its meets go too, and their entries with them. */
export async function deleteOwnCuts(request: SpaceRequest, id: string): Promise<void> {
  const { db, space } = request;
  await moveGoals(request, id, []);
  const { numDeletedRows } = await db
    .deleteFrom('ownStandards')
    .where(({ and }) => and({ userId: space.id, id }))
    .executeTakeFirstOrThrow();
  if (!numDeletedRows) return;
  await dropStars(request, id, []);
  await db
    .deleteFrom('meetPlans')
    .where(({ and }) => and({ userId: space.id, publicationId: id }))
    .execute();
}
