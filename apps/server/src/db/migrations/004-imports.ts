import type { Migration } from '../migration.ts';
import { primaryKey, required } from './columns.ts';

export const createImports: Migration = async (schema, { text }) => {
  await schema
    .createTable('imports')
    .addColumn('id', 'integer', primaryKey)
    .addColumn('source', text, required)
    .addColumn('format', text, required)
    .addColumn('bundled', 'integer', required)
    .addColumn('importedAt', text, required)
    .addColumn('undoneAt', text)
    .addColumn('counts', text, required)
    .execute();

  await schema
    .createTable('importSteps')
    .addColumn('importId', 'integer', required)
    .addColumn('step', 'integer', required)
    .addColumn('tableName', text, required)
    .addColumn('keyColumns', text, required)
    .addColumn('addedKeys', text, required)
    .addColumn('previousRows', text, required)
    .addPrimaryKeyConstraint('importStepsKey', ['importId', 'step'])
    .execute();

  await schema
    .createTable('meetSources')
    .addColumn('meetId', text, required)
    .addColumn('importId', 'integer', required)
    .addColumn('position', 'integer', required)
    .addColumn('content', text, required)
    .addPrimaryKeyConstraint('meetSourcesKey', ['importId', 'position'])
    .execute();
  await schema.createIndex('meetSourcesByMeet').on('meetSources').column('meetId').execute();

  await schema
    .createTable('entrants')
    .addColumn('id', text, primaryKey)
    .addColumn('swimmerId', text, required)
    .addColumn('homeId', text, required)
    .addColumn('name', text, required)
    .addColumn('givenName', text, required)
    .addColumn('familyName', text, required)
    .addColumn('preferredName', text)
    .addColumn('middleInitial', text)
    .addColumn('sex', text, required)
    .addColumn('birthDate', text)
    .addColumn('birthYear', 'integer')
    .addColumn('bornFrom', text)
    .addColumn('bornTo', text)
    .addColumn('memberId', text)
    .addColumn('teamId', text)
    .addColumn('lsc', text)
    .addColumn('ageGroup', text)
    .addColumn('zone', text)
    .addColumn('nameKey', text, required)
    .addColumn('birthKey', text)
    .addColumn('idKey', text)
    .execute();
  for (const column of ['swimmerId', 'nameKey', 'birthKey', 'idKey']) {
    await schema.createIndex(`entrantsBy_${column}`).on('entrants').column(column).execute();
  }

  await schema
    .createTable('swimmersApart')
    .addColumn('swimmerId', text, required)
    .addColumn('otherId', text, required)
    .addPrimaryKeyConstraint('swimmersApartKey', ['swimmerId', 'otherId'])
    .execute();

  await schema.createTable('sharedRevision').addColumn('revision', text, primaryKey).execute();
};
