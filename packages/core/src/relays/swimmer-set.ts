/** Up to 60 swimmers as bits. The search compares millions of sets, and BigInt is too slow for that. */
export interface SwimmerSet {
  low: number;
  high: number;
}

const WORD = 30;

export const NOBODY: SwimmerSet = { low: 0, high: 0 };

export const setOf = (index: number): SwimmerSet =>
  index < WORD ? { low: 1 << index, high: 0 } : { low: 0, high: 1 << (index - WORD) };

export const union = (a: SwimmerSet, b: SwimmerSet): SwimmerSet => ({
  low: a.low | b.low,
  high: a.high | b.high,
});

export const overlap = (a: SwimmerSet, b: SwimmerSet): boolean => ((a.low & b.low) | (a.high & b.high)) !== 0;

function countBits(word: number) {
  let count = 0;
  for (let rest = word; rest !== 0; rest &= rest - 1) count++;
  return count;
}

export const sizeOfUnion = (a: SwimmerSet, b: SwimmerSet): number =>
  countBits(a.low | b.low) + countBits(a.high | b.high);

export const keyOfSet = ({ low, high }: SwimmerSet): string => `${low} ${high}`;
