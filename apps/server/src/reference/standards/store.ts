import { setIdOf } from '@swimtrack/core/standards/sets';
import { bandOf } from '@swimtrack/api/feed/age-band';
import type { Feed } from '@swimtrack/api/feed/feed';
import type { FeedPublication, FeedStandardSet, FeedStandardTime } from '@swimtrack/api/feed/standards';
import { insertRows } from '../../db/bulk.ts';
import { rowsToWrite, withdrawnRows } from '../../db/shared-data/ownership.ts';
import type { Writer } from '../../db/shared-data/writer.ts';
import { publicationRowMaker } from './publication-row.ts';
import { timesOf } from './queries.ts';
import { overlap, timesColumns, type SetRow } from './set-row.ts';

const ID = ['id'] as const;

const readSets = ({ db, engine }: Writer, column: 'id' | 'publicationId', values: Iterable<string>) =>
  db
    .selectFrom('standardSets')
    .selectAll()
    .where(engine.isIn(column, new Set(values)))
    .execute();

/** Stores the facts that come with each item, and gives each item its publication's id. */
async function storeFacts<Item extends Omit<FeedPublication, 'sets'>>(writer: Writer, items: Item[]) {
  const stored = await writer.db.selectFrom('publications').selectAll().orderBy('id').execute();
  const rowOf = publicationRowMaker(stored);
  const given = items.map((item) => ({ item, row: rowOf(item) }));
  const rows = given.map(({ row }) => row);
  await writer.put('publications', ID, rowsToWrite(writer, rows, stored));
  return given.map(({ item, row }) => ({ ...item, publicationId: row.id }));
}

/** A user who saved a replaced set gets the new sets that overlap it. If there are none, the old set stays. */
async function retireSets(writer: Writer, retired: SetRow[], successors: SetRow[]) {
  const ids = new Set(retired.map(({ id }) => id));
  const saves = await writer.db
    .selectFrom('savedStandards')
    .selectAll()
    .where(writer.engine.isIn('setId', ids))
    .execute();
  const savesOf = Map.groupBy(saves, ({ setId }) => setId);
  const removable = [];
  for (const set of retired) {
    const heirs = successors.filter((successor) => overlap(set, successor));
    const own = savesOf.get(set.id) ?? [];
    const inherited = own.flatMap((save) => heirs.map(({ id }) => ({ ...save, setId: id })));
    await insertRows(writer, 'savedStandards', inherited, 'on conflict do nothing');
    if (heirs.length > 0 || own.length === 0) removable.push(set);
  }
  await writer.remove('standardSets', ID, removable);
}

async function storePublications(writer: Writer, publications: FeedPublication[]) {
  const given = await storeFacts(writer, publications);
  const sets = given.flatMap(({ publicationId, sets: tables }) =>
    tables.map((table) => {
      const scope = { publicationId, course: table.course, sex: table.sex, ...bandOf(table) };
      return { id: setIdOf(scope), ...scope, ...timesColumns(table.times) };
    }),
  );
  const stored = writer.bundled
    ? await writer.db.selectFrom('standardSets').selectAll().execute()
    : await readSets(
        writer,
        'publicationId',
        given.map(({ publicationId }) => publicationId),
      );

  const givenIds = new Set(sets.map(({ id }) => id));
  const others = stored.filter(({ id }) => !givenIds.has(id));
  const operators = writer.bundled ? others.filter((set) => !set.bundled) : [];
  const wanted = sets.filter((set) => !operators.some((other) => overlap(set, other)));
  const retired = writer.bundled
    ? withdrawnRows(writer, sets, stored)
    : others.filter((other) => sets.some((set) => overlap(set, other)));
  await retireSets(writer, retired, wanted);
  await writer.put('standardSets', ID, rowsToWrite(writer, wanted, stored));
}

/** Stores the feed's `standardSets`, which keep their given ids and any times already stored. */
async function storeSets(writer: Writer, sets: FeedStandardSet[]) {
  const stored = await readSets(
    writer,
    'id',
    sets.map(({ id }) => id),
  );
  const storedById = new Map(stored.map((set) => [set.id, set]));
  const given = await storeFacts(
    writer,
    sets.map(({ id: setId, ...facts }) => ({ setId, ...facts })),
  );
  const rows = given.map(({ setId: id, publicationId, course, sex, ...ages }) => {
    const before = storedById.get(id);
    return {
      id,
      publicationId,
      course,
      sex,
      ...bandOf(ages),
      ...timesColumns(before ? timesOf(before) : []),
    };
  });
  await writer.put('standardSets', ID, rowsToWrite(writer, rows, stored));
}

async function storeTimes(writer: Writer, times: FeedStandardTime[]) {
  const timesBySet = Map.groupBy(times, ({ setId }) => setId);
  const stored = await readSets(writer, 'id', timesBySet.keys());
  const rows = stored.map(({ bundled, ...set }) => ({
    ...set,
    ...timesColumns([...timesOf(set), ...(timesBySet.get(set.id) ?? [])]),
  }));
  await writer.put('standardSets', ID, rowsToWrite(writer, rows, stored));
}

async function removeEmptyPublications(writer: Writer) {
  const { db } = writer;
  const inUse = db.selectFrom('standardSets').select('publicationId');
  await writer.remove(
    'publications',
    ID,
    await db.selectFrom('publications').select('id').where('id', 'not in', inUse).execute(),
  );
}

export async function storeStandards(writer: Writer, { publications, standardSets, standardTimes }: Feed) {
  if (publications?.length) await storePublications(writer, publications);
  if (standardSets?.length) await storeSets(writer, standardSets);
  if (standardTimes?.length) await storeTimes(writer, standardTimes);
  if (publications?.length || standardSets?.length) await removeEmptyPublications(writer);
}
