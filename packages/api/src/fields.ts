import { OLDEST_AGE } from '@swimtrack/core/age';
import { COURSES, EVENT_PATTERN } from '@swimtrack/core/event';
import { EVENT_SEXES, SEXES } from '@swimtrack/core/sex';
import { ROUNDS } from '@swimtrack/core/swim';
import { MAX_TIME_CS } from '@swimtrack/core/time';
import { z } from 'zod';

/** Text that is stored or queried. PostgreSQL cannot hold a NUL, so neither engine is given one. */
export const text = (maxLength: number) =>
  z
    .string()
    .max(maxLength)
    .refine((value) => !value.includes('\0'), 'Must not contain a NUL character');

export const id = text(200).min(1);
export const name = text(200).trim().min(1);
export const optionalText = z.string().nullable();
export const date = z.iso.date('Expected a date such as 2026-11-14');
export const timestamp = z.iso.datetime();
export const season = z.string().regex(/^\d{4}-\d{4}$/, 'Expected a season such as 2026-2027');
export const course = z.enum(COURSES);
export const sex = z.enum(SEXES);
export const eventSex = z.enum(EVENT_SEXES);
export const round = z.enum(ROUNDS);
export const age = z.int().min(0).max(OLDEST_AGE);
/** The top of an open-ended band is often written as a round number past any real age. */
export const ageLimit = z.int().min(0).max(999);
export const event = z.string().regex(EVENT_PATTERN, 'Expected an event such as "100 FR"');
export const timeCs = z
  .int('A time is a whole number of hundredths')
  .min(1, 'A time must be above zero')
  .max(MAX_TIME_CS, 'A time must be under 60:00.00');
export const splits = z.array(z.object({ distance: z.int().positive(), timeCs })).max(200);
export const savedOnly = z
  .boolean()
  .optional()
  .describe('Refuse a swimmer who is not saved, rather than saving them');
