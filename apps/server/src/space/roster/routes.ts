import { ApiError } from '@swimtrack/api/errors';
import { changeRoster, type RosterChange } from '@swimtrack/api/roster';
import { latestToday } from '@swimtrack/core/calendar';
import { birthdayProblem } from '@swimtrack/core/own-times/checks';
import { mapInTurns } from '../../http/in-turns.ts';
import { DONE, route, type SpaceRequest } from '../../http/route.ts';
import { readAccountSwims } from '../own-times/account-swims.ts';
import { addPrivateSwimmers } from '../saved-swimmers/private-swimmers.ts';
import { findSavedSwimmer } from '../saved-swimmers/saved-swimmers.ts';

async function applyChange({ db, space, now }: SpaceRequest, change: RosterChange) {
  const { swimmerId, birthday, ...details } = change;
  const saved = await findSavedSwimmer(db, space, swimmerId);
  if (!saved) return;
  if (birthday && birthday !== saved.enteredBirthday) {
    const { swims } = await readAccountSwims(db, space, saved);
    const problem = birthdayProblem(birthday, latestToday(now()), swims);
    if (problem) throw new ApiError('invalid', `${saved.name}: ${problem}`);
  }
  await db
    .updateTable('savedSwimmers')
    .set({ ...details, enteredBirthday: birthday, addedByFile: null })
    .where(({ and }) => and({ userId: space.id, swimmerId: saved.id }))
    .execute();
}

export const rosterRoutes = [
  route(changeRoster, async (request) => {
    await addPrivateSwimmers(request, request.body.newSwimmers);
    await mapInTurns(request.body.changes, (change) => applyChange(request, change));
    return DONE;
  }),
];
