import { fillFields, pressButton } from './userActions.js';

/** Opens the sign-up form and fills every field but the password. */
export async function startSignUp(page, email) {
  await pressButton(page, 'Create a workspace');
  await fillFields(page, {
    'Your name': 'Priya Shah',
    'Workspace name': 'Northgate Living',
    'E-mail': email,
  });
}

/** Opens the Settings tab and, with `rowName`, presses that row. */
export async function openSettings(page, rowName) {
  await page.getByRole('tab', { name: /^(Settings|Ajustes)$/ }).click();
  if (rowName) await pressButton(page, rowName);
}

export async function readCode(server, email) {
  const { text } = await server.inbox.waitForMessage({ to: email, subject: 'Your Keyturn code' });
  return text.match(/^\d{6}$/m)[0];
}

export async function readInviteUrl(server, email) {
  const { text } = await server.inbox.waitForMessage({ to: email, subject: /^Join / });
  return text.match(/\S+\/invites\/[\w-]+/)[0];
}

/** Invites through the API, and returns the Invite row with the `url` from its e-mail. */
export async function sendInvite(server, manager, fields) {
  const { body } = await manager.request.post('/invites').send(fields).expect(200);
  return { ...body, url: await readInviteUrl(server, fields.email) };
}

/** Starts the app with the invite's path as its initial URL, as a cold start from the link does. */
export function launchWithInvite(page, inviteUrl) {
  return page.goto(new URL(inviteUrl).pathname);
}

export function setSubscriptionState({ request, member }, state) {
  return request
    .post(`/dev/workspaces/${member.workspaceId}/subscription`)
    .query({ state })
    .expect(204);
}
