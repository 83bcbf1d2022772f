import { z } from 'zod';
import { done, endpoint } from './endpoint.ts';
import * as field from './fields.ts';
import { privateSwimmer } from './saved-swimmers.ts';
import { LIST_LIMITS } from './spaces.ts';

export const MAX_GROUP_LENGTH = 60;
export const MAX_MEMBER_ID_LENGTH = 40;

/** A field that is left out stays as it is, and null clears it. */
const rosterChange = z.object({
  swimmerId: field.id,
  trainingGroup: field.text(MAX_GROUP_LENGTH).trim().min(1).nullable().optional(),
  memberId: field.text(MAX_MEMBER_ID_LENGTH).trim().min(1).nullable().optional(),
  birthday: field.date.optional(),
});
export type RosterChange = z.infer<typeof rosterChange>;

const { most } = LIST_LIMITS.savedSwimmers;

export const changeRoster = endpoint({
  method: 'patch',
  path: '/users/me/roster',
  summary:
    'Add private swimmers, then set training groups, birthdays and member ids, all or none. A swimmer who is no longer saved is passed over',
  access: 'premium',
  inSpace: true,
  body: z.object({
    newSwimmers: z
      .array(privateSwimmer.extend({ id: z.uuid() }))
      .max(most)
      .default([]),
    changes: z.array(rosterChange).max(most),
  }),
  response: done,
});
