import type { Course } from '@swimtrack/core/event';
import type { Scope } from '@swimtrack/core/ranking';

/** A swimmer's season best on a board. One who changed clubs can have two: the best overall, and the best for the other club. */
export type SeasonBest = {
  swimmerId: string;
  /** A season, course, sex, age group and event, packed by `boardId`. */
  board: number;
  /** Counts from 0, fastest first. */
  position: number;
  timeCs: number;
  /** One bit for each scope in which this is the swimmer's best. */
  scopes: number;
  zone: string | null;
  lsc: string | null;
  teamId: string | null;
  meetId: string;
  date: string;
  age: number | null;
};

export interface RankingTables {
  seasonBests: SeasonBest;
  /** How many of a list's bests fall in each whole second. */
  bestsPerSecond: {
    /** The scope's bit. */
    scope: number;
    /** A zone, an LSC, or empty for the nation. */
    within: string;
    board: number;
    /** JSON pairs of second and count, fastest first. */
    counts: string;
  };
  officialRanks: {
    swimmerId: string;
    season: string;
    event: string;
    course: Course;
    ageGroup: string;
    scope: Scope;
    rank: number;
    of: number | null;
  };
}
