import { ageOn } from '@swimtrack/core/age';
import { yearOf } from '@swimtrack/core/calendar';
import type { Entrant, EntrantSwim, MeetResults } from '@swimtrack/formats/batch';
import type { EntrantRow } from '../../identity/entrant.ts';
import type { RaceSwim } from './race.ts';
import type { Source } from './source.ts';

/** A swim with the file and the entrant that it came from. */
export interface SourceSwim extends RaceSwim {
  swim: EntrantSwim;
  entrant: EntrantRow;
  written: Entrant;
  source: Source;
}

/** The age by which a meet's file puts a swimmer in an age group. */
export function ageInFile(
  { age, birthDate, birthYear }: Pick<Entrant, 'age' | 'birthDate' | 'birthYear'>,
  { ageDate, startDate }: MeetResults,
): number | null {
  if (age) return age;
  if (birthDate && ageDate) return ageOn(birthDate, ageDate);
  return birthYear && yearOf(startDate) - birthYear;
}

export function swimsOf(source: Source): SourceSwim[] {
  const { format, meet } = source;
  return meet.entrants.flatMap((written, index) => {
    const entrant = source.entrants[index];
    if (!entrant) return [];
    const { swimmerId, sex, teamId } = entrant;
    const { team } = written;
    const age = ageInFile(written, meet);
    return written.swims.map((swim) => ({
      swim,
      swimmerId,
      sex,
      age,
      teamId,
      team,
      format,
      entrant,
      written,
      source,
    }));
  });
}
