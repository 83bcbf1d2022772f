import type { ColumnDefinitionBuilder } from 'kysely';
import type { Migration } from '../migration.ts';

const required = (column: ColumnDefinitionBuilder) => column.notNull();

export const createGoals: Migration = async (schema, { text }) => {
  const goalTable = (name: string) =>
    schema
      .createTable(name)
      .addColumn('userId', text, (column) => column.notNull().references('user.id').onDelete('cascade'))
      .addColumn('id', text, required)
      .addColumn('swimmerId', text, required)
      .addColumn('course', text, required)
      .addColumn('archived', 'integer', required)
      .addColumn('createdAt', text, required)
      .addColumn('updatedAt', text, required)
      .addPrimaryKeyConstraint(`${name}Key`, ['userId', 'id'])
      .addForeignKeyConstraint(
        `${name}Swimmer`,
        ['userId', 'swimmerId'],
        'savedSwimmers',
        ['userId', 'swimmerId'],
        (key) => key.onDelete('cascade'),
      );

  await goalTable('timeGoals')
    .addColumn('event', text, required)
    .addColumn('source', text, required)
    .addColumn('standardRef', text)
    .addColumn('label', text)
    .addColumn('targetCs', 'integer', required)
    .addColumn('baselineCs', 'integer', required)
    .addColumn('baselineDate', text, required)
    .addColumn('baselineWasSwum', 'integer', required)
    .execute();

  await goalTable('imxGoals')
    .addColumn('season', text, required)
    .addColumn('age', 'integer', required)
    .addColumn('targetScore', 'integer', required)
    .addColumn('baselineScore', 'integer', required)
    .addColumn('neededTimes', text, required)
    .execute();
};
