import { importRoutes } from './imports';
import type { DeskRoute } from './kit/route';
import { offerRoutes } from './offers';
import { proposalRoutes } from './proposals';
import { queueRoutes } from './queue';
import { signingRoutes } from './signing';
import { colleagueRoutes } from './staff/colleagues';
import { logRoutes } from './staff/logPage';
import { signInRoutes } from './staff/signIn';
import { workerRoutes } from './workers';

export const DESK_ROUTES: DeskRoute[] = [
  ...signInRoutes,
  ...queueRoutes,
  ...workerRoutes,
  ...offerRoutes,
  ...proposalRoutes,
  ...signingRoutes,
  ...importRoutes,
  ...colleagueRoutes,
  ...logRoutes,
];
