import type { Question } from '@swimtrack/formats/question';
import type { ReadError } from '@swimtrack/formats/read-error';

const DATE = 'YYYY-MM-DD';

/** What follows a flag that has no choices, where that is not a name. */
const EXAMPLES: Partial<Record<Question['option'], string>> = {
  swimmer: '"Given Family"',
  ages: '11-12',
  season: '2026-2027',
  date: DATE,
  qualifyFrom: DATE,
  qualifyTo: DATE,
  meetDate: DATE,
  entryDeadline: DATE,
  asOf: DATE,
};

const either = new Intl.ListFormat('en-GB', { type: 'disjunction' });

function flagFor({ option, choices, fields = [] }: Question): string {
  if (option === 'columns') return either.format(fields.map((field) => `--column ${field}=Heading`));
  const flag = `--${option.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`)}`;
  if (option === 'skipImpossible') return flag;
  return `${flag} ${either.format(choices) || (EXAMPLES[option] ?? 'NAME')}`;
}

/** A reader's message for the command line, with the flag that answers its question. */
export const withFlagHint = ({ message, question }: ReadError): string =>
  question ? `${message}. Add ${flagFor(question)}` : message;
