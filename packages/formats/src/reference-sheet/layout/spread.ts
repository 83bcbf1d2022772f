import { middleOf, nearest, type Span } from './words.ts';

/** The first slot of each label's run. */
type Starts = number[];

function centredStarts(labels: readonly Span[], slots: readonly Span[]): Starts {
  const middles = slots.map(middleOf);
  let next = 0;
  return labels.map((label, index) => {
    const start = next;
    const miss = (end: number) =>
      Math.abs(((middles[start] ?? 0) + (middles[end] ?? 0)) / 2 - middleOf(label));
    const last = slots.length - (labels.length - index);
    while (next < last && miss(next + 1) < miss(next)) next++;
    next++;
    return start;
  });
}

function leadingStarts(labels: readonly Span[], slots: readonly Span[]): Starts {
  let at = 0;
  return labels.map((label, index) => {
    const miss = (slot: number) => Math.abs(middleOf(slots[slot] ?? label) - middleOf(label));
    const last = slots.length - (labels.length - index);
    while (index > 0 && at < last && miss(at + 1) < miss(at)) at++;
    return at++;
  });
}

/** How far the labels stand, on average, from where `anchor` would put them over their runs. */
function missOf(labels: readonly Span[], slots: readonly Span[], starts: Starts, anchor: 'middle' | 'first') {
  const misses = labels.map((label, index) => {
    const first = slots[starts[index] ?? 0] ?? label;
    const last = slots[(starts[index + 1] ?? slots.length) - 1] ?? label;
    return anchor === 'middle'
      ? Math.abs((middleOf(first) + middleOf(last)) / 2 - middleOf(label))
      : Math.min(Math.abs(first.from - label.from), Math.abs(middleOf(first) - middleOf(label)));
  });
  return misses.reduce((sum, miss) => sum + miss, 0) / labels.length;
}

/**
 * Gives each slot its label, where a label speaks for a run of neighbouring slots as a merged cell does: columns
 * under a heading, or lines beside an age group. A label stands at the middle or at the start of its run, and
 * runs of one length are preferred where they fit.
 */
export function spread<Label extends Span>(
  labels: readonly Label[],
  slots: readonly Span[],
): (Label | undefined)[] {
  if (labels.length <= 1) return slots.map(() => labels[0]);
  if (labels.length > slots.length) return slots.map((slot) => nearest(labels, slot));
  const middles = slots.map(middleOf);
  const pitch = ((middles.at(-1) ?? 0) - (middles[0] ?? 0)) / (slots.length - 1);
  const readings = [centredStarts, leadingStarts].map((find) => ({ starts: find(labels, slots), favour: 0 }));
  if (slots.length % labels.length === 0) {
    const starts = labels.map((_, index) => (index * slots.length) / labels.length);
    readings.push({ starts, favour: pitch / 3 });
  }
  const [best] = readings
    .map(({ starts, favour }) => ({
      starts,
      miss:
        Math.min(missOf(labels, slots, starts, 'middle'), missOf(labels, slots, starts, 'first')) - favour,
    }))
    .sort((a, b) => a.miss - b.miss);
  const starts = best?.starts ?? [];
  return labels.flatMap((label, index) =>
    Array<Label>((starts[index + 1] ?? slots.length) - (starts[index] ?? 0)).fill(label),
  );
}
