import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import type { Reading } from './batch.ts';
import { detectContent, HEAD_BYTES } from './detect.ts';
import { LIMITS, megabytes, pastLimit } from './limits.ts';
import type { ReadOptions } from './options.ts';
import { readContent } from './read-content.ts';
import { ReadContext, type OnPage } from './read-context.ts';
import { ReadError } from './read-error.ts';

interface Source {
  size: number;
  head: Uint8Array;
  whole: () => Promise<Uint8Array> | Uint8Array;
  chunks: () => AsyncIterable<Uint8Array> | Iterable<Uint8Array>;
}

/** Reads a file of any supported format. A feed is streamed, so its faults surface while its batches are walked. */
export async function readFile(
  file: string | Uint8Array,
  options: ReadOptions = {},
  onPage?: OnPage,
): Promise<Reading> {
  const context = new ReadContext(options, onPage);
  if (typeof file !== 'string') {
    return readSource({ size: file.length, head: file, whole: () => file, chunks: () => [file] }, context);
  }
  const handle = await open(file);
  try {
    const stats = await handle.stat();
    if (!stats.isFile()) throw new ReadError('this is not an ordinary file');
    const { buffer, bytesRead } = await handle.read(Buffer.alloc(HEAD_BYTES), 0, HEAD_BYTES, 0);
    const source: Source = {
      size: stats.size,
      head: buffer.subarray(0, bytesRead),
      whole: () => handle.readFile(),
      chunks: () => createReadStream(file, { highWaterMark: 1 << 20 }),
    };
    return await readSource(source, context);
  } finally {
    await handle.close();
  }
}

async function readSource(source: Source, context: ReadContext): Promise<Reading> {
  const { options, skipped, notes, unread } = context;
  if (detectContent(source.head) === 'json') {
    const { readFeed } = await import('./feed/read-feed.ts');
    return {
      format: 'feed',
      batches: () => readFeed(source.chunks(), source.head, options),
      skipped,
      notes,
      unread,
    };
  }
  if (source.size > LIMITS.fileBytes) throw pastLimit("the file's size", megabytes(LIMITS.fileBytes));
  const { format, batches } = await readContent(await source.whole(), context);
  return { format, batches: () => batches, skipped, notes, unread };
}
