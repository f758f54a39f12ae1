import { constants as zlibConstants } from 'node:zlib';
import { LIMITS } from '@keyturn/domain';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { ApiError } from './http/ApiError.js';
import { createErrorHandler } from './http/createErrorHandler.js';
import { createRequestLogger } from './http/createRequestLogger.js';
import { createRouter } from './http/createRouter.js';
import { ROUTES } from './routes.js';

// Most bytes of a sync response are random ids, so higher levels cost time and save little.
const COMPRESSION_OPTIONS = {
  level: zlibConstants.Z_BEST_SPEED,
  brotli: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } },
};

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
      .use(compression(COMPRESSION_OPTIONS))
      .use(express.json({ limit: LIMITS.pushBytes }))
      .use(createRouter(ROUTES, services))
      .use(rejectUnknownRoute)
      .use(createErrorHandler(services.logger))
  );
}
