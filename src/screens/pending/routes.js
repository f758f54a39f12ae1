import { PendingChangesScreen } from './PendingChangesScreen';

export const pendingRoutes = [{ name: 'PendingChanges', component: PendingChangesScreen }];
