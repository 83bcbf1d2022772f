import type { OpenMeet } from '../fixed-width/open-meet.ts';
import { courseAt } from '../fixed-width/fields.ts';
import type { Records } from '../fixed-width/records.ts';
import { affiliationOf, type Affiliation } from '../meet/team.ts';

/** From a B1 line. SDIF does not say on which day ages are taken, so the meet's first day stands in. */
export function readMeet(records: Records, writtenAt: string | null): OpenMeet {
  const name = records.text(12, 41);
  const startDate = records.swimDate(122);
  if (!name) throw records.unreadable('meet name', 12, 41);
  if (!startDate) throw records.unreadable('start date', 122, 129);
  return {
    name,
    startDate,
    endDate: records.date(130),
    course: courseAt(records, 150),
    ageDate: startDate,
    altitudeFeet: records.integer(138, 141) || null,
    writtenAt,
    coverage: 'whole-teams',
    entrants: [],
  };
}

/** From a C1 line. */
export const readTeam = (records: Records): Affiliation =>
  affiliationOf(records.text(14, 17) + records.text(150, 150), records.text(18, 47), records.text(12, 13));
