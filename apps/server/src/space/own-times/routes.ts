import { ApiError } from '@swimtrack/api/errors';
import { deleteOwnTime, listOwnTimes, MAX_OWN_TIMES, putOwnTimes } from '@swimtrack/api/own-times';
import { latestToday } from '@swimtrack/core/calendar';
import { eventProblem, swimDateProblem } from '@swimtrack/core/own-times/checks';
import { timeProblem } from '@swimtrack/core/plausible-time';
import { DONE, route } from '../../http/route.ts';
import { readPage } from '../../http/paging.ts';
import { ensureSaved } from '../saved-swimmers/saved-swimmers.ts';
import { selectOwnTimes } from './account-swims.ts';

const PAGE_SIZE = 2000;

export const ownTimeRoutes = [
  route(listOwnTimes, ({ db, space, query }) =>
    readPage(query.cursor, PAGE_SIZE, ({ offset, limit }) =>
      selectOwnTimes(db, space).limit(limit).offset(offset).execute(),
    ),
  ),

  route(putOwnTimes, async (request) => {
    const {
      db,
      space,
      params,
      body: { times },
    } = request;
    const swimmer = await ensureSaved(request, params.swimmerId);
    const today = latestToday(request.now());
    for (const { event, course, timeCs, date } of times) {
      const problem =
        eventProblem(event, course) ??
        timeProblem(event, course, timeCs) ??
        swimDateProblem(date, today, swimmer.enteredBirthday);
      if (problem) throw new ApiError('invalid', problem);
    }

    const ids = times.map(({ id }) => id);
    await db.deleteFrom('ownTimes').where('userId', '=', space.id).where('id', 'in', ids).execute();
    const { held } = await db
      .selectFrom('ownTimes')
      .select(({ fn }) => fn.countAll<number>().as('held'))
      .where('userId', '=', space.id)
      .executeTakeFirstOrThrow();
    if (held + times.length > MAX_OWN_TIMES) {
      throw new ApiError('too_large', `There is room for ${MAX_OWN_TIMES} typed times. Remove some first.`);
    }
    await db
      .insertInto('ownTimes')
      .values(times.map((time) => ({ ...time, userId: space.id, swimmerId: swimmer.id })))
      .execute();
    return DONE;
  }),

  route(deleteOwnTime, async ({ db, space, params }) => {
    await db.deleteFrom('ownTimes').where('userId', '=', space.id).where('id', '=', params.timeId).execute();
    return DONE;
  }),
];
