import { EVENT_PATTERN } from '@swimtrack/core/event';
import type { MeetSetup } from '@swimtrack/core/meet-entries/limits';
import { EVENT_LIMIT } from '@swimtrack/core/season-planning/entries';
import { z } from 'zod';
import { eventFile } from './event-file.ts';
import * as field from './fields.ts';
import { rowEndpoints } from './space-rows.ts';

const MOST_EVENTS = 1000;
const MOST_DAYS = 60;

const eventCount = z.int().min(1).max(EVENT_LIMIT.most);
const day = z.int().min(1).max(MOST_DAYS).nullable();

export const storedEventFile = eventFile
  .refine(
    ({ events, sessions }) => Math.max(events.length, sessions.length) <= MOST_EVENTS,
    `A meet can have at most ${MOST_EVENTS} events`,
  )
  .refine(
    ({ events }) => events.every((each) => day.safeParse(each.day).success),
    `A meet lasts at most ${MOST_DAYS} days`,
  )
  .refine(
    ({ events }) => events.every(({ event }) => event === null || EVENT_PATTERN.test(event)),
    'Expected events such as "100 FR"',
  );

/** Every meet's setup until something is set. */
export const NO_SETUP: MeetSetup = { eventFile: null, dayLimit: null, bonus: null };

/** The id is the meet plan's. Where the plan or its entry limit holds a fact too, theirs stands. */
export const meetSetups = rowEndpoints({
  path: '/users/me/meetSetups',
  noun: 'meet setup',
  writer: 'premium',
  id: field.id,
  most: 50,
  fields: {
    eventFile: storedEventFile.nullable().default(null),
    dayLimit: eventCount.nullable().default(null),
    bonus: z
      .object({ perCut: eventCount, most: eventCount, needsBonusTime: z.boolean() })
      .nullable()
      .default(null),
  } satisfies { [Name in keyof MeetSetup]: z.ZodType<MeetSetup[Name]> },
});
export type StoredSetup = MeetSetup & { id: string };

export const absences = rowEndpoints({
  path: '/users/me/absences',
  noun: 'absence',
  writer: 'premium',
  most: 10_000,
  fields: {
    planId: field.id,
    swimmerId: field.id,
    day: day.describe("1 is the meet's first day, and null the whole meet"),
  },
});

export const eventChoices = rowEndpoints({
  path: '/users/me/eventChoices',
  noun: 'choice of event',
  writer: 'premium',
  most: 10_000,
  fields: {
    planId: field.id,
    swimmerId: field.id,
    number: field
      .text(20)
      .describe('The event to swim, of two with one stroke and distance that fit the swimmer'),
  },
});

const text = (most: number) => field.text(most).trim();

/** What an entries file says of its sender. */
export const clubFields = {
  name: text(60).min(1, 'Type the club’s name'),
  code: text(5)
    .toUpperCase()
    .regex(/^[A-Z\d-]+$/, 'Up to five letters or digits, such as SCSC'),
  lsc: text(2)
    .toUpperCase()
    .regex(/^([A-Z]{2})?$/, 'Two letters, such as PC'),
  contactName: text(60).min(1, 'The host needs someone to call'),
  contactPhone: text(30).regex(/^\D*(\d\D*){7,12}$/, 'Type a number of 7 to 12 digits'),
};

export const clubDetails = rowEndpoints({
  path: '/users/me/clubDetails',
  noun: 'set of club details',
  writer: 'premium',
  id: field.id,
  most: 1,
  fields: clubFields,
});
export type ClubDetails = z.infer<typeof clubDetails.put.response>;
