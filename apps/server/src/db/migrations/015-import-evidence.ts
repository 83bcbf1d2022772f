import type { Migration } from '../migration.ts';
import { primaryKey } from './columns.ts';

export const addImportEvidence: Migration = async (schema, { text }) => {
  await schema.alterTable('imports').addColumn('fileDigest', text).execute();
  await schema.alterTable('imports').addColumn('optionsDigest', text).execute();
  await schema.createIndex('importsByFile').on('imports').column('fileDigest').execute();
  await schema.alterTable('importSteps').addColumn('version', 'integer').execute();
  await schema.alterTable('meetSources').addColumn('replacedBy', 'integer').execute();
  await schema.alterTable('entrants').addColumn('firstImportId', 'integer').execute();
  await schema.alterTable('entrants').addColumn('homeTeamId', text).execute();
  await schema.alterTable('teams').addColumn('mergedInto', text).execute();
  await schema.createTable('importJoins').addColumn('swimmerId', text, primaryKey).execute();
};
