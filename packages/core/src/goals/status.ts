export const GOAL_STATUSES = ['active', 'achieved', 'archived'] as const;
export type GoalStatus = (typeof GOAL_STATUSES)[number];

export const goalStatus = (archived: boolean, isReached: boolean): GoalStatus =>
  archived ? 'archived' : isReached ? 'achieved' : 'active';

/** Rounded down and held at 99, so that 100 always means reached. */
export const percentDone = (gained: number, wanted: number, isReached: boolean): number => {
  if (isReached) return 100;
  // A cut that has been mended may be no faster than the goal's starting time.
  return wanted > 0 ? Math.min(99, Math.max(0, Math.floor((100 * gained) / wanted))) : 99;
};

/** Only goals still being chased count toward the plan's limit. */
export const countActive = (goals: readonly { status: GoalStatus }[]): number =>
  goals.filter(({ status }) => status === 'active').length;
