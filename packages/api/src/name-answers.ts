import { z } from 'zod';
import * as field from './fields.ts';
import { rowEndpoints } from './space-rows.ts';

/** Whether someone whom files write under another name or team is one of the saved swimmers. */
export const nameAnswers = rowEndpoints({
  path: '/users/me/nameAnswers',
  noun: 'answer about a name',
  most: 5000,
  fields: {
    swimmerId: field.id,
    writtenAs: field.text(500).describe('The name and team, as "leonard-quill/otter-swim-club"'),
    isSame: z.boolean(),
  },
});
