export const twoDigits = (value: number | string): string => String(value).padStart(2, '0');

/** "1,203". Not by `toLocaleString`, whose first use is a twentieth of the app's launch. */
export const formatCount = (count: number): string => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** "1 swim", "1,203 swims". */
export const countOf = (count: number, noun: string): string =>
  `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
