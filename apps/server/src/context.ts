import type { Database } from './db/database.ts';
import type { Accounts } from './account/sign-in/accounts.ts';
import type { Stores } from './account/stores/stores.ts';
import type { LimitRate } from './http/rate-limits.ts';
import type { SharedAnswers } from './http/shared-answers.ts';
import type { OperatorSettings } from './settings.ts';

export interface ServerSettings extends OperatorSettings {
  /** Made-up data, labelled as such in the app. */
  demo: boolean;
  /** Whether the local purchase service grants premium. Only the demo and tests turn this on. */
  localPurchases: boolean;
}

/** What every route is given. */
export interface ServerContext extends Database {
  accounts: Accounts;
  stores: Stores;
  limitRate: LimitRate;
  sharedAnswers: SharedAnswers;
  settings: ServerSettings;
  now: () => Date;
}
