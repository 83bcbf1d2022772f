import { CLOCK_PATTERN } from '@swimtrack/core/meet-day/clock';
import { z } from 'zod';
import { done, endpoint } from './endpoint.ts';
import * as field from './fields.ts';
import { rowEndpoints } from './space-rows.ts';

const clock = z.string().regex(CLOCK_PATTERN, 'Expected a time of day such as 08:30');
const eventNumber = field.text(10).min(1);
const heat = z.int().min(1).max(999);
const orNull = <Schema extends z.ZodType>(schema: Schema) => schema.nullable().default(null as never);

export const meetDays = rowEndpoints({
  path: '/users/me/meetDays',
  noun: 'meet day',
  most: 200,
  fields: { name: field.name, firstDay: field.date, lastDay: field.date, course: field.course },
});
export type StoredMeetDay = z.infer<typeof meetDays.put.response>;

const sessionEvent = z.object({
  number: eventNumber,
  event: field.event,
  round: field.round.nullable(),
  withFinals: z.boolean(),
  heats: z.array(z.object({ heat, seconds: z.int().min(0).max(3600), startsAt: clock.nullable() })).max(200),
});

/** The running order of a session, from a heat sheet or timeline. It names nobody. */
export const meetSessions = rowEndpoints({
  path: '/users/me/meetSessions',
  noun: 'meet session',
  most: 500,
  fields: {
    meetDayId: z.guid(),
    source: z.enum(['heatSheet', 'timeline']),
    title: field.name,
    date: orNull(field.date),
    events: z
      .array(sessionEvent)
      .max(300)
      .refine((events) => events.flatMap(({ heats }) => heats).length <= 1000, 'At most 1,000 heats'),
    startsAt: orNull(clock),
    inWater: orNull(z.object({ eventNumber, heat, at: clock })),
  },
});
export type StoredSession = z.infer<typeof meetSessions.put.response>;

/** A swim's result is the own time that has the swim's id, so two people who type it make one time. */
export const meetSwims = rowEndpoints({
  path: '/users/me/meetSwims',
  noun: 'meet swim',
  most: 10_000,
  fields: {
    meetDayId: z.guid(),
    swimmerId: field.id,
    event: field.event,
    eventNumber: orNull(eventNumber),
    round: orNull(field.round),
    heat: orNull(heat),
    lane: orNull(z.int().min(0).max(99)),
    alternate: orNull(z.int().min(1).max(99)),
    leg: orNull(z.int().min(1).max(8)),
    withFinals: z.boolean().default(false),
    date: orNull(field.date),
    outcome: orNull(z.enum(['scratched', 'relay-dq'])),
    relayCs: orNull(field.timeCs),
  },
});
export type StoredSwim = z.infer<typeof meetSwims.put.response>;

export const MAX_SWIMS_PER_SAVE = 200;

export const putMeetSwims = endpoint({
  method: 'put',
  path: meetSwims.list.path,
  summary: 'Add several meet swims, all or none',
  access: 'user',
  inSpace: true,
  body: z.object({
    swims: z
      .array(meetSwims.put.body.extend({ id: z.guid() }))
      .min(1)
      .max(MAX_SWIMS_PER_SAVE),
  }),
  response: done,
});
