import type { RecordMatch } from '@swimtrack/api/records';
import { compareEvents } from '@swimtrack/core/event';
import { queryMatches, readRecordQuery, type RecordQuery } from '@swimtrack/core/records/query';
import { compareScopes, withoutRepeats } from '@swimtrack/core/records/record';
import type { ExpressionBuilder } from 'kysely';
import type { Db, Tables } from '../../db/tables.ts';
import { readLists, SWIM_COLUMNS } from './queries.ts';

/** Narrows the search to likely rows; `queryMatches` has the last word. Name words hold no wildcards. */
function mayMatch(eb: ExpressionBuilder<Tables, 'recordSwims'>, { names, distance, strokes }: RecordQuery) {
  const events = (strokes ?? ['%']).map((stroke) => eb('event', 'like', `${distance ?? '%'} ${stroke}`));
  const holders = names.map((name) => eb('holderWords', 'like', `% ${name}%`));
  return eb.and([eb.or(events), ...(holders.length > 0 ? [eb.or(holders)] : [])]);
}

/** Standing records first, then former ones from the newest. */
export async function findRecords(db: Db, text: string): Promise<RecordMatch[]> {
  const queries = readRecordQuery(text);
  if (queries.length === 0) return [];
  const swims = await db
    .selectFrom('recordSwims')
    .select(SWIM_COLUMNS)
    .select((eb) =>
      eb
        .selectFrom('recordSwims as rivals')
        .select((rivals) => rivals.fn.min('rivals.timeCs').as('timeCs'))
        .whereRef('rivals.scopeKey', '=', 'recordSwims.scopeKey')
        .as('recordCs'),
    )
    .where((eb) => eb.or(queries.map((query) => mayMatch(eb, query))))
    .orderBy('id')
    .execute();
  const lists = new Map((await readLists(db)).map((list, order) => [list.id, { ...list, order }]));
  const listOrder = ({ listId }: RecordMatch) => lists.get(listId)?.order ?? 0;

  return withoutRepeats(swims.filter((swim) => queries.some((query) => queryMatches(query, swim))))
    .map(({ recordCs, ...swim }) => ({
      ...swim,
      listName: lists.get(swim.listId)?.name ?? swim.listId,
      listOutOfDate: lists.get(swim.listId)?.outOfDate ?? false,
      current: swim.timeCs === recordCs,
    }))
    .sort(
      (a, b) =>
        Number(b.current) - Number(a.current) ||
        (a.current ? 0 : (b.date ?? '').localeCompare(a.date ?? '', 'en')) ||
        compareEvents(a.event, b.event) ||
        listOrder(a) - listOrder(b) ||
        compareScopes(a, b) ||
        a.timeCs - b.timeCs,
    );
}
