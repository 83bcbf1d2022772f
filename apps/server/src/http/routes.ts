import { accountRoutes } from '../features/accounts/routes.ts';
import { healthRoutes } from '../features/health/routes.ts';
import { planRoutes } from '../features/plans/routes.ts';
import { pointsRoutes } from '../features/points/routes.ts';
import type { Route } from './route.ts';

export const ROUTES: Route[] = [...healthRoutes, ...accountRoutes, ...planRoutes, ...pointsRoutes];
