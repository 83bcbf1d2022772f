import type { Migration } from '../migration.ts';

export const addMiddleNames: Migration = async (schema, { text }) => {
  await schema.alterTable('entrants').addColumn('middleName', text).execute();
};
