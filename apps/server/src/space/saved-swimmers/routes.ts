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
import { DONE, onlyPage, route, type SpaceRequest } from '../../http/route.ts';
import { requireSwimmer } from '../../browse/swimmers/swimmers.ts';
import { readAccountSwims } from '../own-times/account-swims.ts';
import { addPrivateSwimmers, checkBirthday } from './private-swimmers.ts';
import { moveSavedSwimmer } from './move-swimmer.ts';
import {
  ensureSaved,
  findSavedSwimmer,
  presentId,
  readSavedSwimmers,
  requireSavedSwimmer,
} from './saved-swimmers.ts';

/** A swimmer who has since been linked keeps the name and sex of their results, and takes only the birthday. */
async function editDetails(
  { db, space, now }: SpaceRequest,
  saved: SavedSwimmer,
  { name, sex, birthday, seenAge, ...details }: Partial<PrivateSwimmer>,
) {
  if (birthday && birthday !== saved.enteredBirthday)
    checkBirthday(birthday, now(), (await readAccountSwims(db, space, saved)).swims);
  await db
    .updateTable('savedSwimmers')
    .set({
      enteredBirthday: birthday ?? saved.enteredBirthday,
      addedByFile: null,
      ...(saved.isPrivate && { ...details, privateName: name, privateSex: sex }),
      ...(seenAge !== undefined && { seenOn: seenAge?.date ?? null, seenAge: seenAge?.age ?? null }),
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
    else if (isPrivate && !saved.seenAge)
      throw new ApiError('invalid', 'A swimmer who was added by hand needs a birthday');
    await db
      .updateTable('savedSwimmers')
      .set({ enteredBirthday: birthday, addedByFile: null })
      .where('userId', '=', space.id)
      .where('swimmerId', '=', id)
      .execute();
    return requireSavedSwimmer(db, space, id);
  }),

  route(putPrivateSwimmer, async (request) => {
    const { db, space, params, body } = request;
    const wasSaved = await findSavedSwimmer(db, space, params.swimmerId);
    await addPrivateSwimmers(request, [{ ...body, id: params.swimmerId }]);
    return wasSaved ? editDetails(request, wasSaved, body) : requireSavedSwimmer(db, space, params.swimmerId);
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
      throw new ApiError('invalid', 'Only a swimmer who was added by hand can be linked');
    } else if (saved.id !== imported.id) {
      throw new ApiError('conflict', `That swimmer is already linked to ${saved.name}`);
    }
    return requireSavedSwimmer(db, space, imported.id);
  }),
];
