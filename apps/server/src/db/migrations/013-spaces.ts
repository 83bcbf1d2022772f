import type { Migration } from '../migration.ts';
import { attachedToSavedSwimmer, ownedByUser, primaryKey, required } from './columns.ts';

export const createSpaces: Migration = async (schema, { text }) => {
  const ownedTable = (name: string) => schema.createTable(name).addColumn('userId', text, ownedByUser);

  await ownedTable('spaceMembers')
    .addColumn('spaceId', text, ownedByUser)
    .addColumn('joinedAt', text, required)
    .addPrimaryKeyConstraint('spaceMembersKey', ['userId', 'spaceId'])
    .execute();
  await schema.createIndex('spaceMembersBySpace').on('spaceMembers').column('spaceId').execute();

  await ownedTable('spaceWrites')
    .addColumn('revision', 'integer', required)
    .addColumn('writeId', text)
    .addPrimaryKeyConstraint('spaceWritesKey', ['userId', 'revision'])
    .execute();
  await schema.createIndex('spaceWritesById').on('spaceWrites').columns(['userId', 'writeId']).execute();

  await schema
    .createTable('invites')
    .addColumn('codeHash', text, primaryKey)
    .addColumn('spaceId', text, (column) => column.references('user.id').onDelete('cascade'))
    .addColumn('teamId', text)
    .addColumn('forEmail', text)
    .addColumn('expiresAt', text, required)
    .addColumn('usedBy', text, (column) => column.references('user.id').onDelete('cascade'))
    .execute();
  for (const column of ['spaceId', 'usedBy', 'expiresAt']) {
    await schema.createIndex(`invites_${column}`).on('invites').column(column).execute();
  }

  await ownedTable('linkedSwimmers')
    .addColumn('privateId', text, required)
    .addColumn('swimmerId', text, required)
    .addPrimaryKeyConstraint('linkedSwimmersKey', ['userId', 'privateId'])
    .$call(attachedToSavedSwimmer('linkedSwimmers'))
    .execute();

  await ownedTable('relaySwimmers')
    .addColumn('id', text, required)
    .addColumn('name', text, required)
    .addColumn('sex', text, required)
    .addColumn('age', 'integer')
    .addColumn('timesByCourse', text, required)
    .addPrimaryKeyConstraint('relaySwimmersKey', ['userId', 'id'])
    .execute();

  await schema
    .createTable('deletedSessions')
    .addColumn('token', text, primaryKey)
    .addColumn('expiresAt', text, required)
    .execute();
};
