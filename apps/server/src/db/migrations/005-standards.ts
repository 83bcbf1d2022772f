import type { Migration } from '../migration.ts';
import { ownedByUser, primaryKey, required } from './columns.ts';

export const createStandards: Migration = async (schema, { text }) => {
  await schema
    .createTable('publications')
    .addColumn('id', text, primaryKey)
    .addColumn('name', text, required)
    .addColumn('series', text)
    .addColumn('shortName', text)
    .addColumn('type', text, required)
    .addColumn('season', text)
    .addColumn('publisher', text)
    .addColumn('confirmed', 'integer', required)
    .addColumn('validFrom', text)
    .addColumn('validTo', text)
    .addColumn('meetStart', text)
    .addColumn('entryDeadline', text)
    .addColumn('zone', text)
    .addColumn('lsc', text)
    .addColumn('note', text)
    .addColumn('bundled', 'integer', required)
    .execute();

  await schema
    .createTable('standardSets')
    .addColumn('id', text, primaryKey)
    .addColumn('publicationId', text, required)
    .addColumn('course', text, required)
    .addColumn('sex', text, required)
    .addColumn('ageMin', 'integer')
    .addColumn('ageMax', 'integer')
    .addColumn('bundled', 'integer', required)
    .addColumn('timesDigest', text, required)
    .addColumn('hasRelays', 'integer', required)
    .addColumn('times', text, required)
    .execute();
  await schema.createIndex('standardSetsByPublication').on('standardSets').column('publicationId').execute();

  await schema
    .createTable('savedStandards')
    .addColumn('userId', text, ownedByUser)
    .addColumn('setId', text, required)
    .addColumn('addedAt', text, required)
    .addPrimaryKeyConstraint('savedStandardsKey', ['userId', 'setId'])
    .execute();
  await schema.createIndex('savedStandardsBySet').on('savedStandards').column('setId').execute();

  await schema.createTable('loadedBundle').addColumn('digest', text, primaryKey).execute();
};
