import type { Page } from '@swimtrack/api/endpoint';
import { ApiError } from '@swimtrack/api/errors';
import type { Swimmer } from '@swimtrack/api/swimmers';
import { nameWords } from '@swimtrack/core/names';
import { runKeepingPlan } from '../../../db/prepared.ts';
import type { Db } from '../../../db/tables.ts';
import { readPage } from '../../../http/paging.ts';
import { onlyPage } from '../../../http/route.ts';
import { selectSwimmers } from '../swimmers.ts';
import { matchingIds, type Scope, type Term } from './match.ts';
import { nearSpellings } from './spellings.ts';
import { findTeamIds } from './teams.ts';

const PAGE_SIZE = 30;
const MAX_WORDS = 8;

const startingWith = (start: string): Term => ({ start });

/** Matches after one slip is mended: a misspelt word, a space inside a word ("O Brien"), or a middle name that files cut to an initial. */
async function nearIds(db: Db, words: string[], scope: Scope, limit: number): Promise<string[]> {
  const mended = await Promise.all(
    words.map(async (word, at) => {
      const terms = words.map(startingWith);
      const spellings = await nearSpellings(db, word);
      const next = words[at + 1];
      return [
        ...(spellings.length > 0 ? [terms.with(at, { spellings })] : []),
        ...(next && at > 0 ? [terms.toSpliced(at, 1)] : []),
        ...(next ? [terms.toSpliced(at, 2, startingWith(word + next))] : []),
      ];
    }),
  );
  return (await Promise.all(mended.flat().map((terms) => matchingIds(db, terms, scope, limit)))).flat();
}

/** Names typed in full come first, then names that start as typed; failing both, names one slip away. */
async function rankedIds(db: Db, words: string[], scope: Scope, limit: number): Promise<string[]> {
  const started = await matchingIds(db, words.map(startingWith), scope, limit);
  if (started.length === 0) return [...new Set(await nearIds(db, words, scope, limit))];
  if (words.length === 1 || started.length === 1) return started;
  const whole = words.map((word) => ({ spellings: [word] }));
  return [...new Set([...(await matchingIds(db, whole, scope, limit)), ...started])];
}

const listInScope = (db: Db, { teamIds, lsc }: Scope) =>
  selectSwimmers(db)
    .$if(teamIds !== undefined, (query) =>
      query.where('swimmers.teamId', 'in', teamIds ?? []).orderBy('swimmers.name'),
    )
    .$if(lsc !== undefined, (query) => query.where('swimmers.lsc', '=', lsc ?? ''))
    .orderBy('swimmers.id');

/** Most words typed in full, then by name. */
function byCloseness(words: string[]) {
  const wholeWords = ({ name }: Swimmer) => nameWords(name).filter((word) => words.includes(word)).length;
  return (a: Swimmer, b: Swimmer) => wholeWords(b) - wholeWords(a) || a.name.localeCompare(b.name, 'en');
}

export async function findSwimmers(
  db: Db,
  query: { q?: string; team?: string; lsc?: string; cursor?: string },
): Promise<Page<Swimmer>> {
  const typed = query.q?.trim() ?? '';
  const team = query.team?.trim();
  const words = [...new Set(nameWords(typed))];
  if (words.length > MAX_WORDS)
    throw new ApiError('invalid', 'That is too long for a name. Try the first and last name alone.');
  const scope: Scope = {
    teamIds: team ? await findTeamIds(db, team) : undefined,
    lsc: query.lsc?.trim().toUpperCase() || undefined,
  };
  if (scope.teamIds?.length === 0 || (typed && words.length === 0)) return onlyPage([]);

  if (words.length === 0) {
    return readPage(query.cursor, PAGE_SIZE, ({ offset, limit }) =>
      listInScope(db, scope).offset(offset).limit(limit).execute(),
    );
  }
  const page = await readPage(query.cursor, PAGE_SIZE, async ({ offset, limit }) =>
    (await rankedIds(db, words, scope, offset + limit)).slice(offset, offset + limit),
  );
  if (page.items.length === 0) return onlyPage([]);
  const swimmers = await runKeepingPlan(db, selectSwimmers(db).where('swimmers.id', 'in', page.items));
  return { items: swimmers.sort(byCloseness(words)), next: page.next };
}
