import type { Migration } from '../migration.ts';
import { attachedToSavedSwimmer, ownedByUser, required } from './columns.ts';

export const createMeetSetups: Migration = async (schema, { text }) => {
  const spaceTable = (name: string) =>
    schema
      .createTable(name)
      .addColumn('userId', text, ownedByUser)
      .addColumn('id', text, required)
      .addPrimaryKeyConstraint(`${name}Key`, ['userId', 'id']);

  await spaceTable('meetSetups')
    .addColumn('eventFile', text, required)
    .addColumn('dayLimit', 'integer')
    .addColumn('bonus', text, required)
    .addForeignKeyConstraint('meetSetupsPlan', ['userId', 'id'], 'meetPlans', ['userId', 'id'], (key) =>
      key.onDelete('cascade'),
    )
    .execute();

  await spaceTable('absences')
    .addColumn('planId', text, required)
    .addColumn('swimmerId', text, required)
    .addColumn('day', 'integer')
    .addForeignKeyConstraint('absencesPlan', ['userId', 'planId'], 'meetPlans', ['userId', 'id'], (key) =>
      key.onDelete('cascade'),
    )
    .$call(attachedToSavedSwimmer('absences'))
    .execute();
  await schema.createIndex('absencesBySwimmer').on('absences').columns(['swimmerId', 'userId']).execute();

  await spaceTable('clubDetails')
    .addColumn('name', text, required)
    .addColumn('code', text, required)
    .addColumn('lsc', text, required)
    .addColumn('contactName', text, required)
    .addColumn('contactPhone', text, required)
    .execute();
};
