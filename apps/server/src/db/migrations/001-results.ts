import type { Migration } from '../migration.ts';

export const createResults: Migration = async (schema, { text }) => {
  await schema
    .createTable('teams')
    .addColumn('id', text, (column) => column.primaryKey())
    .addColumn('name', text, (column) => column.notNull())
    .addColumn('code', text)
    .addColumn('lsc', text)
    .execute();

  await schema
    .createTable('swimmers')
    .addColumn('id', text, (column) => column.primaryKey())
    .addColumn('name', text, (column) => column.notNull())
    .addColumn('sex', text, (column) => column.notNull())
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
  await schema.createIndex('swimmersByTeam').on('swimmers').column('teamId').execute();

  await schema
    .createTable('nameWords')
    .addColumn('word', text, (column) => column.notNull())
    .addColumn('swimmerId', text, (column) => column.notNull())
    .addPrimaryKeyConstraint('nameWordsKey', ['word', 'swimmerId'])
    .execute();
  await schema.createIndex('nameWordsBySwimmer').on('nameWords').columns(['swimmerId', 'word']).execute();

  await schema
    .createTable('meets')
    .addColumn('id', text, (column) => column.primaryKey())
    .addColumn('name', text, (column) => column.notNull())
    .addColumn('startDate', text, (column) => column.notNull())
    .addColumn('course', text, (column) => column.notNull())
    .execute();

  await schema
    .createTable('swims')
    .addColumn('id', text, (column) => column.primaryKey())
    .addColumn('swimmerId', text, (column) => column.notNull())
    .addColumn('meetId', text, (column) => column.notNull())
    .addColumn('teamId', text)
    .addColumn('lsc', text)
    .addColumn('event', text, (column) => column.notNull())
    .addColumn('course', text, (column) => column.notNull())
    .addColumn('timeCs', 'integer')
    .addColumn('date', text, (column) => column.notNull())
    .addColumn('dq', 'integer', (column) => column.notNull())
    .addColumn('round', text)
    .addColumn('leadOff', 'integer', (column) => column.notNull())
    .addColumn('age', 'integer')
    .addColumn('place', 'integer')
    .addColumn('splits', text)
    .execute();
  await schema.createIndex('swimsBySwimmer').on('swims').column('swimmerId').execute();
  await schema.createIndex('swimsByMeet').on('swims').column('meetId').execute();
};
