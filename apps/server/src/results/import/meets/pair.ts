/** Pairs the items of two lists one to one within their groups, by each test in turn. Gives each `a` its `b`. */
export function pairUp<A, B>(
  as: readonly A[],
  bs: readonly B[],
  groupOf: (item: A | B) => string,
  tests: ((a: A, b: B) => boolean)[],
): Map<A, B> {
  const pairs = new Map<A, B>();
  if (as.length === 0 || bs.length === 0) return pairs;
  const free = Map.groupBy(bs, groupOf);
  const groups = as.map((a) => ({ a, candidates: free.get(groupOf(a)) ?? [] }));
  for (const test of tests) {
    for (const { a, candidates } of groups) {
      const index = pairs.has(a) ? -1 : candidates.findIndex((b) => test(a, b));
      if (index >= 0) for (const b of candidates.splice(index, 1)) pairs.set(a, b);
    }
  }
  return pairs;
}
