import { InsightsScreen } from './InsightsScreen';
import { InsightTurnsScreen } from './InsightTurnsScreen';

export const insightRoutes = [
  { name: 'Insights', component: InsightsScreen, permission: 'viewReports' },
  { name: 'InsightTurns', component: InsightTurnsScreen, permission: 'viewReports' },
];
