import type { Migration } from '../migration.ts';

export const createOwnTimes: Migration = async (schema, { text }) => {
  await schema
    .createTable('ownTimes')
    .addColumn('userId', text, (column) => column.notNull().references('user.id').onDelete('cascade'))
    .addColumn('id', text, (column) => column.notNull())
    .addColumn('swimmerId', text, (column) => column.notNull())
    .addColumn('event', text, (column) => column.notNull())
    .addColumn('course', text, (column) => column.notNull())
    .addColumn('timeCs', 'integer', (column) => column.notNull())
    .addColumn('date', text, (column) => column.notNull())
    .addColumn('meetName', text)
    .addPrimaryKeyConstraint('ownTimesKey', ['userId', 'id'])
    .addForeignKeyConstraint(
      'ownTimesSwimmer',
      ['userId', 'swimmerId'],
      'savedSwimmers',
      ['userId', 'swimmerId'],
      (key) => key.onDelete('cascade'),
    )
    .execute();
  await schema.createIndex('ownTimesBySwimmer').on('ownTimes').columns(['swimmerId', 'userId']).execute();
};
