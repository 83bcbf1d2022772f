import { z } from 'zod';
import { done, endpoint, pageOf } from './endpoint.ts';
import * as field from './fields.ts';
import { swimmer, swimmerParams } from './swimmers.ts';

export const savedSwimmer = swimmer.extend({
  swimmerId: field.id,
  addedAt: field.timestamp,
  /** Added by this account and unknown to any other. */
  isPrivate: z.boolean(),
  /** As this account entered it. */
  enteredBirthday: field.date.nullable(),
});
export type SavedSwimmer = z.infer<typeof savedSwimmer>;

export const listSavedSwimmers = endpoint({
  method: 'get',
  path: '/users/me/savedSwimmers',
  summary: 'The saved swimmers',
  access: 'user',
  response: pageOf(savedSwimmer),
});

export const saveSwimmer = endpoint({
  method: 'put',
  path: '/users/me/savedSwimmers/{swimmerId}',
  summary: "Save a swimmer, within the plan's limit",
  access: 'user',
  params: swimmerParams,
  response: savedSwimmer,
});

export const deleteSavedSwimmer = endpoint({
  ...saveSwimmer,
  method: 'delete',
  summary: 'Remove a saved swimmer, with their goals and typed times',
  response: done,
});
