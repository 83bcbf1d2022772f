import type { Migration } from '../migration.ts';
import { ownedByUser, required } from './columns.ts';

export const createClub: Migration = async (schema, { text }) => {
  await schema.alterTable('savedSwimmers').addColumn('trainingGroup', text).execute();

  await schema
    .createTable('clubRecords')
    .addColumn('userId', text, ownedByUser)
    .addColumn('id', text, required)
    .addColumn('sex', text, required)
    .addColumn('ageMin', 'integer')
    .addColumn('ageMax', 'integer')
    .addColumn('event', text, required)
    .addColumn('course', text, required)
    .addColumn('timeCs', 'integer', required)
    .addColumn('holder', text, required)
    .addColumn('date', text)
    .addPrimaryKeyConstraint('clubRecordsKey', ['userId', 'id'])
    .execute();
};
