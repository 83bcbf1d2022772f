import type { MeetPlan } from '@swimtrack/api/season';

export interface SeasonTables {
  /** `courses` is a list with commas, such as "LCM,SCY". */
  meetPlans: Omit<MeetPlan, 'courses' | 'ignoresAltitude'> & {
    userId: string;
    courses: string | null;
    ignoresAltitude: 0 | 1;
  };
}
