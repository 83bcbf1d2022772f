import { ageByBirthDate } from '@swimtrack/core/age';
import type { Writer } from '../../db/shared-data/writer.ts';
import { isFromFile } from '../identity/entrant.ts';

/** Works out anew the age at each swim of some swimmers, and gives those whose ages changed. */
export async function updateAges(writer: Writer, birthDates: Map<string, string | null>): Promise<string[]> {
  const swims = await writer.db
    .selectFrom('swims')
    .innerJoin('meets', 'meets.id', 'swims.meetId')
    .selectAll('swims')
    .select('meets.startDate')
    .where(writer.engine.isIn('swimmerId', birthDates.keys()))
    .execute();
  const changed = swims.flatMap(({ startDate, ...before }) => {
    const byBirthDate = ageByBirthDate(birthDates.get(before.swimmerId), startDate);
    // The feed's age is its word; a file's stands in only until the birth date is known.
    const age = isFromFile(before.entrantId)
      ? (byBirthDate ?? before.statedAge)
      : (before.statedAge ?? byBirthDate);
    return age === before.age ? [] : [{ before, after: { ...before, age } }];
  });
  await writer.writeDerived('swims', ['id'], { added: [], changed, removed: [] });
  return [...new Set(changed.map(({ after }) => after.swimmerId))];
}
