import { acceptInviteRoute } from '../auth/routes';
import { AccountScreen } from './AccountScreen';

export const settingsRoutes = [{ name: 'Account', component: AccountScreen }, acceptInviteRoute];
