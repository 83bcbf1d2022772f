import type { Feed } from '@swimtrack/api/feed/feed';
import { ReadError } from '@swimtrack/formats/read-error';
import { sql } from 'kysely';
import type { Database } from '../../../db/database.ts';
import type { AnyRow } from '../../../db/engine.ts';
import type { Tables } from '../../../db/tables.ts';

interface Reference {
  from: keyof Feed;
  field: string;
  /** Both an array of the feed and a table, keyed by `id`. */
  to: keyof Feed & keyof Tables;
}

const REFERENCES: Reference[] = [
  { from: 'swimmers', field: 'teamId', to: 'teams' },
  { from: 'swims', field: 'swimmerId', to: 'swimmers' },
  { from: 'swims', field: 'meetId', to: 'meets' },
  { from: 'swims', field: 'teamId', to: 'teams' },
  { from: 'standardTimes', field: 'setId', to: 'standardSets' },
  { from: 'records', field: 'listId', to: 'recordLists' },
  { from: 'rankings', field: 'swimmerId', to: 'swimmers' },
];

/** Checks a feed's objects in order, remembering only the ids that can be referred to. */
export function feedChecker({ db, engine }: Database, latestDate: string) {
  const knownIds = new Map(REFERENCES.map(({ to }) => [to, new Set<unknown>()]));

  return async (feed: Feed, line: number | null): Promise<void> => {
    const refuse = (cause: string, path: string) =>
      new ReadError(cause, line ? `${path} of the object at line ${line}` : path);
    const rowsOf = (array: keyof Feed): readonly AnyRow[] => feed[array] ?? [];
    for (const [array, ids] of knownIds) for (const row of rowsOf(array)) ids.add(row.id);

    for (const { from, field, to } of REFERENCES) {
      const known = knownIds.get(to) ?? new Set();
      const isUnknown = (row: AnyRow) => row[field] != null && !known.has(row[field]);
      const unknown = new Set(
        rowsOf(from)
          .filter(isUnknown)
          .map((row) => String(row[field])),
      );
      if (unknown.size === 0) continue;
      const stored = sql<{ id: string }>`select id from ${sql.table(to)} where ${engine.isIn('id', unknown)}`;
      for (const { id } of (await stored.execute(db)).rows) known.add(id);
      const index = rowsOf(from).findIndex(isUnknown);
      if (index < 0) continue;
      const id = JSON.stringify(rowsOf(from)[index]?.[field]);
      throw refuse(`${id} is not among the ${to} stored or given so far`, `${from}[${index}].${field}`);
    }

    for (const [index, { birthDate }] of (feed.swimmers ?? []).entries()) {
      if (birthDate && birthDate > latestDate)
        throw refuse('the birth date is in the future', `swimmers[${index}].birthDate`);
    }
  };
}
