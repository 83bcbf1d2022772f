import { POINTS_KINDS } from '@swimtrack/core/points/row';
import { z } from 'zod';
import * as field from '../fields.ts';

export const feedPointsRow = z
  .object({
    kind: z.enum(POINTS_KINDS),
    event: field.event,
    course: field.course,
    sex: field.eventSex,
    age: field.age.nullish(),
    baseCs: field.timeCs,
    year: z.int().min(1900).max(2100).nullish(),
    curve: z
      .object({ zeroRatio: z.number().min(1.1).max(10), exponent: z.number().min(0.1).max(5) })
      .nullish(),
  })
  .refine(({ kind, course }) => kind !== 'fina' || course !== 'SCY', {
    path: ['course'],
    error: 'World Aquatics points are for metres only',
  })
  .refine(({ kind, age, curve }) => kind !== 'fina' || (age == null && curve == null), {
    path: ['kind'],
    error: 'A World Aquatics row has no age and no curve',
  })
  .refine(({ kind, year }) => kind === 'fina' || year == null, {
    path: ['year'],
    error: 'Only a World Aquatics row has a year',
  });
