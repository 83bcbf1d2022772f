import type { OwnTime } from '@swimtrack/api/own-times';

export interface OwnTimeTables {
  ownTimes: OwnTime & { userId: string };
}
