import type { Course } from '@swimtrack/core/event';
import type { Sex } from '@swimtrack/core/sex';

export const DATE_ORDERS = ['mdy', 'dmy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** Facts about a sheet of standards or records. */
interface ReferenceOptions {
  /** The name of the standards, which also says that the sheet holds standards. */
  standards?: string;
  /** The name of the record list, likewise. */
  records?: string;
  /** The type of the standards, or the category of the record list. */
  type?: string;
  ages?: string;
  season?: string;
  publisher?: string;
  lsc?: string;
  zone?: string;
  qualifyFrom?: string;
  qualifyTo?: string;
  meetDate?: string;
  entryDeadline?: string;
  asOf?: string;
}

/** What the operator knows and a file may not say. What a row itself says wins. */
export interface ReadOptions extends ReferenceOptions {
  sex?: Sex;
  course?: Course;
  dateOrder?: DateOrder;
  /** The heading of each column that is not recognised by itself, by field: `{ time: 'Zeit' }`. */
  columns?: Record<string, string>;
  swimmer?: string;
  meet?: string;
  date?: string;
  team?: string;
  encoding?: string;
  /** Leaves out and lists impossible times, where otherwise one refuses the file. */
  skipImpossible?: boolean;
}
