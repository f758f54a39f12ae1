import { assertPermission } from '@keyturn/domain';
import { Router } from 'express';
import { assertSubscribed, authenticateRequest } from '../auth/authenticateRequest.js';
import { isReviewDue, reviewSubscription } from '../billing/reviewSubscription.js';
import { parseInput } from './parseInput.js';
import { receiveUpload } from './receiveUpload.js';
import { sendJson } from './sendJson.js';

/**
 * @typedef {object} Route One definition serves request validation and the OpenAPI document.
 * @property {string} operationId
 * @property {string} summary
 * @property {'get'|'post'|'patch'|'delete'} method
 * @property {string} path An Express path.
 * @property {'none'|'optional'} [authentication] A bearer token is required by default.
 * @property {string} [permission] The domain permission that the member's role needs.
 * @property {boolean} [requiresSubscription] Responds 402 in a lapsed workspace.
 * @property {boolean} [isRateLimited] Counts towards the request limit of the client's IP address.
 * @property {import('zod').ZodObject} [params]
 * @property {import('zod').ZodObject} [query]
 * @property {import('zod').ZodType} [body]
 * @property {{field: string, maxBytes: number}} [upload] Accepts a multipart body with one file.
 * @property {import('zod').ZodType} [response] Schema of the value that `handle` returns, either as it
 *   is or as a Buffer of JSON.
 * @property {string} [responseType] Media type of a response that `handle` sends itself. With
 *   neither `response` nor `responseType`, the status is 204.
 * @property {(input: {auth, params, query, body, file, request, response}, services: object) => unknown} handle
 */

/** The first request after a trial or paid period has ended already sees the new subscription state. */
async function authenticateAndReview(request, services) {
  const auth = await authenticateRequest(request, services);
  if (!isReviewDue(auth.workspace, services.clock.getNow())) return auth;
  await reviewSubscription(services, auth.workspace);
  return authenticateRequest(request, services);
}

async function authorizeRequest(route, request, services) {
  if (route.authentication === 'none') return null;
  if (route.authentication === 'optional' && !request.headers.authorization) return null;
  const auth = await authenticateAndReview(request, services);
  if (route.permission) assertPermission(auth.member, route.permission);
  if (route.requiresSubscription) assertSubscribed(auth.workspace);
  return auth;
}

function createHandler(route, services) {
  return async (request, response) => {
    if (route.isRateLimited)
      await services.rateLimiter.countAttempt('requestsByIp', request.ip ?? '');
    const auth = await authorizeRequest(route, request, services);
    const params = parseInput(route.params, request.params);
    const query = parseInput(route.query, request.query);
    const file = route.upload && (await receiveUpload(request, response, route.upload));
    const body = parseInput(route.body, request.body);

    const result = await route.handle(
      { auth, params, query, body, file, request, response },
      services,
    );

    if (route.response) sendJson(response, result);
    else if (!route.responseType) response.status(204).end();
  };
}

/** @param {Route[]} routes @param {object} services */
export function createRouter(routes, services) {
  const router = Router();
  for (const route of routes) router[route.method](route.path, createHandler(route, services));
  return router;
}
