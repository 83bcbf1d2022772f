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

/** `seenBy` is the same for all lines of one file. */
export async function storeFeed(writer: Writer, feed: Feed, seenBy: string): Promise<void> {
  for (const store of FEED_STORES) await store(writer, feed);
  await storeSwims(writer, feed, seenBy);
}
