import { isCalendarDate } from '@swimtrack/core/calendar';
import { RECORD_CATEGORIES } from '@swimtrack/core/records/record';
import { z } from 'zod';
import * as field from '../fields.ts';
import { agesInOrder, feedAges } from './age-band.ts';

const partialDate = z
  .string()
  .refine(
    (text) => [text, `${text}-01`, `${text}-01-01`].some(isCalendarDate),
    'Expected a date such as 2026-11-14, 2026-11 or 2026',
  );

const swim = {
  timeCs: field.timeCs,
  team: field.text(200).nullish(),
  date: partialDate.nullish(),
  meet: field.text(200).nullish(),
};

const mark = z.object({ ...swim, holder: field.text(400).trim().min(1) });

const record = mark
  .extend({
    event: field.event,
    course: field.course,
    sex: field.eventSex.nullish(),
    ...feedAges,
    tiedWith: z.array(mark).nullish(),
    previous: z.array(mark).nullish(),
  })
  .check(agesInOrder)
  .refine(({ timeCs, previous }) => (previous ?? []).every((earlier) => earlier.timeCs >= timeCs), {
    path: ['previous'],
    error: 'A previous record cannot be faster than the record',
  });

export const feedRecord = record.safeExtend({ listId: field.id });
export type FeedRecord = z.output<typeof feedRecord>;

export const feedRecordList = z.object({
  id: field.id.nullish(),
  name: field.name,
  category: z.enum(RECORD_CATEGORIES).nullish(),
  shortName: field.text(60).nullish(),
  publisher: field.name.nullish(),
  asOf: partialDate.nullish(),
  confirmed: z.boolean().nullish(),
  outOfDate: z.boolean().nullish(),
  zone: field.text(40).nullish(),
  lsc: field.text(20).nullish(),
  note: field.text(1000).nullish(),
  records: z.array(record).nullish(),
});
export type FeedRecordList = z.output<typeof feedRecordList>;

/** A whole list of one season's fastest swimmers. */
export const feedTopPerformers = z.object({
  id: field.id,
  name: field.name,
  season: field.season,
  publisher: field.name.nullish(),
  note: field.text(1000).nullish(),
  performers: z.array(
    z.object({
      ...swim,
      course: field.course,
      sex: field.sex,
      event: field.event,
      rank: z.int().positive(),
      swimmer: field.name,
    }),
  ),
});
export type FeedTopPerformers = z.output<typeof feedTopPerformers>;
