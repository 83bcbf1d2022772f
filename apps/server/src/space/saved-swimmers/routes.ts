import { ApiError } from '@swimtrack/api/errors';
import {
  deleteSavedSwimmer,
  linkPrivateSwimmer,
  listSavedSwimmers,
  putPrivateSwimmer,
  saveSwimmer,
  setBirthday,
} from '@swimtrack/api/saved-swimmers';
import { latestToday } from '@swimtrack/core/calendar';
import { birthdayProblem } from '@swimtrack/core/own-times/checks';
import { DONE, onlyPage, route } from '../../http/route.ts';
import { changeAccount } from '../../account/subscription/plan.ts';
import { remainingId, requireSwimmer } from '../../browse/swimmers/swimmers.ts';
import { moveSavedSwimmer } from './move-swimmer.ts';
import {
  ensureSaved,
  findSavedSwimmer,
  readSavedSwimmers,
  requireRoomForSwimmer,
  requireSavedSwimmer,
} from './saved-swimmers.ts';

function checkBirthday(birthday: string, now: Date) {
  const problem = birthdayProblem(birthday, latestToday(now));
  if (problem) throw new ApiError('invalid', problem);
}

export const savedSwimmerRoutes = [
  route(listSavedSwimmers, async ({ db, user }) => onlyPage(await readSavedSwimmers(db, user.id))),

  route(saveSwimmer, ({ user, params, ...context }) =>
    changeAccount(context, user.id, (account) =>
      ensureSaved(account, user.id, params.swimmerId, context.now()),
    ),
  ),

  route(deleteSavedSwimmer, ({ user, params, ...context }) =>
    changeAccount(context, user.id, async ({ db }) => {
      await db
        .deleteFrom('savedSwimmers')
        .where('userId', '=', user.id)
        .where('swimmerId', '=', await remainingId(db, params.swimmerId))
        .execute();
      return DONE;
    }),
  ),

  route(setBirthday, ({ user, params, body: { birthday }, ...context }) =>
    changeAccount(context, user.id, async ({ db }) => {
      const { id, isPrivate } = await requireSavedSwimmer(db, user.id, params.swimmerId);
      if (birthday) checkBirthday(birthday, context.now());
      else if (isPrivate) throw new ApiError('invalid', 'A private swimmer needs a birthday');
      await db
        .updateTable('savedSwimmers')
        .set({ enteredBirthday: birthday })
        .where('userId', '=', user.id)
        .where('swimmerId', '=', id)
        .execute();
      return requireSavedSwimmer(db, user.id, id);
    }),
  ),

  route(putPrivateSwimmer, ({ user, params: { swimmerId }, body, ...context }) =>
    changeAccount(context, user.id, async (account) => {
      const { db } = account;
      checkBirthday(body.birthday, context.now());
      if (await db.selectFrom('swimmers').select('id').where('id', '=', swimmerId).executeTakeFirst()) {
        throw new ApiError('conflict', 'That id belongs to an imported swimmer');
      }
      if (!(await findSavedSwimmer(db, user.id, swimmerId))) await requireRoomForSwimmer(account, user.id);
      const details = { privateName: body.name, privateSex: body.sex, enteredBirthday: body.birthday };
      await db
        .insertInto('savedSwimmers')
        .values({ userId: user.id, swimmerId, addedAt: context.now().toISOString(), ...details })
        .onConflict((conflict) => conflict.columns(['userId', 'swimmerId']).doUpdateSet(details))
        .execute();
      return requireSavedSwimmer(db, user.id, swimmerId);
    }),
  ),

  route(linkPrivateSwimmer, ({ user, params, body, ...context }) =>
    changeAccount(context, user.id, async ({ db }) => {
      const imported = await requireSwimmer(db, body.toSwimmerId);
      // On a retry the private swimmer is gone and the imported one is saved.
      const saved = await findSavedSwimmer(db, user.id, params.swimmerId);
      if (saved && !saved.isPrivate) throw new ApiError('invalid', 'Only a private swimmer can be linked');
      if (saved) await moveSavedSwimmer(db, saved.id, imported.id, user.id);
      return requireSavedSwimmer(db, user.id, imported.id);
    }),
  ),
];
