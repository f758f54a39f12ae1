function getLogLevel(request, response) {
  if (response.statusCode >= 500) return 'error';
  const isPoll = request.method === 'GET' && ['/sync', '/health'].includes(request.route?.path);
  return isPoll && response.statusCode === 200 ? 'debug' : 'info';
}

/**
 * Returns middleware that logs one line for each request, with `response.locals.error` if it is set.
 * It logs the route pattern instead of the URL and headers, which can hold tokens.
 */
export function createRequestLogger(logger) {
  return (request, response, next) => {
    const startTime = Date.now();
    response.on('close', () => {
      const fields = {
        method: request.method,
        route: request.route?.path,
        statusCode: response.statusCode,
        durationMs: Date.now() - startTime,
        err: response.locals.error,
      };
      const message = response.writableEnded ? 'Request completed' : 'Request aborted';
      logger[getLogLevel(request, response)](fields, message);
    });
    next();
  };
}
