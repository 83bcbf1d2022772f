import type { Database } from './db/database.ts';
import type { Accounts } from './account/sign-in/accounts.ts';
import type { Stores } from './account/stores/stores.ts';
import type { LimitRate } from './http/rate-limits.ts';
import type { SharedAnswers } from './http/shared-answers.ts';
import type { ServerSettings } from './settings.ts';

/** What every route is given. */
export interface ServerContext extends Database {
  accounts: Accounts;
  stores: Stores;
  limitRate: LimitRate;
  sharedAnswers: SharedAnswers;
  settings: ServerSettings;
  now: () => Date;
}
