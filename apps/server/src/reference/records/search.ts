import type { Page } from '@swimtrack/api/endpoint';
import type { RecordMatch } from '@swimtrack/api/records';
import { compareDates } from '@swimtrack/core/calendar';
import { compareEvents } from '@swimtrack/core/event';
import { queryMatches, readRecordQuery, type RecordQuery } from '@swimtrack/core/records/query';
import { compareScopes, withoutRepeats } from '@swimtrack/core/records/record';
import { sql, type ExpressionBuilder } from 'kysely';
import type { Db, Tables } from '../../db/tables.ts';
import { readPage } from '../../http/paging.ts';
import { onlyPage } from '../../http/route.ts';
import { listsInOrder, SWIM_COLUMNS } from './queries.ts';

// Above the count of any one swimmer's records, so that a name is answered in one page.
const PAGE_SIZE = 300;

/** Narrows the search to likely rows; `queryMatches` then decides. Name words hold no SQL wildcards. */
function mayMatch(eb: ExpressionBuilder<Tables, 'recordSwims'>, query: RecordQuery) {
  const { names, distance, strokes, courses, sex, ages, listIds } = query;
  const hasWord = (start: string) => eb('holderWords', 'like', `% ${start}%`);
  return eb.and([
    ...names.map((name) =>
      names.length > 1 ? hasWord(name).or(hasWord(`${name.charAt(0)} `)) : hasWord(name),
    ),
    eb.or((strokes ?? ['%']).map((stroke) => eb('event', 'like', `${distance ?? '%'} ${stroke}`))),
    ...(courses ? [eb('course', 'in', courses)] : []),
    ...(ages ? [eb('ageMin', 'is not', null).or('ageMax', 'is not', null)] : []),
    ...(listIds ? [eb.or(listIds.map((id) => eb('listId', '=', id)))] : []),
    eb.and({ sex }),
  ]);
}

function selectLikely(db: Db, queries: RecordQuery[]) {
  const likely = db
    .selectFrom('recordSwims')
    .select([...SWIM_COLUMNS, 'id'])
    .select((eb) =>
      eb
        .selectFrom('recordSwims as rivals')
        .select((rivals) => rivals.fn.min('rivals.timeCs').as('timeCs'))
        .whereRef('rivals.scopeKey', '=', 'recordSwims.scopeKey')
        .as('recordCs'),
    )
    .where((eb) => eb.or(queries.map((query) => mayMatch(eb, query))));
  return db
    .selectFrom(likely.as('likely'))
    .selectAll()
    .orderBy(sql`case when "timeCs" = "recordCs" then 'current' else coalesce(date, '') end`, 'desc')
    .orderBy('listId')
    .orderBy('id');
}

/** Standing records first, then former ones from the newest. */
export async function findRecords(db: Db, text: string, cursor?: string): Promise<Page<RecordMatch>> {
  const lists = new Map((await listsInOrder(db)).map((list, order) => [list.id, { ...list, order }]));
  const queries = readRecordQuery(text, [...lists.values()]);
  if (queries.length === 0) return onlyPage([]);
  const { items, next } = await readPage(cursor, PAGE_SIZE, ({ offset, limit }) =>
    selectLikely(db, queries).limit(limit).offset(offset).execute(),
  );
  const listOrder = ({ listId }: RecordMatch) => lists.get(listId)?.order ?? 0;

  const matches = withoutRepeats(items.filter((swim) => queries.some((query) => queryMatches(query, swim))))
    .map(({ recordCs, ...swim }) => ({
      ...swim,
      listName: lists.get(swim.listId)?.name ?? swim.listId,
      listOutOfDate: lists.get(swim.listId)?.outOfDate === 1,
      current: swim.timeCs === recordCs,
    }))
    .sort(
      (a, b) =>
        Number(b.current) - Number(a.current) ||
        (a.current ? 0 : compareDates(b.date ?? '', a.date ?? '')) ||
        compareEvents(a.event, b.event) ||
        listOrder(a) - listOrder(b) ||
        compareScopes(a, b) ||
        a.timeCs - b.timeCs,
    );
  return { items: matches, next };
}
