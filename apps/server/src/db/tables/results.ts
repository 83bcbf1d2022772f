import type { Course } from '@swimtrack/core/event';
import type { Sex } from '@swimtrack/core/sex';
import type { Round } from '@swimtrack/core/swim';
import type { Generated } from 'kysely';

export interface ResultTables {
  teams: {
    id: string;
    name: string;
    nameKey: string | null;
    code: string | null;
    lsc: string | null;
    /** A file brought it and no swim of the feed names it, so it lasts only while an entrant or swimmer does. */
    fromFile: Generated<0 | 1>;
    /** A merged team's row stays, so that files which write it that way lead to the one that remains. */
    mergedInto: string | null;
  };
  swimmers: {
    id: string;
    name: string;
    sex: Sex;
    birthYear: number | null;
    birthDate: string | null;
    memberId: string | null;
    /** The age group, team, LSC and zone are those of the latest swim. */
    ageGroup: string | null;
    teamId: string | null;
    lsc: string | null;
    zone: string | null;
    hidden: Generated<0 | 1>;
    /** A merged swimmer's row stays, so that old links lead to the one who remains. */
    mergedInto: string | null;
    revision: Generated<number>;
  };
  /** The search index. Hidden and merged swimmers have no words. */
  nameWords: {
    word: string;
    swimmerId: string;
    /** The rest of the name, with a space on each side of each word. */
    otherWords: string;
    teamId: string | null;
    lsc: string | null;
  };
  meets: {
    id: string;
    name: string;
    startDate: string;
    course: Course;
    endDate: string | null;
    altitudeFeet: number | null;
    /** The best word on the meet. Unless that is the feed's, the row is worked out from its sources. */
    origin: Generated<'feed' | 'results' | 'sheet'>;
  };
  swims: {
    id: string;
    swimmerId: string;
    meetId: string;
    teamId: string | null;
    lsc: string | null;
    event: string;
    course: Course;
    timeCs: number | null;
    date: string;
    dq: 0 | 1;
    round: Round | null;
    leadOff: 0 | 1;
    /** On the meet's first day. */
    age: number | null;
    place: number | null;
    /** JSON. */
    splits: string | null;
    /** The age that the source gave. Where it gave none, `age` follows the swimmer's birth date. */
    statedAge: number | null;
    importId: number | null;
    /** The swimmer as the file or the feed wrote them. */
    entrantId: string | null;
    /** Lets a later line of a long feed tell this swim from one that an earlier feed left. */
    seenBy: string | null;
  };
}
