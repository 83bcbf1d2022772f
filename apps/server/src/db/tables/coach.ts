import type { EventSex } from '@swimtrack/core/sex';

interface OfMeet {
  userId: string;
  planId: string;
}

export interface CoachTables {
  coachGrants: { userId: string; teamId: string };
  /** The id is the meet plan's. `eventFile` and `bonus` are JSON. */
  meetSetups: { userId: string; id: string; eventFile: string; dayLimit: number | null; bonus: string };
  absences: OfMeet & { id: string; swimmerId: string; day: number | null };
  eventChoices: OfMeet & { id: string; swimmerId: string; number: string };
  clubDetails: Record<'userId' | 'id' | 'name' | 'code' | 'lsc' | 'contactName' | 'contactPhone', string>;
  entryLimits: OfMeet & { eventLimit: number };
  /** `events` is a list with commas, such as "50 FR,100 BK". */
  meetEntries: OfMeet & { swimmerId: string; events: string };
  /** Relays and legs count from 0. */
  relayLegs: OfMeet & {
    swimmerId: string;
    event: string;
    sex: EventSex;
    ages: string;
    relay: number;
    leg: number;
  };
}
