import type { Feed } from '@swimtrack/api/feed/feed';
import type { FeedRecordList, FeedTopPerformers } from '@swimtrack/api/feed/records';
import { zoneOf } from '@swimtrack/core/lsc';
import { slugOf } from '@swimtrack/core/names';
import type { Tables } from '../../db/tables.ts';
import { rowsToWrite, withdrawnRows } from '../../db/shared-data/ownership.ts';
import type { Writer } from '../../db/shared-data/writer.ts';
import { storeRecordSwims } from './store-swims.ts';

const ID = ['id'] as const;

/** A list without an id is known by its name. Naming a stored list again keeps its credit and its warnings. */
function listRow(list: FeedRecordList, stored: Tables['recordLists'][]) {
  const givenLsc = list.lsc?.toUpperCase();
  const before = stored.find(({ id, name, lsc }) =>
    list.id ? id === list.id : slugOf(name) === slugOf(list.name) && (givenLsc ?? lsc) === lsc,
  );
  const lsc = givenLsc ?? before?.lsc ?? null;
  return {
    id: list.id ?? before?.id ?? slugOf(`${lsc ?? ''} ${list.name.slice(0, 150)}`),
    name: list.name,
    category: list.category ?? before?.category ?? (lsc ? 'lsc' : 'other'),
    shortName: list.shortName ?? before?.shortName ?? null,
    publisher: list.publisher ?? before?.publisher ?? null,
    asOf: list.asOf ?? before?.asOf ?? null,
    confirmed: Number(list.confirmed ?? before?.confirmed ?? true),
    outOfDate: Number(list.outOfDate ?? before?.outOfDate ?? false),
    lsc,
    zone: list.zone ?? before?.zone ?? zoneOf(lsc),
    note: list.note ?? before?.note ?? null,
  };
}

/** Stores the lists, and returns the records nested in them. */
async function storeLists(writer: Writer, lists: FeedRecordList[]) {
  const { db, bundled } = writer;
  const stored = await db.selectFrom('recordLists').selectAll().orderBy('id').execute();
  const given = lists.map((list) => ({
    row: listRow(list, bundled ? [] : stored),
    records: list.records ?? [],
  }));
  const rows = given.map(({ row }) => row);
  await writer.put('recordLists', ID, rowsToWrite(writer, rows, stored));
  if (bundled) {
    const addedTo = await db
      .selectFrom('recordSwims')
      .select('listId as id')
      .distinct()
      .where('bundled', '=', 0)
      .execute();
    await writer.remove('recordLists', ID, withdrawnRows(writer, [...rows, ...addedTo], stored));
  }
  return given.flatMap(({ row, records }) => records.map((record) => ({ ...record, listId: row.id })));
}

async function storePerformers(writer: Writer, lists: FeedTopPerformers[]) {
  const stored = await writer.db.selectFrom('performerLists').selectAll().execute();
  const rows = lists.map(({ publisher = null, note = null, performers, ...list }) => {
    const ranked = performers.toSorted((a, b) => a.rank - b.rank);
    const whole = ranked.map((performer) => ({ team: null, date: null, meet: null, ...performer }));
    return { ...list, publisher, note, performers: JSON.stringify(whole) };
  });
  await writer.put('performerLists', ID, rowsToWrite(writer, rows, stored));
  await writer.remove('performerLists', ID, withdrawnRows(writer, rows, stored));
}

export async function storeRecords(writer: Writer, { recordLists, records = [], topPerformers }: Feed) {
  const allRecords = recordLists?.length ? [...(await storeLists(writer, recordLists)), ...records] : records;
  if (allRecords.length > 0) await storeRecordSwims(writer, allRecords);
  if (topPerformers?.length) await storePerformers(writer, topPerformers);
}
