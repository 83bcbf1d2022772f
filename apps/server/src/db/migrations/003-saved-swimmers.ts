import type { Migration } from '../migration.ts';

export const createSavedSwimmers: Migration = async (schema, { text }) => {
  await schema
    .createTable('savedSwimmers')
    .addColumn('userId', text, (column) => column.notNull().references('user.id').onDelete('cascade'))
    .addColumn('swimmerId', text, (column) => column.notNull())
    .addColumn('addedAt', text, (column) => column.notNull())
    .addColumn('enteredBirthday', text)
    .addColumn('privateName', text)
    .addColumn('privateSex', text)
    .addPrimaryKeyConstraint('savedSwimmersKey', ['userId', 'swimmerId'])
    .execute();
  await schema.createIndex('savedSwimmersBySwimmer').on('savedSwimmers').column('swimmerId').execute();
};
