import type { OwnCuts } from '@swimtrack/core/own-cuts/publication';
import { STANDARD_TYPES } from '@swimtrack/core/standards/publication';
import { z } from 'zod';
import { done, endpoint, pageOf } from './endpoint.ts';
import { agesInOrder } from './feed/age-band.ts';
import * as field from './fields.ts';
import { someOf } from './space-rows.ts';
import { publication } from './standards.ts';

/** Every device of a space keeps all of them, so the total is limited too. */
export const OWN_CUTS_LIMITS = { tables: 100, timesInTable: 6000, timesInSpace: 20_000 };

const optional = <Schema extends z.ZodType>(schema: Schema) => schema.nullable().default(null);

const keyFields = {
  sex: z.enum(field.eventSex.options, 'Say whom each cut is for: F, M or X'),
  // 0 and 99 are the usual ways to write an open end.
  ageMin: optional(field.age).overwrite((age) => age || null),
  ageMax: optional(field.ageLimit).overwrite((age) => (age && age < 99 ? age : null)),
  course: z.enum(field.course.options, "Say each cut's course: SCY, SCM or LCM"),
  event: field.event,
  level: field.text(40).trim().min(1).default('Qualifying'),
};

const cut = z
  .object({ ...keyFields, timeCs: field.timeCs, ceilingCs: field.timeCs.nullish() })
  .check(agesInOrder);

const { timesInTable } = OWN_CUTS_LIMITS;
const listOf = <Item extends z.ZodType>(item: Item) =>
  z.array(item).max(timesInTable, `A table holds at most ${timesInTable} times`);

const facts = z.object({
  name: field.name,
  shortName: optional(field.text(60).trim().min(1)),
  type: optional(z.enum(STANDARD_TYPES)),
  season: optional(field.text(40)),
  publisher: optional(field.name),
  confirmed: z.boolean().default(true),
  validFrom: optional(field.date),
  validTo: optional(field.date),
  meetStart: optional(field.date),
  entryDeadline: optional(field.date),
  zone: optional(field.text(40)),
  lsc: optional(field.text(20).toUpperCase()),
  note: optional(field.text(1000)),
});

export const ownCutsInput = facts
  .extend({ times: listOf(cut).describe('Empty for a meet that anyone may enter') })
  .refine(({ validFrom, validTo }) => !validFrom || !validTo || validFrom <= validTo, {
    path: ['validTo'],
    error: 'The qualifying window ends before it starts',
  });
export type OwnCutsInput = z.input<typeof ownCutsInput>;

const access = { access: 'user', inSpace: true } as const;

export const listOwnStandards = endpoint({
  ...access,
  method: 'get',
  path: '/users/me/ownStandards',
  summary: `The space's own cuts, as they were given: at most ${OWN_CUTS_LIMITS.tables} tables and ${OWN_CUTS_LIMITS.timesInSpace} times`,
  response: pageOf(facts.extend({ id: z.string(), times: z.array(cut) }) satisfies z.ZodType<OwnCuts>),
});

export const getOwnStandards = endpoint({
  ...access,
  method: 'get',
  path: '/users/me/ownStandards/{id}',
  summary: 'Own cuts as a publication',
  params: z.object({ id: z.guid('Expected a UUID') }),
  response: publication,
});

export const saveOwnStandards = endpoint({
  ...getOwnStandards,
  method: 'put',
  summary:
    "Add or replace own cuts, whose id then serves as a meet plan's publicationId. Of two times for one cut, the faster stands",
  body: ownCutsInput,
});

export const editOwnStandards = endpoint({
  ...getOwnStandards,
  method: 'patch',
  summary: 'Change some facts, add or replace the times in `put`, and drop those in `remove`',
  body: someOf(facts).extend({
    put: listOf(cut).optional(),
    remove: listOf(z.object(keyFields)).optional(),
  }),
});

export const deleteOwnStandards = endpoint({
  ...getOwnStandards,
  method: 'delete',
  summary: 'Delete own cuts, with their meets, entries and stars. A goal made from one keeps its time',
  response: done,
});
