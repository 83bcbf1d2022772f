import { z } from 'zod';
import { feedPointsRow } from './points.ts';
import { feedMeet, feedSwim, feedSwimmer, feedTeam } from './results.ts';

/** One object of the operator's feed. */
export const feed = z
  .strictObject({
    teams: z.array(feedTeam),
    swimmers: z.array(feedSwimmer),
    meets: z.array(feedMeet),
    swims: z.array(feedSwim),
    pointsTables: z.array(feedPointsRow),
  })
  .partial();

export type Feed = z.output<typeof feed>;
