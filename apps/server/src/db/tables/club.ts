import type { ClubRecord } from '@swimtrack/api/club-records';

export interface ClubTables {
  clubRecords: ClubRecord & { userId: string };
}
