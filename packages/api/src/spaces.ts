import { z } from 'zod';
import { done, endpoint, pageOf } from './endpoint.ts';
import * as field from './fields.ts';

export const MAX_MEMBERS = 5;
export const MAX_JOINED_SPACES = 10;
export const INVITE_DAYS = 7;

/** On any plan. Typed times, goals, meets and the lists of `rowEndpoints` state theirs beside their calls. */
export const LIST_LIMITS = {
  savedSwimmers: { most: 2000, noun: 'saved swimmers' },
  clubRecords: { most: 3000, noun: 'older club records' },
  savedStandards: { most: 500, noun: 'saved standards' },
  meetEntries: { most: 20_000, noun: 'swimmers entered, over all meets' },
  relayLegs: { most: 20_000, noun: 'relay legs, over all meets' },
};

/** A space has its owner's id, and is named by the owner's email. */
const space = z.object({
  id: z.string(),
  name: z.string(),
  isOwner: z.boolean(),
  unused: z
    .literal(true)
    .optional()
    .describe("On the account's own space, if it is empty and another has been joined"),
});
export type SpaceSummary = z.infer<typeof space>;

export const listSpaces = endpoint({
  method: 'get',
  path: '/users/me/spaces',
  summary: "This account's own space, then those that it has joined",
  access: 'user',
  response: pageOf(space),
});

export const getRevision = endpoint({
  method: 'get',
  path: '/users/me/revision',
  summary: 'A value that changes whenever anything in the space does',
  access: 'user',
  inSpace: true,
  response: z.object({ revision: z.string() }),
});

const invite = z.object({ code: z.string(), url: z.string(), expires: field.timestamp });
export type Invite = z.infer<typeof invite>;

export const createInvite = endpoint({
  method: 'post',
  path: '/users/me/invites',
  summary: `Make a link that lets one person into the space within ${INVITE_DAYS} days. For the owner`,
  access: 'user',
  inSpace: true,
  rateLimit: 'costly',
  response: invite,
});

export const cancelInvites = endpoint({
  ...createInvite,
  method: 'delete',
  summary: 'Cancel every link that has not been used. For the owner',
  response: done,
});

const codeParams = z.object({ code: field.id });

export const getInvite = endpoint({
  method: 'get',
  path: '/invites/{code}',
  summary: 'What an unused link gives: a space, named by its owner, or a team',
  access: 'public',
  rateLimit: 'password',
  params: codeParams,
  response: z.object({ kind: z.enum(['space', 'team']), name: z.string() }),
});

export const acceptInvite = endpoint({
  method: 'post',
  path: '/invites/{code}/accept',
  summary: "Use a link. It gives the space joined; a team's link gives the account's own",
  access: 'user',
  rateLimit: 'costly',
  params: codeParams,
  response: space,
});

const member = z.object({ id: z.string(), email: z.string() });
export type Member = z.infer<typeof member>;

export const listMembers = endpoint({
  method: 'get',
  path: '/users/me/members',
  summary: 'The people whom the owner has let into the space',
  access: 'user',
  inSpace: true,
  response: pageOf(member),
});

export const removeMember = endpoint({
  method: 'delete',
  path: '/users/me/members/{userId}',
  summary: 'The owner removes anyone, and a member themself',
  access: 'user',
  inSpace: true,
  params: z.object({ userId: field.id }),
  response: done,
});
