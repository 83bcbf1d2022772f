import { ApiError } from '@swimtrack/api/errors';
import {
  deleteSavedSwimmer,
  editPrivateSwimmer,
  linkPrivateSwimmer,
  listSavedSwimmers,
  putPrivateSwimmer,
  saveSwimmer,
  setBirthday,
  type PrivateSwimmer,
  type SavedSwimmer,
} from '@swimtrack/api/saved-swimmers';
import { latestToday } from '@swimtrack/core/calendar';
import { birthdayProblem } from '@swimtrack/core/own-times/checks';
import { DONE, onlyPage, route, type SpaceRequest } from '../../http/route.ts';
import { requireSwimmer } from '../../browse/swimmers/swimmers.ts';
import { readAccountSwims } from '../own-times/account-swims.ts';
import { moveSavedSwimmer } from './move-swimmer.ts';
import {
  addSavedSwimmer,
  ensureSaved,
  findSavedSwimmer,
  presentId,
  readSavedSwimmers,
  requireSavedSwimmer,
} from './saved-swimmers.ts';

function checkBirthday(birthday: string, now: Date, swims: { date: string }[] = []) {
  const problem = birthdayProblem(birthday, latestToday(now), swims);
  if (problem) throw new ApiError('invalid', problem);
}

/** A swimmer who has since been linked keeps the name and sex of their results, and takes only the birthday. */
async function editDetails(
  { db, space, now }: SpaceRequest,
  saved: SavedSwimmer,
  { name, sex, birthday }: Partial<PrivateSwimmer>,
) {
  if (birthday && birthday !== saved.enteredBirthday)
    checkBirthday(birthday, now(), (await readAccountSwims(db, space, saved)).swims);
  await db
    .updateTable('savedSwimmers')
    .set({
      enteredBirthday: birthday ?? saved.enteredBirthday,
      ...(saved.isPrivate && { privateName: name, privateSex: sex }),
    })
    .where(({ and }) => and({ userId: space.id, swimmerId: saved.id }))
    .execute();
  return requireSavedSwimmer(db, space, saved.id);
}

export const savedSwimmerRoutes = [
  route(listSavedSwimmers, async ({ db, space }) => onlyPage(await readSavedSwimmers(db, space))),

  route(saveSwimmer, (request) => ensureSaved(request, request.params.swimmerId)),

  route(deleteSavedSwimmer, async ({ db, space, params }) => {
    await db
      .deleteFrom('savedSwimmers')
      .where('userId', '=', space.id)
      .where('swimmerId', '=', await presentId(db, space, params.swimmerId))
      .execute();
    return DONE;
  }),

  route(setBirthday, async ({ db, space, now, params, body: { birthday } }) => {
    const saved = await requireSavedSwimmer(db, space, params.swimmerId);
    const { id, isPrivate } = saved;
    if (birthday) checkBirthday(birthday, now(), (await readAccountSwims(db, space, saved)).swims);
    else if (isPrivate) throw new ApiError('invalid', 'A private swimmer needs a birthday');
    await db
      .updateTable('savedSwimmers')
      .set({ enteredBirthday: birthday })
      .where('userId', '=', space.id)
      .where('swimmerId', '=', id)
      .execute();
    return requireSavedSwimmer(db, space, id);
  }),

  route(putPrivateSwimmer, async (request) => {
    const {
      db,
      space,
      now,
      params: { swimmerId },
      body,
    } = request;
    if (await db.selectFrom('swimmers').select('id').where('id', '=', swimmerId).executeTakeFirst()) {
      throw new ApiError('conflict', 'That id belongs to an imported swimmer');
    }
    const saved = await findSavedSwimmer(db, space, swimmerId);
    if (saved) return editDetails(request, saved, body);
    checkBirthday(body.birthday, now());
    const details = { privateName: body.name, privateSex: body.sex, enteredBirthday: body.birthday };
    await addSavedSwimmer(request, swimmerId, details);
    return requireSavedSwimmer(db, space, swimmerId);
  }),

  route(editPrivateSwimmer, async (request) => {
    const { db, space, params, body } = request;
    return editDetails(request, await requireSavedSwimmer(db, space, params.swimmerId), body);
  }),

  route(linkPrivateSwimmer, async ({ db, space, params, body }) => {
    const imported = await requireSwimmer(db, body.toSwimmerId);
    const saved = await requireSavedSwimmer(db, space, params.swimmerId);
    if (saved.isPrivate) {
      await moveSavedSwimmer(db, saved.id, imported.id, space.id);
      await db
        .insertInto('linkedSwimmers')
        .values({ userId: space.id, privateId: saved.id, swimmerId: imported.id })
        .execute();
    } else if (saved.id === params.swimmerId) {
      throw new ApiError('invalid', 'Only a private swimmer can be linked');
    } else if (saved.id !== imported.id) {
      throw new ApiError('conflict', `That swimmer is already linked to ${saved.name}`);
    }
    return requireSavedSwimmer(db, space, imported.id);
  }),
];
