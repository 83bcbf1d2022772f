export interface AccountTables {
  /** better-auth writes this table, and `session`, `account` and `verification`. */
  user: { id: string; email: string };
  secrets: { name: string; value: string };
  purchases: { store: 'apple' | 'google' | 'local'; purchaseId: string; userId: string; expiresAt: string };
}
