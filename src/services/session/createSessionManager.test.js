import { waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import {
  startTwoWorkspacePhone,
  throwNetworkError,
} from '../../../dev/testing/startTwoWorkspacePhone';
import { listRequestBodies, stubRouteError } from '../../../dev/testing/stubRoutes';
import { selectTotalUnsentCount } from '../../store/slices/membershipSelectors';
import { selectUnsentCount } from '../../store/slices/outboxSelectors';
import { createServices } from '../createServices';
import { getDatabaseName } from '../database/openMemberDatabase';

const SIGNED_IN_AND_SYNCED = { session: { status: 'signedIn' }, sync: { errorCode: null } };

let phone, team, otherTeam, otherMember, server, adapters, services, sessionManager;

const getSession = () => services.store.getState().session;
const getUnsentCount = () => selectUnsentCount(services.store.getState());
const waitForSession = (fields) => waitFor(() => expect(getSession()).toMatchObject(fields));
const hasDatabase = ({ id }) =>
  adapters.databaseDriver.listDatabaseNames().includes(getDatabaseName(id));

async function restartServices() {
  await services.stop();
  services = createServices(adapters);
  await services.start();
}

beforeEach(async () => {
  phone = await startTwoWorkspacePhone();
  ({ team, otherTeam, otherMember, server, adapters, services, sessionManager } = phone);
});

afterEach(() => services.stop());

describe('token refresh', () => {
  it('sends queued work after the access token expires', async () => {
    await phone.queueWork();
    server.expireAccessTokens();
    phone.stopIntercepting();

    await phone.syncNow();

    expect(phone.getServerItem().done).toBe(true);
  });

  it('stays signed in when the response to a refresh is lost', async () => {
    server.expireAccessTokens();
    phone.interceptRequests(/refresh/, (config) =>
      server.httpAdapter(config).then(throwNetworkError),
    );
    await phone.syncNow();
    phone.stopIntercepting();

    await phone.syncNow();

    expect(services.store.getState()).toMatchObject(SIGNED_IN_AND_SYNCED);
  });

  it('keeps the tokens when a captive portal answers a refresh with JSON', async () => {
    server.expireAccessTokens();
    phone.interceptRequests(/refresh/, () => ({ status: 200, data: { portal: 'login' } }));
    await phone.syncNow();
    phone.stopIntercepting();

    await phone.syncNow();

    expect(services.store.getState()).toMatchObject(SIGNED_IN_AND_SYNCED);
  });

  it('shares one refresh between concurrent requests', async () => {
    server.expireAccessTokens();
    const handleRefresh = jest.fn(server.httpAdapter);
    phone.interceptRequests(/refresh/, handleRefresh);

    await Promise.all([
      phone.syncNow(),
      sessionManager.loadAccount(),
      sessionManager.loadAccount(),
    ]);

    expect(handleRefresh).toHaveBeenCalledTimes(1);
  });

  it('sends queued work at the sign-in that follows a password reset', async () => {
    await phone.queueWork();
    server.revokeAllTokens();
    await phone.syncNow();
    await waitForSession({ status: 'signedOut', endReason: 'invalid_token' });
    phone.stopIntercepting();

    await phone.signIn(team.tech);

    expect(phone.getServerItem().done).toBe(true);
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
    phone.interceptRequests(/./, throwNetworkError);
    await sessionManager.signOut();

    await restartServices();

    expect(getSession().status).toBe('signedOut');
  });

  it("neither shows nor sends the first user's work when another user signs in", async () => {
    await phone.queueWork();
    await sessionManager.signOut();
    phone.stopIntercepting();

    await phone.signIn(team.serviceManager);

    expect(selectTotalUnsentCount(services.store.getState())).toBe(0);
    expect(phone.getServerItem().done).toBe(false);
  });

  it('sends unsent work when its author returns after another user', async () => {
    await phone.queueWork();
    await sessionManager.signOut();
    phone.stopIntercepting();
    await phone.signIn(team.serviceManager);
    await sessionManager.signOut();

    await phone.signIn(team.tech);

    expect(phone.getServerItem().doneBy).toBe(team.tech.id);
  });

  it('reopens the workspace with unsent work at the next sign-in', async () => {
    await phone.queueWork();
    await sessionManager.signOut();

    await phone.signIn(otherMember);

    expect(getSession().member.id).toBe(team.tech.id);
  });
});

describe('workspace switch', () => {
  it('leaves unsent work in the workspace where it was recorded', async () => {
    await phone.queueWork();
    await sessionManager.switchWorkspace(otherMember.id);
    phone.stopIntercepting();

    await phone.syncNow();

    expect(listRequestBodies(otherTeam.server, 'POST /sync')).toEqual([]);
    expect(selectTotalUnsentCount(services.store.getState())).toBe(1);
  });

  it('stays in the open workspace when the server is unreachable', async () => {
    phone.interceptRequests(/./, throwNetworkError);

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
    await phone.queueWork();
    phone.interceptRequests(/./, () => ({ status: 403, data }));
    await phone.syncNow();

    await restartServices();

    expect(getUnsentCount()).toBe(1);
  });

  it("deletes the removed member's database and photos", async () => {
    await phone.queueWork();
    team.server.updateMember(team.tech, { active: false });

    await phone.syncNow();

    await waitForSession({ removedWorkspaceName: 'Northgate Living' });
    expect(hasDatabase(team.tech)).toBe(false);
    expect(adapters.photoFiles.listFileNames()).toEqual([]);
  });

  it('clears the cache of downloaded photos', async () => {
    const clearDiskCache = jest.spyOn(Image, 'clearDiskCache');
    team.server.updateMember(team.tech, { active: false });

    await phone.syncNow();

    await waitFor(() => expect(clearDiskCache).toHaveBeenCalledTimes(1));
  });

  it("continues in the user's other workspace", async () => {
    team.server.updateMember(team.tech, { active: false });

    await phone.syncNow();

    await waitFor(() =>
      expect(getSession()).toMatchObject({ status: 'signedIn', member: { id: otherMember.id } }),
    );
  });

  it("signs out a user with no other workspace and keeps other users' work", async () => {
    await phone.queueWork();
    await sessionManager.signOut();
    await phone.signIn(team.serviceManager);
    team.server.updateMember(team.serviceManager, { active: false });

    await phone.syncNow();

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
    await phone.queueWork();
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
