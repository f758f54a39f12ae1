import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger.js';

function getLogLevel(request, response) {
  if (response.statusCode >= 500) return 'error';
  const isPoll = request.method === 'GET' && ['/sync', '/health'].includes(request.route?.path);
  return isPoll && response.statusCode === 200 ? 'debug' : 'info';
}

function addRoutePattern(request, fields) {
  return { ...fields, route: request.route?.path };
}

/** Logs the route pattern instead of the URL and headers, which can hold tokens. */
export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ id, method }) => ({ id, method }),
      res: ({ statusCode }) => ({ statusCode }),
      err: serializeError,
    },
    customLogLevel: getLogLevel,
    customSuccessObject: (request, _response, fields) => addRoutePattern(request, fields),
    customErrorObject: (request, _response, _error, fields) => addRoutePattern(request, fields),
  });
}
