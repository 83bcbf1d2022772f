import { z } from 'zod';
import { cursorQuery, done, endpoint, pageOf } from './endpoint.ts';
import * as field from './fields.ts';
import { someOf } from './space-rows.ts';
import { swimmerParams } from './swimmers.ts';

export const MAX_TIMES_PER_SAVE = 500;
export const MAX_OWN_TIMES = 20_000;
export const MAX_OWN_TIMES_PER_SWIMMER = 2000;

const typedTime = z.object({
  id: z.uuid(),
  event: field.event,
  course: field.course,
  timeCs: field.timeCs.nullable().describe('Null only for a DQ'),
  date: field.date,
  meetName: field.name.nullable().default(null),
  /** The swimmer's age is taken on it. The swim's own date, if left out. */
  meetStartDate: field.date.optional(),
  round: field.round.optional(),
  dq: z.boolean().optional(),
  leadOff: z.boolean().optional(),
  place: z.int().min(1).max(100_000).optional(),
  splits: field.splits.optional(),
  /** The official swims, each as date/timeCs, that the user has said are different swims from this one. */
  separateFrom: z
    .array(z.string().regex(/^[\d-]{10}\/(\d{1,6}|DQ)$/))
    .max(50)
    .optional(),
});
export type TypedTime = z.infer<typeof typedTime>;

const ownTime = typedTime.extend({ swimmerId: field.id });
export type OwnTime = z.infer<typeof ownTime>;

export const listOwnTimes = endpoint({
  method: 'get',
  path: '/users/me/ownTimes',
  summary: `The unofficial times typed in this space, which holds at most ${MAX_OWN_TIMES}`,
  access: 'user',
  inSpace: true,
  query: cursorQuery,
  response: pageOf(ownTime),
});

export const putOwnTimes = endpoint({
  method: 'put',
  path: '/users/me/savedSwimmers/{swimmerId}/ownTimes',
  summary: 'Add unofficial times for a swimmer, all or none. A known id replaces the earlier time',
  access: 'user',
  inSpace: true,
  params: swimmerParams,
  body: z.object({
    savedOnly: field.savedOnly,
    times: z
      .array(typedTime)
      .min(1)
      .max(MAX_TIMES_PER_SAVE, `Save at most ${MAX_TIMES_PER_SAVE} times at once`)
      .refine((times) => new Set(times.map(({ id }) => id)).size === times.length, 'An id is used twice'),
  }),
  response: done,
});

export const deleteOwnTime = endpoint({
  method: 'delete',
  path: '/users/me/ownTimes/{timeId}',
  summary: 'Remove an unofficial time',
  access: 'user',
  inSpace: true,
  params: z.object({ timeId: z.uuid() }),
  response: done,
});

export const editOwnTime = endpoint({
  ...deleteOwnTime,
  method: 'patch',
  summary: 'Change some fields of an unofficial time',
  body: someOf(typedTime.omit({ id: true })),
  response: ownTime,
});
