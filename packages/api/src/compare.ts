import { z } from 'zod';
import { endpoint } from './endpoint.ts';
import * as field from './fields.ts';
import { swimmer } from './swimmers.ts';

const comparedBest = z.object({
  swim: z.object({ timeCs: z.int(), date: field.date }),
  gapCs: z.int(),
  fastest: z.boolean(),
});

export const compareSwimmers = endpoint({
  method: 'get',
  path: '/compare',
  summary: 'Best times side by side, for as many swimmers as the plan allows. Separate their ids with commas',
  access: 'user',
  inSpace: true,
  query: z.object({ swimmerIds: field.text(2000).min(1) }),
  response: z.object({
    swimmers: z.array(swimmer),
    rows: z.array(
      z.object({ event: field.event, course: field.course, bests: z.array(comparedBest.nullable()) }),
    ),
  }),
});
