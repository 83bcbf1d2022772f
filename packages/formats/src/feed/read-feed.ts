import type { Batch } from '../batch.ts';
import type { ReadOptions } from '../options.ts';
import { ReadError } from '../read-error.ts';
import { decoderFor, wrongEncoding } from '../text.ts';
import { checkFeed } from './check-feed.ts';
import { parseJson, placeOfPath } from './parse-json.ts';
import { ObjectSplitter, type JsonText } from './split-objects.ts';

/** Streams the operator's feed: one JSON object, or JSON Lines of them. Each object is one batch. */
export async function* readFeed(
  chunks: AsyncIterable<Uint8Array> | Iterable<Uint8Array>,
  head: Uint8Array,
  options: ReadOptions,
): AsyncGenerator<Batch> {
  const decoder = decoderFor(head, options.encoding ?? 'utf-8');
  const splitter = new ObjectSplitter();
  for await (const chunk of chunks) {
    let text;
    try {
      text = decoder.decode(chunk, { stream: true });
    } catch {
      throw wrongEncoding(chunk, decoder.encoding, splitter.line);
    }
    for (const json of splitter.push(text)) yield await toBatch(json);
  }
  for (const json of splitter.end()) yield await toBatch(json);
}

async function toBatch(json: JsonText): Promise<Batch> {
  const checked = checkFeed(Object(await parseJson(json)));
  if ('feed' in checked) return { kind: 'feed', feed: checked.feed, line: json.line };
  const place = checked.path.length > 0 ? await placeOfPath(json, checked.path) : `line ${json.line}`;
  throw new ReadError(checked.message, place);
}
