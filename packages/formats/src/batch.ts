import type { Feed } from '@swimtrack/api/feed/feed';
import type { Course } from '@swimtrack/core/event';
import type { Sex } from '@swimtrack/core/sex';
import type { Round, Split } from '@swimtrack/core/swim';

export type Format = 'hy3' | 'sdif' | 'lenex' | 'csv' | 'xlsx' | 'feed';

export interface EntrantTeam {
  code: string | null;
  name: string;
  lsc: string | null;
}

export interface EntrantSwim {
  event: string;
  course: Course;
  /** Null only for a DQ. */
  timeCs: number | null;
  dq: boolean;
  date: string;
  round: Round | null;
  leadOff: boolean;
  place: number | null;
  /** Cumulative, ending with the finish. */
  splits: Split[] | null;
}

/** A swimmer as one file wrote them. Who they are is for the import to decide. */
export interface Entrant {
  givenName: string;
  familyName: string;
  preferredName: string | null;
  middleInitial: string | null;
  sex: Sex;
  /** Null for a placeholder date. */
  birthDate: string | null;
  birthYear: number | null;
  /** The age that the file states, as of the meet's `ageDate`. */
  age: number | null;
  memberId: string | null;
  /** Null when unattached. */
  team: EntrantTeam | null;
  /** Known even for most unattached swimmers. */
  lsc: string | null;
  /** Empty for someone who was entered and has no result. */
  swims: EntrantSwim[];
}

export interface MeetResults {
  name: string;
  startDate: string;
  endDate: string | null;
  course: Course;
  /** The day on which the file's ages are taken; null when ages go by birth year. */
  ageDate: string | null;
  altitudeFeet: number | null;
  /** When the file was written: YYYY-MM-DD, with THH:MM where the file has it. */
  writtenAt: string | null;
  /** A results file holds every swim of the teams it names. A sheet holds only some rows of a meet. */
  coverage: 'whole-teams' | 'some-rows';
  entrants: Entrant[];
}

export type Batch = { kind: 'meet'; meet: MeetResults } | { kind: 'feed'; feed: Feed; line: number | null };

/** What a reader makes of bytes that are held whole. */
export interface Contents {
  format: Format;
  batches: Batch[];
}

export interface Reading {
  format: Format;
  /** Can be walked more than once, so that a long feed is checked whole before any of it is stored. */
  batches: () => Iterable<Batch> | AsyncIterable<Batch>;
  /** What the file holds that is not a swim, counted by reason ("diving", "no-show"). */
  skipped: Record<string, number>;
  /** Anything else that the operator should hear, such as that this is an entries file. */
  notes: string[];
}
