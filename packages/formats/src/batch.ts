import type { Feed } from '@swimtrack/api/feed/feed';
import type {
  CutsFacts,
  FileCut,
  FileEntry,
  FileEvent,
  FileSession,
  UnreadLine,
} from '@swimtrack/api/file-rows';
import type { Course } from '@swimtrack/core/event';
import type { EventFile } from '@swimtrack/core/meet-entries/event-file';
import type { Sex } from '@swimtrack/core/sex';
import type { Round, Split } from '@swimtrack/core/swim';
import type { Question } from './question.ts';

/** `printed` is a PDF, web page or text made for people to read: no birth dates or ids, and names may be cut short. */
export type Format = 'hy3' | 'sdif' | 'lenex' | 'csv' | 'xlsx' | 'feed' | 'printed' | 'events';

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
  /** The event's number in the programme, such as "12A". It tells the 11-12 100 Free from the open one. */
  eventNumber?: string;
}

/** A swimmer as one file wrote them. Who they are is for the import to decide. */
export interface Entrant {
  givenName: string;
  familyName: string;
  preferredName: string | null;
  middleInitial: string | null;
  /** Where the file spells it out. It is searched, and plays no part in who is who. */
  middleName?: string;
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
  /** Set where the file shows that entrants are one swimmer, whatever their teams. It means nothing in another file. */
  personInFile?: string;
  /** Empty for someone who was entered and has no result. */
  swims: EntrantSwim[];
}

/** Printed results give a swimmer's sex only through their events, and a mixed event does not. */
export type EntrantOfUnknownSex = Omit<Entrant, 'sex'>;

/** A row of a club's roster. Its age is today's. */
export interface RosterSwimmer extends Omit<Entrant, 'sex' | 'swims'> {
  sex: Sex | null;
  /** The training group. */
  group: string | null;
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
  entrantsOfUnknownSex?: EntrantOfUnknownSex[];
}

/** A file that tells of a meet and holds no results. Arrays that do not apply are empty. */
export interface MeetDocument {
  kind: 'heatSheet' | 'psychSheet' | 'timeline' | 'standards' | 'events' | 'entries';
  meet: { name: string; startDate: string | null; endDate: string | null; course: Course | null } | null;
  entries: FileEntry[];
  events: FileEvent[];
  sessions: FileSession[];
  standards: FileCut[];
  /** All that an .ev3 or .hyv holds. */
  eventFile?: EventFile;
  /** What a table of cuts says of itself. */
  publication?: CutsFacts;
  /** What a table of cuts does not say. Until it is answered, its rows hold null there. */
  questions?: { message: string; question: Question }[];
}

export type Batch =
  | { kind: 'meet'; meet: MeetResults }
  | { kind: 'feed'; feed: Feed; line: number | null }
  | { kind: 'roster'; swimmers: RosterSwimmer[] }
  | { kind: 'document'; document: MeetDocument };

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
  unread?: UnreadLine[];
}
