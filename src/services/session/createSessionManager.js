import { Image } from 'expo-image';
import {
  removalNoticeChanged,
  selectWorkspaceName,
  sessionEnded,
  sessionOpening,
} from '../../store/slices/sessionSlice';
import { deleteAccount, getAccount } from '../api/accountApi';
import { ApiError } from '../api/ApiError';
import { refreshSession, revokeSession } from '../api/authApi';
import { createSerialQueue } from '../createSerialQueue';
import { getDatabaseName } from '../database/openMemberDatabase';
import { deleteCommentDrafts } from '../turns/commentDraftStorage';
import { createActiveMember } from './createActiveMember';
import { createSessionStorage } from './createSessionStorage';

/** Decides which member is open and whose local data is deleted. Transitions run one at a time. */
export function createSessionManager({ secureStore, ...options }) {
  const { store, sendPublicRequest, databaseDriver, photoFiles } = options;
  const storage = createSessionStorage(secureStore);
  const enqueueTask = createSerialQueue();
  const { openMember, closeMember, getClient, getSync } = createActiveMember({
    ...options,
    storage,
    onSessionEnd: (client, code) => enqueueTask(() => handleSessionEnd(client, code)),
  });

  function requireClient() {
    const client = getClient();
    if (!client) throw new ApiError({ code: 'invalid_token', message: 'No member is signed in' });
    return client;
  }

  async function deleteMemberData(memberId) {
    await databaseDriver.deleteDatabase(getDatabaseName(memberId));
    await photoFiles.deleteDirectory(memberId);
    await deleteCommentDrafts(memberId);
    // Downloaded photos share one cache, which cannot be cleared by member.
    await Image.clearDiskCache();
    await storage.deleteProfile(memberId);
  }

  /** Returns a session for another member of the same user. A removed member's data is deleted. */
  async function exchangeSession({ refreshToken }, memberId) {
    try {
      return await refreshSession(sendPublicRequest, { refreshToken, memberId });
    } catch (error) {
      if (error.code === 'member_removed') await deleteMemberData(memberId);
      throw error;
    }
  }

  /** Returns a session for the first of `memberIds` that the server grants, or `null`. */
  async function findGrantedSession(session, memberIds) {
    for (const memberId of memberIds) {
      if (memberId === session.member.id) return session;
      const grantedSession = await exchangeSession(session, memberId).catch(() => null);
      if (grantedSession) return grantedSession;
    }
    return null;
  }

  /** Absence from `memberships` deletes nothing by itself: the server must return `member_removed`. */
  async function deleteRemovedMembers(session) {
    const keptIds = [session.member.id, ...session.memberships.map(({ memberId }) => memberId)];
    for (const { member } of await storage.listProfiles(session.member.userId)) {
      if (!keptIds.includes(member.id)) await exchangeSession(session, member.id).catch(() => null);
    }
  }

  /** @param {{reason: string|null, shouldDelete: (profile: object) => boolean}} options `shouldDelete` is called for each of the user's members. */
  async function endSession({ reason, shouldDelete }) {
    const { member } = requireClient().getSession();
    store.dispatch(sessionOpening());
    await closeMember();
    for (const profile of await storage.listProfiles(member.userId)) {
      if (shouldDelete(profile)) await deleteMemberData(profile.member.id);
    }
    await storage.deleteCredentials();
    const email = reason === 'account_deleted' ? '' : member.email;
    store.dispatch(sessionEnded({ reason, email }));
  }

  /** Deletes the removed member's data, and continues in another of the user's workspaces if there is one. */
  async function handleRemoval(session) {
    const removedId = session.member.id;
    const workspaceName = selectWorkspaceName(store.getState());
    const otherIds = session.memberships
      .map(({ memberId }) => memberId)
      .filter((memberId) => memberId !== removedId);
    const nextSession = await findGrantedSession(session, otherIds);
    if (nextSession) {
      await openMember(nextSession);
      await deleteMemberData(removedId);
      store.dispatch(removalNoticeChanged(workspaceName));
    } else {
      await endSession({
        reason: 'member_removed',
        shouldDelete: ({ member }) => member.id === removedId,
      });
    }
  }

  async function handleSessionEnd(client, code) {
    if (client !== getClient()) return;
    if (code === 'member_removed') await handleRemoval(client.getSession());
    else await endSession({ reason: code, shouldDelete: () => false });
  }

  async function restoreSession() {
    const session = await storage.loadSession();
    if (session) await openMember(session);
    else store.dispatch(sessionEnded({ reason: null, email: '' }));
  }

  async function resumeSession(session) {
    const profiles = await storage.listProfiles(session.member.userId);
    const memberIds = profiles
      .filter(({ unsentCount }) => unsentCount > 0)
      .map(({ member }) => member.id);
    await openMember((await findGrantedSession(session, memberIds)) ?? session);
  }

  async function updateMemberships(client, memberships) {
    if (client !== getClient()) return;
    await client.setMemberships(memberships);
    await deleteRemovedMembers(client.getSession());
  }

  async function loadAccount() {
    const client = requireClient();
    const account = await getAccount(client.sendRequest);
    await enqueueTask(() => updateMemberships(client, account.memberships));
    return account;
  }

  async function switchWorkspace(memberId) {
    const client = requireClient();
    const session = client.getSession();
    if (memberId === session.member.id) return;
    try {
      await openMember(await exchangeSession(session, memberId));
    } catch (error) {
      if (error.code === 'member_removed')
        await client.setMemberships(session.memberships.filter((row) => row.memberId !== memberId));
      throw error;
    }
  }

  async function signOut() {
    const client = requireClient();
    await endSession({ reason: null, shouldDelete: ({ unsentCount }) => unsentCount === 0 });
    // Signing out also works offline: the deleted tokens then expire unused.
    revokeSession(client.sendRequest).catch(() => {});
  }

  async function deleteAccountAndData(body) {
    await deleteAccount(requireClient().sendRequest, body);
    await endSession({ reason: 'account_deleted', shouldDelete: () => true });
  }

  return {
    restoreSession: () => enqueueTask(restoreSession),
    /** @param {import('../api/authApi').Session} session The response of a sign-in route. */
    startSession: (session) => enqueueTask(() => openMember(session)),
    /** Like `startSession`, but prefers a workspace in which the user has unsent work on this phone. */
    resumeSession: (session) => enqueueTask(() => resumeSession(session)),
    switchWorkspace: (memberId) => enqueueTask(() => switchWorkspace(memberId)),
    /** Deletes the user's local data, except databases with unsent work, which the next sign-in sends. */
    signOut: () => enqueueTask(signOut),
    /** Returns the account from the server and adopts its memberships. */
    loadAccount,
    deleteAccount: (body) => enqueueTask(() => deleteAccountAndData(body)),
    close: () => enqueueTask(closeMember),
    /** Sends a request as the signed-in member. */
    sendRequest: async (config) => requireClient().sendRequest(config),
    getSync,
  };
}
