import { z } from 'zod';
import { endpoint } from './endpoint.ts';
import { eventFile } from './event-file.ts';
import * as field from './fields.ts';
import * as row from './file-rows.ts';

export const MAX_FILE_MB = 25;

const FILE_KINDS = [
  'results',
  'heatSheet',
  'psychSheet',
  'timeline',
  'standards',
  'events',
  'entries',
  'roster',
  'records',
] as const;

/** What a file does not say. Send the file again with `option` in the query. */
export const fileQuestion = z.object({
  option: z.string(),
  /** Empty where the answer is typed, or is yes. For `columns` they are the sheet's headings. */
  choices: z.array(z.string()).readonly(),
  /** For `columns`: the fields whose headings are wanted, such as "time". */
  fields: z.array(z.string()).optional(),
  preview: z
    .object({
      sheet: z.string().nullable(),
      headings: z.array(z.string()),
      rows: z.array(z.array(z.string())),
    })
    .optional(),
});
export type FileQuestion = z.infer<typeof fileQuestion>;

/** Arrays that do not apply are empty. */
export const fileContents = z.object({
  kind: z.enum(FILE_KINDS),
  /** Such as "hy3", "csv" or "printed". */
  format: z.string(),
  meets: z.array(row.fileMeet),
  swimmers: z.array(row.fileSwimmer),
  swims: z.array(row.fileSwim),
  entries: z.array(row.fileEntry),
  standards: z.array(row.fileCut),
  events: z.array(row.fileEvent),
  sessions: z.array(row.fileSession),
  records: z.array(row.fileRecord),
  eventFile: eventFile.nullable(),
  publication: row.cutsFacts.nullable(),
  /** What a table of cuts does not say. Until it is answered, its rows hold null there. */
  questions: z.array(z.object({ message: z.string(), question: fileQuestion })),
  unread: z.array(row.unreadLine),
  /** What was left out, counted by reason, such as "diving". */
  skipped: z.record(z.string(), z.int()),
  notes: z.array(z.string()),
});
export type FileContents = z.infer<typeof fileContents>;

/** Answers to what a sheet does not say. What a row itself says wins. */
const fileAnswers = z
  .object({
    sex: field.sex,
    course: field.course,
    dateOrder: z.enum(['mdy', 'dmy']),
    swimmer: field.name,
    team: field.name,
    meet: field.name,
    date: field.date,
    ages: field.text(40),
    encoding: field.text(40),
    skipImpossible: z.enum(['true']),
    columns: field.text(4000).describe('The heading of each field, URL-encoded: time=Zeit&name=Wer'),
    standards: field.name.describe('The sheet holds cuts of this name'),
    records: field.name.describe('The sheet holds the record list of this name'),
  })
  .partial();
export type FileAnswers = z.infer<typeof fileAnswers>;

export const readFile = endpoint({
  method: 'post',
  path: '/files/read',
  summary: 'What a results file, heat sheet, sheet of cuts or event file holds. Stores nothing',
  access: 'user',
  rateLimit: 'files',
  uploadMb: MAX_FILE_MB,
  query: fileAnswers.extend({ progressId: z.uuid().optional() }),
  response: fileContents,
});

export const getFileProgress = endpoint({
  method: 'get',
  path: '/files/progress/{progressId}',
  summary: 'How many pages of a PDF have been read. Both are 0 where none is being read',
  access: 'user',
  params: z.object({ progressId: z.uuid() }),
  response: z.object({ pagesRead: z.int(), pages: z.int() }),
});
