import type { Feed } from '@swimtrack/api/feed/feed';
import type { Writer } from './writer.ts';

/** Stores its own arrays of one feed object, through `writer.put` and `writer.remove`. */
export type FeedStore = (writer: Writer, feed: Feed) => Promise<void>;
