import { AGE_GROUP_NAMES, SCOPES, UNKNOWN_AGE } from '@swimtrack/core/ranking';
import { z } from 'zod';
import { cursorQuery, endpoint, pageOf } from './endpoint.ts';
import { feedRanking } from './feed/rankings.ts';
import * as field from './fields.ts';

const scope = z.enum(SCOPES);

const ranking = z.object({
  swimmerId: field.id,
  event: field.event,
  course: field.course,
  scope,
  rank: z.int(),
  /** How many are ranked on this server; for an official rank, what its publisher gave. */
  of: z.int().nullable(),
  ageGroup: z.string(),
  season: z.string(),
  percentile: z.int().nullable(),
  tied: z.boolean(),
  /** Supplied by the operator's feed, in place of the derived rank. */
  official: z.boolean(),
  /** The zone, LSC code or team id at the swim, and its name. */
  within: z.string().nullable(),
  withinName: z.string().nullable(),
  /** Null for an official rank with no swim on this server. */
  timeCs: z.int().nullable(),
});
export type Ranking = z.infer<typeof ranking>;

export const listRankings = endpoint({
  method: 'get',
  path: '/rankings',
  summary: "A swimmer's ranks in a season, by default their latest. Scope, ageGroup and event need Premium",
  access: 'user',
  inSpace: true,
  query: z.object({
    swimmerId: field.id,
    season: feedRanking.shape.season.optional(),
    course: field.course.optional(),
    scope: scope.optional(),
    ageGroup: feedRanking.shape.ageGroup.optional(),
    event: field.event.optional(),
  }),
  response: pageOf(ranking).extend({
    /** Those in which the swimmer is ranked, newest first. */
    seasons: z.array(z.string()),
  }),
});

/** A swimmer's place on a list, with the swim that earned it. */
export const listedSwim = z.object({
  swimmerId: field.id,
  name: z.string(),
  timeCs: z.int(),
  date: field.date,
  age: z.int().nullable(),
  meetName: z.string().nullable(),
});

const leaderboardEntry = listedSwim.extend({ rank: z.int(), teamName: z.string().nullable() });
export type LeaderboardEntry = z.infer<typeof leaderboardEntry>;

export const leaderboardQuery = z.object({
  season: field.season,
  course: field.course,
  event: field.event,
  sex: field.sex,
  ageGroup: z.enum([...AGE_GROUP_NAMES, UNKNOWN_AGE]),
  scope,
  /** The zone, LSC code or team id. */
  within: field.id.optional(),
  swimmerId: field.id.optional(),
  /** Whether the first page opens at the top or just above the swimmer. */
  from: z.enum(['top', 'swimmer']).optional(),
});
export type LeaderboardQuery = z.infer<typeof leaderboardQuery>;

export const getLeaderboard = endpoint({
  method: 'get',
  path: '/leaderboard',
  summary: 'Season bests, fastest first. Without Premium, swimmerId must name a swimmer who is on the list',
  access: 'user',
  inSpace: true,
  query: leaderboardQuery.extend(cursorQuery.shape),
  response: pageOf(leaderboardEntry).extend({
    of: z.int(),
    withinName: z.string().nullable(),
    /** Where `swimmerId` stands on this list. */
    swimmer: leaderboardEntry.nullable(),
  }),
});
