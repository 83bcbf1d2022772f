import { feed as feedSchema, type Feed } from '@swimtrack/api/feed/feed';
import { swimDateFault } from '../meet/dates.ts';
import { tooFast } from '../meet/times.ts';
import { quoted } from '../read-error.ts';

interface FeedFault {
  path: PropertyKey[];
  message: string;
}

// A schema lists every fault that it finds, so it is given few enough rows for that list to stay small.
const ROWS_AT_ONCE = 500;

const isFeedKey = (key: string): key is keyof Feed => Object.hasOwn(feedSchema.shape, key);

/** The feed in a parsed object, or its first fault. */
export function checkFeed(json: object): { feed: Feed } | FeedFault {
  const feed: Feed = {};
  for (const [key, rows] of Object.entries(json)) {
    if (!isFeedKey(key)) {
      const keys = Object.keys(feedSchema.shape).join(', ');
      return { path: [], message: `${quoted(key)} is not one of the feed's arrays (${keys})` };
    }
    if (!Array.isArray(rows)) return { path: [key], message: 'expected an array' };
    for (let first = 0; first < rows.length; first += ROWS_AT_ONCE) {
      const { data, error } = feedSchema.shape[key].safeParse(rows.slice(first, first + ROWS_AT_ONCE));
      const [issue] = error?.issues ?? [];
      if (issue) {
        const [index, ...rest] = issue.path;
        return { path: [key, first + Number(index), ...rest], message: issue.message };
      }
      // In place, so that a large object is not held twice.
      data?.forEach((row, index) => (rows[first + index] = row));
    }
    Object.assign(feed, { [key]: rows });
  }
  return impossibleIn(feed) ?? { feed };
}

function impossibleIn({ swims = [] }: Feed): FeedFault | null {
  for (const [index, { event, course, timeCs, dq, date }] of swims.entries()) {
    const timeFault = timeCs && !dq ? tooFast(event, course, timeCs) : null;
    if (timeFault) return { path: ['swims', index, 'timeCs'], message: timeFault };
    const dateFault = swimDateFault(date);
    if (dateFault) return { path: ['swims', index, 'date'], message: dateFault };
  }
  return null;
}
