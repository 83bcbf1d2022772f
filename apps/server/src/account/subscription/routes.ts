import { getPlan } from '@swimtrack/api/account';
import { route } from '../../http/route.ts';
import { readPlan } from './plan.ts';

export const planRoutes = [route(getPlan, (request) => readPlan(request, request.space.id))];
