import { z } from 'zod';
import { feedMeet, feedSwim, feedSwimmer, feedTeam } from './results.ts';

/** One object of the operator's feed. */
export const feed = z
  .strictObject({
    teams: z.array(feedTeam),
    swimmers: z.array(feedSwimmer),
    meets: z.array(feedMeet),
    swims: z.array(feedSwim),
  })
  .partial();

export type Feed = z.output<typeof feed>;
