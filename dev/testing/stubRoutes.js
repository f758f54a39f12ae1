import { createErrorResponse } from '../memoryServer/createMemoryServer';

/** Makes a route of an in-memory server respond with an API error. */
export function stubRouteError(server, route, { status, code, details }) {
  server.handleRoute(route, () => {
    throw createErrorResponse(status, code, details);
  });
}

/** Adds `GET /account` for `member`. Returns the account, which a test can change. */
export function stubAccount(server, member, fields) {
  const account = {
    name: member.name,
    email: member.email,
    locale: 'en',
    emailVerifiedAt: '2027-01-04T15:00:00.000Z',
    hasPassword: true,
    memberships: server.createSession(member).memberships,
    ...fields,
  };
  server.handleRoute('GET /account', () => account);
  return account;
}

export function listRequestBodies(server, route) {
  return server.requests.filter((request) => request.route === route).map(({ body }) => body);
}
