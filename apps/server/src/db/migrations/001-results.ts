import type { Migration } from '../migration.ts';
import { primaryKey, required } from './columns.ts';

export const createResults: Migration = async (schema, { text }, { clustered }) => {
  await schema
    .createTable('teams')
    .addColumn('id', text, primaryKey)
    .addColumn('name', text, required)
    .addColumn('nameKey', text)
    .addColumn('code', text)
    .addColumn('fromFile', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('lsc', text)
    .execute();

  await schema
    .createTable('swimmers')
    .addColumn('id', text, primaryKey)
    .addColumn('name', text, required)
    .addColumn('sex', text, required)
    .addColumn('birthYear', 'integer')
    .addColumn('birthDate', text)
    .addColumn('memberId', text)
    .addColumn('ageGroup', text)
    .addColumn('teamId', text)
    .addColumn('lsc', text)
    .addColumn('zone', text)
    .addColumn('hidden', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('mergedInto', text)
    .addColumn('revision', 'integer', (column) => column.notNull().defaultTo(1))
    .execute();
  await schema.createIndex('swimmersByTeam').on('swimmers').columns(['teamId', 'id']).execute();
  await schema
    .createIndex('swimmersByMerge')
    .on('swimmers')
    .column('mergedInto')
    .where('mergedInto', 'is not', null)
    .execute();
  await schema.createIndex('swimmersByLsc').on('swimmers').columns(['lsc', 'id']).execute();

  await schema
    .createTable('nameWords')
    .addColumn('word', text, required)
    .addColumn('swimmerId', text, required)
    .addColumn('otherWords', text, required)
    .addColumn('teamId', text)
    .addColumn('lsc', text)
    .addPrimaryKeyConstraint('nameWordsKey', ['swimmerId', 'word'])
    .modifyEnd(clustered)
    .execute();
  // It holds all that a search filters by, so that a search never visits a table.
  await schema
    .createIndex('nameWordsByWord')
    .on('nameWords')
    .columns(['word', 'swimmerId', 'otherWords', 'teamId', 'lsc'])
    .execute();

  await schema
    .createTable('meets')
    .addColumn('id', text, primaryKey)
    .addColumn('name', text, required)
    .addColumn('startDate', text, required)
    .addColumn('course', text, required)
    .addColumn('endDate', text)
    .addColumn('origin', text, (column) => column.notNull().defaultTo('feed'))
    .execute();
  await schema.createIndex('meetsByDate').on('meets').column('startDate').execute();

  await schema
    .createTable('swims')
    .addColumn('id', text, primaryKey)
    .addColumn('swimmerId', text, required)
    .addColumn('meetId', text, required)
    .addColumn('teamId', text)
    .addColumn('lsc', text)
    .addColumn('event', text, required)
    .addColumn('course', text, required)
    .addColumn('timeCs', 'integer')
    .addColumn('date', text, required)
    .addColumn('dq', 'integer', required)
    .addColumn('round', text)
    .addColumn('leadOff', 'integer', required)
    .addColumn('age', 'integer')
    .addColumn('place', 'integer')
    .addColumn('splits', text)
    .addColumn('statedAge', 'integer')
    .addColumn('importId', 'integer')
    .addColumn('entrantId', text)
    .addColumn('seenBy', text)
    .execute();
  await schema.createIndex('swimsBySwimmer').on('swims').columns(['swimmerId', 'date']).execute();
  await schema.createIndex('swimsByMeet').on('swims').column('meetId').execute();
};
