import { ApiError } from '@swimtrack/api/errors';
import type { RecordList } from '@swimtrack/api/records';
import { COURSES, type Course } from '@swimtrack/core/event';
import { RECORD_CATEGORIES, recordsOf } from '@swimtrack/core/records/record';
import type { Db, Tables } from '../../db/tables.ts';

export const SWIM_COLUMNS = [
  ...(['listId', 'course', 'sex', 'ageMin', 'ageMax', 'event'] as const),
  ...(['timeCs', 'holder', 'team', 'date', 'meet'] as const),
];

const describeList = (list: Tables['recordLists'], swims: { course: Course }[]): RecordList => ({
  ...list,
  confirmed: list.confirmed === 1,
  outOfDate: list.outOfDate === 1,
  courses: COURSES.filter((course) => swims.some((swim) => swim.course === course)),
});

/** By category, with out-of-date lists last in theirs. */
export async function listsInOrder(db: Db): Promise<Tables['recordLists'][]> {
  const lists = await db.selectFrom('recordLists').selectAll().execute();
  return lists.sort(
    (a, b) =>
      RECORD_CATEGORIES.indexOf(a.category) - RECORD_CATEGORIES.indexOf(b.category) ||
      a.outOfDate - b.outOfDate ||
      (a.shortName ?? a.name).localeCompare(b.shortName ?? b.name, 'en') ||
      a.id.localeCompare(b.id, 'en'),
  );
}

export async function readLists(db: Db): Promise<RecordList[]> {
  const courses = await db.selectFrom('recordSwims').select(['listId', 'course']).distinct().execute();
  const coursesOf = Map.groupBy(courses, (row) => row.listId);
  return (await listsInOrder(db)).map((list) => describeList(list, coursesOf.get(list.id) ?? []));
}

export async function readList(db: Db, listId: string) {
  const list = await db.selectFrom('recordLists').selectAll().where('id', '=', listId).executeTakeFirst();
  if (!list) throw new ApiError('not_found', 'This record list is not on this server');
  const swims = await db
    .selectFrom('recordSwims')
    .select(SWIM_COLUMNS)
    .where('listId', '=', listId)
    .orderBy('holder')
    .execute();
  return { ...describeList(list, swims), records: recordsOf(swims) };
}
