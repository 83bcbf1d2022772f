import type { AgeBand } from '../age-group.ts';
import type { Course } from '../event.ts';
import type { EventSex } from '../sex.ts';
import type { Publication } from '../standards/publication.ts';

/** One cut with all that it is for, as a file gives it and a user edits it. */
export interface CutRow extends AgeBand {
  sex: EventSex;
  course: Course;
  event: string;
  level: string;
  timeCs: number;
  /** The too-fast limit. */
  ceilingCs?: number | null;
}

export const cutRowsOf = ({ sets }: Pick<Publication, 'sets'>): CutRow[] =>
  sets.flatMap(({ sex, ageMin, ageMax, course, times }) =>
    times.map(({ event, level, timeCs, ceilingCs }) => ({
      ...{ sex, ageMin, ageMax, course },
      ...{ event, level, timeCs, ceilingCs },
    })),
  );
