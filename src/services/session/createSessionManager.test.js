import {
  buildCompletionArgs,
  buildPhotoEvidence,
} from '@keyturn/domain/test/support/argumentBuilders';
import { waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Image } from 'expo-image';
import { createAccountServer } from '../../../dev/testing/createAccountServer';
import { createTeam } from '../../../dev/testing/createTeam';
import { createTestAdapters } from '../../../dev/testing/createTestAdapters';
import { listRequestBodies, stubRouteError } from '../../../dev/testing/stubRoutes';
import { selectTotalUnsentCount } from '../../store/slices/membershipSelectors';
import { selectUnsentCount } from '../../store/slices/outboxSelectors';
import { createServices } from '../createServices';
import { getDatabaseName } from '../database/openMemberDatabase';

// `team.tech` and `otherMember` are one user in two workspaces. Each test starts signed in as `team.tech`.
let team, otherTeam, otherMember, turn, server, adapters, services, sessionManager;

async function startApp() {
  services = createServices(adapters);
  ({ sessionManager } = services);
  await services.start();
}

const getSession = () => services.store.getState().session;
const getUnsentCount = () => selectUnsentCount(services.store.getState());
const syncNow = () => sessionManager.getSync().syncNow();
const waitForSession = (fields) => waitFor(() => expect(getSession()).toMatchObject(fields));
const hasDatabase = ({ id }) =>
  adapters.databaseDriver.listDatabaseNames().includes(getDatabaseName(id));

async function signIn(member) {
  await sessionManager.resumeSession(server.createSession(member));
  await syncNow();
}

/** `handler(config)` responds to the requests whose `METHOD url` matches `pattern`. It replaces the previous handler. */
function interceptRequests(pattern, handler) {
  adapters.httpAdapter.mockImplementation(async (config) =>
    pattern.test(`${config.method.toUpperCase()} ${config.url}`)
      ? handler(config)
      : server.httpAdapter(config),
  );
}

const stopIntercepting = () => adapters.httpAdapter.mockImplementation(server.httpAdapter);

