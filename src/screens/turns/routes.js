import { TurnDetailScreen } from './TurnDetailScreen';

export const turnRoutes = [
  { name: 'TurnDetail', component: TurnDetailScreen, permission: 'viewTurnDetails' },
];
