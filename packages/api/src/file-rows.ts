// The rows that a user's file can hold. They are what the file said, so they are checked again when saved.
import { z } from 'zod';
import * as field from './fields.ts';

const text = z.string().nullable();
const count = z.int().nullable();
const ageBand = { ageMin: count, ageMax: count };

export const fileMeet = z.object({
  name: z.string(),
  startDate: text,
  endDate: text,
  course: field.course.nullable(),
  /** The day on which the file's ages are taken. */
  ageDate: text,
  altitudeFeet: z.number().nullable(),
});

const person = {
  /** "First Last". */
  name: z.string(),
  sex: field.sex.nullable(),
  age: count,
  team: text,
};

/** A swimmer as one meet of the file, or a roster, wrote them. */
export const fileSwimmer = z.object({
  ...person,
  givenName: text,
  familyName: text,
  preferredName: text,
  teamCode: text,
  lsc: text,
  birthDate: text,
  birthYear: count,
  memberId: text,
  /** A roster's training group. */
  group: text,
  /** A place in `meets`. Null in a roster. */
  meet: count,
});
export type FileSwimmer = z.infer<typeof fileSwimmer>;

export const fileSwim = z.object({
  ...person,
  /** A place in `swimmers`, as `meet` is in `meets`. */
  swimmer: z.int(),
  meet: z.int(),
  birthDate: text,
  memberId: text,
  event: z.string(),
  course: field.course,
  round: field.round.nullable(),
  /** Null only for a DQ. */
  timeCs: count,
  dq: z.boolean(),
  leadOff: z.boolean(),
  date: z.string(),
  place: count,
  splits: z.array(z.object({ distance: z.number(), timeCs: z.int() })).nullable(),
});

/** A swimmer's place in a heat sheet or psych sheet. A relay gives one for each leg that it names. */
export const fileEntry = z.object({
  ...person,
  /** Null for a relay that names nobody, whose seed still tells how long its heat takes. */
  name: text,
  event: z.string(),
  course: field.course.nullable(),
  /** As printed, such as "4" or "12A". */
  eventNumber: z.string(),
  round: field.round.nullable(),
  /** Heat and lane are null in a psych sheet, and for an alternate. */
  heat: count,
  lane: count,
  /** The heat's printed start, as HH:MM on the 24-hour clock. */
  startsAt: text,
  /** The place in a psych sheet. */
  rank: count,
  /** 1 for the first alternate of a final. */
  alternate: count,
  /** Null for no time. In a finals program, the prelim time. */
  seedCs: count,
  /** The course that the seed is marked with, if any. */
  seedCourse: field.course.nullable(),
  exhibition: z.boolean(),
  /** The heat is listed with the prelims, and swum in the finals session. */
  swimsWithFinals: z.boolean(),
  /** The seed is the whole relay's. */
  relay: z.object({ letter: text, leg: count }).nullable(),
});
export type FileEntry = z.infer<typeof fileEntry>;

/** One round of an event, in the order swum. */
export const fileEvent = z.object({
  number: z.string(),
  sex: field.eventSex.nullable(),
  ...ageBand,
  event: z.string(),
  course: field.course.nullable(),
  round: field.round.nullable(),
  /** 1 is the meet's first day. */
  day: count,
  /** A session's `number`. */
  session: text,
  /** HH:MM on the 24-hour clock. */
  startsAt: text,
  entryCount: count,
  heatCount: count,
  /** Set where a timed final's fastest heats are swum in another session than the rest. */
  heats: z.enum(['slower', 'fastest']).optional(),
});
export type FileEvent = z.infer<typeof fileEvent>;

export const fileSession = z.object({
  /** As printed, such as "1" or "1A". Null where a heat sheet gives only a title. */
  number: text,
  title: text,
  day: count,
  startsAt: text,
  finishesAt: text,
});
export type FileSession = z.infer<typeof fileSession>;

export const fileCut = z.object({
  sex: field.eventSex.nullable(),
  ...ageBand,
  event: z.string(),
  course: field.course.nullable(),
  level: z.string(),
  timeCs: z.int(),
  /** The too-fast limit printed beside the cut. A sheet of cuts also lists it as a row of level "Cut Off". */
  ceilingCs: count,
});
export type FileCut = z.infer<typeof fileCut>;

/** What a table of cuts says of itself. */
export const cutsFacts = z.partialRecord(
  z.enum([
    'name',
    'type',
    'season',
    'publisher',
    'lsc',
    'zone',
    'validFrom',
    'validTo',
    'meetStart',
    'entryDeadline',
  ]),
  z.string(),
);
export type CutsFacts = z.infer<typeof cutsFacts>;

export const fileRecord = z.object({
  sex: field.eventSex.nullable(),
  ...ageBand,
  event: z.string(),
  course: field.course,
  timeCs: z.int(),
  holder: z.string(),
  /** A whole date, a month or a year. */
  date: text,
  meet: text,
});
export type FileRecord = z.infer<typeof fileRecord>;

/** A line that looks like a swim, entry or cut, and was not understood. */
export const unreadLine = z.object({
  /** Null in a file without pages. */
  page: count,
  text: z.string(),
  reason: z.string(),
});
export type UnreadLine = z.infer<typeof unreadLine>;
