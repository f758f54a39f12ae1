import {
  buildCompletionArgs,
  buildPhotoEvidence,
} from '@keyturn/domain/test/support/argumentBuilders';
import { AxiosError } from 'axios';
import { createServices } from '../../src/services/createServices';
import { createAccountServer } from './createAccountServer';
import { createTeam } from './createTeam';
import { createTestAdapters } from './createTestAdapters';

export function throwNetworkError() {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

/**
 * Starts the app's services without screens, signed in as `team.tech`. The same user is
 * `otherMember` in the workspace of `otherTeam`.
 */
export async function startTwoWorkspacePhone() {
  const [team, otherTeam] = [createTeam(), createTeam()];
  otherTeam.server.updateWorkspace({ name: 'Lakeside Homes' });
  const otherMember = otherTeam.server.addMember({ role: 'SM', userId: team.tech.userId });
  const turn = team.createTurn();
  const server = createAccountServer([team.server, otherTeam.server]);
  const adapters = createTestAdapters({ httpAdapter: jest.fn(server.httpAdapter) });
  const services = createServices(adapters);
  const { sessionManager } = services;
  const syncNow = () => sessionManager.getSync().syncNow();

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

  /** Queues a completion with a photo, and fails every push until the interception ends. */
  async function queueWork() {
    interceptRequests(/POST \/sync/, throwNetworkError);
    const args = buildCompletionArgs(turn, 1, { evidence: buildPhotoEvidence() });
    await sessionManager
      .getSync()
      .submitActions([{ type: 'completePunchItem', args, photoUri: 'file:///cache/sink.jpg' }]);
    await syncNow();
  }

  await services.start();
  await signIn(team.tech);
  return {
    team,
    otherTeam,
    otherMember,
    server,
    adapters,
    services,
    sessionManager,
    syncNow,
    signIn,
    queueWork,
    interceptRequests,
    stopIntercepting: () => adapters.httpAdapter.mockImplementation(server.httpAdapter),
    /** Returns the server's row of the item that `queueWork` completes. */
    getServerItem: () => team.server.workspace.getTurnState(turn.id).punchItems[1],
  };
}