function throwNetworkError() {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/** Queues a completion with a photo, and fails every push until the interception ends. */
async function queueWork() {
  interceptRequests(/POST \/sync/, throwNetworkError);
  const args = buildCompletionArgs(turn, 1, { evidence: buildPhotoEvidence() });
  await sessionManager
    .getSync()
    .submitActions([{ type: 'completePunchItem', args, photoUri: 'file:///cache/sink.jpg' }]);
  await syncNow();
}

function getServerItem() {
  return team.server.workspace.getTurnState(turn.id).punchItems[1];
}

beforeEach(async () => {
  team = createTeam();
  otherTeam = createTeam();
  otherTeam.server.updateWorkspace({ name: 'Lakeside Homes' });
  otherMember = otherTeam.server.addMember({ role: 'SM', userId: team.tech.userId });
  turn = team.createTurn();
  server = createAccountServer([team.server, otherTeam.server]);
  adapters = createTestAdapters({ httpAdapter: jest.fn(server.httpAdapter) });
  await startApp();
  await signIn(team.tech);
});

afterEach(() => services.stop());

describe('token refresh', () => {
  it('sends queued work after the access token expires', async () => {
    await queueWork();
    server.expireAccessTokens();
    stopIntercepting();

    await syncNow();

    expect(getServerItem().done).toBe(true);
  });

  it('stays signed in when the response to a refresh is lost', async () => {
    server.expireAccessTokens();
    interceptRequests(/refresh/, (config) => server.httpAdapter(config).then(throwNetworkError));
    await syncNow();
    stopIntercepting();

    await syncNow();

    expect(services.store.getState()).toMatchObject({
      session: { status: 'signedIn' },
      sync: { errorCode: null },
    });
  });

  it('keeps the tokens when a captive portal answers a refresh with JSON', async () => {
    server.expireAccessTokens();
    interceptRequests(/refresh/, () => ({ status: 200, data: { portal: 'login' } }));
    await syncNow();
    stopIntercepting();

    await syncNow();

    expect(services.store.getState()).toMatchObject({
      session: { status: 'signedIn' },
      sync: { errorCode: null },
    });
  });

  it('shares one refresh between concurrent requests', async () => {
    server.expireAccessTokens();
    const handleRefresh = jest.fn(server.httpAdapter);
    interceptRequests(/refresh/, handleRefresh);

    await Promise.all([syncNow(), sessionManager.loadAccount(), sessionManager.loadAccount()]);

    expect(handleRefresh).toHaveBeenCalledTimes(1);
  });

  it('sends queued work at the sign-in that follows a password reset', async () => {
    await queueWork();
    server.revokeAllTokens();
    await syncNow();
    await waitForSession({ status: 'signedOut', endReason: 'invalid_token' });
    stopIntercepting();

    await signIn(team.tech);

    expect(getServerItem().done).toBe(true);
  });
});

describe('sign-out', () => {
  it('deletes the databases of all workspaces that have no unsent work', async () => {
    await sessionManager.switchWorkspace(otherMember.id);

    await sessionManager.signOut();

    expect(adapters.databaseDriver.listDatabaseNames()).toEqual([]);
  });

  it('revokes a session whose access token has expired', async () => {
    team.server.handleRoute('POST /auth/logout', () => undefined);
    server.expireAccessTokens();

    await sessionManager.signOut();

    await waitFor(() =>
      expect(listRequestBodies(team.server, 'POST /auth/logout')).toHaveLength(1),
    );
  });

  it('persists across a restart when it happened offline', async () => {
    interceptRequests(/./, throwNetworkError);
    await sessionManager.signOut();
    await services.stop();

    await startApp();

    expect(getSession().status).toBe('signedOut');
  });

  it("neither shows nor sends the first user's work when another user signs in", async () => {
    await queueWork();
    await sessionManager.signOut();
    stopIntercepting();

    await signIn(team.serviceManager);

    expect(selectTotalUnsentCount(services.store.getState())).toBe(0);
    expect(getServerItem().done).toBe(false);
  });

  it('sends unsent work when its author returns after another user', async () => {
    await queueWork();
    await sessionManager.signOut();
    stopIntercepting();
    await signIn(team.serviceManager);
    await sessionManager.signOut();

    await signIn(team.tech);

    expect(getServerItem().doneBy).toBe(team.tech.id);
  });

  it('reopens the workspace with unsent work at the next sign-in', async () => {
    await queueWork();
    await sessionManager.signOut();

    await signIn(otherMember);

    expect(getSession().member.id).toBe(team.tech.id);
  });
});

describe('workspace switch', () => {
  it('leaves unsent work in the workspace where it was recorded', async () => {
    await queueWork();
    await sessionManager.switchWorkspace(otherMember.id);
    stopIntercepting();

    await syncNow();

    expect(listRequestBodies(otherTeam.server, 'POST /sync')).toEqual([]);
    expect(selectTotalUnsentCount(services.store.getState())).toBe(1);
  });

  it('stays in the open workspace when the server is unreachable', async () => {
    interceptRequests(/./, throwNetworkError);

    await expect(sessionManager.switchWorkspace(otherMember.id)).rejects.toMatchObject({
      code: 'unreachable',
    });

    expect(getSession()).toMatchObject({ status: 'signedIn', member: { id: team.tech.id } });
  });
});

describe('removal', () => {
  it.each([
    ['HTML', '<h1>Forbidden</h1>'],
    ['JSON', { error: { code: 'blocked_by_policy' } }],
  ])("keeps unsent work after a proxy's 403 in %s", async (_format, data) => {
    await queueWork();
    interceptRequests(/./, () => ({ status: 403, data }));
    await syncNow();
    await services.stop();

    await startApp();

    expect(getUnsentCount()).toBe(1);
  });

  it("deletes the removed member's database and photos", async () => {
    await queueWork();
    team.server.updateMember(team.tech, { active: false });

    await syncNow();

    await waitForSession({ removedWorkspaceName: 'Northgate Living' });
    expect(hasDatabase(team.tech)).toBe(false);
    expect(adapters.photoFiles.listFileNames()).toEqual([]);
  });

  it('clears the cache of downloaded photos', async () => {
    const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
    team.server.updateMember(team.tech, { active: false });

    await syncNow();

    await waitFor(() => expect(clearDiskCache).toHaveBeenCalledTimes(1));
  });

  it("continues in the user's other workspace", async () => {
    team.server.updateMember(team.tech, { active: false });

    await syncNow();

    await waitFor(() =>
      expect(getSession()).toMatchObject({ status: 'signedIn', member: { id: otherMember.id } }),
    );
  });

  it("signs out a user with no other workspace and keeps other users' work", async () => {
    await queueWork();
    await sessionManager.signOut();
    await signIn(team.serviceManager);
    team.server.updateMember(team.serviceManager, { active: false });

    await syncNow();

    await waitForSession({ status: 'signedOut', endReason: 'member_removed' });
    expect(hasDatabase(team.serviceManager)).toBe(false);
    expect(hasDatabase(team.tech)).toBe(true);
  });

  it.each([
    ['the account is loaded', () => sessionManager.loadAccount()],
    [
      'the user selects it',
      () => expect(sessionManager.switchWorkspace(team.tech.id)).rejects.toThrow('member_removed'),
    ],
  ])(
    'deletes only the data of a removed workspace that is not open when %s',
    async (_trigger, runTrigger) => {
      await sessionManager.switchWorkspace(otherMember.id);
      team.server.updateMember(team.tech, { active: false });

      await runTrigger();

      expect(adapters.databaseDriver.listDatabaseNames()).toEqual([
        getDatabaseName(otherMember.id),
      ]);
      expect(getSession()).toMatchObject({
        status: 'signedIn',
        memberships: [{ workspaceName: 'Lakeside Homes' }],
      });
    },
  );
});

describe('account deletion', () => {
  it('deletes the data of every workspace, unsent work included', async () => {
    otherTeam.server.handleRoute('DELETE /account', () => undefined);
    await queueWork();
    await sessionManager.switchWorkspace(otherMember.id);

    await sessionManager.deleteAccount({});

    expect(adapters.databaseDriver.listDatabaseNames()).toEqual([]);
    expect(adapters.photoFiles.listFileNames()).toEqual([]);
  });

  it('deletes nothing when the server refuses', async () => {
    stubRouteError(team.server, 'DELETE /account', { status: 409, code: 'last_manager' });

    await expect(sessionManager.deleteAccount({})).rejects.toMatchObject({ code: 'last_manager' });

    expect(hasDatabase(team.tech)).toBe(true);
  });
});
