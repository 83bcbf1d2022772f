import type { Migration } from '../migration.ts';

export const createCoach: Migration = async (schema, { text }) => {
  const accountTable = (name: string) =>
    schema
      .createTable(name)
      .addColumn('userId', text, (column) => column.notNull().references('user.id').onDelete('cascade'));

  const meetTable = (name: string) =>
    accountTable(name)
      .addColumn('planId', text, (column) => column.notNull())
      .addForeignKeyConstraint(`${name}Plan`, ['userId', 'planId'], 'meetPlans', ['userId', 'id'], (key) =>
        key.onDelete('cascade'),
      );

  const swimmerTable = (name: string) =>
    meetTable(name)
      .addColumn('swimmerId', text, (column) => column.notNull())
      .addForeignKeyConstraint(
        `${name}Swimmer`,
        ['userId', 'swimmerId'],
        'savedSwimmers',
        ['userId', 'swimmerId'],
        (key) => key.onDelete('cascade'),
      );

  await accountTable('coachGrants')
    .addColumn('teamId', text, (column) => column.notNull())
    .addPrimaryKeyConstraint('coachGrantsKey', ['userId', 'teamId'])
    .execute();

  await meetTable('entryLimits')
    .addColumn('eventLimit', 'integer', (column) => column.notNull())
    .addPrimaryKeyConstraint('entryLimitsKey', ['userId', 'planId'])
    .execute();

  await swimmerTable('meetEntries')
    .addColumn('events', text, (column) => column.notNull())
    .addPrimaryKeyConstraint('meetEntriesKey', ['userId', 'planId', 'swimmerId'])
    .execute();

  await swimmerTable('relayLegs')
    .addColumn('event', text, (column) => column.notNull())
    .addColumn('sex', text, (column) => column.notNull())
    .addColumn('ages', text, (column) => column.notNull())
    .addColumn('relay', 'integer', (column) => column.notNull())
    .addColumn('leg', 'integer', (column) => column.notNull())
    .addPrimaryKeyConstraint('relayLegsKey', ['userId', 'planId', 'event', 'sex', 'ages', 'relay', 'leg'])
    .execute();

  for (const table of ['meetEntries', 'relayLegs']) {
    await schema.createIndex(`${table}BySwimmer`).on(table).columns(['swimmerId', 'userId']).execute();
  }
};
