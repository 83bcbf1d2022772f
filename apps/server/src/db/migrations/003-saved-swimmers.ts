import type { Migration } from '../migration.ts';
import { ownedByUser, required } from './columns.ts';

export const createSavedSwimmers: Migration = async (schema, { text }) => {
  await schema
    .createTable('savedSwimmers')
    .addColumn('userId', text, ownedByUser)
    .addColumn('swimmerId', text, required)
    .addColumn('addedAt', text, required)
    .addColumn('enteredBirthday', text)
    .addColumn('privateName', text)
    .addColumn('privateSex', text)
    .addPrimaryKeyConstraint('savedSwimmersKey', ['userId', 'swimmerId'])
    .execute();
  await schema.createIndex('savedSwimmersBySwimmer').on('savedSwimmers').column('swimmerId').execute();
};
