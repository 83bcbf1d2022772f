import type { Feed } from '@swimtrack/api/feed/feed';
import type { FeedStore } from '../../../shared-data/feed-store.ts';
import type { Writer } from '../../../shared-data/writer.ts';
import { storePointsRows } from '../../points/store.ts';
import { storeOfficialRanks } from '../../rankings/official-ranks.ts';
import { storeRecords } from '../../records/store.ts';
import { storeStandards } from '../../standards/store.ts';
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
