import type { Migration } from '../migration.ts';
import { primaryKey, required } from './columns.ts';

export const createRecords: Migration = async (schema, { text }) => {
  await schema
    .createTable('recordLists')
    .addColumn('id', text, primaryKey)
    .addColumn('name', text, required)
    .addColumn('shortName', text)
    .addColumn('category', text, required)
    .addColumn('publisher', text)
    .addColumn('asOf', text)
    .addColumn('confirmed', 'integer', required)
    .addColumn('outOfDate', 'integer', required)
    .addColumn('zone', text)
    .addColumn('lsc', text)
    .addColumn('note', text)
    .addColumn('bundled', 'integer', required)
    .execute();

  await schema
    .createTable('recordSwims')
    .addColumn('id', text, primaryKey)
    .addColumn('listId', text, required)
    .addColumn('course', text, required)
    .addColumn('sex', text)
    .addColumn('ageMin', 'integer')
    .addColumn('ageMax', 'integer')
    .addColumn('event', text, required)
    .addColumn('scopeKey', text, required)
    .addColumn('timeCs', 'integer', required)
    .addColumn('holder', text, required)
    .addColumn('holderWords', text, required)
    .addColumn('team', text)
    .addColumn('date', text)
    .addColumn('meet', text)
    .addColumn('bundled', 'integer', required)
    .execute();
  await schema.createIndex('recordSwimsByList').on('recordSwims').columns(['listId', 'course']).execute();
  await schema.createIndex('recordSwimsByScope').on('recordSwims').columns(['scopeKey', 'timeCs']).execute();

  await schema
    .createTable('performerLists')
    .addColumn('id', text, primaryKey)
    .addColumn('name', text, required)
    .addColumn('season', text, required)
    .addColumn('publisher', text)
    .addColumn('note', text)
    .addColumn('bundled', 'integer', required)
    .addColumn('performers', text, required)
    .execute();
};
