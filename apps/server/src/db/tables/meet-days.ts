import type { StoredMeetDay, StoredSession, StoredSwim } from '@swimtrack/api/meet-days';

/** A row of a space, with some fields held as versioned JSON. */
type Stored<Row, Json extends keyof Row = never> = Omit<Row, Json> & Record<Json | 'userId', string>;

export interface MeetDayTables {
  meetDays: Stored<StoredMeetDay>;
  meetSessions: Stored<StoredSession, 'events' | 'inWater'>;
  meetSwims: Stored<StoredSwim, 'withFinals'>;
}
