import { accountRoutes } from '../account/sign-in/routes.ts';
import { coachRoutes } from '../space/entries/routes.ts';
import { clubRecordRoutes } from '../space/club-records/routes.ts';
import { rosterRoutes } from '../space/roster/routes.ts';
import { compareRoutes } from '../browse/compare/routes.ts';
import { goalRoutes } from '../space/goals/routes.ts';
import { healthRoutes } from '../ops/health/routes.ts';
import { meetDayRoutes } from '../space/meet-days/routes.ts';
import { memberRoutes } from '../space/members/routes.ts';
import { relaySwimmerRoutes } from '../space/relay-swimmers/routes.ts';
import { keptSwimRoutes } from '../space/kept-swims/routes.ts';
import { ownTimeRoutes } from '../space/own-times/routes.ts';
import { ownStandardRoutes } from '../space/own-standards/routes.ts';
import { planRoutes } from '../account/subscription/routes.ts';
import { pointsRoutes } from '../reference/points/routes.ts';
import { purchaseRoutes } from '../account/stores/routes.ts';
import { rankingRoutes } from '../browse/rankings/routes.ts';
import { recordRoutes } from '../reference/records/routes.ts';
import { savedSwimmerRoutes } from '../space/saved-swimmers/routes.ts';
import { seasonRoutes } from '../space/target-meets/routes.ts';
import { standardRoutes } from '../reference/standards/routes.ts';
import { swimmerRoutes } from '../browse/swimmers/routes.ts';
import { teamRoutes } from '../browse/teams/routes.ts';
import { fileRoutes } from '../space/files/routes.ts';
import type { Route } from './route.ts';

export const ROUTES: Route[] = [
  ...healthRoutes,
  ...accountRoutes,
  ...planRoutes,
  ...purchaseRoutes,
  ...standardRoutes,
  ...ownStandardRoutes,
  ...seasonRoutes,
  ...coachRoutes,
  ...rosterRoutes,
  ...clubRecordRoutes,
  ...recordRoutes,
  ...swimmerRoutes,
  ...rankingRoutes,
  ...teamRoutes,
  ...compareRoutes,
  ...savedSwimmerRoutes,
  ...ownTimeRoutes,
  ...keptSwimRoutes,
  ...goalRoutes,
  ...meetDayRoutes,
  ...memberRoutes,
  ...relaySwimmerRoutes,
  ...pointsRoutes,
  ...fileRoutes,
];
