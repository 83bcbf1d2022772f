import { prepared } from '../../../db/prepared.ts';
import type { Tables } from '../../../db/tables.ts';
import type { FeedStore } from '../../../db/shared-data/feed-store.ts';
import type { OfSwimmer } from '../../../browse/swimmers/swimmers.ts';

export type OfficialRank = Tables['officialRanks'];

const KEY = ['swimmerId', 'season', 'event', 'course', 'ageGroup', 'scope'] as const;

export const storeOfficialRanks: FeedStore = (writer, { rankings = [] }) =>
  writer.put(
    'officialRanks',
    KEY,
    rankings.map((rank) => ({ ...rank, of: rank.of ?? null })),
  );

/** Ranks stay under the id that the feed gave, so that they follow a merge and come back with a split. */
export const findOfficialRanks = prepared((db, { swimmerId }: OfSwimmer) => {
  const merged = db.selectFrom('swimmers').select('id').where('mergedInto', '=', swimmerId);
  const ranks = db.selectFrom('officialRanks').select([...KEY, 'rank', 'of']);
  return ranks.where('swimmerId', 'in', merged).unionAll(ranks.where('swimmerId', '=', swimmerId));
});
