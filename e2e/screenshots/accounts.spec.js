import { buildPropertyArgs } from '@keyturn/domain/test/support/argumentBuilders.js';
import { addMember, createWorkspace } from '../../server/test/support/workspaces.js';
import {
  launchWithInvite,
  openSettings,
  sendInvite,
  setSubscriptionState,
} from '../support/accounts.js';
import { captureScreen } from '../support/captureScreen.js';
import { test } from '../support/test.js';
import { closeSheet, fillFields, pressButton } from '../support/userActions.js';

async function captureWithText(page, text, name) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScreen(page, name);
}

test('sign-in and sign-up', async ({ openDevice }) => {
  const page = await openDevice();
  await fillFields(page, { 'E-mail': 'luis@example.com', Password: 'a wrong guess' });
  await pressButton(page, 'Sign in');
  await captureWithText(page, "don't match", 'auth/sign-in-error');
  await pressButton(page, 'Join with an invite link');
  await captureWithText(page, 'Copy the link', 'auth/paste-invite');
  await closeSheet(page);
  await pressButton(page, 'Forgot password');
  await captureWithText(page, 'Reset your password', 'auth/request-code');
  await pressButton(page, 'Send code');
  await captureWithText(page, 'Check your e-mail', 'auth/reset-password');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, 'Create a workspace');
  await captureWithText(page, 'Workspace name', 'auth/sign-up');
  await fillFields(page, {
    'Your name': 'Priya Shah',
    'Workspace name': 'Northgate Living',
    'E-mail': 'priya@example.com',
    Password: 'correct horse',
  });
  await page.context().setOffline(true);
  await pressButton(page, 'Start free trial');
  await captureWithText(page, "Can't reach server", 'auth/sign-up-offline');
});

test('invite links', async ({ server, team, openDevice }) => {
  const invite = await sendInvite(server, team.manager, {
    email: 'dana@northgate.example',
    role: 'Tech',
    propertyIds: [team.property.id],
  });
  const page = await openDevice(team.serviceManager);
  await page.getByRole('tab', { name: 'Board' }).waitFor();
  await launchWithInvite(page, invite.url);
  await captureWithText(page, 'for another address', 'auth/invite-other-user');
  await pressButton(page, 'Sign out to accept');
  await pressButton(page, 'Sign out');
  await captureWithText(page, 'Add your name', 'auth/invite-new-user');
  await team.manager.request.delete(`/invites/${invite.id}`);
  await page.reload();
  await captureWithText(page, 'was revoked', 'auth/invite-revoked');
});

test('settings and account', async ({ server, team, openDevice }) => {
  const manager = await createWorkspace(server, {
    email: 'priya@lakeside.example',
    workspaceName: 'Lakeside Homes',
  });
  const page = await openDevice(manager);
  await openSettings(page);
  await captureWithText(page, 'Confirm your e-mail', 'settings/manager');
  await pressButton(page, /^Theme/);
  await captureWithText(page, 'Light', 'settings/theme');
  await closeSheet(page);
  await pressButton(page, 'Sign out');
  await captureWithText(page, 'Sign out?', 'settings/sign-out');
  await closeSheet(page);
  await captureScreen(page, 'settings/manager-end');
  await pressButton(page, /^Account/);
  await captureWithText(page, 'Prove that', 'settings/account');
  await pressButton(page, /^Your name/);
  await captureWithText(page, 'Change your name', 'settings/name');
  await closeSheet(page);
  await pressButton(page, 'E-mail me a code');
  await captureWithText(page, '6-digit code', 'settings/confirm-email');
  await closeSheet(page);
  await pressButton(page, 'Change password');
  await captureWithText(page, 'Current password', 'settings/password');
  await closeSheet(page);
  await pressButton(page, 'Delete account');
  await captureWithText(page, 'Delete your account?', 'settings/delete-account');
  await pressButton(page, 'Delete account');
  await captureWithText(page, 'the only property manager', 'settings/last-manager');

  const invite = await sendInvite(server, team.manager, {
    email: manager.member.email,
    role: 'SM',
  });
  await launchWithInvite(page, invite.url);
  await pressButton(page, 'Accept invite');
  await openSettings(page, /Switch workspace/);
  await captureWithText(page, 'Your workspaces', 'settings/workspaces');
  await closeSheet(page);
  await page.context().setOffline(true);
  await pressButton(page, /^Account/);
  await captureWithText(page, 'need a connection', 'settings/account-offline');
});

