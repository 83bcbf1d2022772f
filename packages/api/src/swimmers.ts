import { z } from 'zod';
import { cursorQuery, endpoint, pageOf } from './endpoint.ts';
import * as field from './fields.ts';

export const swimmer = z.object({
  id: field.id,
  name: z.string(),
  sex: field.sex,
  birthYear: z.int().nullable(),
  /** At the latest swim: today's would give the birthday away on the day it changed. */
  ageGroup: z.string().nullable(),
  teamId: field.id.nullable(),
  teamName: z.string().nullable(),
  lsc: z.string().nullable(),
  zone: z.string().nullable(),
  /** Changes whenever the swimmer or their swims do. */
  revision: z.int(),
});
export type Swimmer = z.infer<typeof swimmer>;

const swim = z.object({
  id: field.id,
  swimmerId: field.id,
  meetId: field.id,
  meetName: z.string(),
  meetStartDate: field.date,
  /** Of the pool, where the meet's results gave it. */
  altitudeFeet: z.int().nullable().default(null),
  teamId: field.id.nullable(),
  event: field.event,
  course: field.course,
  timeCs: z.int().nullable(),
  date: field.date,
  dq: z.boolean(),
  round: field.round.nullable(),
  leadOff: z.boolean(),
  /** On the meet's first day. */
  age: z.int().nullable(),
  place: z.int().nullable(),
  splits: field.splits.nullable(),
  powerPoints: z.int().nullable(),
  finaPoints: z.int().nullable(),
});
export type Swim = z.infer<typeof swim>;

export const swimmerParams = z.object({ swimmerId: field.id });

export const searchSwimmers = endpoint({
  method: 'get',
  path: '/swimmers',
  summary: 'Find swimmers by the start of their names, in any order',
  access: 'user',
  rateLimit: 'search',
  query: cursorQuery.extend({
    q: field.text(200).optional(),
    team: field.text(200).optional(),
    lsc: field.text(200).optional(),
  }),
  response: pageOf(swimmer),
});

export const getSwimmer = endpoint({
  method: 'get',
  path: '/swimmers/{swimmerId}',
  summary: 'One swimmer',
  access: 'user',
  params: swimmerParams,
  response: swimmer,
});

export const listSwims = endpoint({
  method: 'get',
  path: '/swims/{swimmerId}',
  summary: "A swimmer's swims, newest first",
  access: 'user',
  params: swimmerParams,
  query: cursorQuery,
  response: pageOf(swim),
});
