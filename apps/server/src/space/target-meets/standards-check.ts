import { ApiError } from '@swimtrack/api/errors';
import { windowOf } from '@swimtrack/core/season-planning/meet';
import { checkSets } from '@swimtrack/core/standards/set-check';
import type { Db } from '../../db/tables.ts';
import type { Space } from '../../http/space.ts';
import { readAccountSwims } from '../own-times/account-swims.ts';
import { requireSavedSwimmer } from '../saved-swimmers/saved-swimmers.ts';
import { readSet } from '../../reference/standards/queries.ts';
import { readMeetPlans } from './meet-plans.ts';

export async function checkSwimmer(
  db: Db,
  space: Space,
  { swimmerId, setIds }: { swimmerId: string; setIds: string[] },
) {
  const swimmer = await requireSavedSwimmer(db, space, swimmerId);
  const sets = await Promise.all(setIds.map((setId) => readSet(db, setId)));
  const other = sets.find((set) => set.sex !== swimmer.sex);
  if (other) throw new ApiError('invalid', `That table of ${other.name} is not for ${swimmer.name}'s sex`);
  const plans = await readMeetPlans(db, space.id);
  const { swims } = await readAccountSwims(db, space, swimmer);
  return {
    rows: checkSets(
      swims,
      sets.map((set) => ({ set, window: windowOf({ ...set, id: set.publicationId }, plans) })),
    ),
  };
}
