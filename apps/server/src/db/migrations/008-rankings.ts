import type { Migration } from '../migration.ts';
import { required } from './columns.ts';

export const createRankings: Migration = async (schema, { text }, { clustered }) => {
  await schema
    .createTable('seasonBests')
    .addColumn('swimmerId', text, required)
    .addColumn('board', 'bigint', required)
    .addColumn('position', 'integer', required)
    .addColumn('timeCs', 'integer', required)
    .addColumn('scopes', 'integer', required)
    .addColumn('zone', text)
    .addColumn('lsc', text)
    .addColumn('teamId', text)
    .addColumn('meetId', text, required)
    .addColumn('date', text, required)
    .addColumn('age', 'integer')
    .addPrimaryKeyConstraint('seasonBestsKey', ['swimmerId', 'board', 'position'])
    .modifyEnd(clustered)
    .execute();

  // Each holds every column that counting a list reads, so that a rank never visits the table.
  const indexes = {
    seasonBestsByTime: ['board', 'timeCs', 'zone', 'scopes'],
    seasonBestsByLsc: ['lsc', 'board', 'timeCs', 'scopes'],
    seasonBestsByTeam: ['teamId', 'board', 'timeCs', 'scopes'],
  };
  for (const [name, columns] of Object.entries(indexes)) {
    await schema.createIndex(name).on('seasonBests').columns(columns).execute();
  }

  await schema
    .createTable('bestsPerSecond')
    .addColumn('scope', 'integer', required)
    .addColumn('within', text, required)
    .addColumn('board', 'bigint', required)
    .addColumn('counts', text, required)
    .addPrimaryKeyConstraint('bestsPerSecondKey', ['scope', 'within', 'board'])
    .execute();

  await schema
    .createTable('officialRanks')
    .addColumn('swimmerId', text, required)
    .addColumn('season', text, required)
    .addColumn('event', text, required)
    .addColumn('course', text, required)
    .addColumn('ageGroup', text, required)
    .addColumn('scope', text, required)
    .addColumn('rank', 'integer', required)
    .addColumn('of', 'integer')
    .addPrimaryKeyConstraint('officialRanksKey', [
      'swimmerId',
      'season',
      'event',
      'course',
      'ageGroup',
      'scope',
    ])
    .modifyEnd(clustered)
    .execute();
};
