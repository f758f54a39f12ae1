import { authRoutes } from '../screens/auth/routes';
import { historyRoutes } from '../screens/history/routes';
import { importRoutes } from '../screens/imports/routes';
import { inboxRoutes } from '../screens/inbox/routes';
import { insightRoutes } from '../screens/insights/routes';
import { inspectionRoutes } from '../screens/inspections/routes';
import { pendingRoutes } from '../screens/pending/routes';
import { photoRoutes } from '../screens/photos/routes';
import { propertyRoutes } from '../screens/properties/routes';
import { scheduleRoutes } from '../screens/schedule/routes';
import { settingsRoutes } from '../screens/settings/routes';
import { subscriptionRoutes } from '../screens/subscription/routes';
import { teamRoutes } from '../screens/team/routes';
import { turnRoutes } from '../screens/turns/routes';
import { vendorRoutes } from '../screens/vendors/routes';
import { MainTabs } from './MainTabs';

/** @typedef {{name: string, component: React.ComponentType, permission?: string, options?: object}} Route */

/** @type {Route[]} The first route is the initial one. */
export const SIGNED_OUT_ROUTES = authRoutes;

/** @type {Route[]} */
export const SIGNED_IN_ROUTES = [
  { name: 'Main', component: MainTabs },
  ...historyRoutes,
  ...importRoutes,
  ...inboxRoutes,
  ...insightRoutes,
  ...inspectionRoutes,
  ...pendingRoutes,
  ...photoRoutes,
  ...propertyRoutes,
  ...scheduleRoutes,
  ...settingsRoutes,
  ...subscriptionRoutes,
  ...teamRoutes,
  ...turnRoutes,
  ...vendorRoutes,
];
