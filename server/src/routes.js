import { authRoutes } from './auth/routes.js';
import { healthRoutes } from './health/routes.js';
import { mediaRoutes } from './media/routes.js';
import { syncRoutes } from './sync/routes.js';

/** @type {import('./http/createRouter.js').Route[]} */
export const ROUTES = [...syncRoutes, ...healthRoutes, ...authRoutes, ...mediaRoutes];
