import type { Migration } from '../migration.ts';

export const createSeason: Migration = async (schema, { text }) => {
  await schema
    .createTable('meetPlans')
    .addColumn('userId', text, (column) => column.notNull().references('user.id').onDelete('cascade'))
    .addColumn('id', text, (column) => column.notNull())
    .addColumn('publicationId', text, (column) => column.notNull())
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
