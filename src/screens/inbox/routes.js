import { InboxScreen } from './InboxScreen';

export const inboxRoutes = [{ name: 'Inbox', component: InboxScreen }];
