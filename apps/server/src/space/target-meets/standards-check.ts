import { ApiError } from '@swimtrack/api/errors';
import type { CutState } from '@swimtrack/api/season';
import { meetOfTable } from '@swimtrack/core/season-planning/meet';
import { checkTables, isTimeMet, type Table } from '@swimtrack/core/season-planning/table-verdicts';
import type { Verdict } from '@swimtrack/core/season-planning/verdict';
import type { Db } from '../../db/tables.ts';
import type { Space } from '../../http/space.ts';
import { readAccountSwims } from '../own-times/account-swims.ts';
import { requireSavedSwimmer } from '../saved-swimmers/saved-swimmers.ts';
import { readPublication, readSet } from '../../reference/standards/queries.ts';
import { readMeetPlans } from './meet-plans.ts';

function stateOf(verdict: Verdict): CutState {
  const { status, doubts } = verdict;
  if (isTimeMet(verdict)) return doubts.includes('window-unknown') ? 'window-unknown' : 'achieved';
  return status === 'too-fast' || status === 'too-old' || status === 'too-late' || status === 'no-time'
    ? status
    : 'short';
}

function describe(verdict: Verdict | null) {
  if (!verdict) return null;
  const { cut, status, doubts, swim, timeCs, gapCs } = verdict;
  const counting = swim && timeCs !== null ? { timeCs, date: swim.date } : null;
  return { cut, status, doubts, state: stateOf(verdict), counting, gapCs };
}

export async function checkSwimmer(
  db: Db,
  space: Space,
  { swimmerId, setIds }: { swimmerId: string; setIds: string[] },
  today: string,
) {
  const swimmer = await requireSavedSwimmer(db, space, swimmerId);
  const sets = await Promise.all(setIds.map((setId) => readSet(db, setId)));
  const other = sets.find((set) => set.sex !== swimmer.sex);
  if (other) throw new ApiError('invalid', `That table of ${other.name} is not for ${swimmer.name}'s sex`);
  const meetPlans = await readMeetPlans(db, space.id);
  const { swims, birthWindow: birth } = await readAccountSwims(db, space, swimmer);
  const tables: Table[] = [];
  for (const set of sets) {
    tables.push({ set, meet: meetOfTable(await readPublication(db, set.publicationId), meetPlans, today) });
  }
  return {
    rows: checkTables({ sex: swimmer.sex, birth, swims }, tables).map(({ event, cells }) => ({
      event,
      cells: cells.map(({ reached, next }) => ({ reached: describe(reached), next: describe(next) })),
    })),
  };
}
