import { parseBand } from '@swimtrack/core/age-group';
import { isRelay } from '@swimtrack/core/event';
import { LEGS, RELAY_LETTERS } from '@swimtrack/core/relays/relay';
import { EVENT_LIMIT } from '@swimtrack/core/season-planning/entries';
import { z } from 'zod';
import { done, endpoint, pageOf } from './endpoint.ts';
import * as field from './fields.ts';

const MAX_SQUAD = 2000;

const tooMany = `At most ${MAX_SQUAD} swimmers fit in one step`;
const isDistinct = (values: unknown[]) => new Set(values).size === values.length;
const planParams = z.object({ planId: field.id });

export const saveRoster = endpoint({
  method: 'post',
  path: '/users/me/savedSwimmers',
  summary: 'Save many swimmers at once. Those already saved, or no longer on the server, are passed over',
  access: 'premium',
  inSpace: true,
  body: z.object({ swimmerIds: z.array(field.id).max(MAX_SQUAD, tooMany) }),
  response: done,
});

export const listCoachedTeams = endpoint({
  method: 'get',
  path: '/users/me/coachedTeams',
  summary: 'The teams that the operator has granted to this account',
  access: 'user',
  response: pageOf(z.object({ id: field.id, name: z.string(), code: field.optionalText.optional() })),
});

const swimmerEvents = z.object({
  swimmerId: field.id,
  events: z
    .array(field.event.refine((event) => !isRelay(event), 'A relay is entered as a relay'))
    .max(EVENT_LIMIT.most)
    .refine(isDistinct, 'An event is listed twice'),
});
export type SwimmerEvents = z.infer<typeof swimmerEvents>;

const meetEntry = swimmerEvents.extend({ id: z.string(), planId: field.id });
export type MeetEntry = z.infer<typeof meetEntry>;

export const asMeetEntry = (planId: string, { swimmerId, events }: SwimmerEvents): MeetEntry => ({
  id: `${planId}/${swimmerId}`,
  planId,
  swimmerId,
  events,
});

export const listMeetEntries = endpoint({
  method: 'get',
  path: '/users/me/meetEntries',
  summary: 'The individual events entered, by meet and swimmer',
  access: 'user',
  inSpace: true,
  response: pageOf(meetEntry),
});

export const enterSwimmers = endpoint({
  method: 'put',
  path: '/users/me/meetEntries/{planId}',
  summary: "Set the events of some saved swimmers, within the meet's limit. No events withdraws a swimmer",
  access: 'premium',
  inSpace: true,
  params: planParams,
  body: z.object({ swimmers: z.array(swimmerEvents).max(MAX_SQUAD, tooMany) }),
  response: done,
});

const entryChange = z.object({
  swimmerId: field.id,
  add: swimmerEvents.shape.events.default([]),
  remove: z
    .array(field.event)
    .max(2 * EVENT_LIMIT.most)
    .default([]),
});
export type EntryChange = z.infer<typeof entryChange>;

export const changeEntries = endpoint({
  ...enterSwimmers,
  method: 'patch',
  summary:
    "Enter swimmers in some events and withdraw them from others, within the meet's limit. The rest stay",
  body: z.object({ swimmers: z.array(entryChange).max(MAX_SQUAD, tooMany) }),
});

const savedOnly = z
  .boolean()
  .optional()
  .describe('Refuse a meet that is not on the list, in place of adding it');

const eventLimit = z.object({ eventLimit: z.int().min(1).max(EVENT_LIMIT.most) });

export const listEntryLimits = endpoint({
  method: 'get',
  path: '/users/me/entryLimits',
  summary: `The events allowed to each swimmer, by meet. A meet that is not listed allows ${EVENT_LIMIT.usual}`,
  access: 'user',
  inSpace: true,
  response: pageOf(eventLimit.extend({ id: field.id })),
});

export const setEntryLimit = endpoint({
  method: 'put',
  path: '/users/me/entryLimits/{planId}',
  summary: 'Set how many individual events a meet allows each swimmer',
  access: 'premium',
  inSpace: true,
  params: planParams,
  body: eventLimit.extend({ savedOnly }),
  response: eventLimit,
});

const relayLineups = z.object({
  event: field.event.refine(isRelay, 'Expected a relay such as "200 MED-R"'),
  sex: field.eventSex,
  ages: field.text(20).refine((ages) => parseBand(ages) !== null, 'Expected ages such as "11-12" or "Open"'),
  /** The A, B and C relays, in swimming order. A leg is null once its swimmer is no longer saved. */
  lineups: z
    .array(z.array(field.id.nullable()).length(LEGS))
    .max(RELAY_LETTERS.length)
    .refine((lineups) => isDistinct(lineups.flat().filter(Boolean)), 'A swimmer has two legs in one event'),
});
export type RelayLineups = z.infer<typeof relayLineups>;

const relayEntry = relayLineups.extend({ id: z.string(), planId: field.id });
export type RelayEntry = z.infer<typeof relayEntry>;

export const asRelayEntry = (planId: string, { event, sex, ages, lineups }: RelayLineups): RelayEntry => ({
  id: [planId, event, sex, ages].join('/'),
  planId,
  event,
  sex,
  ages,
  lineups,
});

export const listRelayEntries = endpoint({
  method: 'get',
  path: '/users/me/relayEntries',
  summary: 'The relays entered, by meet and event',
  access: 'user',
  inSpace: true,
  response: pageOf(relayEntry),
});

export const enterRelays = endpoint({
  method: 'put',
  path: '/users/me/relayEntries/{planId}',
  summary: 'Set the relays of one event. No lineups withdraws them',
  access: 'premium',
  inSpace: true,
  params: planParams,
  body: relayLineups.extend({ savedOnly }),
  response: done,
});

const entriesFile = z.object({
  name: z.string(),
  mimeType: z.string(),
  base64: z.string(),
  /** What to check before sending the file on. */
  notes: z.array(z.string()),
  rejections: z
    .array(z.string())
    .optional()
    .describe('Of an SDIF file: all in it that a host would turn down'),
});
export type EntriesFile = z.infer<typeof entriesFile>;

export const getEntriesSpreadsheet = endpoint({
  method: 'get',
  path: '/users/me/meetEntries/{planId}/spreadsheet',
  summary: "A meet's entries as an XLSX workbook, with the proof of each time",
  access: 'premium',
  inSpace: true,
  rateLimit: 'costly',
  params: planParams,
  response: entriesFile,
});

export const getClubSdif = endpoint({
  ...getEntriesSpreadsheet,
  path: '/users/me/meetEntries/{planId}/sdif',
  summary: "Everyone's entries as an SDIF file, with the space's club details, birth dates and member ids",
});

export const getEntriesSdif = endpoint({
  ...getEntriesSpreadsheet,
  path: '/users/me/meetEntries/{planId}/sdif/{teamId}',
  summary: "A granted team's entries as an SDIF file, which holds birth dates and member ids",
  params: planParams.extend({ teamId: field.id }),
  // Whom the host can call, in place of the contact in the club's details.
  query: z.object({ contactName: field.text(60).optional(), contactPhone: field.text(30).optional() }),
});
