import { ApiError } from '@swimtrack/api/errors';
import type { PrivateSwimmer } from '@swimtrack/api/saved-swimmers';
import { latestToday } from '@swimtrack/core/calendar';
import { birthdayProblem } from '@swimtrack/core/own-times/checks';
import { requireRoom } from '../../account/subscription/plan.ts';
import { findRows, insertRows } from '../../db/bulk.ts';
import { withinLimit } from '../../http/list-limits.ts';
import type { SpaceRequest } from '../../http/route.ts';
import { readSavedSwimmers } from './saved-swimmers.ts';

export function checkBirthday(birthday: string, now: Date, swims: { date: string }[] = []) {
  const problem = birthdayProblem(birthday, latestToday(now), swims);
  if (problem) throw new ApiError('invalid', problem);
}

/** Adds those who are not there yet, within the plan's limit. */
export async function addPrivateSwimmers(
  request: SpaceRequest,
  swimmers: (PrivateSwimmer & { id: string })[],
  addedByFile: string | null = null,
): Promise<void> {
  const { db, space, now } = request;
  if (swimmers.length === 0) return;
  const byId = new Map(swimmers.map((swimmer) => [swimmer.id, swimmer]));
  if (
    (
      await findRows(
        request,
        'swimmers',
        ['id'],
        swimmers.map(({ id }) => ({ id })),
      )
    ).length > 0
  )
    throw new ApiError('conflict', 'That id belongs to an imported swimmer');
  const saved = await readSavedSwimmers(db, space);
  const linked = await db
    .selectFrom('linkedSwimmers')
    .select('privateId as id')
    .where('userId', '=', space.id)
    .execute();
  for (const { id } of [...saved, ...linked]) byId.delete(id);
  if (byId.size === 0) return;

  await requireRoom(request, 'savedSwimmers', saved.length + byId.size - 1);
  const rows = [...byId.values()].map((swimmer, order) => {
    if (swimmer.birthday) checkBirthday(swimmer.birthday, now());
    return {
      userId: space.id,
      swimmerId: swimmer.id,
      // The list is in the order added.
      addedAt: new Date(now().getTime() + order).toISOString(),
      privateName: swimmer.name,
      privateSex: swimmer.sex,
      enteredBirthday: swimmer.birthday,
      teamName: swimmer.teamName ?? null,
      teamCode: swimmer.teamCode ?? null,
      lsc: swimmer.lsc ?? null,
      memberId: swimmer.memberId ?? null,
      birthYear: swimmer.birthYear ?? null,
      seenOn: swimmer.seenAge?.date ?? null,
      seenAge: swimmer.seenAge?.age ?? null,
      addedByFile,
    };
  });
  await withinLimit(request, 'savedSwimmers', () => insertRows(request, 'savedSwimmers', rows));
}
