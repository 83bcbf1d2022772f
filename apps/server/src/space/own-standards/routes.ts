import { ApiError } from '@swimtrack/api/errors';
import {
  deleteOwnStandards,
  editOwnStandards,
  getOwnStandards,
  listOwnStandards,
  ownCutsInput,
  saveOwnStandards,
} from '@swimtrack/api/own-standards';
import { deleteSavedStandard, listSavedStandards, saveStandard } from '@swimtrack/api/standards';
import { withChanges } from '@swimtrack/core/own-cuts/rows';
import { withinLimit } from '../../http/list-limits.ts';
import { DONE, onlyPage, route, type SpaceRequest } from '../../http/route.ts';
import { asPublication, readOwnCuts } from './lookups.ts';
import { readSavedSets } from './saved-sets.ts';
import { deleteOwnCuts, storeOwnCuts } from './store.ts';

async function requireOwnCuts({ db, space, params }: SpaceRequest & { params: { id: string } }) {
  const [cuts] = await readOwnCuts(db, space.id, params.id);
  if (!cuts) throw new ApiError('not_found', 'Those cuts have been deleted');
  return cuts;
}

export const ownStandardRoutes = [
  route(listOwnStandards, async ({ db, space }) => onlyPage(await readOwnCuts(db, space.id))),

  route(getOwnStandards, async (request) => asPublication(await requireOwnCuts(request))),

  route(saveOwnStandards, (request) => storeOwnCuts(request, { ...request.body, id: request.params.id })),

  route(editOwnStandards, async (request) => {
    const { put = [], remove = [], ...facts } = request.body;
    const stored = await requireOwnCuts(request);
    const times = withChanges(stored.times, { put, remove });
    const { data, error } = ownCutsInput.safeParse({ ...stored, ...facts, times });
    if (error) throw new ApiError('invalid', error.issues.map(({ message }) => message).join('. '));
    return storeOwnCuts(request, { ...data, id: stored.id });
  }),

  route(deleteOwnStandards, async (request) => {
    await deleteOwnCuts(request, request.params.id);
    return DONE;
  }),

  route(listSavedStandards, async ({ db, space }) => onlyPage(await readSavedSets(db, space.id))),

  route(saveStandard, async (request) => {
    const { db, space, params, now } = request;
    await withinLimit(request, 'savedStandards', () =>
      db
        .insertInto('savedStandards')
        .values({ userId: space.id, setId: params.setId, addedAt: now().toISOString() })
        .onConflict((conflict) => conflict.doNothing())
        .execute(),
    );
    const saved = (await readSavedSets(db, space.id)).find(({ setId }) => setId === params.setId);
    if (!saved) throw new ApiError('not_found', 'This standard is not on this server');
    return saved;
  }),

  route(deleteSavedStandard, async ({ db, space, params: { setId } }) => {
    await db.deleteFrom('savedStandards').where('userId', '=', space.id).where('setId', '=', setId).execute();
    return DONE;
  }),
];
