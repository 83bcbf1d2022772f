import { STANDARD_TYPES } from '@swimtrack/core/standards/publication';
import { z } from 'zod';
import * as field from '../fields.ts';
import { agesInOrder, feedAges } from './age-band.ts';

const publicationFacts = z.object({
  name: field.name,
  type: z.enum(STANDARD_TYPES),
  season: field.text(40).nullish(),
  series: field.id.nullish(),
  shortName: field.text(60).nullish(),
  publisher: field.name.nullish(),
  /** An operator's own table is taken as the publisher's unless it says otherwise. */
  confirmed: z.boolean().nullish(),
  validFrom: field.date.nullish(),
  validTo: field.date.nullish(),
  meetStart: field.date.nullish(),
  entryDeadline: field.date.nullish(),
  zone: field.text(40).nullish(),
  lsc: field.text(20).nullish(),
  note: field.text(1000).nullish(),
});

const windowInOrder = z.refine<Pick<z.output<typeof publicationFacts>, 'validFrom' | 'validTo'>>(
  ({ validFrom, validTo }) => !validFrom || !validTo || validFrom <= validTo,
  { path: ['validTo'], error: 'The qualifying window ends before it starts' },
);

const time = z.object({
  event: field.event,
  level: field.text(40).trim().min(1),
  timeCs: field.timeCs,
  ceilingCs: field.timeCs.nullish(),
});

const ceilingIsFaster = z.refine<z.output<typeof time>>(
  ({ timeCs, ceilingCs }) => (ceilingCs ?? 0) < timeCs,
  {
    path: ['ceilingCs'],
    error: 'The faster-than ceiling must be faster than the cut',
  },
);

const setScope = { course: field.course, sex: field.eventSex, ...feedAges };

/** Whole tables. Each replaces the publication's earlier ones for its course, sex and ages. */
export const feedPublication = publicationFacts
  .extend({
    id: field.id.nullish(),
    type: publicationFacts.shape.type.nullish(),
    sets: z.array(z.object({ ...setScope, times: z.array(time.check(ceilingIsFaster)) }).check(agesInOrder)),
  })
  .check(windowInOrder);
export type FeedPublication = z.output<typeof feedPublication>;

/** Sets with one name, type and season make one publication. */
export const feedStandardSet = publicationFacts
  .extend({ id: field.id, ...setScope })
  .check(windowInOrder, agesInOrder);
export type FeedStandardSet = z.output<typeof feedStandardSet>;

export const feedStandardTime = time.extend({ setId: field.id }).check(ceilingIsFaster);
export type FeedStandardTime = z.output<typeof feedStandardTime>;
