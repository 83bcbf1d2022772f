import { findRows } from '../../../db/bulk.ts';
import { differs } from '../../../db/compare-rows.ts';
import type { FeedStore } from '../../../db/shared-data/feed-store.ts';
import { entrantOfFeed } from '../../identity/entrant.ts';
import { plainName } from '../../identity/keys.ts';

const STATED = ['name', 'sex', 'birthDate', 'birthYear', 'memberId', 'ageGroup', 'teamId', 'lsc', 'zone'];

const lastOfEach = <T extends { id: string }>(rows: T[]) => [
  ...new Map(rows.map((row) => [row.id, row])).values(),
];

export const storeTeams: FeedStore = (writer, { teams = [] }) =>
  writer.put(
    'teams',
    ['id'],
    teams.map(({ id, name, code = null, lsc = null }) => ({ id, name, nameKey: plainName(name), code, lsc })),
  );

/** A meet that the feed merely repeats, as an export does, goes on following its files. */
export const storeMeets: FeedStore = async (writer, { meets = [] }) => {
  const stored = new Map((await findRows(writer, 'meets', ['id'], meets)).map((row) => [row.id, row]));
  const news = lastOfEach(meets).filter((meet) =>
    differs(stored.get(meet.id) ?? {}, meet, Object.keys(meet)),
  );
  // A feed that says nothing of a meet's altitude leaves it as it was.
  const altitudeOf = ({ id }: { id: string }) => (stored.get(id)?.altitudeFeet ?? null) as number | null;
  await writer.put(
    'meets',
    ['id'],
    news.map((meet) => ({ altitudeFeet: altitudeOf(meet), ...meet, origin: 'feed' as const })),
  );
};

/** The feed's word on a swimmer is one more entrant, from which the swimmer's row is then derived. */
export const storeSwimmers: FeedStore = async (writer, { swimmers = [] }) => {
  if (swimmers.length === 0) return;
  const ids = swimmers.map(({ id }) => id);
  const rows = await writer.db
    .selectFrom('swimmers')
    .selectAll()
    .where(writer.engine.isIn('id', ids))
    .execute();
  const stored = new Map(rows.map((row) => [row.id, row]));
  const entrants = lastOfEach(swimmers).flatMap((swimmer) => {
    const row = stored.get(swimmer.id);
    const entrant = entrantOfFeed(swimmer, row?.mergedInto ?? swimmer.id);
    const isPending = writer.touched.swimmers.has(swimmer.id);
    return row && !isPending && !differs(row, entrant, STATED) ? [] : entrant;
  });
  // A team merge has noted where the swimmer came from, which the feed does not overwrite.
  await writer.put(
    'entrants',
    ['id'],
    entrants.map(({ homeTeamId: _, ...entrant }) => entrant),
  );
};
