import type { StoredSetup } from '@swimtrack/api/meet-setup';
import { meetPlanInput, type MeetPlan } from '@swimtrack/api/season';
import { toTypedDate } from '@swimtrack/core/calendar';
import { COURSES } from '@swimtrack/core/event';
import type { EntryLimits } from '@swimtrack/core/meet-entries/event-file';
import { EVENT_LIMIT } from '@swimtrack/core/season-planning/entries';
import { readTypedDate, type MissingYear } from '@swimtrack/core/written-date';
import { z } from 'zod';

/** All that the form sets. */
export interface MeetRules {
  meetPlan: MeetPlan;
  setup: StoredSetup;
  eventLimit: number;
}

export const MISSING_YEARS = {
  firstDay: 'next',
  ageDate: 'refused',
  entryDeadline: 'next',
  windowFrom: 'latest',
} as const;

/** Empty is null. */
const typed = <Value>(read: (text: string) => Value | null, problem: string) =>
  z.string().transform((text, context) => {
    const value = text.trim() === '' ? null : read(text.trim());
    if (value === null && text.trim() !== '') context.addIssue(problem);
    return value;
  });

const count = (most: number) =>
  typed(
    (text) => (/^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= most ? Number(text) : null),
    `1 to ${most}, or empty`,
  );
const events = count(EVENT_LIMIT.most);
const limits = z.object({ individual: count(99), relay: count(99), total: count(99) });
const dollars = typed(
  (text) => (/^\$?\d{1,5}(\.\d\d?)?$/.test(text) ? Math.round(Number(text.replace('$', '')) * 100) : null),
  'Such as 8.50',
);

function typedRules(today: string) {
  const date = (missingYear: MissingYear) =>
    typed((text) => readTypedDate(text, today, missingYear), 'Type a date such as 3/14/2027');
  return z.object({
    name: z.string().transform((text) => text.trim() || null),
    firstDay: date(MISSING_YEARS.firstDay),
    ageDate: date(MISSING_YEARS.ageDate),
    entryDeadline: date(MISSING_YEARS.entryDeadline),
    windowFrom: date(MISSING_YEARS.windowFrom),
    courses: z.array(z.enum(COURSES)).nullable(),
    limits: limits.extend({ individual: events }),
    dayLimit: events,
    sessions: z.array(limits),
    surcharges: z.object({ swimmerCents: dollars, facilityCents: dollars, teamCents: dollars }),
    bonusPerCut: events,
    bonusMost: events,
    needsBonusTime: z.boolean(),
  });
}

export type SetupValues = z.input<ReturnType<typeof typedRules>>;

/** Reads what was typed, lays it over the rules that the form started on, and applies the server's own checks. */
export const setupSchema = (start: MeetRules, today: string) =>
  typedRules(today).transform((values, context): MeetRules => {
    const { name, firstDay, ageDate, entryDeadline, windowFrom, courses, bonusPerCut, bonusMost } = values;
    const meetPlan = { ...start.meetPlan, name, firstDay, ageDate, entryDeadline, windowFrom, courses };
    for (const { path, message } of meetPlanInput.safeParse(meetPlan).error?.issues ?? [])
      context.addIssue({ code: 'custom', message, path: path[0] === 'windowTo' ? ['firstDay'] : path });
    const file = start.setup.eventFile;
    if (file && !firstDay)
      context.addIssue({ code: 'custom', message: 'Type the first day', path: ['firstDay'] });
    const eventFile = file && {
      ...file,
      limits: { ...values.limits, individual: file.limits.individual },
      sessions: file.sessions.map((session, at) => ({
        ...session,
        limits: values.sessions[at] ?? session.limits,
      })),
      surcharges: { ...file.surcharges, ...values.surcharges },
    };
    const most = bonusMost ?? (bonusPerCut && EVENT_LIMIT.most);
    const bonus = most ? { perCut: bonusPerCut ?? most, most, needsBonusTime: values.needsBonusTime } : null;
    return {
      meetPlan,
      setup: { ...start.setup, eventFile, dayLimit: values.dayLimit, bonus },
      eventLimit: values.limits.individual ?? EVENT_LIMIT.most,
    };
  });

export function valuesOf({
  meetPlan,
  setup: { eventFile, dayLimit, bonus },
  eventLimit,
}: MeetRules): SetupValues {
  const date = (day: string | null) => (day ? toTypedDate(day) : '');
  const text = (value: number | null | undefined) => (value ? String(value) : '');
  const unlessAny = (value: number | undefined) => (value === EVENT_LIMIT.most ? '' : text(value));
  const money = (cents: number | null | undefined) => (cents ? (cents / 100).toFixed(2) : '');
  const texts = (each?: EntryLimits) => ({
    individual: text(each?.individual),
    relay: text(each?.relay),
    total: text(each?.total),
  });
  const { swimmerCents, facilityCents, teamCents } = eventFile?.surcharges ?? {};
  return {
    name: meetPlan.name ?? '',
    firstDay: date(meetPlan.firstDay),
    ageDate: date(meetPlan.ageDate),
    entryDeadline: date(meetPlan.entryDeadline),
    windowFrom: date(meetPlan.windowFrom),
    courses: meetPlan.courses,
    limits: { ...texts(eventFile?.limits), individual: unlessAny(eventLimit) },
    dayLimit: text(dayLimit),
    sessions: eventFile?.sessions.map((session) => texts(session.limits)) ?? [],
    surcharges: {
      swimmerCents: money(swimmerCents),
      facilityCents: money(facilityCents),
      teamCents: money(teamCents),
    },
    bonusPerCut: text(bonus?.perCut),
    bonusMost: unlessAny(bonus?.most),
    needsBonusTime: bonus?.needsBonusTime ?? false,
  };
}
