import { z } from 'zod';
import * as field from './fields.ts';
import { rowEndpoints } from './space-rows.ts';

const times = z
  .record(field.event, field.timeCs)
  .refine((all) => Object.keys(all).length <= 50, 'Too many events');

/** Typed into the relay builder. They are not saved swimmers, and take no place in the plan. */
export const relaySwimmers = rowEndpoints({
  path: '/users/me/relaySwimmers',
  noun: 'relay swimmer',
  most: 500,
  fields: {
    name: field.name,
    sex: field.sex,
    age: field.age.nullable(),
    timesByCourse: z.partialRecord(field.course, times),
  },
});
