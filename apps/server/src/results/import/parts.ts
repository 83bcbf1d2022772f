import type { Feed } from '@swimtrack/api/feed/feed';
import { compareDates } from '@swimtrack/core/calendar';
import type { Batch, MeetResults } from '@swimtrack/formats/batch';
import { isSheet } from './meets/source.ts';

// SQLite has one writer, so users' writes wait while a part is stored. These sizes take about half a second.
export const FEED_ROWS_PER_PART = 3000;
const SHEET_ROWS_PER_PART = 6000;

export const rowsIn = (feed: Feed) =>
  Math.max(
    1,
    Object.values(feed).reduce((sum, rows) => sum + rows.length, 0),
  );

export function swimsIn(meets: MeetResults[]): number {
  let count = 0;
  for (const { entrants } of meets) for (const { swims } of entrants) count += swims.length;
  return count;
}

/** Far more than any meet has, so that a meet's object is still stored in one transaction. */
const MOST_SWIMS_UNDIVIDED = 30_000;

/** An object of whole seasons, as shorter lines. Id-less swims that replace earlier ones together stay together. */
export function divideFeed(feed: Feed): Feed[] {
  const { swims = [], ...others } = feed;
  if (swims.length <= MOST_SWIMS_UNDIVIDED) return [feed];
  const lineOfGroup = new Map<string, number>();
  const lines = Map.groupBy(swims, ({ id, swimmerId, meetId }, index) => {
    const line = Math.floor(index / FEED_ROWS_PER_PART);
    if (id) return line;
    const group = `${meetId}\0${swimmerId}`;
    if (!lineOfGroup.has(group)) lineOfGroup.set(group, line);
    return lineOfGroup.get(group);
  });
  return [others, ...lines.values().map((own) => ({ swims: own }))];
}

/** Short lines of a feed share a part. */
export async function* feedParts(batches: Iterable<Batch> | AsyncIterable<Batch>) {
  let feeds: Feed[] = [];
  let rows = 0;
  for await (const batch of batches) {
    if (batch.kind !== 'feed') continue;
    for (const feed of divideFeed(batch.feed)) {
      feeds.push(feed);
      rows += rowsIn(feed);
      if (rows < FEED_ROWS_PER_PART) continue;
      yield { feeds, rows };
      feeds = [];
      rows = 0;
    }
  }
  if (rows > 0) yield { feeds, rows };
}

/** A meet and an entrant each cost about as much to store as a swim. */
const rowsOfMeet = (meet: MeetResults) => 1 + meet.entrants.length + swimsIn([meet]);

/** A long sheet is stored some meets at a time, oldest first. A meet is never divided, nor is a results file. */
export function meetParts(meets: MeetResults[]): MeetResults[][] {
  if (!meets.every((meet) => isSheet({ meet }))) return [meets];
  const parts: MeetResults[][] = [];
  let rows = Infinity;
  for (const meet of meets.toSorted((a, b) => compareDates(a.startDate, b.startDate))) {
    if (rows + rowsOfMeet(meet) > SHEET_ROWS_PER_PART) {
      parts.push([]);
      rows = 0;
    }
    parts.at(-1)?.push(meet);
    rows += rowsOfMeet(meet);
  }
  return parts;
}
