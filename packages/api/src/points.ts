import { POINTS_KINDS, type PointsRow } from '@swimtrack/core/points/row';
import { z } from 'zod';
import { cursorQuery, endpoint, pageOf } from './endpoint.ts';
import * as field from './fields.ts';

const source = z.enum(['bundled', 'estimated', 'imported']);

const pointsRow = z.object({
  kind: z.enum(POINTS_KINDS),
  event: field.event,
  course: field.course,
  sex: field.eventSex,
  age: z.int().nullable(),
  year: z.int().nullable(),
  baseCs: z.number(),
  curve: z.object({ zeroRatio: z.number(), exponent: z.number() }).nullable(),
  source,
}) satisfies z.ZodType<PointsRow>;

export const listPoints = endpoint({
  method: 'get',
  path: '/points',
  summary: "Rows of the points tables: the operator's, then the bundled ones",
  access: 'public',
  query: cursorQuery.extend({
    kind: z.enum(POINTS_KINDS).optional(),
    event: field.event.optional(),
    course: field.course.optional(),
    sex: field.eventSex.optional(),
    source: source.optional(),
  }),
  response: pageOf(pointsRow),
});
