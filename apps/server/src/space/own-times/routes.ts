import { ApiError } from '@swimtrack/api/errors';
import * as api from '@swimtrack/api/own-times';
import type { SavedSwimmer } from '@swimtrack/api/saved-swimmers';
import { latestToday } from '@swimtrack/core/calendar';
import { eventProblem, swimDateProblem } from '@swimtrack/core/own-times/checks';
import { timeProblem } from '@swimtrack/core/plausible-time';
import { readPage } from '../../http/paging.ts';
import { DONE, route, type SpaceRequest } from '../../http/route.ts';
import { ensureSaved, requireSavedSwimmer } from '../saved-swimmers/saved-swimmers.ts';
import { asOwnTime, selectOwnTimes } from './account-swims.ts';
import { storeSplits } from './stored-splits.ts';

const PAGE_SIZE = 2000;

function checkTime(
  { event, course, timeCs, date, dq }: api.TypedTime,
  swimmer: SavedSwimmer,
  now: Date,
): void {
  const problem =
    eventProblem(event, course) ??
    (timeCs === null ? (dq ? null : 'Only a DQ can have no time') : timeProblem(event, course, timeCs)) ??
    swimDateProblem(date, latestToday(now), swimmer.enteredBirthday);
  if (problem) throw new ApiError('invalid', problem);
}

async function countTimes({ db, space }: SpaceRequest, swimmerId?: string): Promise<number> {
  const { held } = await db
    .selectFrom('ownTimes')
    .select(({ fn }) => fn.countAll<number>().as('held'))
    .where(({ and }) => and({ userId: space.id, swimmerId }))
    .executeTakeFirstOrThrow();
  return held;
}

async function requireRoomForTimes(
  request: SpaceRequest,
  swimmer: SavedSwimmer,
  adding: number,
): Promise<void> {
  const noRoom = (limit: string) =>
    new ApiError('too_large', `There is room for ${limit}. Remove some first.`);
  if ((await countTimes(request)) + adding > api.MAX_OWN_TIMES)
    throw noRoom(`${api.MAX_OWN_TIMES} typed times`);
  if ((await countTimes(request, swimmer.id)) + adding > api.MAX_OWN_TIMES_PER_SWIMMER) {
    throw noRoom(`${api.MAX_OWN_TIMES_PER_SWIMMER} typed times for ${swimmer.name}`);
  }
}

const asStored = (time: api.TypedTime) => ({
  ...time,
  timeCs: time.timeCs ?? 0,
  dq: time.dq ? 1 : null,
  leadOff: time.leadOff ? 1 : null,
  splits: storeSplits(time.splits),
  separateFrom: time.separateFrom?.join(' ') || null,
});

export const ownTimeRoutes = [
  route(api.listOwnTimes, ({ db, space, query }) =>
    readPage(query.cursor, PAGE_SIZE, async ({ offset, limit }) =>
      (await selectOwnTimes(db, space).limit(limit).offset(offset).execute()).map(asOwnTime),
    ),
  ),

  route(api.putOwnTimes, async (request) => {
    const { db, space, params, body } = request;
    const swimmer = await ensureSaved(request, params.swimmerId, body.savedOnly);
    for (const time of body.times) checkTime(time, swimmer, request.now());
    const ids = body.times.map(({ id }) => id);
    const replaced = await db
      .deleteFrom('ownTimes')
      .where('userId', '=', space.id)
      .where('id', 'in', ids)
      .executeTakeFirstOrThrow();
    if (replaced.numDeletedRows < ids.length) await requireRoomForTimes(request, swimmer, ids.length);
    await db
      .insertInto('ownTimes')
      .values(body.times.map((time) => ({ ...asStored(time), userId: space.id, swimmerId: swimmer.id })))
      .execute();
    return DONE;
  }),

  route(api.editOwnTime, async ({ db, space, now, params, body }) => {
    const stored = await selectOwnTimes(db, space)
      .where('id', '=', params.timeId)
      .executeTakeFirstOrThrow(() => new ApiError('not_found', 'That time has been deleted'));
    const time = { ...asOwnTime(stored), ...body };
    checkTime(time, await requireSavedSwimmer(db, space, time.swimmerId), now());
    await db
      .updateTable('ownTimes')
      .set(asStored(time))
      .where('userId', '=', space.id)
      .where('id', '=', time.id)
      .execute();
    return time;
  }),

  route(api.deleteOwnTime, async ({ db, space, params }) => {
    await db.deleteFrom('ownTimes').where('userId', '=', space.id).where('id', '=', params.timeId).execute();
    return DONE;
  }),
];
