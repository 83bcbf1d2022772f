/**
 * Up to 60 swimmers as bits, since the search compares too many sets for BigInt. For a mixed relay each
 * sex has a word of its own.
 */
export interface SwimmerSet {
  low: number;
  high: number;
}

export const WORD = 30;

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

/** How many legs are not locked in all the relays together, and how many can go to one sex. */
export interface Room {
  legs: number;
  perSex: number;
}

export function unionFits(a: SwimmerSet, b: SwimmerSet, room: Room): boolean {
  const low = countBits(a.low | b.low);
  const high = countBits(a.high | b.high);
  return low + high <= room.legs && Math.max(low, high) <= room.perSex;
}

export const keyOfSet = ({ low, high }: SwimmerSet): string => `${low} ${high}`;
