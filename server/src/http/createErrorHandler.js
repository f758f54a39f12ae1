import { DomainError } from '@keyturn/domain';
import { ApiError, describeError, getHttpStatus } from './ApiError.js';
import { describeRequest } from './createRequestLogger.js';

function convertError(error) {
  if (error instanceof ApiError || error instanceof DomainError) return error;
  if (error.type === 'entity.too.large') {
    return new ApiError('payload_too_large', `The request body exceeds ${error.limit} bytes`, {
      limit: error.limit,
    });
  }
  // Express and its body parser mark a malformed URL, encoding or JSON text with a 4xx status.
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(
      'invalid_request',
      `The request is malformed (${error.type ?? error.name})`,
    );
  }
  return new ApiError('internal_error', 'The server failed to process the request');
}

/** Returns Express error middleware that responds with `{error: {code, message, details}}`. */
export function createErrorHandler(logger) {
  return (error, request, response, next) => {
    if (response.headersSent) return next(error);
    const apiError = convertError(error);
    if (apiError.code === 'internal_error')
      logger.error({ ...describeRequest(request), err: error }, 'Request failed');
    if (apiError.code === 'rate_limited') {
      response.set('Retry-After', String(apiError.details.retryAfterSeconds));
    }
    return response.status(getHttpStatus(apiError.code)).json({ error: describeError(apiError) });
  };
}
