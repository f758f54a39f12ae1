import { constants as zlibConstants } from 'node:zlib';
import compression from 'compression';

const MIN_COMPRESSED_LENGTH = 1024;

// Most bytes of a sync response are random ids, so higher levels cost time and save little.
const compressResponse = compression({
  level: zlibConstants.Z_BEST_SPEED,
  brotli: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } },
});

/**
 * Sends an uncacheable JSON response. A short one, such as most polls, skips the compression middleware.
 * @param {import('express').Response} response
 * @param {unknown} result A value, or a Buffer of its JSON.
 */
export function sendJson(response, result) {
  const body = Buffer.isBuffer(result) ? result : JSON.stringify(result);
  response.setHeader('Cache-Control', 'no-store');
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  if (body.length < MIN_COMPRESSED_LENGTH) response.end(body);
  else compressResponse(response.req, response, () => response.end(body));
}
