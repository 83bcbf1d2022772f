import { yearOf } from '@swimtrack/core/calendar';
import { z } from 'zod';
import { done, endpoint, pageOf } from './endpoint.ts';
import * as field from './fields.ts';
import { someOf } from './space-rows.ts';
import { swimmer, swimmerParams, type Swimmer } from './swimmers.ts';

/** An age that a file gave, and the day on which it held. */
const seenAge = z.object({ date: field.date, age: field.age });

const savedSwimmer = swimmer.extend({
  swimmerId: field.id,
  addedAt: field.timestamp,
  /** Added by hand, and unknown outside this space. */
  isPrivate: z.boolean(),
  /** As entered in this space. */
  enteredBirthday: field.date.nullable(),
  /** From the results, and only for a coach whom the operator has granted the swimmer's team. */
  rosterBirthday: field.date.optional(),
  /** As entered in this space, or read from one of its files. */
  memberId: field.optionalText.optional(),
  trainingGroup: field.optionalText.optional(),
  /** These two are a private swimmer's, from the file that they were added from. */
  teamCode: field.optionalText.optional(),
  seenAge: seenAge.nullable().optional(),
  /** Changes whenever their swims from files do. Absent until some are kept. */
  keptRevision: z.string().optional(),
});
export type SavedSwimmer = z.infer<typeof savedSwimmer>;

export const listSavedSwimmers = endpoint({
  method: 'get',
  path: '/users/me/savedSwimmers',
  summary: 'The saved swimmers',
  access: 'user',
  inSpace: true,
  response: pageOf(savedSwimmer),
});

export const saveSwimmer = endpoint({
  method: 'put',
  path: '/users/me/savedSwimmers/{swimmerId}',
  summary: "Save a swimmer, within the plan's limit",
  access: 'user',
  inSpace: true,
  params: swimmerParams,
  response: savedSwimmer,
});

export const deleteSavedSwimmer = endpoint({
  ...saveSwimmer,
  method: 'delete',
  summary: 'Remove a saved swimmer, with their goals and own times',
  response: done,
});

export const setBirthday = endpoint({
  ...saveSwimmer,
  path: '/users/me/savedSwimmers/{swimmerId}/birthday',
  summary: "Enter or clear a saved swimmer's birthday, which this space alone sees",
  body: z.object({ birthday: field.date.nullable() }),
});

export const privateSwimmer = z.object({
  name: field.name,
  sex: field.sex,
  /** Without one, the age is narrowed from `birthYear`, `seenAge` and the ages on their swims. */
  birthday: field.date.nullable(),
  birthYear: z.int().min(1900).max(2200).nullable().optional(),
  seenAge: seenAge.nullable().optional(),
  teamName: field.name.nullable().optional(),
  teamCode: field.text(20).nullable().optional(),
  lsc: field.text(20).nullable().optional(),
  memberId: field.text(40).nullable().optional(),
});
export type PrivateSwimmer = z.infer<typeof privateSwimmer>;

export const putPrivateSwimmer = endpoint({
  method: 'put',
  path: '/users/me/privateSwimmers/{swimmerId}',
  summary: "Add or edit a swimmer whom this space alone sees, within the plan's limit",
  access: 'user',
  inSpace: true,
  params: z.object({ swimmerId: z.uuid() }),
  body: privateSwimmer,
  response: savedSwimmer,
});

export const editPrivateSwimmer = endpoint({
  ...putPrivateSwimmer,
  method: 'patch',
  summary: "Change some of a private swimmer's details",
  body: someOf(privateSwimmer),
});

export const linkPrivateSwimmer = endpoint({
  ...putPrivateSwimmer,
  method: 'post',
  path: '/users/me/privateSwimmers/{swimmerId}/link',
  summary: 'Replace a private swimmer with an imported one, keeping the birthday, typed times and goals',
  body: z.object({ toSwimmerId: field.id }),
});

export const asSavedSwimmer = (swimmer: Swimmer, addedAt: string): SavedSwimmer => ({
  ...swimmer,
  swimmerId: swimmer.id,
  addedAt,
  isPrivate: false,
  enteredBirthday: null,
});

export const asSavedPrivateSwimmer = (
  id: string,
  { name, sex, birthday, birthYear, seenAge, teamName, teamCode, lsc, memberId }: PrivateSwimmer,
  addedAt: string,
): SavedSwimmer => ({
  id,
  name,
  sex,
  birthYear: birthday ? yearOf(birthday) : (birthYear ?? null),
  ageGroup: null,
  teamId: null,
  teamName: teamName ?? null,
  lsc: lsc ?? null,
  zone: null,
  revision: 0,
  swimmerId: id,
  addedAt,
  isPrivate: true,
  enteredBirthday: birthday,
  ...(teamCode && { teamCode }),
  ...(memberId && { memberId }),
  ...(seenAge && { seenAge }),
});
