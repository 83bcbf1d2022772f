import type { Migration } from '../migration.ts';
import { attachedToSavedSwimmer, ownedByUser, required } from './columns.ts';

export const createOwnTimes: Migration = async (schema, { text }) => {
  await schema
    .createTable('ownTimes')
    .addColumn('userId', text, ownedByUser)
    .addColumn('id', text, required)
    .addColumn('swimmerId', text, required)
    .addColumn('event', text, required)
    .addColumn('course', text, required)
    .addColumn('timeCs', 'integer', required)
    .addColumn('date', text, required)
    .addColumn('meetName', text)
    .addPrimaryKeyConstraint('ownTimesKey', ['userId', 'id'])
    .$call(attachedToSavedSwimmer('ownTimes'))
    .execute();
  await schema.createIndex('ownTimesBySwimmer').on('ownTimes').columns(['swimmerId', 'userId']).execute();
};
