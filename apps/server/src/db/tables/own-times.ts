import type { OwnTime } from '@swimtrack/api/own-times';
import type { Round } from '@swimtrack/core/swim';

export interface OwnTimeTables {
  ownTimes: Pick<OwnTime, 'id' | 'swimmerId' | 'event' | 'course' | 'date' | 'meetName'> & {
    userId: string;
    /** 0 for a DQ with no time. */
    timeCs: number;
    meetStartDate: string | null;
    round: Round | null;
    dq: number | null;
    leadOff: number | null;
    place: number | null;
    splits: string | null;
    /** Separated by spaces. */
    separateFrom: string | null;
  };
}
