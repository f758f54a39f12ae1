function getLogLevel(request, response) {
  if (response.statusCode >= 500) return 'error';
  const isPoll = request.method === 'GET' && ['/sync', '/health'].includes(request.route?.path);
  return isPoll && response.statusCode === 200 ? 'debug' : 'info';
}

/** Names a request by its route pattern, because its URL and headers can hold tokens. */
export function describeRequest(request) {
  return { method: request.method, route: request.route?.path };
}

/** Returns middleware that logs one line for each request. */
export function createRequestLogger(logger) {
  return (request, response, next) => {
    const startTime = Date.now();
    response.on('close', () => {
      const fields = { ...describeRequest(request), durationMs: Date.now() - startTime };
      if (response.writableEnded) {
        const level = getLogLevel(request, response);
        logger[level]({ ...fields, statusCode: response.statusCode }, 'Request completed');
      } else {
        logger.info(fields, 'Request aborted');
      }
    });
    next();
  };
}
