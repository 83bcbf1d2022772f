import type { Migration } from '../migration.ts';
import { createResults } from './001-results.ts';
import { createAccounts } from './002-accounts.ts';
import { createSavedSwimmers } from './003-saved-swimmers.ts';
import { createImports } from './004-imports.ts';
import { createStandards } from './005-standards.ts';
import { createRecords } from './006-records.ts';
import { createPoints } from './007-points.ts';
import { createRankings } from './008-rankings.ts';
import { createOwnTimes } from './009-own-times.ts';
import { createGoals } from './010-goals.ts';
import { createSeason } from './011-season.ts';
import { createCoach } from './012-coach.ts';
import { createSpaces } from './013-spaces.ts';
import { addMeetRules } from './014-meet-rules.ts';
import { addImportEvidence } from './015-import-evidence.ts';
import { addSeparateSwims } from './016-separate-swims.ts';
import { createOwnStandards } from './017-own-standards.ts';
import { createKeptSwims } from './018-kept-swims.ts';
import { createMeetDays } from './019-meet-days.ts';
import { createClub } from './020-club.ts';
import { createMeetSetups } from './021-meet-setups.ts';
import { listOutdatedSwimmers } from './022-outdated-swimmers.ts';
import { addMiddleNames } from './023-middle-names.ts';

/** Append only: a released migration never changes. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-results': createResults,
  '002-accounts': createAccounts,
  '003-saved-swimmers': createSavedSwimmers,
  '004-imports': createImports,
  '005-standards': createStandards,
  '006-records': createRecords,
  '007-points': createPoints,
  '008-rankings': createRankings,
  '009-own-times': createOwnTimes,
  '010-goals': createGoals,
  '011-season': createSeason,
  '012-coach': createCoach,
  '013-spaces': createSpaces,
  '014-meet-rules': addMeetRules,
  '015-import-evidence': addImportEvidence,
  '016-separate-swims': addSeparateSwims,
  '017-own-standards': createOwnStandards,
  '018-kept-swims': createKeptSwims,
  '019-meet-days': createMeetDays,
  '020-club': createClub,
  '021-meet-setups': createMeetSetups,
  '022-outdated-swimmers': listOutdatedSwimmers,
  '023-middle-names': addMiddleNames,
};
