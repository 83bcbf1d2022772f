import { STANDARD_TYPES, type Publication } from '@swimtrack/core/standards/publication';
import { z } from 'zod';
import { cursorQuery, done, endpoint, pageOf } from './endpoint.ts';
import * as field from './fields.ts';

const publicationFacts = z.object({
  id: field.id,
  name: z.string(),
  series: field.optionalText,
  shortName: field.optionalText,
  type: z.enum(STANDARD_TYPES),
  season: field.optionalText,
  publisher: field.optionalText,
  confirmed: z.boolean(),
  validFrom: field.date.nullable(),
  validTo: field.date.nullable(),
  meetStart: field.date.nullable(),
  entryDeadline: field.date.nullable(),
  zone: field.optionalText,
  lsc: field.optionalText,
  note: field.optionalText,
  isOwn: z.boolean().optional().describe("True for a space's own cuts"),
});

const ageBand = z.object({ ageMin: z.int().nullable(), ageMax: z.int().nullable() });
const setScope = ageBand.extend({ id: field.id, course: field.course, sex: field.eventSex });
const times = z.array(
  z.object({ event: field.event, level: z.string(), timeCs: z.int(), ceilingCs: z.int().nullable() }),
);

const publicationSummary = publicationFacts.extend({
  courses: z.array(field.course),
  ageBands: z.array(ageBand),
  hasRelays: z.boolean(),
  /** Changes whenever the publication's facts or times do. */
  revision: z.string(),
});
export type PublicationSummary = z.infer<typeof publicationSummary>;

export const publication = publicationSummary.extend({
  sets: z.array(setScope.extend({ times })),
}) satisfies z.ZodType<Publication>;

export const listPublications = endpoint({
  method: 'get',
  path: '/publications',
  summary: 'Every publication of time standards',
  access: 'public',
  response: pageOf(publicationSummary),
});

export const getPublication = endpoint({
  method: 'get',
  path: '/publications/{publicationId}',
  summary: 'A publication with all its sets and times',
  access: 'public',
  params: z.object({ publicationId: field.id }),
  response: publication,
});

const standardSet = publicationFacts.extend({
  ...setScope.shape,
  publicationId: field.id,
  ageGroup: z.string(),
});

const setParams = z.object({ setId: field.id });

export const listStandardSets = endpoint({
  method: 'get',
  path: '/standards',
  summary: 'Standard sets: one for each publication, course, sex and age band',
  access: 'public',
  query: cursorQuery.extend({
    type: z.enum(STANDARD_TYPES).optional(),
    course: field.course.optional(),
    sex: field.eventSex.optional(),
    age: z.coerce.number().pipe(field.age).optional(),
    season: field.text(40).optional(),
  }),
  response: pageOf(standardSet),
});

export const getStandardSet = endpoint({
  method: 'get',
  path: '/standards/{setId}',
  summary: 'A standard set with its times',
  access: 'public',
  params: setParams,
  response: standardSet.extend({ times }),
});

const savedStandard = setScope.extend({
  setId: field.id,
  publicationId: field.id,
  name: z.string(),
  addedAt: field.timestamp,
});
export type SavedStandard = z.infer<typeof savedStandard>;

export const listSavedStandards = endpoint({
  method: 'get',
  path: '/users/me/savedStandards',
  summary: 'The saved standard sets',
  access: 'user',
  inSpace: true,
  response: pageOf(savedStandard),
});

export const saveStandard = endpoint({
  method: 'put',
  path: '/users/me/savedStandards/{setId}',
  summary: 'Save a standard set',
  access: 'user',
  inSpace: true,
  params: setParams,
  response: savedStandard,
});

export const deleteSavedStandard = endpoint({
  ...saveStandard,
  method: 'delete',
  summary: 'Remove a saved standard set',
  response: done,
});
