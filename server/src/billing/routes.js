import { SUBSCRIPTION_STATES } from '@keyturn/domain';
import { z } from 'zod';
import { opaqueTokenSchema } from '../http/schemas.js';
import { submitPurchase } from './purchases.js';

export const billingRoutes = [
  {
    operationId: 'submitPurchase',
    summary: 'Verify a purchase with its store and bind it to the workspace',
    method: 'post',
    path: '/billing/purchases',
    permission: 'manageSubscription',
    isRateLimited: true,
    body: z.object({
      platform: z.enum(['ios', 'android']),
      purchaseToken: opaqueTokenSchema.max(16_384),
    }),
    response: z.object({ subscriptionState: z.enum(SUBSCRIPTION_STATES) }),
    handle: ({ auth, body }, services) => submitPurchase(services, auth.workspace.id, body),
  },
];