test('team', async ({ server, team, openDevice }) => {
  const { manager, property } = team;
  const longProperty = await manager.applyMutation(
    'createProperty',
    buildPropertyArgs({ name: 'The Residences at Willow Creek Crossing' }),
  );
  await addMember(server, manager, {
    role: 'Tech',
    name: 'Dana Wells',
    propertyIds: [property.id, longProperty.id],
  });
  await team.createTurn();
  await team.createTurn({ unit: '118' });
  await sendInvite(server, manager, { email: 'omar@example.com', role: 'SM' });
  const page = await openDevice(manager);
  await openSettings(page, /^Team/);
  await captureWithText(page, 'omar@example.com', 'team/list');
  await pressButton(page, /^omar@/);
  await captureWithText(page, 'Send again', 'team/invite-menu');
  await closeSheet(page);
  await pressButton(page, /^Luis Ortega/);
  await captureWithText(page, 'Remove from team', 'team/member-menu');
  await pressButton(page, 'Remove from team');
  await captureWithText(page, 'Who takes', 'team/remove');
  await closeSheet(page);
  await pressButton(page, /^Luis Ortega/);
  await pressButton(page, 'Change role or access');
  await captureWithText(page, 'Properties they can see', 'team/access');
  await pressButton(page, 'Back');
  await pressButton(page, 'Invite a teammate');
  await captureWithText(page, 'They get a link', 'team/invite');
  await pressButton(page, /^Role:/);
  await captureWithText(page, 'Runs everything', 'team/roles');
  await page.getByRole('radio', { name: /^Vendor/ }).click();
  await page.context().setOffline(true);
  await captureWithText(page, 'Team changes need', 'team/invite-vendor-offline');
});

test('read-only team', async ({ team, openDevice }) => {
  await setSubscriptionState(team.manager, 'lapsed');
  const page = await openDevice(team.manager);
  await openSettings(page, /^Team/);
  await pressButton(page, /^Marcus Bell/);
  await captureWithText(page, 'Make property manager', 'team/member-menu-read-only');
  await pressButton(page, 'Make property manager');
  await captureWithText(page, 'Change role', 'team/promote');
});

test('subscription', async ({ server, team, openDevice }) => {
  const manager = await createWorkspace(server);
  const page = await openDevice(manager);
  await openSettings(page, /^Team/);
  await captureWithText(page, "It's just you", 'team/empty');
  await pressButton(page, 'Back');
  await pressButton(page, /^Subscription/);
  await captureWithText(page, 'Monthly', 'subscription/trial');
  await page.evaluate(() => globalThis.keyturnBilling.setStatus('lapsed'));
  await page.evaluate(() => globalThis.keyturnBilling.setPurchaseOutcome('refused'));
  await pressButton(page, 'Renew subscription');
  await captureWithText(page, "didn't accept the payment", 'subscription/lapsed-refused');
  await setSubscriptionState(manager, 'active');
  await captureWithText(page, "You're all set", 'subscription/active');

  await setSubscriptionState(team.manager, 'lapsed');
  const techPage = await openDevice(team.tech);
  await pressButton(techPage, /^Read-only/);
  await captureWithText(techPage, 'Ask Priya Shah', 'subscription/lapsed-tech');
});

test('Spanish', async ({ team, openDevice }) => {
  const page = await openDevice(team.manager, { locale: 'es-US' });
  await openSettings(page);
  await captureWithText(page, 'Quedan', 'settings/spanish');
  await pressButton(page, 'Cerrar sesión');
  await pressButton(page.getByRole('dialog'), 'Cerrar sesión');
  await captureWithText(page, 'Envíame un código', 'auth/spanish');
});
