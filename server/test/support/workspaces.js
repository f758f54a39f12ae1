import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { insertMember } from '../../dev/insertMember.js';
import { issueSession } from '../../src/auth/sessions.js';
import { signUp } from '../../src/auth/signUp.js';
import { createApiClient } from './createApiClient.js';

export const TEST_PASSWORD = 'correct horse battery';

export function createEmail() {
  return `user-${randomUUID()}@example.com`;
}

/** Creates a workspace and returns the API client of its PM. */
export async function createWorkspace(server, fields) {
  const body = {
    name: 'Priya Shah',
    email: createEmail(),
    password: TEST_PASSWORD,
    workspaceName: 'Northgate Living',
    ...fields,
  };
  return createApiClient(server, await signUp(server.services, body));
}

/**
 * Adds a member to the workspace of `client` and returns the new member's API client.
 * @param {object} server
 * @param {object} client
 * @param {{role: string, name?: string, email?: string, propertyIds?: string[], vendorId?: string}} fields
 */
export async function addMember(server, client, fields) {
  const member = await insertMember(server.services, {
    workspaceId: client.member.workspaceId,
    name: `Test ${fields.role}`,
    email: createEmail(),
    password: TEST_PASSWORD,
    ...fields,
  });
  return createApiClient(
    server,
    await issueSession(server.services, { userId: member.userId, memberId: member.id }),
  );
}

/** Returns a client with a new access token, for use after the server's clock was advanced. */
export async function refreshClient(server, client) {
  const response = await supertest(server.url)
    .post('/auth/refresh')
    .send({ refreshToken: client.session.refreshToken })
    .expect(200);
  return createApiClient(server, response.body);
}
