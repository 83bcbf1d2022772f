import type { Kysely, Selectable } from 'kysely';
import type { AccountTables } from './tables/accounts.ts';
import type { ClubTables } from './tables/club.ts';
import type { CoachTables } from './tables/coach.ts';
import type { GoalTables } from './tables/goals.ts';
import type { ImportTables } from './tables/imports.ts';
import type { KeptSwimTables } from './tables/kept-swims.ts';
import type { MeetDayTables } from './tables/meet-days.ts';
import type { OwnTimeTables } from './tables/own-times.ts';
import type { PointsRowTables } from './tables/points.ts';
import type { RankingTables } from './tables/rankings.ts';
import type { RecordTables } from './tables/records.ts';
import type { ResultTables } from './tables/results.ts';
import type { SavedSwimmerTables } from './tables/saved-swimmers.ts';
import type { SeasonTables } from './tables/season.ts';
import type { SpaceTables } from './tables/spaces.ts';
import type { StandardTables } from './tables/standards.ts';

// Dates and timestamps are ISO text and flags are 0 or 1, so that both engines give the same rows.
export type Tables = ResultTables &
  ImportTables &
  AccountTables &
  SpaceTables &
  GoalTables &
  SavedSwimmerTables &
  StandardTables &
  SeasonTables &
  CoachTables &
  ClubTables &
  MeetDayTables &
  RecordTables &
  RankingTables &
  OwnTimeTables &
  KeptSwimTables &
  PointsRowTables;

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
