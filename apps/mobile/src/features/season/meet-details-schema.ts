import { meetPlanInput, type MeetPlan } from '@swimtrack/api/season';
import { parseTypedDate, toTypedDate } from '@swimtrack/core/calendar';
import { COURSES } from '@swimtrack/core/event';
import { z } from 'zod';

const typedDate = z
  .string()
  .trim()
  .refine((text) => text === '' || parseTypedDate(text) !== null, 'Type a date such as 3/14/2027')
  .transform(parseTypedDate);

const typedPlan = z.object({
  publicationId: z.string(),
  name: z.string().transform((text) => text.trim() || null),
  firstDay: typedDate,
  entryDeadline: typedDate,
  windowFrom: typedDate,
  windowTo: typedDate,
  courses: z.array(z.enum(COURSES)),
  level: z.string().nullable(),
});

/** Reads what was typed, then applies the server's own rules. */
export const meetDetailsForm = typedPlan
  .transform((plan): z.input<typeof meetPlanInput> => plan)
  .pipe(meetPlanInput);

export function formValuesOf(
  plan: MeetPlan,
  published: Pick<z.input<typeof typedPlan>, 'courses' | 'level'>,
): z.input<typeof typedPlan> {
  const typed = (date: string | null) => (date ? toTypedDate(date) : '');
  return {
    publicationId: plan.publicationId,
    name: plan.name ?? '',
    firstDay: typed(plan.firstDay),
    entryDeadline: typed(plan.entryDeadline),
    windowFrom: typed(plan.windowFrom),
    windowTo: typed(plan.windowTo),
    courses: plan.courses ?? published.courses,
    level: plan.level ?? published.level,
  };
}
