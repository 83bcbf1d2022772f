import { SCOPES, usualBandName } from '@swimtrack/core/ranking';
import { z } from 'zod';
import * as field from '../fields.ts';

/** A published rank. Some publishers name a season by one year, which is then listed as a season of its own. */
export const feedRanking = z
  .object({
    swimmerId: field.id,
    event: field.event,
    course: field.course,
    scope: z.enum(SCOPES),
    rank: z.int32().positive(),
    of: z.int32().positive().nullish(),
    ageGroup: field.text(40).transform(usualBandName),
    season: z.string().regex(/^\d{4}(-\d{4})?$/, 'Expected a season such as 2026-2027'),
  })
  .refine(({ rank, of }) => rank <= (of ?? rank), { path: ['of'], error: 'Must be at least the rank' });
