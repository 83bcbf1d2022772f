import { ApiError } from '@swimtrack/api/errors';
import { deleteOwnTime, listOwnTimes, MAX_OWN_TIMES, putOwnTimes } from '@swimtrack/api/own-times';
import { latestToday } from '@swimtrack/core/calendar';
import { eventProblem, swimDateProblem } from '@swimtrack/core/own-times/checks';
import { timeProblem } from '@swimtrack/core/plausible-time';
import { DONE, onlyPage, route } from '../../http/route.ts';
import { changeAccount } from '../../account/subscription/plan.ts';
import { ensureSaved } from '../saved-swimmers/saved-swimmers.ts';
import { selectOwnTimes } from './account-swims.ts';

export const ownTimeRoutes = [
  route(listOwnTimes, async ({ db, user }) => onlyPage(await selectOwnTimes(db, user.id).execute())),

  route(putOwnTimes, ({ user, params, body: { times }, ...context }) =>
    changeAccount(context, user.id, async (account) => {
      const { db } = account;
      const swimmer = await ensureSaved(account, user.id, params.swimmerId, context.now());
      const today = latestToday(context.now());
      for (const { event, course, timeCs, date } of times) {
        const problem =
          eventProblem(event, course) ??
          timeProblem(event, course, timeCs) ??
          swimDateProblem(date, today, swimmer.enteredBirthday);
        if (problem) throw new ApiError('invalid', problem);
      }

      const ids = times.map(({ id }) => id);
      await db.deleteFrom('ownTimes').where('userId', '=', user.id).where('id', 'in', ids).execute();
      const { held } = await db
        .selectFrom('ownTimes')
        .select(({ fn }) => fn.countAll<number>().as('held'))
        .where('userId', '=', user.id)
        .executeTakeFirstOrThrow();
      if (held + times.length > MAX_OWN_TIMES) {
        throw new ApiError(
          'too_large',
          `An account can keep ${MAX_OWN_TIMES} typed times. Remove some first.`,
        );
      }
      await db
        .insertInto('ownTimes')
        .values(times.map((time) => ({ ...time, userId: user.id, swimmerId: swimmer.id })))
        .execute();
      return DONE;
    }),
  ),

  route(deleteOwnTime, async ({ db, user, params }) => {
    await db.deleteFrom('ownTimes').where('userId', '=', user.id).where('id', '=', params.timeId).execute();
    return DONE;
  }),
];
