import { findRow } from '@keyturn/domain';
import { createUnreachableError } from '../api/ApiError';
import * as teamApi from '../api/teamApi';

/** Returns the team operations. They need the network, and resolve after a pull of their result. */
export function createTeamService({ store, sessionManager }) {
  const { sendRequest } = sessionManager;
  const syncNow = () => sessionManager.getSync()?.syncNow();

  function isScopeOnServer({ propertyIds, vendorId }) {
    const { properties, vendors } = store.getState().replica.confirmedState.workspaceState;
    return (
      propertyIds.every((id) => findRow(properties, id)) &&
      (!vendorId || Boolean(findRow(vendors, vendorId)))
    );
  }

  /** A property or vendor that was just added on this phone can still be in the outbox. */
  async function uploadScope(access) {
    if (isScopeOnServer(access)) return;
    await syncNow();
    if (!isScopeOnServer(access))
      throw createUnreachableError('A row in propertyIds or vendorId has not reached the server');
  }

  return {
    async inviteMember(invite) {
      await uploadScope(invite);
      await teamApi.createInvite(sendRequest, invite);
      await syncNow();
    },

    async resendInvite(inviteId) {
      await teamApi.resendInvite(sendRequest, inviteId);
      await syncNow();
    },

    async revokeInvite(inviteId) {
      await teamApi.revokeInvite(sendRequest, inviteId);
      await syncNow();
    },

    async updateAccess(memberId, access) {
      await uploadScope(access);
      await teamApi.updateMember(sendRequest, memberId, access);
      await syncNow();
    },

    /**
     * The turns are reassigned after the removal, so a failed removal changes nothing.
     * @param {string} memberId
     * @param {{tech: object, turns: object[]}} [replacement] Takes over `turns`. The server unassigns the others.
     */
    async removeMember(memberId, replacement) {
      await teamApi.removeMember(sendRequest, memberId);
      if (replacement) {
        const fields = { techId: replacement.tech.id };
        const actions = replacement.turns.map(({ id }) => ({
          type: 'updateTurn',
          args: { turnId: id, fields },
        }));
        await sessionManager.getSync().submitActions(actions);
      }
      await syncNow();
    },
  };
}
