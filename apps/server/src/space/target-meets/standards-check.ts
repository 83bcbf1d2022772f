import { ApiError } from '@swimtrack/api/errors';
import type { CutState } from '@swimtrack/api/season';
import { meetOfTable } from '@swimtrack/core/season-planning/meet';
import { checkTables, isTimeMet, type Table } from '@swimtrack/core/season-planning/table-verdicts';
import type { Verdict } from '@swimtrack/core/season-planning/verdict';
import type { Db } from '../../db/tables.ts';
import type { Space } from '../../http/space.ts';
import { readAccountSwims } from '../own-times/account-swims.ts';
import { requireSavedSwimmer } from '../saved-swimmers/saved-swimmers.ts';
import { publicationsOfSets } from '../own-standards/lookups.ts';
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
  const publications = await publicationsOfSets(db, space.id, setIds);
  const meetPlans = await readMeetPlans(db, space.id);
  const tables = setIds.map((setId): Table => {
    const publication = publications.get(setId);
    const set = publication?.sets.find(({ id }) => id === setId);
    if (!publication || !set) throw new ApiError('not_found', 'This standard is not on this server');
    if (set.sex !== swimmer.sex)
      throw new ApiError('invalid', `That table of ${publication.name} is not for ${swimmer.name}'s sex`);
    return { set, meet: meetOfTable(publication, meetPlans, today) };
  });
  const { swims, birthWindow: birth } = await readAccountSwims(db, space, swimmer);
  return {
    rows: checkTables({ sex: swimmer.sex, birth, swims }, tables).map(({ event, cells }) => ({
      event,
      cells: cells.map(({ reached, next }) => ({ reached: describe(reached), next: describe(next) })),
    })),
  };
}
