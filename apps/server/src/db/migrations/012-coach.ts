import type { Migration } from '../migration.ts';
import { attachedToSavedSwimmer, ownedByUser, required } from './columns.ts';

export const createCoach: Migration = async (schema, { text }) => {
  const accountTable = (name: string) => schema.createTable(name).addColumn('userId', text, ownedByUser);

  const meetTable = (name: string) =>
    accountTable(name)
      .addColumn('planId', text, required)
      .addForeignKeyConstraint(`${name}Plan`, ['userId', 'planId'], 'meetPlans', ['userId', 'id'], (key) =>
        key.onDelete('cascade'),
      );

  const swimmerTable = (name: string) =>
    meetTable(name).addColumn('swimmerId', text, required).$call(attachedToSavedSwimmer(name));

  await accountTable('coachGrants')
    .addColumn('teamId', text, required)
    .addPrimaryKeyConstraint('coachGrantsKey', ['userId', 'teamId'])
    .execute();

  await meetTable('entryLimits')
    .addColumn('eventLimit', 'integer', required)
    .addPrimaryKeyConstraint('entryLimitsKey', ['userId', 'planId'])
    .execute();

  await swimmerTable('meetEntries')
    .addColumn('events', text, required)
    .addPrimaryKeyConstraint('meetEntriesKey', ['userId', 'planId', 'swimmerId'])
    .execute();

  await swimmerTable('relayLegs')
    .addColumn('event', text, required)
    .addColumn('sex', text, required)
    .addColumn('ages', text, required)
    .addColumn('relay', 'integer', required)
    .addColumn('leg', 'integer', required)
    .addPrimaryKeyConstraint('relayLegsKey', ['userId', 'planId', 'event', 'sex', 'ages', 'relay', 'leg'])
    .execute();

  for (const table of ['meetEntries', 'relayLegs']) {
    await schema.createIndex(`${table}BySwimmer`).on(table).columns(['swimmerId', 'userId']).execute();
  }
};
