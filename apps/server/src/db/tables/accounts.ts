import type { ColumnType } from 'kysely';

/** better-auth's timestamps, which PostgreSQL gives as dates and SQLite as text. */
type Timestamp = ColumnType<Date | string, string, string>;

export interface PurchaseRow {
  store: 'apple' | 'google' | 'local';
  purchaseId: string;
  userId: string;
  /** When the purchase stops granting Premium. */
  expiresAt: string;
  /** When the store said so. */
  statedAt: string;
  renews: 0 | 1;
}

export interface AccountTables {
  /** better-auth writes this table, and `session`, `account` and `verification`. */
  user: { id: string; email: string; createdAt: Timestamp };
  session: { userId: string; token: string; expiresAt: Timestamp };
  /** The sessions of deleted accounts, so that their devices can be told. Nothing here says whose they were. */
  deletedSessions: { token: string; expiresAt: string };
  verification: { value: string };
  secrets: { name: string; value: string };
  /** `email` and `address` are keyed digests. */
  attempts: { id: string; kind: 'wrongPassword' | 'resetMail'; email: string; address: string; at: string };
  purchases: PurchaseRow;
}
