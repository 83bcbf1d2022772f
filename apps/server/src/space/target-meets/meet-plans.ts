import { ApiError } from '@swimtrack/api/errors';
import { MAX_MEET_PLANS, meetPlanInput, type MeetPlan } from '@swimtrack/api/season';
import type { Course } from '@swimtrack/core/event';
import { levelsOf } from '@swimtrack/core/standards/levels';
import type { Db } from '../../db/tables.ts';
import { readSpacePublication } from '../own-standards/lookups.ts';

export async function readMeetPlans(db: Db, userId: string): Promise<MeetPlan[]> {
  const rows = await db
    .selectFrom('meetPlans')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('id')
    .execute();
  return rows.map((row) => ({
    ...row,
    courses: (row.courses?.split(',') as Course[] | undefined) ?? null,
    ignoresAltitude: row.ignoresAltitude === 1,
  }));
}

async function requireInPublication(db: Db, userId: string, { publicationId, level, courses }: MeetPlan) {
  const publication = await readSpacePublication(db, userId, publicationId);
  if (level !== null && !levelsOf(publication.sets.flatMap((set) => set.times)).includes(level)) {
    throw new ApiError('invalid', `${publication.name} has no level called ${level}`);
  }
  const missing = courses?.find((course) => !publication.courses.includes(course));
  // A meet from an event file may take times from a course in which it has no cut.
  if (missing && !publication.isOwn)
    throw new ApiError('invalid', `${publication.name} has no ${missing} times`);
}

/** Adds a meet, or replaces its details. */
export async function storeMeetPlan(db: Db, userId: string, meetPlan: MeetPlan): Promise<void> {
  await requireInPublication(db, userId, meetPlan);
  const others = (await readMeetPlans(db, userId)).filter(({ id }) => id !== meetPlan.id);
  if (others.length >= MAX_MEET_PLANS) {
    throw new ApiError('too_large', `There is room for ${MAX_MEET_PLANS} meets. Remove one first`);
  }
  const row = {
    ...meetPlan,
    userId,
    courses: meetPlan.courses?.join() ?? null,
    ignoresAltitude: meetPlan.ignoresAltitude ? 1 : 0,
  } as const;
  await db
    .insertInto('meetPlans')
    .values(row)
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet(row))
    .execute();
}

export const findMeetPlan = async (db: Db, userId: string, planId: string): Promise<MeetPlan | undefined> =>
  (await readMeetPlans(db, userId)).find(({ id }) => id === planId);

export const meetRemoved = () => new ApiError('not_found', 'That meet has been removed');

/** Checks the details as a whole, since they may be a stored meet's with a change laid over them. */
export async function storeDetails(
  db: Db,
  userId: string,
  id: string,
  details: Partial<MeetPlan>,
): Promise<MeetPlan> {
  const { data, error } = meetPlanInput.safeParse(details);
  if (error) throw new ApiError('invalid', error.issues.map(({ message }) => message).join('. '));
  const meetPlan = { ...data, id };
  await storeMeetPlan(db, userId, meetPlan);
  return meetPlan;
}
