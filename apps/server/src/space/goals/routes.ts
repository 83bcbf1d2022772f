import { imxGoals, timeGoals } from '@swimtrack/api/goals';
import { route } from '../../http/route.ts';
import { goalHandlers } from './handlers.ts';
import { readImxGoals, readTimeGoals } from './read-goals.ts';
import { storeImxGoal } from './store-imx-goal.ts';
import { storeTimeGoal } from './store-time-goal.ts';

const time = goalHandlers('timeGoals', readTimeGoals, storeTimeGoal);
const imx = goalHandlers('imxGoals', readImxGoals, storeImxGoal);

export const goalRoutes = [
  route(timeGoals.list, time.list),
  route(timeGoals.get, time.get),
  route(timeGoals.put, time.put),
  route(timeGoals.shelve, time.shelve),
  route(timeGoals.delete, time.delete),
  route(imxGoals.list, imx.list),
  route(imxGoals.get, imx.get),
  route(imxGoals.put, imx.put),
  route(imxGoals.shelve, imx.shelve),
  route(imxGoals.delete, imx.delete),
];
