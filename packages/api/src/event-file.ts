import { GUESSED_FACTS, type EventFile } from '@swimtrack/core/meet-entries/event-file';
import { z } from 'zod';
import * as field from './fields.ts';

const text = field.text(200).nullable();
const date = field.date.nullable();
const count = z.int().nullable();

const limits = z.object({ total: count, individual: count, relay: count });

const meetEvent = z.object({
  number: field.text(20),
  sex: field.eventSex,
  ageMin: count,
  ageMax: count,
  event: text,
  isRelay: z.boolean(),
  hasPrelims: z.boolean(),
  feeCents: count,
  session: text,
  order: count,
  day: count,
  times: z.array(z.object({ course: field.course, event: field.text(20), cutCs: count, ceilingCs: count })),
});

/** A meet as its host set it up. */
export const eventFile = z.object({
  type: z.enum(['ev3', 'hyv']),
  name: field.text(200),
  venue: text,
  city: text,
  state: text,
  lsc: text,
  startDate: field.date,
  endDate: date,
  ageUpDate: date,
  entryDeadline: date,
  timesSince: date,
  course: field.course,
  courses: z.array(field.course),
  altitudeFeet: z.number().nullable(),
  limits,
  surcharges: z.object({ teamCents: count, swimmerCents: count, facilityCents: count }),
  sessions: z.array(z.object({ number: field.text(20), day: count, startsAt: text, limits })),
  events: z.array(meetEvent),
  guessed: z.array(z.enum(GUESSED_FACTS)),
  warnings: z.array(z.string()),
}) satisfies z.ZodType<EventFile>;
