import type { SavedStandard } from '@swimtrack/api/standards';
import { ownIdOfSet, ownPublication } from '@swimtrack/core/own-cuts/publication';
import type { Db } from '../../db/tables.ts';
import { selectSets } from '../../reference/standards/queries.ts';
import { readOwnCuts } from './lookups.ts';

/** The sets that a space has starred, shared or its own, oldest first. */
export async function readSavedSets(db: Db, userId: string): Promise<SavedStandard[]> {
  const stars = db.selectFrom('savedStandards').where('userId', '=', userId);
  const saved = await stars.select(['setId', 'addedAt']).orderBy('addedAt').orderBy('setId').execute();
  const shared = await selectSets(db).where('sets.id', 'in', stars.select('setId')).execute();
  const sets = new Map<string, Omit<SavedStandard, 'setId' | 'addedAt'>>(shared.map((set) => [set.id, set]));
  for (const ownId of new Set(saved.flatMap(({ setId }) => (sets.has(setId) ? [] : ownIdOfSet(setId))))) {
    for (const own of (await readOwnCuts(db, userId, ownId)).map(ownPublication)) {
      for (const set of own.sets) sets.set(set.id, { ...set, publicationId: own.id, name: own.name });
    }
  }
  return saved.flatMap((star) => {
    const set = sets.get(star.setId);
    return set ? { ...set, ...star } : [];
  });
}
