// Standards as one space sees them: its own, and those that everyone shares.
import type { PublicationSummary } from '@swimtrack/api/standards';
import { ownIdOfSet, ownPublication, type OwnCuts } from '@swimtrack/core/own-cuts/publication';
import type { Publication } from '@swimtrack/core/standards/publication';
import type { Db, Tables } from '../../db/tables.ts';
import { digestOf } from '../../digest.ts';
import { readPublication } from '../../reference/standards/queries.ts';

type Found = PublicationSummary & Publication;

const fromRow = ({ userId, timeCount, confirmed, times, ...facts }: Tables['ownStandards']): OwnCuts => ({
  ...facts,
  confirmed: confirmed === 1,
  times: JSON.parse(times).value,
});

export async function readOwnCuts(db: Db, userId: string, id?: string): Promise<OwnCuts[]> {
  const rows = await db
    .selectFrom('ownStandards')
    .selectAll()
    .where(({ and }) => and({ userId, id }))
    .orderBy('id')
    .execute();
  return rows.map(fromRow);
}

export const asPublication = (cuts: OwnCuts): Found => ({
  ...ownPublication(cuts),
  revision: digestOf(cuts),
});

export async function readSpacePublication(db: Db, userId: string, id: string): Promise<Found> {
  const [own] = await readOwnCuts(db, userId, id);
  return own ? asPublication(own) : readPublication(db, id);
}

/** The publication of each set, by the set's id. A set that no longer exists is left out. */
export async function publicationsOfSets(
  db: Db,
  userId: string,
  setIds: Iterable<string>,
): Promise<Map<string, Publication>> {
  const known = new Map<string, Publication>();
  const found = new Map<string, Publication>();
  for (const setId of new Set(setIds)) {
    if (!known.has(setId)) {
      const publication = await findBySet(db, userId, setId);
      for (const { id } of publication?.sets ?? []) if (publication) known.set(id, publication);
    }
    const publication = known.get(setId);
    if (publication) found.set(setId, publication);
  }
  return found;
}

async function findBySet(db: Db, userId: string, setId: string): Promise<Publication | undefined> {
  const shared = await db
    .selectFrom('standardSets')
    .select('publicationId')
    .where('id', '=', setId)
    .executeTakeFirst();
  if (shared) return readPublication(db, shared.publicationId);
  return (await readOwnCuts(db, userId, ownIdOfSet(setId))).map(ownPublication)[0];
}
