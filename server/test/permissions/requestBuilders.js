import { randomUUID } from 'node:crypto';
import { hasPermission } from '@keyturn/domain';
import { receiveCode, sendInvite } from '../support/accounts.js';
import { buildPhotoAction, SMALL_JPEG, uploadPhoto } from '../support/photos.js';
import { createEmail, TEST_PASSWORD } from '../support/workspaces.js';

const UNITS_CSV = Buffer.from('Unit,Move-out\n204,2027-03-01\n');

async function createAssignedTurn(team) {
  const turn = await team.createTurn();
  await team.assignVendor(turn);
  return turn;
}

/** Returns the id of photo evidence by `client`, or by the team's Tech when `client` cannot create any. */
async function createEvidence(team, client) {
  const canCreate =
    client.member.workspaceId === team.workspaceId && hasPermission(client.member, 'workOnTurn');
  const { type, args } = buildPhotoAction(await createAssignedTurn(team));
  await (canCreate ? client : team.tech).applyMutation(type, args);
  return args.evidence.id;
}

async function createInviteId({ manager }) {
  const { body } = await manager.request
    .post('/invites')
    .send({ email: createEmail(), role: 'SM' })
    .expect(200);
  return body.id;
}

/**
 * For each route with input, a function of `{server, team, client}` that creates what a valid request needs and
 * returns its path parameter `id`, its `body` and its `file`. The ids belong to the team's workspace.
 */
export const REQUEST_BUILDERS = {
  pushMutations: () => ({ body: { sentAt: new Date().toISOString(), mutations: [] } }),
  getTurn: async ({ team }) => ({ id: (await createAssignedTurn(team)).id }),
  uploadPhoto: async ({ team, client }) => ({
    id: await createEvidence(team, client),
    file: { bytes: SMALL_JPEG, name: 'photo.jpg' },
  }),
  async getPhoto({ team }) {
    const id = await createEvidence(team, team.tech);
    await uploadPhoto(team.tech, id).expect(200);
    return { id };
  },
  previewImport: () => ({ file: { bytes: UNITS_CSV, name: 'units.csv' } }),

  signUp: () => ({
    body: {
      name: 'Dana Cole',
      email: createEmail(),
      workspaceName: 'Lakeside Homes',
      password: TEST_PASSWORD,
    },
  }),
  signIn: ({ team }) => ({ body: { email: team.manager.member.email, password: TEST_PASSWORD } }),
  requestCode: () => ({ body: { email: createEmail() } }),
  async verifyCode({ server, client }) {
    const { email } = client.member;
    return { body: { email, code: await receiveCode(server, email) } };
  },
  refreshSession: ({ client }) => ({ body: { refreshToken: client.session.refreshToken } }),

  updateAccount: () => ({ body: { name: 'Dana Cole' } }),
  verifyEmail: async ({ server, client }) => ({
    body: { code: await receiveCode(server, client.member.email) },
  }),
  changePassword: () => ({ body: { currentPassword: TEST_PASSWORD, password: 'a new password' } }),
  registerPushToken: () => ({ body: { token: randomUUID() } }),

  createInvite: () => ({ body: { email: createEmail(), role: 'SM' } }),
  resendInvite: async ({ team }) => ({ id: await createInviteId(team) }),
  revokeInvite: async ({ team }) => ({ id: await createInviteId(team) }),
  getInvitePage: async ({ server, team }) => ({
    id: (await sendInvite(server, team.manager)).token,
  }),
  async previewInvite({ server, team }) {
    const { token } = await sendInvite(server, team.manager);
    return { body: { token } };
  },
  async acceptInvite({ server, team }) {
    const { token } = await sendInvite(server, team.manager);
    return { body: { token, name: 'Dana Cole' } };
  },
  updateMember: ({ team }) => ({ id: team.otherTech.member.id, body: { role: 'SM' } }),
  removeMember: ({ team }) => ({ id: team.otherTech.member.id }),
  submitPurchase: ({ client }) => ({
    body: { platform: 'ios', purchaseToken: `fake-${randomUUID()}@${client.member.workspaceId}` },
  }),
};
