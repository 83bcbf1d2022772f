import type { Database } from '../../../db/database.ts';
import type { Writer } from '../../../db/shared-data/writer.ts';
import type { ImportOptions } from '../import-run.ts';
import { ChoiceNeeded } from './conflict.ts';

/** The meets of which an import's account still stands. */
export async function meetsOfImport({ db }: Writer, importId: number): Promise<string[]> {
  const record = db
    .selectFrom('imports')
    .select('id')
    .where('id', '=', importId)
    .where('bundled', '=', 0)
    .where('undoneAt', 'is', null);
  if (!(await record.executeTakeFirst()))
    throw new ChoiceNeeded(
      `there is no import ${importId} to replace. "swimtrack imports list" shows the numbers`,
    );
  const rows = await db
    .selectFrom('meetSources')
    .select('meetId')
    .distinct()
    .where('importId', '=', importId)
    .where('replacedBy', 'is', null)
    .execute();
  return rows.map(({ meetId }) => meetId);
}

/**
 * Earlier imports of these very bytes under other options, as when `--course LCM` was a mistake: those that still
 * stand, and those that an earlier part of import `ownId` has set aside.
 */
export async function misreadImports({ db }: Database, { fingerprint }: ImportOptions, ownId = 0) {
  if (!fingerprint) return [];
  const rows = await db
    .selectFrom('imports')
    .select('id')
    .where('fileDigest', '=', fingerprint.fileDigest)
    .where('optionsDigest', '!=', fingerprint.optionsDigest)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('meetSources')
          .select('importId')
          .whereRef('importId', '=', 'imports.id')
          .where(({ eb }) => eb('replacedBy', 'is', null).or('replacedBy', '=', ownId)),
      ),
    )
    .execute();
  return rows.map(({ id }) => id);
}

/**
 * Sets aside what some imports said, of one meet or of all. It is kept, and stands again if this import is undone.
 * Gives the meets concerned.
 */
export async function setAside(writer: Writer, importIds: number[], meetId?: string): Promise<string[]> {
  if (importIds.length === 0) return [];
  const rows = await writer.db
    .updateTable('meetSources')
    .set({ replacedBy: writer.importId })
    .where('importId', 'in', importIds)
    .where('replacedBy', 'is', null)
    .$if(meetId !== undefined, (query) => query.where('meetId', '=', meetId ?? ''))
    .returning(['meetId', 'importId'])
    .execute();
  writer.count('meetSources', { added: 0, changed: rows.length, removed: 0 });
  for (const id of new Set(rows.map(({ importId }) => importId)))
    writer.notes.push(`takes the place of import ${id}`);
  return rows.map((row) => row.meetId);
}
