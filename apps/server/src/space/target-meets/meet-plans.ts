import { ApiError } from '@swimtrack/api/errors';
import { MAX_MEET_PLANS, type MeetPlan } from '@swimtrack/api/season';
import type { Course } from '@swimtrack/core/event';
import { levelsOf } from '@swimtrack/core/standards/levels';
import type { Db } from '../../db/tables.ts';
import { readPublication } from '../../reference/standards/queries.ts';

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

async function requireInPublication(db: Db, { publicationId, level, courses }: MeetPlan) {
  const publication = await readPublication(db, publicationId);
  if (level !== null && !levelsOf(publication.sets.flatMap((set) => set.times)).includes(level)) {
    throw new ApiError('invalid', `${publication.name} has no level called ${level}`);
  }
  const missing = courses?.find((course) => !publication.courses.includes(course));
  if (missing) throw new ApiError('invalid', `${publication.name} has no ${missing} times`);
}

/** Adds a meet, or replaces its details. */
export async function storeMeetPlan(db: Db, userId: string, plan: MeetPlan): Promise<void> {
  await requireInPublication(db, plan);
  const others = (await readMeetPlans(db, userId)).filter(({ id }) => id !== plan.id);
  if (others.length >= MAX_MEET_PLANS) {
    throw new ApiError('too_large', `An account can aim for ${MAX_MEET_PLANS} meets. Remove one first`);
  }
  const row = {
    ...plan,
    userId,
    courses: plan.courses?.join() ?? null,
    ignoresAltitude: plan.ignoresAltitude ? 1 : 0,
  } as const;
  await db
    .insertInto('meetPlans')
    .values(row)
    .onConflict((conflict) => conflict.columns(['userId', 'id']).doUpdateSet(row))
    .execute();
}
