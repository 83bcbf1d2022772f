import { nameWords } from '@swimtrack/core/names';
import { insertRows } from '../../db/bulk.ts';
import type { Database } from '../../db/database.ts';
import type { Row } from '../../db/tables.ts';

type Swimmer = Row<'swimmers'>;

/** Whether every search that finds the one finds the other. */
export const isSoughtAlike = (a: Swimmer, b: Swimmer | undefined): boolean =>
  a.name === b?.name && a.teamId === b.teamId && a.lsc === b.lsc;

type Written = Pick<Row<'entrants'>, 'name' | 'preferredName' | 'middleName'>;

/** Words that files gave a swimmer beyond the name that is shown, such as a preferred or middle name. */
export function otherNameWords(name: string, entrants: readonly Written[]): string[] {
  const others = entrants.filter(
    (entrant) => entrant.name !== name || entrant.preferredName || entrant.middleName,
  );
  if (others.length === 0) return [];
  const shown = nameWords(name);
  return others
    .flatMap((entrant) => nameWords([entrant.name, entrant.preferredName, entrant.middleName].join(' ')))
    .filter((word) => !shown.includes(word));
}

function wordsOf({ id, name, teamId, lsc }: Swimmer, entrants: readonly Written[]): Row<'nameWords'>[] {
  const words = [...new Set([...nameWords(name), ...otherNameWords(name, entrants)])];
  return words.map((word, at) => {
    const otherWords = ` ${words.toSpliced(at, 1).join(' ')} `;
    return { word, swimmerId: id, otherWords, teamId, lsc };
  });
}

export async function deleteNameWords({ db, engine }: Database, swimmerIds: Iterable<string>): Promise<void> {
  await db.deleteFrom('nameWords').where(engine.isIn('swimmerId', swimmerIds)).execute();
}

export async function updateNameWords(
  transaction: Database,
  swimmers: Swimmer[],
  entrantsOf: (id: string) => readonly Written[],
): Promise<void> {
  if (swimmers.length === 0) return;
  const ids = swimmers.map(({ id }) => id);
  await deleteNameWords(transaction, ids);
  const shown = swimmers.filter(({ hidden, mergedInto }) => !hidden && !mergedInto);
  await insertRows(
    transaction,
    'nameWords',
    shown.flatMap((swimmer) => wordsOf(swimmer, entrantsOf(swimmer.id))),
  );
}
