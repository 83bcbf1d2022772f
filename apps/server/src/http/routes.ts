import { accountRoutes } from '../features/accounts/routes.ts';
import { coachRoutes } from '../features/coach/routes.ts';
import { compareRoutes } from '../features/compare/routes.ts';
import { goalRoutes } from '../features/goals/routes.ts';
import { healthRoutes } from '../features/health/routes.ts';
import { ownTimeRoutes } from '../features/own-times/routes.ts';
import { planRoutes } from '../features/plans/routes.ts';
import { pointsRoutes } from '../features/points/routes.ts';
import { purchaseRoutes } from '../features/purchases/routes.ts';
import { rankingRoutes } from '../features/rankings/routes.ts';
import { recordRoutes } from '../features/records/routes.ts';
import { savedSwimmerRoutes } from '../features/saved-swimmers/routes.ts';
import { seasonRoutes } from '../features/season/routes.ts';
import { standardRoutes } from '../features/standards/routes.ts';
import { swimmerRoutes } from '../features/swimmers/routes.ts';
import { teamRoutes } from '../features/teams/routes.ts';
import type { Route } from './route.ts';

export const ROUTES: Route[] = [
  ...healthRoutes,
  ...accountRoutes,
  ...planRoutes,
  ...purchaseRoutes,
  ...standardRoutes,
  ...seasonRoutes,
  ...coachRoutes,
  ...recordRoutes,
  ...swimmerRoutes,
  ...rankingRoutes,
  ...teamRoutes,
  ...compareRoutes,
  ...savedSwimmerRoutes,
  ...ownTimeRoutes,
  ...goalRoutes,
  ...pointsRoutes,
];
