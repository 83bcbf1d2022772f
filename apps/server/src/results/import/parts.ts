import type { Feed } from '@swimtrack/api/feed/feed';
import { compareDates } from '@swimtrack/core/calendar';
import type { Batch, MeetResults } from '@swimtrack/formats/batch';
import { meetKey } from '../identity/meet-names.ts';
import { isSheet } from './meets/source.ts';

// SQLite has one writer, so users' writes wait while a part is stored. These sizes take about half a second.
export const FEED_ROWS_PER_PART = 3000;
const MEET_ROWS_PER_PART = 6000;

/** A commit rewrites most of the same index pages whatever its size, so parts are larger while no user writes. */
export const FEED_ROWS_WHEN_QUIET = 20_000;

/** A file up to this size is one part, however many meets it holds. */
const MOST_ROWS_UNDIVIDED = 15_000;

/** A meet is stored in one transaction, so its size has a limit: far more than any real one has. */
export const MOST_SWIMS_IN_MEET = 30_000;

export const rowsIn = (feed: Feed) =>
  Math.max(
    1,
    Object.values(feed).reduce((sum, rows) => sum + rows.length, 0),
  );

/** Runs of items, each of which ends once it has `size` rows. */
function inParts<T>(items: T[], rowsOf: (item: T) => number, size: number): T[][] {
  const parts: T[][] = [];
  let rows = size;
  for (const item of items) {
    if (rows >= size) {
      parts.push([]);
      rows = 0;
    }
    parts.at(-1)?.push(item);
    rows += rowsOf(item);
  }
  return parts;
}

export function swimsIn(meets: MeetResults[]): number {
  let count = 0;
  for (const { entrants } of meets) for (const { swims } of entrants) count += swims.length;
  return count;
}

/** An object of whole seasons, as shorter lines. Id-less swims that replace earlier ones together stay together. */
export function divideFeed(feed: Feed): Feed[] {
  const { swims = [], ...others } = feed;
  if (swims.length <= MOST_SWIMS_IN_MEET) return [feed];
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

/** Short lines of a feed share a part, which ends once it has `size()` rows. */
export async function* feedParts(batches: Iterable<Batch> | AsyncIterable<Batch>, size: () => number) {
  let feeds: Feed[] = [];
  let rows = 0;
  for await (const batch of batches) {
    if (batch.kind !== 'feed') continue;
    for (const feed of divideFeed(batch.feed)) {
      feeds.push(feed);
      rows += rowsIn(feed);
      if (rows < size()) continue;
      yield { feeds, rows };
      feeds = [];
      rows = 0;
    }
  }
  if (rows > 0) yield { feeds, rows };
}

/** A meet and an entrant each cost about as much to store as a swim. */
const rowsOfMeets = (meets: MeetResults[]) =>
  meets.reduce((sum, { entrants }) => sum + 1 + entrants.length, swimsIn(meets));

/** Shared by a zip's several files of one meet, even if a format cut the name short. */
const likenessOf = ({ startDate, name }: MeetResults) => `${startDate} ${meetKey(name).slice(0, 20)}`;

/** A file of many meets is stored a few at a time, a sheet's in order of date. A meet is never divided. */
export function meetParts(meets: MeetResults[]): MeetResults[][] {
  if (meets.length === 0) return [];
  const areSheets = meets.every((meet) => isSheet({ meet }));
  const ordered = areSheets ? meets.toSorted((a, b) => compareDates(a.startDate, b.startDate)) : meets;
  if (rowsOfMeets(meets) <= MOST_ROWS_UNDIVIDED) return [ordered];
  const undivided = areSheets ? ordered.map((meet) => [meet]) : [...Map.groupBy(meets, likenessOf).values()];
  return inParts(undivided, rowsOfMeets, MEET_ROWS_PER_PART).map((part) => part.flat());
}
