import type { Migration } from '../migration.ts';

export const createStandards: Migration = async (schema, { text }) => {
  await schema
    .createTable('publications')
    .addColumn('id', text, (column) => column.primaryKey())
    .addColumn('name', text, (column) => column.notNull())
    .addColumn('series', text)
    .addColumn('shortName', text)
    .addColumn('type', text, (column) => column.notNull())
    .addColumn('season', text)
    .addColumn('publisher', text)
    .addColumn('confirmed', 'integer', (column) => column.notNull())
    .addColumn('validFrom', text)
    .addColumn('validTo', text)
    .addColumn('meetStart', text)
    .addColumn('entryDeadline', text)
    .addColumn('zone', text)
    .addColumn('lsc', text)
    .addColumn('note', text)
    .addColumn('bundled', 'integer', (column) => column.notNull())
    .execute();

  await schema
    .createTable('standardSets')
    .addColumn('id', text, (column) => column.primaryKey())
    .addColumn('publicationId', text, (column) => column.notNull())
    .addColumn('course', text, (column) => column.notNull())
    .addColumn('sex', text, (column) => column.notNull())
    .addColumn('ageMin', 'integer')
    .addColumn('ageMax', 'integer')
    .addColumn('bundled', 'integer', (column) => column.notNull())
    .addColumn('timesDigest', text, (column) => column.notNull())
    .addColumn('hasRelays', 'integer', (column) => column.notNull())
    .addColumn('times', text, (column) => column.notNull())
    .execute();
  await schema.createIndex('standardSetsByPublication').on('standardSets').column('publicationId').execute();

  await schema
    .createTable('savedStandards')
    .addColumn('userId', text, (column) => column.notNull().references('user.id').onDelete('cascade'))
    .addColumn('setId', text, (column) => column.notNull())
    .addColumn('addedAt', text, (column) => column.notNull())
    .addPrimaryKeyConstraint('savedStandardsKey', ['userId', 'setId'])
    .execute();
  await schema.createIndex('savedStandardsBySet').on('savedStandards').column('setId').execute();

  await schema
    .createTable('loadedBundle')
    .addColumn('digest', text, (column) => column.primaryKey())
    .execute();
};
