import { meetPlanInput, type MeetPlan } from '@swimtrack/api/season';
import { toTypedDate } from '@swimtrack/core/calendar';
import { COURSES } from '@swimtrack/core/event';
import { readTypedDate, type MissingYear } from '@swimtrack/core/written-date';
import { z } from 'zod';

/** A meet lies ahead, and its window opened some time ago. */
export const MISSING_YEARS = {
  firstDay: 'next',
  entryDeadline: 'next',
  windowFrom: 'latest',
  windowTo: 'next',
  ageDate: 'refused',
} as const;

const typedDate = (today: string, missingYear: MissingYear) =>
  z.string().transform((text, context) => {
    const date = readTypedDate(text, today, missingYear);
    if (!date && text.trim() !== '') context.addIssue('Type a date such as 3/14/2027');
    return date;
  });

const typedPlan = (today: string) =>
  z.object({
    publicationId: z.string(),
    name: z.string().transform((text) => text.trim() || null),
    firstDay: typedDate(today, MISSING_YEARS.firstDay),
    entryDeadline: typedDate(today, MISSING_YEARS.entryDeadline),
    windowFrom: typedDate(today, MISSING_YEARS.windowFrom),
    windowTo: typedDate(today, MISSING_YEARS.windowTo),
    ageDate: typedDate(today, MISSING_YEARS.ageDate),
    ignoresAltitude: z.boolean(),
    courses: z.array(z.enum(COURSES)),
    level: z.string().nullable(),
  });

type TypedDetails = z.input<ReturnType<typeof typedPlan>>;

/** Reads what was typed, then applies the server's own rules. */
export const meetDetailsForm = (today: string) =>
  typedPlan(today)
    .transform((meetPlan): z.input<typeof meetPlanInput> => meetPlan)
    .pipe(meetPlanInput);

export function formValuesOf(
  meetPlan: MeetPlan,
  published: Pick<TypedDetails, 'courses' | 'level'>,
): TypedDetails {
  const typed = (date: string | null) => (date ? toTypedDate(date) : '');
  return {
    publicationId: meetPlan.publicationId,
    name: meetPlan.name ?? '',
    firstDay: typed(meetPlan.firstDay),
    entryDeadline: typed(meetPlan.entryDeadline),
    windowFrom: typed(meetPlan.windowFrom),
    windowTo: typed(meetPlan.windowTo),
    ageDate: typed(meetPlan.ageDate),
    ignoresAltitude: meetPlan.ignoresAltitude,
    courses: meetPlan.courses ?? published.courses,
    level: meetPlan.level ?? published.level,
  };
}
