import type { SwimToKeep } from '@swimtrack/api/kept-swims';

export interface KeptSwimTables {
  /** `position` rises with each file, since two can be kept in one millisecond. */
  keptFiles: { userId: string; id: string; name: string; keptAt: string; position: number };
  keptSwims: Omit<SwimToKeep, 'dq' | 'leadOff' | 'splits'> & {
    userId: string;
    fileId: string;
    dq: number;
    leadOff: number;
    splits: string | null;
  };
  nameAnswers: { userId: string; id: string; swimmerId: string; writtenAs: string; isSame: string };
}
