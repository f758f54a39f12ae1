import { SubscriptionScreen } from './SubscriptionScreen';

export const subscriptionRoutes = [{ name: 'Subscription', component: SubscriptionScreen }];
