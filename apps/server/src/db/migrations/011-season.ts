import type { Migration } from '../migration.ts';
import { ownedByUser, required } from './columns.ts';

export const createSeason: Migration = async (schema, { text }) => {
  await schema
    .createTable('meetPlans')
    .addColumn('userId', text, ownedByUser)
    .addColumn('id', text, required)
    .addColumn('publicationId', text, required)
    .addColumn('name', text)
    .addColumn('firstDay', text)
    .addColumn('entryDeadline', text)
    .addColumn('windowFrom', text)
    .addColumn('windowTo', text)
    .addColumn('courses', text)
    .addColumn('level', text)
    .addPrimaryKeyConstraint('meetPlansKey', ['userId', 'id'])
    .execute();
};
