import { SUBSCRIPTION_STATES } from '@keyturn/domain';
import { z } from 'zod';
import { opaqueTokenSchema } from '../http/schemas.js';
import { submitPurchase } from './purchases.js';

const platformSchema = z.enum(['ios', 'android']);

export const billingRoutes = [
  {
    operationId: 'listBillingPlatforms',
    summary: 'List the platforms whose purchases the server can verify',
    method: 'get',
    path: '/billing/platforms',
    permission: 'manageSubscription',
    response: z.object({ platforms: z.array(platformSchema) }),
    handle: (_input, { purchaseVerifier }) => ({ platforms: purchaseVerifier.listPlatforms() }),
  },
  {
    operationId: 'submitPurchase',
    summary: 'Verify a purchase with its store and bind it to the workspace',
    method: 'post',
    path: '/billing/purchases',
    permission: 'manageSubscription',
    isRateLimited: true,
    body: z.object({
      platform: platformSchema,
      purchaseToken: opaqueTokenSchema.max(16_384),
    }),
    response: z.object({ subscriptionState: z.enum(SUBSCRIPTION_STATES) }),
    handle: ({ auth, body }, services) => submitPurchase(services, auth.workspace.id, body),
  },
];
