import type { Migration } from '../migration.ts';
import { attachedToSavedSwimmer, ownedByUser, required } from './columns.ts';

export const createGoals: Migration = async (schema, { text }) => {
  const goalTable = (name: string) =>
    schema
      .createTable(name)
      .addColumn('userId', text, ownedByUser)
      .addColumn('id', text, required)
      .addColumn('swimmerId', text, required)
      .addColumn('course', text, required)
      .addColumn('archived', 'integer', required)
      .addColumn('createdAt', text, required)
      .addColumn('updatedAt', text, required)
      .addPrimaryKeyConstraint(`${name}Key`, ['userId', 'id'])
      .$call(attachedToSavedSwimmer(name));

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
