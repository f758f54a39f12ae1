import supertest from 'supertest';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { ROUTES } from '../../src/routes.js';
import { setSubscriptionState } from '../support/accounts.js';
import { useTestServer } from '../support/useTestServer.js';
import { addMember, createWorkspace } from '../support/workspaces.js';
import { REQUEST_BUILDERS } from './requestBuilders.js';
import { createRoleTeam, listChangedRows } from './teams.js';

/** `outsider` is the PM of another workspace. `lapsed` is the PM after the subscription has ended. */
const CALLERS = ['PM', 'SM', 'RM', 'Tech', 'Vendor', 'outsider', 'lapsed', 'removed', 'anonymous'];

/** The status for each of `CALLERS`, in that order. */
const STATUSES_BY_OPERATION_ID = {
  checkHealth: [200, 200, 200, 200, 200, 200, 200, 200, 200],
  pullChanges: [200, 200, 200, 200, 200, 200, 200, 403, 401],
  pushMutations: [200, 200, 200, 200, 200, 200, 402, 403, 401],
  getTurn: [200, 200, 200, 200, 200, 404, 200, 403, 401],
  uploadPhoto: [200, 200, 404, 200, 404, 404, 402, 403, 401],
  getPhoto: [200, 200, 200, 200, 404, 404, 200, 403, 401],
  previewImport: [200, 200, 403, 403, 403, 200, 402, 403, 401],

  signUp: [200, 200, 200, 200, 200, 200, 200, 200, 200],
  signIn: [200, 200, 200, 200, 200, 200, 200, 200, 200],
  requestCode: [204, 204, 204, 204, 204, 204, 204, 204, 204],
  verifyCode: [200, 200, 200, 200, 200, 200, 200, 403, 200],
  refreshSession: [200, 200, 200, 200, 200, 200, 200, 403, 200],
  signOut: [204, 204, 204, 204, 204, 204, 204, 403, 401],

  getAccount: [200, 200, 200, 200, 200, 200, 200, 403, 401],
  updateAccount: [200, 200, 200, 200, 200, 200, 200, 403, 401],
  verifyEmail: [200, 200, 200, 200, 200, 200, 200, 403, 401],
  changePassword: [204, 204, 204, 204, 204, 204, 204, 403, 401],
  deleteAccount: [409, 204, 204, 204, 204, 409, 409, 403, 401],
  registerPushToken: [204, 204, 204, 204, 204, 204, 204, 403, 401],

  createInvite: [200, 403, 403, 403, 403, 200, 402, 403, 401],
  resendInvite: [200, 403, 403, 403, 403, 404, 402, 403, 401],
  revokeInvite: [204, 403, 403, 403, 403, 404, 204, 403, 401],
  getInvitePage: [200, 200, 200, 200, 200, 200, 200, 200, 200],
  previewInvite: [200, 200, 200, 200, 200, 200, 200, 200, 200],
  acceptInvite: [403, 403, 403, 403, 403, 403, 403, 403, 200],
  updateMember: [200, 403, 403, 403, 403, 404, 402, 403, 401],
  removeMember: [204, 403, 403, 403, 403, 404, 204, 403, 401],
  listBillingPlatforms: [200, 403, 403, 403, 403, 200, 200, 403, 401],
  submitPurchase: [200, 403, 403, 403, 403, 200, 200, 403, 401],
};

/** These routes end a session or a membership, so their cases cannot share a team. */
const DESTRUCTIVE_OPERATION_IDS = [
  'verifyCode',
  'signOut',
  'changePassword',
  'deleteAccount',
  'removeMember',
];

const server = useTestServer();
let sharedTeam;

beforeAll(async () => {
  sharedTeam = await createRoleTeam(server);
});

function getTeam({ operationId }) {
  return DESTRUCTIVE_OPERATION_IDS.includes(operationId) ? createRoleTeam(server) : sharedTeam;
}

function getClient(team, caller) {
  if (caller === 'outsider') return createWorkspace(server);
  if (caller === 'removed') return addMember(server, team.manager, { role: 'PM' });
  return team.clientsByRole[caller] ?? team.manager;
}

/** Returns a function that sends a valid request to `route` as `caller`. */
async function prepareRequest(route, team, caller) {
  const client = await getClient(team, caller);
  const { id, body, file } =
    (await REQUEST_BUILDERS[route.operationId]?.({ server, team, client })) ?? {};
  if (caller === 'lapsed') {
    await setSubscriptionState(server, client, 'lapsed');
    onTestFinished(() => setSubscriptionState(server, client, 'trial'));
  }
  if (caller === 'removed')
    await team.manager.request.delete(`/members/${client.member.id}`).expect(204);

  return () => {
    const agent = caller === 'anonymous' ? supertest(server.url) : client.request;
    const request = agent[route.method](route.path.replace(':id', id));
    return file ? request.attach(route.upload.field, file.bytes, file.name) : request.send(body);
  };
}

it('has statuses for every route', () => {
  const operationIds = ROUTES.map(({ operationId }) => operationId);

  expect(Object.keys(STATUSES_BY_OPERATION_ID).sort()).toEqual(operationIds.sort());
});

describe.each(ROUTES)('$method $path', (route) => {
  const statuses = STATUSES_BY_OPERATION_ID[route.operationId] ?? [];
  const callerStatuses = CALLERS.map((caller, index) => [caller, statuses[index]]);

  it.each(callerStatuses)('responds to caller %s with %i', async (caller, expectedStatus) => {
    const sendRequest = await prepareRequest(route, await getTeam(route), caller);

    expect((await sendRequest()).status).toBe(expectedStatus);
  });

  it('lets a member of another workspace change nothing', async () => {
    const team = await getTeam(route);
    const sendRequest = await prepareRequest(route, team, 'outsider');

    expect(await listChangedRows(team, sendRequest)).toEqual([]);
  });
});
