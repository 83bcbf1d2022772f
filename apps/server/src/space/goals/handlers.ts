import { ApiError } from '@swimtrack/api/errors';
import { MAX_GOALS, type ImxGoal, type TimeGoal } from '@swimtrack/api/goals';
import { countActive } from '@swimtrack/core/goals/status';
import { limitOf } from '@swimtrack/core/plan';
import type { GoalRow, GoalTables } from '../../db/tables/goals.ts';
import { readPage } from '../../http/paging.ts';
import { DONE, type SpaceRequest } from '../../http/route.ts';
import { readAccountSwims } from '../own-times/account-swims.ts';
import { readPlan, requireRoom } from '../../account/subscription/plan.ts';
import { ensureSaved } from '../saved-swimmers/saved-swimmers.ts';
import { requireSame, type GoalWrite } from './goal-write.ts';
import { readImxGoals, readTimeGoals } from './read-goals.ts';

type GoalRequest = SpaceRequest & { params: { goalId: string } };

const PAGE_SIZE = 500;

const selectIds = ({ db, space }: SpaceRequest, table: keyof GoalTables) =>
  db.selectFrom(table).select('id').where('userId', '=', space.id);

const idsOf = async (query: ReturnType<typeof selectIds>) => (await query.execute()).map(({ id }) => id);

function found<Goal>(goal: Goal | undefined): Goal {
  if (!goal) throw new ApiError('not_found', 'There is no such goal. It may have been deleted.');
  return goal;
}

async function requireRoomForActiveGoal(request: SpaceRequest) {
  // Counting means reading every swimmer's swims, which an unlimited plan need not pay for.
  if (limitOf('activeGoals', (await readPlan(request, request.space.id)).plan) === Infinity) return;
  const unarchived = (table: keyof GoalTables) => idsOf(selectIds(request, table).where('archived', '=', 0));
  const goals = [
    ...(await readTimeGoals(request, await unarchived('timeGoals'))),
    ...(await readImxGoals(request, await unarchived('imxGoals'))),
  ];
  await requireRoom(request, 'activeGoals', countActive(goals) - 1);
}

/** The handlers for one kind of goal. */
export function goalHandlers<Input extends { swimmerId: string }, Goal extends TimeGoal | ImxGoal>(
  table: keyof GoalTables,
  read: (request: SpaceRequest, ids: string[]) => Promise<Goal[]>,
  store: (write: GoalWrite<Input, Goal>) => Promise<void>,
  edited: (goal: Goal, fields: Partial<Input>) => Input,
) {
  const find = async (request: GoalRequest) => (await read(request, [request.params.goalId]))[0];

  /** Any change that leaves one more goal active, be it a new one, a restore or a harder target, needs room. */
  async function change(request: GoalRequest, apply: (earlier?: Goal) => Promise<unknown>) {
    const earlier = await find(request);
    await apply(earlier);
    const goal = found(await find(request));
    if (goal.status === 'active' && earlier?.status !== 'active') await requireRoomForActiveGoal(request);
    return goal;
  }

  async function write(
    request: GoalRequest,
    given: Input & { savedOnly?: boolean },
    earlier: Goal | undefined,
  ) {
    const { db, space } = request;
    const { savedOnly, ...input } = given;
    const now = request.now();
    const saved = await ensureSaved(request, input.swimmerId, savedOnly);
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
    await store({ db, input: input as Input, earlier, row, swimmer: { sex: saved.sex, birth, swims }, now });
  }

  return {
    async list(request: SpaceRequest & { query: { cursor?: string } }) {
      const { items: ids, next } = await readPage(request.query.cursor, PAGE_SIZE, ({ offset, limit }) =>
        idsOf(selectIds(request, table).orderBy('createdAt').orderBy('id').limit(limit).offset(offset)),
      );
      return { items: await read(request, ids), next };
    },

    get: async (request: GoalRequest) => found(await find(request)),

    put: (request: GoalRequest & { body: Input }) =>
      change(request, async (earlier) => {
        if (!earlier && (await idsOf(selectIds(request, table))).length >= MAX_GOALS) {
          throw new ApiError(
            'too_large',
            `There is room for ${MAX_GOALS} goals of this kind. Delete some first.`,
          );
        }
        await write(request, request.body, earlier);
      }),

    patch: (request: GoalRequest & { body: Partial<Input> & { status?: 'active' | 'archived' } }) =>
      change(request, async (stored) => {
        const earlier = found(stored);
        const { status, ...fields } = request.body;
        if (Object.keys(fields).length > 0)
          await write(request, edited(earlier, fields as Partial<Input>), earlier);
        if (!status) return;
        await request.db
          .updateTable(table)
          .set({ archived: status === 'archived' ? 1 : 0, updatedAt: request.now().toISOString() })
          .where('userId', '=', request.space.id)
          .where('id', '=', request.params.goalId)
          .execute();
      }),

    delete: async ({ db, space, params }: GoalRequest) => {
      await db.deleteFrom(table).where('userId', '=', space.id).where('id', '=', params.goalId).execute();
      return DONE;
    },
  };
}
