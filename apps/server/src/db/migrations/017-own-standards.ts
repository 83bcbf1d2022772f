import type { Migration } from '../migration.ts';
import { ownedByUser, required } from './columns.ts';

export const createOwnStandards: Migration = async (schema, { text }) => {
  await schema
    .createTable('ownStandards')
    .addColumn('userId', text, ownedByUser)
    .addColumn('id', text, required)
    .addColumn('name', text, required)
    .addColumn('shortName', text)
    .addColumn('type', text)
    .addColumn('season', text)
    .addColumn('publisher', text)
    .addColumn('validFrom', text)
    .addColumn('validTo', text)
    .addColumn('meetStart', text)
    .addColumn('entryDeadline', text)
    .addColumn('zone', text)
    .addColumn('lsc', text)
    .addColumn('note', text)
    .addColumn('confirmed', 'integer', required)
    .addColumn('timeCount', 'integer', required)
    .addColumn('times', text, required)
    .addPrimaryKeyConstraint('ownStandardsKey', ['userId', 'id'])
    .execute();
};
