import { checkStandards, deleteMeetPlan, listMeetPlans, saveMeetPlan } from '@swimtrack/api/season';
import { DONE, onlyPage, route } from '../../http/route.ts';
import { changeAccount } from '../../account/subscription/plan.ts';
import { readMeetPlans, storeMeetPlan } from './meet-plans.ts';
import { checkSwimmer } from './standards-check.ts';

export const seasonRoutes = [
  route(listMeetPlans, async ({ db, user }) => onlyPage(await readMeetPlans(db, user.id))),

  route(saveMeetPlan, async (request) => {
    const { user, params, body } = request;
    const plan = { ...body, id: params.planId };
    await changeAccount(request, user.id, ({ db }) => storeMeetPlan(db, user.id, plan));
    return plan;
  }),

  route(deleteMeetPlan, async ({ db, user, params }) => {
    await db.deleteFrom('meetPlans').where('userId', '=', user.id).where('id', '=', params.planId).execute();
    return DONE;
  }),

  route(checkStandards, ({ db, user, body }) => checkSwimmer(db, user.id, body)),
];
