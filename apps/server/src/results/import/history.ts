import type { Db, Row } from '../../db/tables.ts';
import type { Counts } from '../../db/shared-data/writer.ts';

export type ImportRecord = Omit<Row<'imports'>, 'bundled' | 'counts' | 'fileDigest' | 'optionsDigest'> & {
  counts: Counts;
};

/** The operator's imports, newest first. */
export async function listImports(db: Db, limit: number): Promise<ImportRecord[]> {
  const rows = await db
    .selectFrom('imports')
    .select(['id', 'source', 'format', 'importedAt', 'undoneAt', 'counts'])
    .where('bundled', '=', 0)
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => ({ ...row, counts: JSON.parse(row.counts) }));
}
