import type { Course } from '@swimtrack/core/event';
import type { Sex } from '@swimtrack/core/sex';

export const DATE_ORDERS = ['mdy', 'dmy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** What the operator knows and a file may not say. Whatever a file does say wins. */
export interface ReadOptions {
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
