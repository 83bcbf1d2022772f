import type { User } from '@swimtrack/api/account';
import { ApiError } from '@swimtrack/api/errors';
import type { ImxGoal, TimeGoal } from '@swimtrack/api/goals';
import { countActive } from '@swimtrack/core/goals/status';
import { limitOf } from '@swimtrack/core/plan';
import type { ServerContext } from '../../context.ts';
import type { Db } from '../../db/tables.ts';
import type { GoalRow, GoalTables } from '../../db/tables/goals.ts';
import { DONE, onlyPage } from '../../http/route.ts';
import { readAccountSwims } from '../own-times/account-swims.ts';
import { changeAccount, readPlan, type AccountChange } from '../../account/subscription/plan.ts';
import { ensureSaved } from '../saved-swimmers/saved-swimmers.ts';
import { requireSame, type GoalWrite } from './goal-write.ts';
import { readImxGoals, readTimeGoals } from './read-goals.ts';

type AccountRequest = ServerContext & { user: User };
type GoalRequest = AccountRequest & { params: { goalId: string } };

function found<Goal>(goal: Goal | undefined): Goal {
  if (!goal) throw new ApiError('not_found', 'There is no such goal');
  return goal;
}

async function requireRoomForActiveGoal(request: AccountRequest, { db, requireRoom }: AccountChange) {
  const userId = request.user.id;
  // Counting means reading every swimmer's swims, which an unlimited plan need not pay for.
  if (limitOf('activeGoals', (await readPlan({ ...request, db }, userId)).plan) === Infinity) return;
  const goals = [...(await readTimeGoals(db, userId)), ...(await readImxGoals(db, userId))];
  await requireRoom('activeGoals', countActive(goals) - 1);
}

/** The handlers for one kind of goal. */
export function goalHandlers<Input extends { swimmerId: string }, Goal extends TimeGoal | ImxGoal>(
  table: keyof GoalTables,
  read: (db: Db, userId: string, onlyId?: string) => Promise<Goal[]>,
  store: (write: GoalWrite<Input, Goal>) => Promise<void>,
) {
  const find = async (db: Db, { user, params }: GoalRequest) => (await read(db, user.id, params.goalId))[0];

  /** Any change that leaves one more goal active, be it a new one, a restore or a harder target, needs room. */
  const change = (
    request: GoalRequest,
    write: (account: AccountChange, earlier?: Goal) => Promise<unknown>,
  ) =>
    changeAccount(request, request.user.id, async (account) => {
      const earlier = await find(account.db, request);
      await write(account, earlier);
      const goal = found(await find(account.db, request));
      if (goal.status === 'active' && earlier?.status !== 'active')
        await requireRoomForActiveGoal(request, account);
      return goal;
    });

  return {
    list: async ({ db, user }: AccountRequest) => onlyPage(await read(db, user.id)),

    get: async (request: GoalRequest) => found(await find(request.db, request)),

    put: (request: GoalRequest & { body: Input }) =>
      change(request, async (account, earlier) => {
        const { db } = account;
        const { user, body: input } = request;
        const now = request.now();
        const saved = await ensureSaved(account, user.id, input.swimmerId, now);
        requireSame<{ swimmerId: string }>(earlier, { swimmerId: saved.id });
        const row: GoalRow = {
          userId: user.id,
          id: request.params.goalId,
          swimmerId: saved.id,
          archived: earlier?.archived ? 1 : 0,
          createdAt: earlier?.createdAt ?? now.toISOString(),
          updatedAt: now.toISOString(),
        };
        const { swims } = await readAccountSwims(db, user.id, saved);
        await store({ db, input, earlier, row, swimmer: { sex: saved.sex, swims }, now });
      }),

    shelve: (request: GoalRequest & { body: { status: 'active' | 'archived' } }) =>
      change(request, ({ db }) =>
        db
          .updateTable(table)
          .set({
            archived: request.body.status === 'archived' ? 1 : 0,
            updatedAt: request.now().toISOString(),
          })
          .where('userId', '=', request.user.id)
          .where('id', '=', request.params.goalId)
          .execute(),
      ),

    delete: async ({ db, user, params }: GoalRequest) => {
      await db.deleteFrom(table).where('userId', '=', user.id).where('id', '=', params.goalId).execute();
      return DONE;
    },
  };
}
