import type { MeetPlan } from '@swimtrack/api/season';

export interface SeasonTables {
  /** `courses` is a list with commas, such as "LCM,SCY". */
  meetPlans: Omit<MeetPlan, 'courses'> & { userId: string; courses: string | null };
}
