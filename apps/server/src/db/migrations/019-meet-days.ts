import type { Migration } from '../migration.ts';
import { attachedToSavedSwimmer, ownedByUser, required } from './columns.ts';

export const createMeetDays: Migration = async (schema, { text }) => {
  const spaceTable = (name: string) =>
    schema
      .createTable(name)
      .addColumn('userId', text, ownedByUser)
      .addColumn('id', text, required)
      .addPrimaryKeyConstraint(`${name}Key`, ['userId', 'id']);

  const meetTable = (name: string) =>
    spaceTable(name)
      .addColumn('meetDayId', text, required)
      .addColumn('date', text)
      .addForeignKeyConstraint(`${name}Meet`, ['userId', 'meetDayId'], 'meetDays', ['userId', 'id'], (key) =>
        key.onDelete('cascade'),
      );

  await spaceTable('meetDays')
    .addColumn('name', text, required)
    .addColumn('firstDay', text, required)
    .addColumn('lastDay', text, required)
    .addColumn('course', text, required)
    .execute();

  await meetTable('meetSessions')
    .addColumn('source', text, required)
    .addColumn('title', text, required)
    .addColumn('events', text, required)
    .addColumn('startsAt', text)
    .addColumn('inWater', text, required)
    .execute();

  await meetTable('meetSwims')
    .addColumn('swimmerId', text, required)
    .addColumn('event', text, required)
    .addColumn('eventNumber', text)
    .addColumn('round', text)
    .addColumn('heat', 'integer')
    .addColumn('lane', 'integer')
    .addColumn('alternate', 'integer')
    .addColumn('leg', 'integer')
    .addColumn('withFinals', text, required)
    .addColumn('outcome', text)
    .addColumn('relayCs', 'integer')
    .$call(attachedToSavedSwimmer('meetSwims'))
    .execute();
  await schema.createIndex('meetSwimsBySwimmer').on('meetSwims').columns(['swimmerId', 'userId']).execute();
};
