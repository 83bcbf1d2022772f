import type { OwnTime } from '@swimtrack/api/own-times';

export interface OwnTimeTables {
  ownTimes: Omit<OwnTime, 'separateFrom'> & {
    userId: string;
    /** Separated by spaces. */
    separateFrom: string | null;
  };
}
