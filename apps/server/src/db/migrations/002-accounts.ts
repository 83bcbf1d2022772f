import type { Migration } from '../migration.ts';
import { ownedByUser, primaryKey, required } from './columns.ts';

export const createAccounts: Migration = async (schema, { text, timestamp, boolean }) => {
  const betterAuthTable = (name: string) =>
    schema
      .createTable(name)
      .addColumn('id', text, primaryKey)
      .addColumn('createdAt', timestamp, required)
      .addColumn('updatedAt', timestamp, required);

  await betterAuthTable('user')
    .addColumn('name', text, required)
    .addColumn('email', text, (column) => column.notNull().unique())
    .addColumn('emailVerified', boolean, required)
    .addColumn('image', text)
    .execute();

  await betterAuthTable('session')
    .addColumn('userId', text, ownedByUser)
    .addColumn('token', text, (column) => column.notNull().unique())
    .addColumn('expiresAt', timestamp, required)
    .addColumn('ipAddress', text)
    .addColumn('userAgent', text)
    .execute();

  await betterAuthTable('account')
    .addColumn('userId', text, ownedByUser)
    .addColumn('accountId', text, required)
    .addColumn('providerId', text, required)
    .addColumn('password', text)
    .addColumn('accessToken', text)
    .addColumn('refreshToken', text)
    .addColumn('idToken', text)
    .addColumn('accessTokenExpiresAt', timestamp)
    .addColumn('refreshTokenExpiresAt', timestamp)
    .addColumn('scope', text)
    .execute();

  await betterAuthTable('verification')
    .addColumn('identifier', text, required)
    // Only password resets are kept here, and their value is the user's id.
    .addColumn('value', text, ownedByUser)
    .addColumn('expiresAt', timestamp, required)
    .execute();

  await schema
    .createTable('secrets')
    .addColumn('name', text, primaryKey)
    .addColumn('value', text, required)
    .execute();

  await schema
    .createTable('purchases')
    .addColumn('store', text, required)
    .addColumn('purchaseId', text, required)
    .addColumn('userId', text, ownedByUser)
    .addColumn('expiresAt', text, required)
    .addColumn('statedAt', text, required)
    .addColumn('renews', 'integer', required)
    .addPrimaryKeyConstraint('purchasesKey', ['store', 'purchaseId'])
    .execute();

  await schema
    .createTable('attempts')
    .addColumn('id', text, primaryKey)
    .addColumn('kind', text, required)
    .addColumn('email', text, required)
    .addColumn('address', text, required)
    .addColumn('at', text, required)
    .execute();

  for (const column of ['email', 'address', 'at']) {
    await schema.createIndex(`attempts_${column}`).on('attempts').column(column).execute();
  }
  for (const table of ['session', 'account', 'purchases']) {
    await schema.createIndex(`${table}ByUser`).on(table).column('userId').execute();
  }
};
