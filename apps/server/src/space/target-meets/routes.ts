import {
  addMeetPlan,
  checkStandards,
  deleteMeetPlan,
  editMeetPlan,
  listMeetPlans,
  saveMeetPlan,
} from '@swimtrack/api/season';
import { dateOf } from '@swimtrack/core/calendar';
import { DONE, onlyPage, route } from '../../http/route.ts';
import { findMeetPlan, meetRemoved, readMeetPlans, storeDetails } from './meet-plans.ts';
import { checkSwimmer } from './standards-check.ts';

export const seasonRoutes = [
  route(listMeetPlans, async ({ db, space }) => onlyPage(await readMeetPlans(db, space.id))),

  route(saveMeetPlan, ({ db, space, params, body }) => storeDetails(db, space.id, params.planId, body)),

  route(addMeetPlan, async ({ db, space, params: { planId }, body }) =>
    storeDetails(db, space.id, planId, { ...(await findMeetPlan(db, space.id, planId)), ...body }),
  ),

  route(editMeetPlan, async ({ db, space, params: { planId }, body }) => {
    const stored = await findMeetPlan(db, space.id, planId);
    if (!stored) throw meetRemoved();
    return storeDetails(db, space.id, planId, { ...stored, ...body });
  }),

  route(deleteMeetPlan, async ({ db, space, params }) => {
    await db.deleteFrom('meetPlans').where('userId', '=', space.id).where('id', '=', params.planId).execute();
    return DONE;
  }),

  route(checkStandards, ({ db, space, body, now }) => checkSwimmer(db, space, body, dateOf(now()))),
];
