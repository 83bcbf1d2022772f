import type { Migration } from '../migration.ts';

export const createRecords: Migration = async (schema, { text }) => {
  await schema
    .createTable('recordLists')
    .addColumn('id', text, (column) => column.primaryKey())
    .addColumn('name', text, (column) => column.notNull())
    .addColumn('shortName', text)
    .addColumn('category', text, (column) => column.notNull())
    .addColumn('publisher', text)
    .addColumn('asOf', text)
    .addColumn('confirmed', 'integer', (column) => column.notNull())
    .addColumn('outOfDate', 'integer', (column) => column.notNull())
    .addColumn('zone', text)
    .addColumn('lsc', text)
    .addColumn('note', text)
    .addColumn('bundled', 'integer', (column) => column.notNull())
    .execute();

  await schema
    .createTable('recordSwims')
    .addColumn('id', text, (column) => column.primaryKey())
    .addColumn('listId', text, (column) => column.notNull())
    .addColumn('course', text, (column) => column.notNull())
    .addColumn('sex', text)
    .addColumn('ageMin', 'integer')
    .addColumn('ageMax', 'integer')
    .addColumn('event', text, (column) => column.notNull())
    .addColumn('scopeKey', text, (column) => column.notNull())
    .addColumn('timeCs', 'integer', (column) => column.notNull())
    .addColumn('holder', text, (column) => column.notNull())
    .addColumn('holderWords', text, (column) => column.notNull())
    .addColumn('team', text)
    .addColumn('date', text)
    .addColumn('meet', text)
    .addColumn('bundled', 'integer', (column) => column.notNull())
    .execute();
  await schema.createIndex('recordSwimsByList').on('recordSwims').columns(['listId', 'course']).execute();
  await schema.createIndex('recordSwimsByScope').on('recordSwims').columns(['scopeKey', 'timeCs']).execute();

  await schema
    .createTable('performerLists')
    .addColumn('id', text, (column) => column.primaryKey())
    .addColumn('name', text, (column) => column.notNull())
    .addColumn('season', text, (column) => column.notNull())
    .addColumn('publisher', text)
    .addColumn('note', text)
    .addColumn('bundled', 'integer', (column) => column.notNull())
    .addColumn('performers', text, (column) => column.notNull())
    .execute();
};
