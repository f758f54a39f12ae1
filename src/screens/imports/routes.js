import { ImportScreen } from './ImportScreen';

export const importRoutes = [{ name: 'Import', component: ImportScreen, permission: 'editTurn' }];
