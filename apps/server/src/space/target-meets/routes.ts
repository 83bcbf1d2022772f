import { checkStandards, deleteMeetPlan, listMeetPlans, saveMeetPlan } from '@swimtrack/api/season';
import { dateOf } from '@swimtrack/core/calendar';
import { DONE, onlyPage, route } from '../../http/route.ts';
import { readMeetPlans, storeMeetPlan } from './meet-plans.ts';
import { checkSwimmer } from './standards-check.ts';

export const seasonRoutes = [
  route(listMeetPlans, async ({ db, space }) => onlyPage(await readMeetPlans(db, space.id))),

  route(saveMeetPlan, async ({ db, space, params, body }) => {
    const plan = { ...body, id: params.planId };
    await storeMeetPlan(db, space.id, plan);
    return plan;
  }),

  route(deleteMeetPlan, async ({ db, space, params }) => {
    await db.deleteFrom('meetPlans').where('userId', '=', space.id).where('id', '=', params.planId).execute();
    return DONE;
  }),

  route(checkStandards, ({ db, space, body, now }) => checkSwimmer(db, space, body, dateOf(now()))),
];
