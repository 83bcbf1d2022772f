import type { PublicationFacts } from './publication.ts';

export const MOTIVATIONAL_LEVELS = ['B', 'BB', 'A', 'AA', 'AAA', 'AAAA'] as const;

const SLOWEST_FIRST = [
  ...['Bonus', 'Provisional', 'Consideration'],
  ...['C', 'B', 'B+', 'BB', 'A', 'AA', 'AAA', 'AAAA'],
  ...['Silver', 'Gold', 'Qualifying', 'Automatic', 'All-America'],
];

export const isKnownLevel = (level: string): boolean => SLOWEST_FIRST.includes(level);

/** Slowest first. Levels that no bundled publisher uses tie, ahead of the rest. */
export const compareLevels = (a: string, b: string): number =>
  SLOWEST_FIRST.indexOf(a) - SLOWEST_FIRST.indexOf(b);

/** The levels of some times, slowest first. Unknown levels keep the order in which they came. */
export const levelsOf = (times: readonly { level: string }[]): string[] =>
  [...new Set(times.map((time) => time.level))].sort(compareLevels);

/** Lets a swimmer add an event, or be considered, without qualifying them. A college B cut is one. */
export const isBonusLevel = ({ type }: PublicationFacts, level: string): boolean =>
  /^(bonus|provisional|consideration)$/i.test(level) || (type === 'championship' && level === 'B');
