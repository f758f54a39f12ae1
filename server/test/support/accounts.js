import supertest from 'supertest';
import { createApiClient } from './createApiClient.js';
import { createEmail, TEST_PASSWORD } from './workspaces.js';

/** Sends a POST request without a bearer token. */
export function postAnonymously(server, path, body) {
  return supertest(server.url).post(path).send(body);
}

/** Returns the status and any error code of a response, such as `200` or `401 invalid_code`. */
export function getOutcome({ status, body }) {
  return body.error ? `${status} ${body.error.code}` : `${status}`;
}

export function signIn(server, email, password = TEST_PASSWORD) {
  return postAnonymously(server, '/auth/login', { email, password });
}

export function refreshTokens(server, { refreshToken }, memberId) {
  return postAnonymously(server, '/auth/refresh', { refreshToken, memberId });
}

export function readCode(message) {
  return message.text.match(/^\d{6}$/m)[0];
}

/** Requests a one-time code and reads it from the e-mail. */
export async function receiveCode(server, email) {
  await postAnonymously(server, '/auth/code/request', { email, locale: 'en' }).expect(204);
  return readCode(await server.inbox.waitForMessage({ to: email, subject: 'Your Keyturn code' }));
}

export async function receiveInviteToken(server, email) {
  const { text } = await server.inbox.waitForMessage({ to: email, subject: 'Join' });
  return text.match(/\/invites\/(\S+)/)[1];
}

/** Invites an address, by default a new one as an SM. Returns the Invite row with the `token` of its e-mail. */
export async function sendInvite(server, manager, fields) {
  const { body: invite } = await manager.request
    .post('/invites')
    .send({ email: createEmail(), role: 'SM', propertyIds: [], ...fields })
    .expect(200);
  return { ...invite, token: await receiveInviteToken(server, invite.email) };
}

/** Makes the user of `client` a member of the workspace of `manager` too, and returns that member's client. */
export async function joinWorkspace(server, client, manager, fields) {
  const { token } = await sendInvite(server, manager, { email: client.member.email, ...fields });
  const response = await client.request.post('/invites/accept').send({ token }).expect(200);
  return createApiClient(server, response.body);
}

export function setSubscriptionState(server, { member }, state) {
  return postAnonymously(
    server,
    `/dev/workspaces/${member.workspaceId}/subscription?state=${state}`,
  ).expect(204);
}

export function runJob(server, jobName) {
  return postAnonymously(server, `/dev/jobs/${jobName}`).expect(204);
}
