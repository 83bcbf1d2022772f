import { setImmediate as nextTurn } from 'node:timers/promises';

const TURN_MS = 5;

/** Like `map`, for long work on the request thread: every few milliseconds it lets other requests through. */
export async function mapInTurns<Item, Result>(
  items: Iterable<Item>,
  work: (item: Item) => Result | Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  let since = performance.now();
  for (const item of items) {
    results.push(await work(item));
    if (performance.now() - since < TURN_MS) continue;
    await nextTurn();
    since = performance.now();
  }
  return results;
}
