import { COURSES } from '@swimtrack/core/event';
import { SEXES } from '@swimtrack/core/sex';
import { DATE_ORDERS, type ReadOptions } from './options.ts';

/** The top of a sheet. It can hold birth dates, so it is shown only to whoever gave the file, and never logged. */
export interface Preview {
  /** The name of the workbook's sheet. */
  sheet: string | null;
  /** The header, or the row most like one. */
  headings: string[];
  rows: string[][];
}

/** What a file does not say. Reading it again with `option` set goes on from there. */
export interface Question {
  option: keyof ReadOptions;
  /** Empty where the answer is typed, or is yes. For `columns` they are the sheet's headings. */
  choices: readonly string[];
  /** For `columns`: the fields whose headings are wanted, such as "time". */
  fields?: string[];
  preview?: Preview;
}

const CHOICES: Partial<Record<keyof ReadOptions, readonly string[]>> = {
  sex: SEXES,
  course: COURSES,
  dateOrder: DATE_ORDERS,
  encoding: ['windows-1252', 'macintosh', 'windows-1250', 'utf-8'],
};

export const ask = (option: keyof ReadOptions, choices = CHOICES[option] ?? []): Question => ({
  option,
  choices,
});

export const askColumns = (fields: string[], headings: string[]): Question => ({
  ...ask('columns', [...new Set(headings.filter(Boolean))]),
  fields,
});
