import { TurnDetailScreen } from './TurnDetailScreen';
import { TurnFormScreen } from './TurnFormScreen';

export const turnRoutes = [
  { name: 'TurnDetail', component: TurnDetailScreen, permission: 'viewTurnDetails' },
  { name: 'TurnForm', component: TurnFormScreen, permission: 'editTurn' },
];
