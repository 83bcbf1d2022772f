import { z } from 'zod';
import { cursorQuery, endpoint, pageOf } from './endpoint.ts';
import * as field from './fields.ts';
import { listedSwim } from './rankings.ts';
import { swimmer } from './swimmers.ts';

const teamParams = z.object({ teamId: field.id });

export const getTeam = endpoint({
  method: 'get',
  path: '/teams/{teamId}',
  summary: "A team's name and LSC",
  access: 'user',
  params: teamParams,
  response: z.object({ id: field.id, name: z.string(), lsc: z.string().nullable() }),
});

const rosterEntry = swimmer.extend({
  /** The latest season with a ranked swim. */
  lastSeason: z.string().nullable(),
});
export type RosterEntry = z.infer<typeof rosterEntry>;

export const getRoster = endpoint({
  method: 'get',
  path: '/teams/{teamId}/roster',
  summary: 'The swimmers whose latest swim was for a team',
  access: 'premium',
  inSpace: true,
  params: teamParams,
  query: cursorQuery,
  response: pageOf(rosterEntry),
});

const teamRecord = z.object({
  course: field.course,
  sex: field.sex,
  /** An age group, or "Open" for all ages. */
  ageGroup: z.string(),
  event: field.event,
  timeCs: z.int(),
  /** More than one in a tie, earliest first. */
  holders: z.array(listedSwim),
});
export type TeamRecord = z.infer<typeof teamRecord>;

export const listTeamRecords = endpoint({
  method: 'get',
  path: '/teams/{teamId}/records',
  summary: 'The fastest swims made for a team, by course, sex, age group and event',
  access: 'premium',
  inSpace: true,
  params: teamParams,
  response: pageOf(teamRecord),
});
