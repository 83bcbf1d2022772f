import type { Migration } from '../migration.ts';

export const addSeparateSwims: Migration = async (schema, { text }) => {
  await schema.alterTable('ownTimes').addColumn('separateFrom', text).execute();
};
