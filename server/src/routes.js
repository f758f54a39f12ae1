import { accountRoutes } from './account/routes.js';
import { authRoutes } from './auth/routes.js';
import { billingRoutes } from './billing/routes.js';
import { healthRoutes } from './health/routes.js';
import { importRoutes } from './imports/routes.js';
import { inviteRoutes } from './invites/routes.js';
import { mediaRoutes } from './media/routes.js';
import { pushRoutes } from './push/routes.js';
import { syncRoutes } from './sync/routes.js';
import { teamRoutes } from './team/routes.js';

/** @type {import('./http/createRouter.js').Route[]} */
export const ROUTES = [
  ...syncRoutes,
  ...healthRoutes,
  ...authRoutes,
  ...mediaRoutes,
  ...accountRoutes,
  ...inviteRoutes,
  ...teamRoutes,
  ...pushRoutes,
  ...billingRoutes,
  ...importRoutes,
];
