import { ApiError } from '@swimtrack/api/errors';
import type { PublicationSummary } from '@swimtrack/api/standards';
import { bandName, compareBands } from '@swimtrack/core/age-group';
import { COURSES } from '@swimtrack/core/event';
import type { Publication, StandardTime } from '@swimtrack/core/standards/publication';
import { bandsOf } from '@swimtrack/core/standards/sets';
import { sql } from 'kysely';
import type { Db, Tables } from '../../db/tables.ts';
import { digestOf } from '../../digest.ts';

type SetScope = Omit<Tables['standardSets'], 'times' | 'bundled'>;

export const timesOf = ({ times }: { times: string }) => JSON.parse(times) as StandardTime[];

function summarise({ bundled, ...facts }: Tables['publications'], sets: SetScope[]): PublicationSummary {
  const tables = sets.map((set) => [set.id, set.course, set.sex, set.ageMin, set.ageMax, set.timesDigest]);
  return {
    ...facts,
    confirmed: facts.confirmed === 1,
    courses: COURSES.filter((course) => sets.some((set) => set.course === course)),
    ageBands: bandsOf(sets),
    hasRelays: sets.some((set) => set.hasRelays === 1),
    revision: digestOf([facts, tables]),
  };
}

export async function listSummaries(db: Db): Promise<PublicationSummary[]> {
  const publications = await db.selectFrom('publications').selectAll().orderBy('id').execute();
  const sets = await db
    .selectFrom('standardSets')
    .select(['id', 'publicationId', 'course', 'sex', 'ageMin', 'ageMax', 'timesDigest', 'hasRelays'])
    .orderBy('id')
    .execute();
  const setsOf = Map.groupBy(sets, (set) => set.publicationId);
  return publications.flatMap((publication) => {
    const own = setsOf.get(publication.id);
    return own ? summarise(publication, own) : [];
  });
}

export async function readPublication(db: Db, id: string): Promise<PublicationSummary & Publication> {
  const publication = await db.selectFrom('publications').selectAll().where('id', '=', id).executeTakeFirst();
  if (!publication) throw new ApiError('not_found', 'These standards are not on this server');
  const sets = await db
    .selectFrom('standardSets')
    .selectAll()
    .where('publicationId', '=', id)
    .orderBy('id')
    .execute();
  return {
    ...summarise(publication, sets),
    sets: sets.sort(compareBands).map((set) => ({ ...set, times: timesOf(set) })),
  };
}

/** Sets, each with the facts of its publication. */
export const selectSets = (db: Db) =>
  db
    .selectFrom('standardSets as sets')
    .innerJoin('publications', 'publications.id', 'sets.publicationId')
    .select(['sets.id', 'publicationId', 'course', 'sex', 'ageMin', 'ageMax', 'name', 'series', 'shortName'])
    .select(['type', 'season', 'publisher', 'confirmed', 'validFrom', 'validTo', 'meetStart'])
    .select(['entryDeadline', 'zone', 'lsc', 'note']);

/** Seasons match when they overlap: asking for 2026-2027 also finds the editions of 2024-2028 and 2027. */
export function coversSeason(season: string) {
  const [, first, last] = /^(\d{4})-(\d{4})$/.exec(season) ?? [];
  if (!first) return sql<boolean>`season = ${season}`;
  return sql<boolean>`(season = ${last} or season like '____-____' and substr(season, 1, 4) <= ${first} and substr(season, 6) >= ${last})`;
}

export const describeSet = <Row extends Pick<SetScope, 'ageMin' | 'ageMax'> & { confirmed: number }>({
  confirmed,
  ...set
}: Row) => ({ ...set, confirmed: confirmed === 1, ageGroup: bandName(set) });

export async function readSet(db: Db, setId: string) {
  const row = await selectSets(db).select('times').where('sets.id', '=', setId).executeTakeFirst();
  if (!row) throw new ApiError('not_found', 'This standard is not on this server');
  return { ...describeSet(row), times: timesOf(row) };
}
