import { bandOf } from '@swimtrack/api/feed/age-band';
import type { FeedRecord } from '@swimtrack/api/feed/records';
import { nameWords } from '@swimtrack/core/names';
import { holderKey, scopeKey } from '@swimtrack/core/records/record';
import { ReadError } from '@swimtrack/formats/read-error';
import type { Tables } from '../../db/tables.ts';
import { digestOf } from '../../digest.ts';
import { rowsToWrite, withdrawnRows } from '../../db/shared-data/ownership.ts';
import type { Writer } from '../../db/shared-data/writer.ts';

type StoredSwim = Tables['recordSwims'];
type SwimRow = Omit<StoredSwim, 'bundled'>;

function swimsOf(record: FeedRecord, known: Map<string, StoredSwim>): SwimRow[] {
  const { listId, course, event, sex = null } = record;
  const scope = { listId, course, event, sex, ...bandOf(record) };
  const key = scopeKey(scope);
  const marks = [record, ...(record.tiedWith ?? []), ...(record.previous ?? [])];
  return marks.map(({ timeCs, holder, team, date = null, meet }) => {
    const id = digestOf([key, timeCs, date, holderKey(holder)]);
    return {
      ...scope,
      id,
      scopeKey: key,
      timeCs,
      date,
      holder,
      holderWords: ` ${nameWords(holder).join(' ')}`,
      team: team || (known.get(id)?.team ?? null),
      meet: meet || (known.get(id)?.meet ?? null),
    };
  });
}

/** Refuses a record with no sex where the list has women's and men's: it would replace neither. */
function requireSexes(swims: SwimRow[], stored: StoredSwim[]) {
  const raceOf = ({ listId, course, event }: SwimRow) => `${listId} ${course} ${event}`;
  const divided = new Set(stored.filter(({ sex }) => sex).map(raceOf));
  const vague = swims.find((swim) => !swim.sex && divided.has(raceOf(swim)));
  if (!vague) return;
  throw new ReadError(
    `the list "${vague.listId}" keeps the ${vague.event} by sex, so its record needs "sex"`,
    'records',
  );
}

/** Imported swims that these correct: 49.10 for the same holder and day replaces a mistyped 48.10. */
function correctedRows(swims: SwimRow[], stored: StoredSwim[]) {
  const occasionOf = (swim: SwimRow) => [swim.scopeKey, swim.holderWords, swim.date].join();
  const given = Map.groupBy(swims, occasionOf);
  return stored.filter(
    (old) => !old.bundled && given.get(occasionOf(old))?.every(({ timeCs }) => timeCs > old.timeCs),
  );
}

/** Records add to what is known: the fastest swim of an event is its record, and the rest are its history. */
export async function storeRecordSwims(writer: Writer, records: FeedRecord[]) {
  const { db, engine, bundled } = writer;
  const all = db.selectFrom('recordSwims').selectAll();
  const listIds = new Set(records.map(({ listId }) => listId));
  const stored = await (bundled ? all : all.where(engine.isIn('listId', listIds))).execute();
  const known = new Map(bundled ? [] : stored.map((swim) => [swim.id, swim]));
  const swims = records.flatMap((record) => swimsOf(record, known));
  requireSexes(swims, stored);
  await writer.remove(
    'recordSwims',
    ['id'],
    bundled ? withdrawnRows(writer, swims, stored) : correctedRows(swims, stored),
  );
  await writer.put('recordSwims', ['id'], rowsToWrite(writer, swims, stored));
}
