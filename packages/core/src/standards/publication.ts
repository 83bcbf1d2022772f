import type { AgeBand } from '../age-group.ts';
import type { Course } from '../event.ts';
import type { EventSex } from '../sex.ts';

export const STANDARD_TYPES = ['motivational', 'national', 'zone', 'lsc', 'championship'] as const;
export type StandardType = (typeof STANDARD_TYPES)[number];

export interface StandardTime {
  event: string;
  level: string;
  timeCs: number;
  /** A swimmer at or under this time is too fast for the meet. */
  ceilingCs: number | null;
}

/** One table of a publication: a course, a sex and an age band. */
export interface StandardSet extends AgeBand {
  id: string;
  course: Course;
  sex: EventSex;
  /** In programme order, slowest level first. */
  times: StandardTime[];
}

/** One edition of a publisher's standards, such as the 2027 Futures cuts. */
export interface PublicationFacts {
  id: string;
  name: string;
  /** Shared by the editions of one meet or programme, such as "usas-futures". */
  series: string | null;
  /** The series in a word or two, such as "Futures". */
  shortName: string | null;
  type: StandardType;
  season: string | null;
  publisher: string | null;
  /** Read from the publisher's own document, or from two sources that agree. */
  confirmed: boolean;
  /** When motivational times are in force, or a meet's qualifying window. */
  validFrom: string | null;
  validTo: string | null;
  meetStart: string | null;
  entryDeadline: string | null;
  zone: string | null;
  lsc: string | null;
  note: string | null;
  /** Brought by a user, and seen only in their space. */
  isOwn?: boolean;
}

export interface Publication extends PublicationFacts {
  sets: StandardSet[];
}
