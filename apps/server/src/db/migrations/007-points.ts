import type { Migration } from '../migration.ts';

export const createPoints: Migration = async (schema, { text }) => {
  await schema
    .createTable('pointsRows')
    .addColumn('id', text, (column) => column.primaryKey())
    .addColumn('kind', text, (column) => column.notNull())
    .addColumn('event', text, (column) => column.notNull())
    .addColumn('course', text, (column) => column.notNull())
    .addColumn('sex', text, (column) => column.notNull())
    .addColumn('age', 'integer')
    .addColumn('year', 'integer')
    .addColumn('baseCs', 'integer', (column) => column.notNull())
    .addColumn('zeroRatio', 'double precision')
    .addColumn('exponent', 'double precision')
    .execute();
};
