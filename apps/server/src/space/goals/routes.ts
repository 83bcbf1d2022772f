import { imxGoals, timeGoals } from '@swimtrack/api/goals';
import { route } from '../../http/route.ts';
import { goalHandlers } from './handlers.ts';
import { readImxGoals, readTimeGoals } from './read-goals.ts';
import { storeImxGoal } from './store-imx-goal.ts';
import { storeTimeGoal } from './store-time-goal.ts';

const time = goalHandlers('timeGoals', readTimeGoals, storeTimeGoal, (goal, fields) =>
  timeGoals.put.body.parse({ ...goal, ...fields }),
);
const imx = goalHandlers('imxGoals', readImxGoals, storeImxGoal, (goal, fields) =>
  // A new target with no times has them proposed afresh.
  imxGoals.put.body.parse({ ...goal, ...(fields.targetScore && { neededTimes: undefined }), ...fields }),
);

export const goalRoutes = [
  route(timeGoals.list, time.list),
  route(timeGoals.get, time.get),
  route(timeGoals.put, time.put),
  route(timeGoals.patch, time.patch),
  route(timeGoals.delete, time.delete),
  route(imxGoals.list, imx.list),
  route(imxGoals.get, imx.get),
  route(imxGoals.put, imx.put),
  route(imxGoals.patch, imx.patch),
  route(imxGoals.delete, imx.delete),
];
