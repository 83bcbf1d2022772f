import { ApiError } from '@swimtrack/api/errors';
import * as api from '@swimtrack/api/kept-swims';
import { latestToday } from '@swimtrack/core/calendar';
import { keptSwimProblem } from '@swimtrack/core/own-times/checks';
import { insertRows } from '../../db/bulk.ts';
import type { SpaceRequest } from '../../http/route.ts';
import { readRevision } from '../../http/space.ts';
import { storeSplits } from '../own-times/stored-splits.ts';
import { addPrivateSwimmers } from '../saved-swimmers/private-swimmers.ts';
import { readSavedSwimmers, requireSavedSwimmer } from '../saved-swimmers/saved-swimmers.ts';
import { markKeptSwimsChanged } from './kept-swims.ts';

interface Keeping {
  name: string;
  newSwimmers: api.SwimmerToAdd[];
  swims: api.SwimToKeep[];
}

const noRoom = (limit: string) =>
  new ApiError('too_large', `There is room for ${limit}. Undo an older file first.`);

async function requireRoom({ db, space }: SpaceRequest, swimmerIds: string[]): Promise<void> {
  const counted = (table: 'keptSwims' | 'keptFiles') =>
    db
      .selectFrom(table)
      .select(({ fn }) => fn.countAll<number>().as('held'))
      .where('userId', '=', space.id);
  if ((await counted('keptFiles').executeTakeFirstOrThrow()).held > api.MAX_KEPT_FILES)
    throw noRoom(`${api.MAX_KEPT_FILES} files`);
  if ((await counted('keptSwims').executeTakeFirstOrThrow()).held > api.MAX_KEPT_SWIMS)
    throw noRoom(`${api.MAX_KEPT_SWIMS} swims from files`);
  if (swimmerIds.length === 0) return;
  const each = await counted('keptSwims').where('swimmerId', 'in', swimmerIds).groupBy('swimmerId').execute();
  if (each.some(({ held }) => held > api.MAX_KEPT_SWIMS_PER_SWIMMER))
    throw noRoom(`${api.MAX_KEPT_SWIMS_PER_SWIMMER} swims from files for each swimmer`);
}

/** Safe to repeat: a file, swimmer or swim whose id is known stays as it is. */
export async function keep(request: SpaceRequest, fileId: string, { name, newSwimmers, swims }: Keeping) {
  const { db, space, now } = request;
  const file = {
    userId: space.id,
    id: fileId,
    name,
    keptAt: now().toISOString(),
    position: await readRevision(db, space.id),
  };
  await insertRows(request, 'keptFiles', [file], 'on conflict do nothing');
  await addPrivateSwimmers(request, newSwimmers, fileId);

  const saved = new Map((await readSavedSwimmers(db, space)).map((swimmer) => [swimmer.id, swimmer]));
  const today = latestToday(now());
  const rows = [];
  for (const swim of swims) {
    const swimmer = saved.get(swim.swimmerId) ?? (await requireSavedSwimmer(db, space, swim.swimmerId));
    saved.set(swim.swimmerId, swimmer);
    const problem = keptSwimProblem(swim, today, swimmer.enteredBirthday);
    if (problem) throw new ApiError('invalid', `${swimmer.name}: ${problem}`);
    rows.push({
      ...swim,
      userId: space.id,
      fileId,
      swimmerId: swimmer.id,
      dq: Number(swim.dq),
      leadOff: Number(swim.leadOff),
      splits: storeSplits(swim.splits),
    });
  }
  await insertRows(request, 'keptSwims', rows, 'on conflict do nothing');
  const swimmerIds = [...new Set(rows.map(({ swimmerId }) => swimmerId))];
  await requireRoom(request, swimmerIds);
  await markKeptSwimsChanged(db, space, swimmerIds);
}
