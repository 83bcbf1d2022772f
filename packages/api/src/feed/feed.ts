import { z } from 'zod';
import { feedPointsRow } from './points.ts';
import { feedRanking } from './rankings.ts';
import { feedRecord, feedRecordList, feedTopPerformers } from './records.ts';
import { feedMeet, feedSwim, feedSwimmer, feedTeam } from './results.ts';
import { feedPublication, feedStandardSet, feedStandardTime } from './standards.ts';

/** One object of the operator's feed. */
export const feed = z
  .strictObject({
    teams: z.array(feedTeam),
    swimmers: z.array(feedSwimmer),
    meets: z.array(feedMeet),
    swims: z.array(feedSwim),
    rankings: z.array(feedRanking),
    publications: z.array(feedPublication),
    standardSets: z.array(feedStandardSet),
    standardTimes: z.array(feedStandardTime),
    recordLists: z.array(feedRecordList),
    records: z.array(feedRecord),
    topPerformers: z.array(feedTopPerformers),
    pointsTables: z.array(feedPointsRow),
  })
  .partial();

export type Feed = z.output<typeof feed>;
