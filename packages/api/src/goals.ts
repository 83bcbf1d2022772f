import { isRelay } from '@swimtrack/core/event';
import { GOAL_STATUSES } from '@swimtrack/core/goals/status';
import { TARGET_SOURCES } from '@swimtrack/core/goals/time-goal';
import { IMX_COURSES } from '@swimtrack/core/points/imx';
import { z } from 'zod';
import { cursorQuery, done, endpoint, pageOf } from './endpoint.ts';
import * as field from './fields.ts';
import { someOf } from './space-rows.ts';

/** Of each kind, archived ones included. */
export const MAX_GOALS = 2000;

const goal = z.object({
  id: z.guid(),
  swimmerId: field.id,
  archived: z.boolean(),
  percent: z.int(),
  status: z.enum(GOAL_STATUSES),
  createdAt: field.timestamp,
  updatedAt: field.timestamp,
});

const goalParams = z.object({ goalId: z.guid('Expected a UUID') });

/** Whether a restored goal is active or achieved is for its swims to say. */
const statusChange = z.enum(['active', 'archived']).optional();

/** The five calls that both kinds of goal have. */
function goalEndpoints<Goal extends z.ZodType, Shape extends Record<string, z.ZodType>>(
  path: string,
  noun: string,
  response: Goal,
  body: z.ZodObject<Shape>,
) {
  const one = {
    path: `${path}/{goalId}`,
    access: 'user',
    inSpace: true,
    params: goalParams,
    response,
  } as const;
  return {
    list: endpoint({
      method: 'get',
      path,
      summary: `Every ${noun}, oldest first. A space holds at most ${MAX_GOALS}`,
      query: cursorQuery,
      access: 'user',
      inSpace: true,
      response: pageOf(response),
    }),
    get: endpoint({ ...one, method: 'get', summary: `One ${noun}, with its progress` }),
    put: endpoint({
      ...one,
      method: 'put',
      summary: `Create one ${noun}, or change its target`,
      body: z.object({ ...body.shape, savedOnly: field.savedOnly }),
    }),
    patch: endpoint({
      ...one,
      method: 'patch',
      summary: `Change some fields of one ${noun}, or archive or restore it`,
      body: z.object({ ...someOf(body).shape, status: statusChange }),
    }),
    delete: endpoint({ ...one, method: 'delete', summary: `Delete one ${noun}`, response: done }),
  };
}

const timeGoalInput = z.object({
  swimmerId: field.id,
  event: field.event.refine((event) => !isRelay(event), 'A goal is for an individual event'),
  course: field.course,
  source: z.enum(TARGET_SOURCES),
  targetCs: field.timeCs,
  /** The standard set that the target came from. */
  standardRef: field.id.nullable().default(null),
  /** The target meet whose dates and rules that cut is judged by. */
  meetPlanId: field.id.nullable().default(null),
  /** The cut's name, such as "AA". */
  label: field.name.nullable().default(null),
  baselineCs: field.timeCs.optional(),
  baselineDate: field.date.optional(),
});
export type TimeGoalInput = z.output<typeof timeGoalInput>;

const timeGoal = goal.extend({
  ...timeGoalInput.shape,
  baselineCs: z.int(),
  baselineDate: field.date,
  /** Of the standard set. */
  publicationId: field.id.nullable().default(null),
  baselineWasSwum: z.boolean(),
  baselineWithdrawn: z.boolean(),
  currentCs: z.int(),
});
export type TimeGoal = z.infer<typeof timeGoal>;

export const timeGoals = goalEndpoints('/users/me/timeGoals', 'time goal', timeGoal, timeGoalInput);

const score = z.int().min(0).max(20_000);

const imxTerms = z.object({
  swimmerId: field.id,
  season: field.season,
  course: z.enum(IMX_COURSES),
  age: field.age,
  targetScore: score,
  baselineScore: score,
  neededTimes: z.record(field.event, field.timeCs),
});

/** What is left out comes from the swimmer's latest swims, and the times are then proposed. */
const imxGoalInput = imxTerms.partial({
  season: true,
  course: true,
  age: true,
  baselineScore: true,
  neededTimes: true,
});
export type ImxGoalInput = z.output<typeof imxGoalInput>;

const imxGoal = goal.extend({ ...imxTerms.shape, currentScore: z.int() });
export type ImxGoal = z.infer<typeof imxGoal>;

export const imxGoals = goalEndpoints('/users/me/imxGoals', 'IMX goal', imxGoal, imxGoalInput);
