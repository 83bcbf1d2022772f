import { nameWords } from '@swimtrack/core/names';
import { entrantOfFeed } from '../../identity/entrant.ts';
import { differs } from '../writer.ts';
import type { FeedStore } from './stores.ts';

const STATED = ['name', 'sex', 'birthDate', 'birthYear', 'memberId', 'ageGroup', 'teamId', 'lsc', 'zone'];

export const storeTeams: FeedStore = (writer, { teams = [] }) =>
  writer.put(
    'teams',
    ['id'],
    teams.map(({ id, name, code = null, lsc = null }) => ({ id, name, nameKey: nameWords(name).join(' '), code, lsc })),
  );

export const storeMeets: FeedStore = (writer, { meets = [] }) => writer.put('meets', ['id'], meets);

/** The feed's word on a swimmer is one more entrant, from which the swimmer's row is then derived. */
export const storeSwimmers: FeedStore = async (writer, { swimmers = [] }) => {
  if (swimmers.length === 0) return;
  const ids = swimmers.map(({ id }) => id);
  const rows = await writer.db.selectFrom('swimmers').selectAll().where(writer.engine.isIn('id', ids)).execute();
  const stored = new Map(rows.map((row) => [row.id, row]));
  const entrants = [...new Map(swimmers.map((swimmer) => [swimmer.id, swimmer])).values()].flatMap((swimmer) => {
    const row = stored.get(swimmer.id);
    const entrant = entrantOfFeed(swimmer, row?.mergedInto ?? swimmer.id);
    const isPending = writer.touched.swimmers.has(swimmer.id);
    return row && !isPending && !differs(row, entrant, STATED) ? [] : entrant;
  });
  await writer.put('entrants', ['id'], entrants);
};
