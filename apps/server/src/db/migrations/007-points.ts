import type { Migration } from '../migration.ts';
import { primaryKey, required } from './columns.ts';

export const createPoints: Migration = async (schema, { text }) => {
  await schema
    .createTable('pointsRows')
    .addColumn('id', text, primaryKey)
    .addColumn('kind', text, required)
    .addColumn('event', text, required)
    .addColumn('course', text, required)
    .addColumn('sex', text, required)
    .addColumn('age', 'integer')
    .addColumn('year', 'integer')
    .addColumn('baseCs', 'integer', required)
    .addColumn('zeroRatio', 'double precision')
    .addColumn('exponent', 'double precision')
    .execute();
};
