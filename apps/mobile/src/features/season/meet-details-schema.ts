import { meetPlanInput, type MeetPlan } from '@swimtrack/api/season';
import { toTypedDate } from '@swimtrack/core/calendar';
import { COURSES } from '@swimtrack/core/event';
import { z } from 'zod';
import { optionalTypedDate } from '@/parts/fields/typed-date';

/** A meet lies ahead, and its window opened some time ago. */
export const MISSING_YEARS = {
  firstDay: 'next',
  entryDeadline: 'next',
  windowFrom: 'latest',
  windowTo: 'next',
  ageDate: 'refused',
} as const;

const typedPlan = (today: string) =>
  z.object({
    publicationId: z.string(),
    name: z.string().transform((text) => text.trim() || null),
    firstDay: optionalTypedDate(today, MISSING_YEARS.firstDay),
    entryDeadline: optionalTypedDate(today, MISSING_YEARS.entryDeadline),
    windowFrom: optionalTypedDate(today, MISSING_YEARS.windowFrom),
    windowTo: optionalTypedDate(today, MISSING_YEARS.windowTo),
    ageDate: optionalTypedDate(today, MISSING_YEARS.ageDate),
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
