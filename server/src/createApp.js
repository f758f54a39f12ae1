import { LIMITS } from '@keyturn/domain';
import express from 'express';
import helmet from 'helmet';
import { ApiError } from './http/ApiError.js';
import { createErrorHandler } from './http/createErrorHandler.js';
import { createRequestLogger } from './http/createRequestLogger.js';
import { createRouter } from './http/createRouter.js';
import { ROUTES } from './routes.js';

function rejectUnknownRoute(request) {
  throw new ApiError('not_found', `No ${request.method} route matches the path`);
}

/**
 * @param {object} services The result of `createServices`, plus the adapters of the entry point.
 * @param {{getNow: () => string}} services.clock
 * @param {{notify: (memberId: string, payload: object, transaction: object) => Promise<void>}} services.pushGateway
 * @param {object} services.purchaseVerifier See `createPurchaseVerifier`.
 */
export function createApp(services) {
  return (
    express()
      .set('trust proxy', services.config.trustedProxyCount)
      .set('etag', false)
      .use(createRequestLogger(services.logger))
      .use(helmet.strictTransportSecurity(), helmet.xContentTypeOptions())
      // The other headers concern pages only, and would double the size of a poll.
      .use('/invites', helmet())
      .use(express.json({ limit: LIMITS.pushBytes }))
      .use(createRouter(ROUTES, services))
      .use(rejectUnknownRoute)
      .use(createErrorHandler(services.logger))
  );
}
