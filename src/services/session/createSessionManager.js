import { replicaChanged } from '../../store/slices/replicaSlice';
import { selectUnsentCount } from '../../store/slices/outboxSelectors';
import { sessionEnded, sessionOpening, sessionStarted } from '../../store/slices/sessionSlice';
import { syncFinished, uploadingPhotoChanged } from '../../store/slices/syncSlice';
import { refreshSession, revokeSession } from '../api/authApi';
import { addBearerToken } from '../api/createHttpClient';
import { createSerialQueue } from '../createSerialQueue';
import { getDatabaseName } from '../database/openMemberDatabase';
import { openSyncEngine } from '../sync/openSyncEngine';
import { startSyncScheduler } from '../sync/startSyncScheduler';
import { createMemberClient } from './createMemberClient';
import { createSessionStorage } from './createSessionStorage';

/** Owns the signed-in member's tokens, database and sync engine. Transitions run one at a time. */
export function createSessionManager({ store, sendPublicRequest, secureStore, ...engineOptions }) {
  const storage = createSessionStorage(secureStore);
  const enqueueTask = createSerialQueue();
  let client = null;
  let sync = null;

  function publishSession({ member, memberships, accessToken }) {
    store.dispatch(sessionStarted({ member, memberships, accessToken }));
  }

  async function closeMember() {
    client = null;
    await sync?.stop();
    sync = null;
  }

  async function openMember(session) {
    store.dispatch(sessionOpening());
    await closeMember();
    await storage.saveSession(session);
    const memberClient = createMemberClient({
      session,
      sendPublicRequest,
      async onRefresh(nextSession) {
        if (client !== memberClient) return;
        publishSession(nextSession);
        await storage.saveSession(nextSession);
      },
      onSessionEnd(reason) {
        enqueueTask(
          () =>
            client === memberClient &&
            endSession({ reason, deletesData: reason === 'member_removed' }),
        );
      },
    });
    const engine = await openSyncEngine({
      ...engineOptions,
      member: session.member,
      sendRequest: memberClient.sendRequest,
      onChange: (state) => store.dispatch(replicaChanged(state)),
      onUploadingChange: (evidenceId) => store.dispatch(uploadingPhotoChanged(evidenceId)),
    });
    client = memberClient;
    sync = startSyncScheduler(engine, (errorCode) => store.dispatch(syncFinished(errorCode)));
    publishSession(session);
  }

  async function deleteMemberData(memberId) {
    await engineOptions.databaseDriver.deleteDatabase(getDatabaseName(memberId));
    await engineOptions.photoFiles.deleteDirectory(memberId);
    await storage.deleteProfile(memberId);
  }

  async function endSession({ reason, deletesData }) {
    const { member } = client.getSession();
    store.dispatch(sessionOpening());
    await closeMember();
    if (deletesData) await deleteMemberData(member.id);
    await storage.deleteCredentials();
    store.dispatch(sessionEnded({ reason, email: member.email }));
  }

  async function restoreSession() {
    const session = await storage.loadSession();
    if (session) await openMember(session);
    else store.dispatch(sessionEnded({ reason: null, email: '' }));
  }

  /** Unsent work stays in the member's database and is sent after their next sign-in. */
  async function signOut() {
    const { accessToken } = client.getSession();
    // Signing out also works offline: the deleted tokens then expire unused.
    revokeSession((config) => sendPublicRequest(addBearerToken(config, accessToken))).catch(
      () => {},
    );
    await endSession({ reason: null, deletesData: selectUnsentCount(store.getState()) === 0 });
  }

  async function switchWorkspace(memberId) {
    const { refreshToken } = client.getSession();
    await openMember(await refreshSession(sendPublicRequest, { refreshToken, memberId }));
  }

  return {
    restoreSession: () => enqueueTask(restoreSession),
    /** @param {import('../api/authApi').Session} session The response of a sign-in route. */
    startSession: (session) => enqueueTask(() => openMember(session)),
    switchWorkspace: (memberId) => enqueueTask(() => switchWorkspace(memberId)),
    signOut: () => enqueueTask(signOut),
    close: () => enqueueTask(closeMember),
    /** Sends a request as the signed-in member. */
    sendRequest: (config) => client.sendRequest(config),
    getSync: () => sync,
  };
}
