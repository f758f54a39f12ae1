import { beforeAll } from 'vitest';
import { createPurchaseVerifier } from '../../src/billing/createPurchaseVerifier.js';
import { useTestServer } from '../support/useTestServer.js';

/** Like `useTestServer`, but with the production purchase verifier, configured by `environment`. */
export function useBillingServer(environment) {
  const server = useTestServer({ environment: { LOG_LEVEL: 'silent', ...environment } });
  beforeAll(() => {
    const { services } = server;
    services.purchaseVerifier = createPurchaseVerifier(services.config, services.logger);
  });
  return server;
}

export function submitReceipt(client, receipt) {
  return client.request.post('/billing/purchases').send(receipt);
}
