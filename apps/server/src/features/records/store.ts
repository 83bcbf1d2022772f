import { bandOf } from '@swimtrack/api/feed/age-band';
import type { Feed } from '@swimtrack/api/feed/feed';
import type { FeedRecord, FeedRecordList, FeedTopPerformers } from '@swimtrack/api/feed/records';
import { zoneOf } from '@swimtrack/core/lsc';
import { nameWords } from '@swimtrack/core/names';
import { scopeKey } from '@swimtrack/core/records/record';
import { ReadError } from '@swimtrack/formats/read-error';
import type { Tables } from '../../db/tables.ts';
import { digestOf } from '../../digest.ts';
import { rowsToWrite, withdrawnRows } from '../bundle/ownership.ts';
import type { Writer } from '../imports/writer.ts';

const ID = ['id'] as const;

type SwimRow = Omit<Tables['recordSwims'], 'bundled'>;

async function storeLists(writer: Writer, lists: FeedRecordList[]) {
  const stored = await writer.db.selectFrom('recordLists').selectAll().execute();
  const rows = lists.map((list) => {
    // Naming a stored list again, to add a record to it, must not drop its credit or its warnings.
    const before = writer.bundled ? undefined : stored.find(({ id }) => id === list.id);
    const lsc = list.lsc?.toUpperCase() ?? before?.lsc ?? null;
    return {
      id: list.id,
      name: list.name,
      category: list.category,
      shortName: list.shortName ?? before?.shortName ?? null,
      publisher: list.publisher ?? before?.publisher ?? null,
      asOf: list.asOf ?? before?.asOf ?? null,
      confirmed: Number(list.confirmed ?? before?.confirmed ?? true),
      outOfDate: Number(list.outOfDate ?? before?.outOfDate ?? false),
      lsc,
      zone: list.zone ?? before?.zone ?? zoneOf(lsc),
      note: list.note ?? before?.note ?? null,
    };
  });
  await writer.put('recordLists', ID, rowsToWrite(writer, rows, stored));
  const operators = await writer.db
    .selectFrom('recordSwims')
    .select('listId')
    .distinct()
    .where('bundled', '=', 0)
    .execute();
  const kept = [...rows, ...operators.map(({ listId }) => ({ id: listId }))];
  await writer.remove('recordLists', ID, withdrawnRows(writer, kept, stored));
}

function swimsOf(record: FeedRecord): SwimRow[] {
  const { listId, course, event, sex = null } = record;
  const scope = { listId, course, event, sex, ...bandOf(record) };
  const key = scopeKey(scope);
  return [record, ...(record.tiedWith ?? []), ...(record.previous ?? [])].map(
    ({ timeCs, holder, team, date = null, meet }) => {
      const words = nameWords(holder);
      return {
        // "Lee, Ann" and "Ann Lee" are one holder.
        id: digestOf([key, timeCs, date, words.toSorted()]),
        ...scope,
        scopeKey: key,
        timeCs,
        holder,
        holderWords: ` ${words.join(' ')}`,
        team: team || null,
        date,
        meet: meet || null,
      };
    },
  );
}

/** A record of no sex would stand beside the women's and men's, and replace neither. */
function requireSexes(swims: SwimRow[], stored: SwimRow[]) {
  const raceOf = ({ listId, course, event }: SwimRow) => `${listId} ${course} ${event}`;
  const divided = new Set(stored.filter(({ sex }) => sex).map(raceOf));
  const vague = swims.find((swim) => !swim.sex && divided.has(raceOf(swim)));
  if (vague)
    throw new ReadError(
      `the list "${vague.listId}" keeps the ${vague.event} by sex, so its record needs "sex"`,
      'records',
    );
}

/**
 * The operator's earlier rows that these correct. A record cannot get slower, so a holder's swim of one day given
 * again with a slower time was a slip; and the same time and holder with a fuller date is the same swim.
 */
function correctedRows(swims: SwimRow[], stored: Tables['recordSwims'][]) {
  const givenIds = new Set(swims.map(({ id }) => id));
  const given = Map.groupBy(swims, (swim) => swim.scopeKey + swim.holderWords);
  const corrects = (swim: SwimRow, old: SwimRow) =>
    swim.timeCs === old.timeCs
      ? swim.date?.startsWith(old.date ?? '')
      : swim.timeCs > old.timeCs && swim.date === old.date;
  return stored.filter(
    (old) =>
      !old.bundled &&
      !givenIds.has(old.id) &&
      given.get(old.scopeKey + old.holderWords)?.some((swim) => corrects(swim, old)),
  );
}

async function storeSwims(writer: Writer, records: FeedRecord[]) {
  const swims = records.flatMap(swimsOf);
  const listIds = new Set(records.map(({ listId }) => listId));
  const all = writer.db.selectFrom('recordSwims').selectAll();
  const stored = await (writer.bundled ? all : all.where(writer.engine.isIn('listId', listIds))).execute();
  requireSexes(swims, stored);
  await writer.remove(
    'recordSwims',
    ID,
    writer.bundled ? withdrawnRows(writer, swims, stored) : correctedRows(swims, stored),
  );
  await writer.put('recordSwims', ID, rowsToWrite(writer, swims, stored));
}

async function storePerformers(writer: Writer, lists: FeedTopPerformers[]) {
  const stored = await writer.db.selectFrom('performerLists').selectAll().execute();
  const rows = lists.map(({ id, name, season, publisher = null, note = null, performers }) => ({
    ...{ id, name, season, publisher, note },
    performers: JSON.stringify(
      performers
        .toSorted((a, b) => a.rank - b.rank)
        .map((performer) => ({ team: null, date: null, meet: null, ...performer })),
    ),
  }));
  await writer.put('performerLists', ID, rowsToWrite(writer, rows, stored));
  await writer.remove('performerLists', ID, withdrawnRows(writer, rows, stored));
}

/** Records only add to what is known: the fastest swim of an event is its record, and the rest its history. */
export async function storeRecords(writer: Writer, { recordLists, records, topPerformers }: Feed) {
  if (recordLists?.length) await storeLists(writer, recordLists);
  if (records?.length) await storeSwims(writer, records);
  if (topPerformers?.length) await storePerformers(writer, topPerformers);
}
