import { readTypedDate, type MissingYear } from '@swimtrack/core/written-date';
import { z } from 'zod';

/** A form's rule for a date field that may be left empty. */
export const optionalTypedDate = (today: string, missingYear: MissingYear) =>
  z.string().transform((text, context) => {
    const date = readTypedDate(text, today, missingYear);
    if (!date && text.trim() !== '') context.addIssue('Type a date such as 3/14/2027');
    return date;
  });
