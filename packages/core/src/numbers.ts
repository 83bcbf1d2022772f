export const twoDigits = (value: number | string): string => String(value).padStart(2, '0');

/** "1,203". */
export const formatCount = (count: number): string => count.toLocaleString('en-US');

/** "1 swim", "1,203 swims". */
export const countOf = (count: number, noun: string): string =>
  `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
