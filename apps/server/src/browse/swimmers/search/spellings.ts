import { sql } from 'kysely';
import type { Db } from '../../../db/tables.ts';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
/** Shorter words are one slip away from too many names, and longer ones are not names. */
const CORRECTED_LENGTHS = { min: 3, max: 30 };

/** Every word one slip away: a letter added, dropped, changed, or swapped with its neighbour. */
function slipsOf(word: string): string[] {
  const letters = [...word];
  const slips = [...letters, ''].flatMap((letter, at) => {
    const before = letters.slice(0, at).join('');
    const [next = '', ...rest] = letters.slice(at + 1);
    const after = next + rest.join('');
    return [
      before + after,
      before + next + letter + rest.join(''),
      ...LETTERS.flatMap((other) => [before + other + after, before + other + letter + after]),
    ];
  });
  return [...new Set(slips)].filter((slip) => slip !== word);
}

/** The words in swimmers' names that are one slip away from a typed word. */
export async function nearSpellings(db: Db, word: string): Promise<string[]> {
  if (word.length < CORRECTED_LENGTHS.min || word.length > CORRECTED_LENGTHS.max) return [];
  const { rows } = await sql<{ slip: string }>`
    with slips (slip) as (values ${sql.join(slipsOf(word).map((slip) => sql`(${slip})`))})
    select slip from slips
    where (select 1 from "nameWords" where word = slip limit 1) is not null`.execute(db);
  return rows.map(({ slip }) => slip);
}
