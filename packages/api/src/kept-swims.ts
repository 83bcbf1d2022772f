import { z } from 'zod';
import { done, endpoint, pageOf } from './endpoint.ts';
import * as field from './fields.ts';
import { privateSwimmer } from './saved-swimmers.ts';
import { swimmerParams } from './swimmers.ts';

export const MAX_KEPT_SWIMS = 150_000;
export const MAX_KEPT_SWIMS_PER_SWIMMER = 3000;
export const MAX_KEPT_FILES = 2000;
export const MAX_SWIMS_PER_KEEP = 2000;

export const swimToKeep = z.object({
  id: z.uuid(),
  swimmerId: field.id,
  event: field.event,
  course: field.course,
  timeCs: field.timeCs.nullable().describe("Null without a DQ withdraws an earlier file's swim"),
  dq: z.boolean().default(false),
  date: field.date,
  lastDate: field.date
    .nullable()
    .default(null)
    .describe("The meet's last day, where the swim's own is unknown"),
  meetName: field.name,
  meetStartDate: field.date,
  altitudeFeet: z.int().min(0).max(30_000).nullable().default(null),
  round: field.round.nullable().default(null),
  leadOff: z.boolean().default(false),
  place: z.int().min(1).max(100_000).nullable().default(null),
  splits: field.splits.nullable().default(null),
  age: field.age.nullable().default(null),
  ageDate: field.date.nullable().default(null).describe("The day of the age, if not the meet's first"),
  teamName: field.name.nullable().default(null),
});
export type SwimToKeep = z.infer<typeof swimToKeep>;

const keptSwim = swimToKeep.extend({ fileId: z.string(), fileName: z.string() });
export type KeptSwim = z.infer<typeof keptSwim>;

export const listKeptSwims = endpoint({
  method: 'get',
  path: '/users/me/savedSwimmers/{swimmerId}/keptSwims',
  summary: "A swimmer's swims from files, in the order kept. They change only when their `keptRevision` does",
  access: 'user',
  inSpace: true,
  params: swimmerParams,
  response: pageOf(keptSwim),
});

const keptFile = z.object({
  id: z.string(),
  name: z.string(),
  keptAt: field.timestamp,
  swimCount: z.int(),
  /** Of the swimmers who were added with the file. */
  addedCount: z.int(),
});
export type KeptFile = z.infer<typeof keptFile>;

export const listKeptFiles = endpoint({
  method: 'get',
  path: '/users/me/keptFiles',
  summary: 'The files that swims were kept from, newest first. The files themselves are not stored',
  access: 'user',
  inSpace: true,
  response: pageOf(keptFile),
});

const swimmerToAdd = privateSwimmer.extend({ id: z.uuid() });
export type SwimmerToAdd = z.infer<typeof swimmerToAdd>;

export const keepSwims = endpoint({
  method: 'put',
  path: '/users/me/keptFiles/{fileId}',
  summary:
    'Keep swims from a file and add its new swimmers, all or none. Call again for more of the same file',
  access: 'user',
  inSpace: true,
  params: z.object({ fileId: z.uuid() }),
  body: z.object({
    name: field.name,
    newSwimmers: z.array(swimmerToAdd).max(2000).default([]),
    swims: z
      .array(swimToKeep)
      .max(MAX_SWIMS_PER_KEEP, `Keep at most ${MAX_SWIMS_PER_KEEP} swims at once`)
      .refine((swims) => new Set(swims.map(({ id }) => id)).size === swims.length, 'An id is used twice'),
  }),
  response: done,
});

export const undoFile = endpoint({
  method: 'delete',
  path: keepSwims.path,
  summary: "Remove a file's swims, and the swimmers that it added who have nothing else",
  access: 'user',
  inSpace: true,
  params: keepSwims.params,
  response: done,
});

export const deleteKeptSwim = endpoint({
  method: 'delete',
  path: '/users/me/keptSwims/{swimId}',
  summary: 'Remove one swim that was kept from a file',
  access: 'user',
  inSpace: true,
  params: z.object({ swimId: z.uuid() }),
  response: done,
});
