import type { AccountSwim } from '@swimtrack/api/account-swims';
import { ApiError } from '@swimtrack/api/errors';
import type { Competitor } from '@swimtrack/core/standards/competitor';
import type { Db } from '../../db/tables.ts';
import type { GoalRow } from '../../db/tables/goals.ts';

/** What storing either kind of goal starts from. */
export interface GoalWrite<Input, Goal> {
  db: Db;
  input: Input;
  /** The goal as it stands, when this is an edit. */
  earlier: Goal | undefined;
  row: GoalRow;
  swimmer: Competitor<AccountSwim>;
  now: Date;
}

export function refuseIf(problem: string | null): void {
  if (problem) throw new ApiError('invalid', problem);
}

/** A baseline belongs to what it was measured in, so those terms of a goal never change. */
export function requireSame<Terms extends object>(earlier: Terms | undefined, given: Partial<Terms>): void {
  for (const [name, value] of Object.entries(given)) {
    if (earlier && value !== undefined && value !== earlier[name as keyof Terms]) {
      throw new ApiError('conflict', `A goal's ${name} cannot change. Create another goal instead.`);
    }
  }
}
