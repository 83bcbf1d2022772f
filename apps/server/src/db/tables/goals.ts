import type { Course } from '@swimtrack/core/event';
import type { TargetSource } from '@swimtrack/core/goals/time-goal';
import type { ImxPeriod } from '@swimtrack/core/points/imx';

/** Progress is never stored: it is worked out from the swims on every read. */
export interface GoalRow {
  userId: string;
  id: string;
  swimmerId: string;
  archived: 0 | 1;
  createdAt: string;
  updatedAt: string;
}

export interface GoalTables {
  timeGoals: GoalRow & {
    event: string;
    course: Course;
    source: TargetSource;
    standardRef: string | null;
    meetPlanId: string | null;
    label: string | null;
    targetCs: number;
    baselineCs: number;
    baselineDate: string;
    baselineWasSwum: 0 | 1;
  };
  imxGoals: GoalRow &
    ImxPeriod & {
      targetScore: number;
      baselineScore: number;
      /** JSON. */
      neededTimes: string;
    };
}
