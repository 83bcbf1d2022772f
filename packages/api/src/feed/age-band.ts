import { parseBand, type AgeBand } from '@swimtrack/core/age-group';
import { z } from 'zod';
import * as field from '../fields.ts';

/** Ages are given as text ("11-12", "10 & under") or as numbers. Neither means any age. */
export const feedAges = {
  ageGroup: field
    .text(40)
    .refine(parseBand, 'Expected an age group such as "11-12", "10 & under" or "Open"')
    .nullish(),
  ageMin: field.age.nullish(),
  ageMax: field.ageLimit.nullish(),
};

type FeedAges = z.output<z.ZodObject<typeof feedAges>>;

export const agesInOrder = z.refine<FeedAges>(({ ageMin, ageMax }) => (ageMin ?? 0) <= (ageMax ?? Infinity), {
  path: ['ageMax'],
  error: 'The oldest age is below the youngest',
});

export function bandOf({ ageGroup, ageMin = null, ageMax = null }: FeedAges): AgeBand {
  return (ageMin === null && ageMax === null && parseBand(ageGroup ?? '')) || { ageMin, ageMax };
}
