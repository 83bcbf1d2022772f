import { RECORD_CATEGORIES, type SwimRecord } from '@swimtrack/core/records/record';
import { z } from 'zod';
import { cursorQuery, endpoint, pageOf } from './endpoint.ts';
import * as field from './fields.ts';

const recordList = z.object({
  id: field.id,
  name: z.string(),
  shortName: field.optionalText,
  category: z.enum(RECORD_CATEGORIES),
  publisher: field.optionalText,
  /** May be a year or a month alone. */
  asOf: field.optionalText,
  confirmed: z.boolean(),
  /** Newer records are known or likely to be missing. */
  outOfDate: z.boolean(),
  zone: field.optionalText,
  lsc: field.optionalText,
  note: field.optionalText,
  courses: z.array(field.course),
});
export type RecordList = z.infer<typeof recordList>;

const swim = {
  timeCs: z.int(),
  team: field.optionalText,
  date: field.optionalText,
  meet: field.optionalText,
};
const mark = z.object({ ...swim, holder: z.string() });

const recordSwim = mark.extend({
  listId: field.id,
  event: field.event,
  course: field.course,
  sex: field.eventSex.nullable(),
  ageMin: z.int().nullable(),
  ageMax: z.int().nullable(),
});

const record = recordSwim.extend({
  tiedWith: z.array(mark),
  previous: z.array(mark),
}) satisfies z.ZodType<SwimRecord>;

const recordMatch = recordSwim.extend({
  listName: z.string(),
  listOutOfDate: z.boolean(),
  /** False for a former record. */
  current: z.boolean(),
});
export type RecordMatch = z.infer<typeof recordMatch>;

const searchText = field.text(200);

export const listOrSearchRecords = endpoint({
  method: 'get',
  path: '/records',
  summary: 'The record lists; with q, the present and former records of a holder or event',
  access: 'public',
  query: cursorQuery.extend({ q: searchText.optional() }),
  response: pageOf(z.union([recordMatch, recordList])),
});

/** The two uses of that call, each with its own answer. */
export const listRecordLists = endpoint({
  ...listOrSearchRecords,
  query: cursorQuery,
  response: pageOf(recordList),
});

export const searchRecords = endpoint({
  ...listOrSearchRecords,
  query: cursorQuery.extend({ q: searchText }),
  response: pageOf(recordMatch),
});

export const getRecordList = endpoint({
  method: 'get',
  path: '/records/{listId}',
  summary: 'A record list with each record and its history',
  access: 'public',
  params: z.object({ listId: field.id }),
  response: recordList.extend({ records: z.array(record) }),
});

const performerList = z.object({
  id: field.id,
  name: z.string(),
  season: z.string(),
  publisher: field.optionalText,
  note: field.optionalText,
});
export type PerformerList = z.infer<typeof performerList>;

const performer = z.object({
  ...swim,
  course: field.course,
  sex: field.sex,
  event: field.event,
  rank: z.int(),
  swimmer: z.string(),
});
export type Performer = z.infer<typeof performer>;

export const listTopPerformers = endpoint({
  method: 'get',
  path: '/topPerformers',
  summary: 'The lists of NCAA top performers, newest season first',
  access: 'public',
  response: pageOf(performerList),
});

export const getTopPerformers = endpoint({
  method: 'get',
  path: '/topPerformers/{listId}',
  summary: 'The top performers of one season, in every event',
  access: 'public',
  params: z.object({ listId: field.id }),
  response: performerList.extend({ performers: z.array(performer) }),
});
