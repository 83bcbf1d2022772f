import type { Feed } from '@swimtrack/api/feed/feed';
import type { FeedStore } from '../../../db/shared-data/feed-store.ts';
import type { Writer } from '../../../db/shared-data/writer.ts';
import { storePointsRows } from '../../../reference/points/store.ts';
import { storeOfficialRanks } from '../../derived/rankings/official-ranks.ts';
import { storeRecords } from '../../../reference/records/store.ts';
import { storeStandards } from '../../../reference/standards/store.ts';
import { storeMeets, storeSwimmers, storeTeams } from './store-results.ts';
import { storeSwims } from './store-swims.ts';

/** In order: what is referred to comes first. Swims follow them all. */
const FEED_STORES: FeedStore[] = [
  storeTeams,
  storeSwimmers,
  storeMeets,
  storeStandards,
  storeRecords,
  storePointsRows,
  storeOfficialRanks,
];

/** A feed may still name a team that the operator has merged into another. */
async function withMergedTeams({ db }: Writer, feed: Feed): Promise<Feed> {
  if (!feed.swimmers && !feed.swims) return feed;
  const merged = await db
    .selectFrom('teams')
    .select(['id', 'mergedInto'])
    .where('mergedInto', 'is not', null)
    .execute();
  if (merged.length === 0) return feed;
  const remaining = new Map<unknown, string | null>(merged.map(({ id, mergedInto }) => [id, mergedInto]));
  const moved = <T extends { teamId?: string | null }>(row: T) =>
    remaining.has(row.teamId) ? { ...row, teamId: remaining.get(row.teamId) } : row;
  return { ...feed, swimmers: feed.swimmers?.map(moved), swims: feed.swims?.map(moved) };
}

/** `seenBy` is the same for all lines of one file. */
export async function storeFeed(writer: Writer, given: Feed, seenBy: string): Promise<void> {
  const feed = await withMergedTeams(writer, given);
  for (const store of FEED_STORES) await store(writer, feed);
  await storeSwims(writer, feed, seenBy);
}
