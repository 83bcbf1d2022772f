import { ApiError } from '@swimtrack/api/errors';
import { LIST_LIMITS } from '@swimtrack/api/spaces';
import type { SpaceRequest } from './route.ts';

type List = keyof typeof LIST_LIMITS;

async function countRows({ db, space }: SpaceRequest, table: List): Promise<number> {
  const { held } = await db
    .selectFrom(table)
    .select(({ fn }) => fn.countAll<number>().as('held'))
    .where('userId', '=', space.id)
    .executeTakeFirstOrThrow();
  return held;
}

/** Refuses a write that makes a list grow past its limit. One that is already longer can still be edited. */
export async function withinLimit<Result>(
  request: SpaceRequest,
  table: List,
  write: () => Promise<Result>,
): Promise<Result> {
  const { most, noun } = LIST_LIMITS[table];
  const before = await countRows(request, table);
  const result = await write();
  if ((await countRows(request, table)) > Math.max(most, before)) {
    throw new ApiError('too_large', `There is room for ${most} ${noun}. Remove some first.`);
  }
  return result;
}
