import { parseRound } from '@swimtrack/core/event-spelling';
import { z } from 'zod';
import * as field from '../fields.ts';

export const feedTeam = z.object({
  id: field.id,
  name: field.name,
  code: field.text(20).nullish(),
  lsc: field.text(20).nullish(),
});

export const feedSwimmer = z.object({
  id: field.id,
  name: field.name,
  sex: field.sex,
  birthYear: z.int().min(1900).max(2100).nullish(),
  birthDate: field.date.nullish(),
  memberId: field.text(40).nullish(),
  ageGroup: field.text(40).nullish(),
  teamId: field.id.nullish(),
  lsc: field.text(20).nullish(),
  zone: field.text(40).nullish(),
});

export const feedMeet = z.object({
  id: field.id,
  name: field.name,
  startDate: field.date,
  course: field.course,
  altitudeFeet: z.int().min(0).max(30_000).nullish(),
});

export const feedSwim = z
  .object({
    id: field.id.nullish(),
    swimmerId: field.id,
    meetId: field.id,
    /** Left out, these two are the swimmer's. A null team is unattached. */
    teamId: field.id.nullish(),
    lsc: field.text(20).nullish(),
    event: field.event,
    course: field.course,
    /** Programs with no null write a DQ's missing time as 0. */
    timeCs: z
      .preprocess((timeCs?: number | null) => (timeCs === 0 ? null : timeCs), field.timeCs.nullish())
      .optional(),
    date: field.date,
    dq: z.boolean().default(false),
    round: z.string().transform(parseRound).pipe(field.round).nullish(),
    leadOff: z.boolean().nullish(),
    age: field.age.nullish(),
    place: z.int().positive().nullish(),
    splits: field.splits.nullish(),
  })
  .refine((swim) => swim.dq || swim.timeCs != null, {
    path: ['timeCs'],
    error: 'Only a DQ may have no time',
  });
