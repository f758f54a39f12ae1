import { selectUnsentCount } from '../../store/slices/outboxSelectors';
import { replicaChanged } from '../../store/slices/replicaSlice';
import { sessionOpening, sessionStarted, sessionUpdated } from '../../store/slices/sessionSlice';
import { syncFinished, uploadingPhotoChanged } from '../../store/slices/syncSlice';
import { openSyncEngine } from '../sync/openSyncEngine';
import { startSyncScheduler } from '../sync/startSyncScheduler';
import { createMemberClient } from './createMemberClient';

function pickPublishedFields({ member, memberships, accessToken }) {
  return { member, memberships, accessToken };
}

/**
 * Holds the API client, database and sync engine of at most one member. The engine is bound to
 * that member's client, so an outbox is never sent with another member's token.
 * @param {object} options Other options go to `openSyncEngine`.
 * @param {(client: object, code: 'invalid_token'|'member_removed') => void} options.onSessionEnd
 */
export function createActiveMember({
  store,
  storage,
  sendPublicRequest,
  onSessionEnd,
  ...engineOptions
}) {
  let client = null;
  let sync = null;

  async function closeMember() {
    if (!client) return;
    const { member, memberships } = client.getSession();
    client = null;
    await sync.stop();
    sync = null;
    const unsentCount = selectUnsentCount(store.getState());
    await storage.saveProfile({ member, memberships, unsentCount });
  }

  async function loadUnsentCounts(userId) {
    const profiles = await storage.listProfiles(userId);
    return Object.fromEntries(
      profiles.map(({ member, unsentCount = 0 }) => [member.id, unsentCount]),
    );
  }

  async function openMember(session) {
    store.dispatch(sessionOpening());
    await closeMember();
    await storage.saveSession(session);
    const unsentCountsByMemberId = await loadUnsentCounts(session.member.userId);
    const memberClient = createMemberClient({
      session,
      sendPublicRequest,
      async onChange(nextSession) {
        if (client !== memberClient) return;
        store.dispatch(sessionUpdated(pickPublishedFields(nextSession)));
        await storage.saveSession(nextSession);
      },
      onSessionEnd: (code) => onSessionEnd(memberClient, code),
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
    store.dispatch(sessionStarted({ ...pickPublishedFields(session), unsentCountsByMemberId }));
  }

  return { openMember, closeMember, getClient: () => client, getSync: () => sync };
}
