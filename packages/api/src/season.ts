import type { MeetDetails } from '@swimtrack/core/season-planning/meet';
import { DOUBTS, VERDICT_STATUSES } from '@swimtrack/core/season-planning/verdict';
import { z } from 'zod';
import { done, endpoint, pageOf } from './endpoint.ts';
import * as field from './fields.ts';
import { someOf } from './space-rows.ts';

export const MAX_MEET_PLANS = 200;

const optionalDate = field.date.nullable().default(null);

const details = z.object({
  publicationId: field.id,
  name: field.name.nullable().default(null),
  firstDay: optionalDate,
  entryDeadline: optionalDate,
  windowFrom: optionalDate,
  windowTo: optionalDate,
  courses: z
    .array(field.course)
    .min(1, 'Choose at least one course')
    .refine((courses) => new Set(courses).size === courses.length, 'A course is listed twice')
    .nullable()
    .default(null),
  level: field.text(40).min(1).nullable().default(null),
  ageDate: optionalDate,
  ignoresAltitude: z.boolean().default(false),
}) satisfies z.ZodType<MeetDetails>;

const inOrder = (earlier: string | null, later: string | null) => !earlier || !later || earlier <= later;

export const meetPlanInput = details
  .refine((meetPlan) => inOrder(meetPlan.entryDeadline, meetPlan.firstDay), {
    path: ['entryDeadline'],
    error: 'Entries must close by the first day',
  })
  .refine((meetPlan) => inOrder(meetPlan.windowTo, meetPlan.firstDay), {
    path: ['windowTo'],
    error: 'The window must close by the first day',
  })
  .refine(
    (meetPlan) =>
      inOrder(meetPlan.windowFrom, meetPlan.windowTo ?? meetPlan.entryDeadline ?? meetPlan.firstDay),
    {
      path: ['windowFrom'],
      error: 'The window must open before it closes',
    },
  );

const meetPlan = details.extend({ id: field.id });
export type MeetPlan = z.infer<typeof meetPlan>;

export const listMeetPlans = endpoint({
  method: 'get',
  path: '/users/me/meetPlans',
  summary: 'The meets to aim for, with the dates and rules that the user set',
  access: 'user',
  inSpace: true,
  response: pageOf(meetPlan),
});

export const saveMeetPlan = endpoint({
  method: 'put',
  path: '/users/me/meetPlans/{planId}',
  summary: 'Aim for a meet, or change its details. A null leaves that detail to the publication',
  access: 'user',
  inSpace: true,
  params: z.object({ planId: field.id }),
  body: meetPlanInput,
  response: meetPlan,
});

export const editMeetPlan = endpoint({
  ...saveMeetPlan,
  method: 'patch',
  summary: "Change some of a meet's details",
  body: someOf(details),
});

export const addMeetPlan = endpoint({
  ...saveMeetPlan,
  method: 'post',
  summary: 'Aim for a meet. If someone else already has, only the details given change',
  body: someOf(details).extend({ publicationId: field.id }),
});

export const deleteMeetPlan = endpoint({
  method: 'delete',
  path: saveMeetPlan.path,
  summary: 'Stop aiming for a meet',
  access: 'user',
  inSpace: true,
  params: saveMeetPlan.params,
  response: done,
});

export const CHECKED_SETS = { min: 2, max: 6 };

/** A verdict's status in fewer words. */
const CUT_STATES = [
  'achieved',
  'window-unknown',
  'too-fast',
  'too-old',
  'too-late',
  'short',
  'no-time',
] as const;
export type CutState = (typeof CUT_STATES)[number];

const judgedCut = z
  .object({
    cut: z.object({
      setId: field.id,
      event: field.event,
      course: field.course,
      level: z.string(),
      timeCs: z.int(),
    }),
    status: z.enum(VERDICT_STATUSES),
    doubts: z.array(z.enum(DOUBTS)),
    state: z.enum(CUT_STATES),
    counting: z.object({ timeCs: z.int(), date: field.date }).nullable(),
    gapCs: z.int().nullable(),
  })
  .nullable();

const howManySets = `Choose ${CHECKED_SETS.min} to ${CHECKED_SETS.max} saved standards`;

export const checkStandards = endpoint({
  method: 'post',
  path: '/users/me/standardsCheck',
  summary: 'A saved swimmer against several saved standard sets. Stores nothing',
  access: 'premium',
  inSpace: true,
  storesNothing: true,
  body: z.object({
    swimmerId: field.id,
    setIds: z.array(field.id).min(CHECKED_SETS.min, howManySets).max(CHECKED_SETS.max, howManySets),
  }),
  response: z.object({
    /** Each row has a cell for each set, in the order asked for. */
    rows: z.array(
      z.object({ event: field.event, cells: z.array(z.object({ reached: judgedCut, next: judgedCut })) }),
    ),
  }),
});
