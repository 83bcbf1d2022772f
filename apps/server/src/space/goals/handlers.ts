import { ApiError } from '@swimtrack/api/errors';
import type { ImxGoal, TimeGoal } from '@swimtrack/api/goals';
import { countActive } from '@swimtrack/core/goals/status';
import { limitOf } from '@swimtrack/core/plan';
import type { GoalRow, GoalTables } from '../../db/tables/goals.ts';
import { DONE, onlyPage, type SpaceRequest } from '../../http/route.ts';
import { readAccountSwims } from '../own-times/account-swims.ts';
import { readPlan, requireRoom } from '../../account/subscription/plan.ts';
import { ensureSaved } from '../saved-swimmers/saved-swimmers.ts';
import { requireSame, type GoalWrite } from './goal-write.ts';
import { readImxGoals, readTimeGoals } from './read-goals.ts';

type GoalRequest = SpaceRequest & { params: { goalId: string } };

function found<Goal>(goal: Goal | undefined): Goal {
  if (!goal) throw new ApiError('not_found', 'There is no such goal');
  return goal;
}

async function requireRoomForActiveGoal(request: SpaceRequest) {
  // Counting means reading every swimmer's swims, which an unlimited plan need not pay for.
  if (limitOf('activeGoals', (await readPlan(request, request.space.id)).plan) === Infinity) return;
  const goals = [...(await readTimeGoals(request)), ...(await readImxGoals(request))];
  await requireRoom(request, 'activeGoals', countActive(goals) - 1);
}

/** The handlers for one kind of goal. */
export function goalHandlers<Input extends { swimmerId: string }, Goal extends TimeGoal | ImxGoal>(
  table: keyof GoalTables,
  read: (request: SpaceRequest, onlyId?: string) => Promise<Goal[]>,
  store: (write: GoalWrite<Input, Goal>) => Promise<void>,
) {
  const find = async (request: GoalRequest) => (await read(request, request.params.goalId))[0];

  /** Any change that leaves one more goal active, be it a new one, a restore or a harder target, needs room. */
  async function change(request: GoalRequest, write: (earlier?: Goal) => Promise<unknown>) {
    const earlier = await find(request);
    await write(earlier);
    const goal = found(await find(request));
    if (goal.status === 'active' && earlier?.status !== 'active') await requireRoomForActiveGoal(request);
    return goal;
  }

  return {
    list: async (request: SpaceRequest) => onlyPage(await read(request)),

    get: async (request: GoalRequest) => found(await find(request)),

    put: (request: GoalRequest & { body: Input }) =>
      change(request, async (earlier) => {
        const { db, space, body: input } = request;
        const now = request.now();
        const saved = await ensureSaved(request, input.swimmerId);
        requireSame<{ swimmerId: string }>(earlier, { swimmerId: saved.id });
        const row: GoalRow = {
          userId: space.id,
          id: request.params.goalId,
          swimmerId: saved.id,
          archived: earlier?.archived ? 1 : 0,
          createdAt: earlier?.createdAt ?? now.toISOString(),
          updatedAt: now.toISOString(),
        };
        const { swims, birthWindow: birth } = await readAccountSwims(db, space, saved);
        await store({ db, input, earlier, row, swimmer: { sex: saved.sex, birth, swims }, now });
      }),

    shelve: (request: GoalRequest & { body: { status: 'active' | 'archived' } }) =>
      change(request, () =>
        request.db
          .updateTable(table)
          .set({
            archived: request.body.status === 'archived' ? 1 : 0,
            updatedAt: request.now().toISOString(),
          })
          .where('userId', '=', request.space.id)
          .where('id', '=', request.params.goalId)
          .execute(),
      ),

    delete: async ({ db, space, params }: GoalRequest) => {
      await db.deleteFrom(table).where('userId', '=', space.id).where('id', '=', params.goalId).execute();
      return DONE;
    },
  };
}
