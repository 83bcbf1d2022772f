import { z } from 'zod';
import { done, endpoint, pageOf } from './endpoint.ts';
import * as field from './fields.ts';
import { someOf } from './space-rows.ts';
import { LIST_LIMITS } from './spaces.ts';

/** A record that the space has no swim for, such as one from the club's old board. */
export const clubRecord = z.object({
  id: z.uuid(),
  sex: field.eventSex,
  ageMin: field.ageLimit.nullable(),
  ageMax: field.ageLimit.nullable(),
  event: field.event,
  course: field.course,
  timeCs: field.timeCs,
  holder: field.text(400).trim().min(1),
  date: z
    .union([field.date, z.string().regex(/^\d{4}(-(0[1-9]|1[0-2]))?$/)])
    .nullable()
    .describe('A whole date, a month such as 1998-07, or a year'),
});
export type ClubRecord = z.infer<typeof clubRecord>;

const { most } = LIST_LIMITS.clubRecords;
const inSpace = { path: '/users/me/clubRecords', access: 'user', inSpace: true } as const;

export const listClubRecords = endpoint({
  ...inSpace,
  method: 'get',
  summary: "The club's older records. The board also draws on the space's swims",
  response: pageOf(clubRecord),
});

export const putClubRecords = endpoint({
  ...inSpace,
  method: 'put',
  access: 'premium',
  summary: `Add older records, or replace those with the same ids. A space holds at most ${most}`,
  body: z.object({
    records: z
      .array(clubRecord)
      .max(most)
      .refine((all) => new Set(all.map(({ id }) => id)).size === all.length, 'An id is used twice'),
  }),
  response: done,
});

export const editClubRecord = endpoint({
  ...inSpace,
  method: 'patch',
  path: `${inSpace.path}/{id}`,
  access: 'premium',
  summary: 'Change some fields of one older record',
  params: clubRecord.pick({ id: true }),
  body: someOf(clubRecord.omit({ id: true })),
  response: clubRecord,
});

export const removeClubRecords = endpoint({
  ...inSpace,
  method: 'patch',
  summary: 'Remove some of the older records',
  body: z.object({ remove: z.array(z.uuid()).max(most) }),
  response: done,
});
