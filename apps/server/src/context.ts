import type { Database } from './db/database.ts';
import type { Auth } from './features/accounts/auth.ts';

export interface ServerSettings {
  /** Made-up data, labelled as such in the app. */
  demo: boolean;
  /** Whether the local purchase service grants premium. Only the demo and tests turn this on. */
  localPurchases: boolean;
}

/** What every route is given. */
export interface ServerContext extends Database {
  auth: Auth;
  settings: ServerSettings;
  now: () => Date;
}
