import { LRUCache } from 'lru-cache';
import type { Db } from '../db/tables.ts';
import { readSharedRevision } from '../db/shared-data/revision.ts';
import type { Answer } from './answer.ts';

const MOST_ANSWERS = 2000;
const MOST_CHARACTERS = 32e6;

export type SharedAnswers = (request: string, make: () => Promise<Answer>) => Promise<Answer>;

/** Keeps answers until shared data next changes. Each use asks the database, so none is ever stale. */
export function createSharedAnswers(db: Db): SharedAnswers {
  const answers = new LRUCache<string, Answer, () => Promise<Answer>>({
    max: MOST_ANSWERS,
    maxSize: MOST_CHARACTERS,
    sizeCalculation: ({ json }, key) => json.length + key.length,
    fetchMethod: (_key, _stale, { context: make }) => make(),
    // Whoever waits for an answer gets it, even if it is pushed out meanwhile.
    ignoreFetchAbort: true,
  });
  return async (request, make) =>
    answers.forceFetch(`${await readSharedRevision(db)} ${request}`, { context: make });
}
