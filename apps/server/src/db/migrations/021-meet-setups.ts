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

  const swimmerTable = (name: string) =>
    spaceTable(name)
      .addColumn('planId', text, required)
      .addColumn('swimmerId', text, required)
      .addForeignKeyConstraint(`${name}Plan`, ['userId', 'planId'], 'meetPlans', ['userId', 'id'], (key) =>
        key.onDelete('cascade'),
      )
      .$call(attachedToSavedSwimmer(name));

  await swimmerTable('absences').addColumn('day', 'integer').execute();
  await swimmerTable('eventChoices').addColumn('number', text, required).execute();
  for (const table of ['absences', 'eventChoices']) {
    await schema.createIndex(`${table}BySwimmer`).on(table).columns(['swimmerId', 'userId']).execute();
  }

  await spaceTable('clubDetails')
    .addColumn('name', text, required)
    .addColumn('code', text, required)
    .addColumn('lsc', text, required)
    .addColumn('contactName', text, required)
    .addColumn('contactPhone', text, required)
    .execute();
};
