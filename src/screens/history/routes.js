import { HistoryScreen } from './HistoryScreen';

export const historyRoutes = [
  { name: 'History', component: HistoryScreen, permission: 'viewReports' },
];
