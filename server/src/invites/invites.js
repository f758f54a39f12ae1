import { DAY_MS } from '@keyturn/domain';
import { addMilliseconds } from '../clock.js';
import { ApiError } from '../http/ApiError.js';
import { listFieldNames } from '../sync/tables.js';
import { resolveAccess, writeTeam } from '../team/access.js';
import { INVITE_LIFETIME_DAYS } from './inviteTokens.js';
import { sendInviteJob } from './sendInviteJob.js';

/** An address has at most one invite with these statuses in a workspace. */
const OPEN_STATUSES = ['pending', 'expired'];

async function assertNotMember(transaction, { workspaceId, email }) {
  const member = await transaction('members')
    .where({ workspaceId, email, active: true })
    .first('id');
  if (member) {
    throw new ApiError('already_member', `Member ${member.id} has this address`, {
      field: 'email',
    });
  }
}

async function getUnacceptedInvite(transaction, { workspaceId }, id) {
  const invite = await transaction('invites')
    .where({ workspaceId, id })
    .first(listFieldNames('invites'));
  if (!invite) throw new ApiError('invite_not_found', `No invite with id ${id}`);
  if (invite.status === 'accepted') throw new ApiError('invite_used', `Invite ${id} was accepted`);
  return invite;
}

/** Saves the result of `buildInvite(transaction)` as pending for a full lifetime, and enqueues its e-mail. */
async function issueInvite({ database, clock, jobQueue, rateLimiter }, actor, buildInvite) {
  await rateLimiter.countAttempt('invitesByUser', actor.userId);
  return writeTeam(database, actor, async (transaction, version) => {
    const [invite] = await transaction('invites')
      .insert({
        ...(await buildInvite(transaction)),
        status: 'pending',
        tokenHash: null,
        expiresAt: addMilliseconds(clock.getNow(), INVITE_LIFETIME_DAYS * DAY_MS),
        version,
      })
      .onConflict('id')
      .merge()
      .returning(listFieldNames('invites'));
    await jobQueue.enqueueJob(
      sendInviteJob.name,
      { inviteId: invite.id, inviterId: actor.id },
      transaction,
    );
    return invite;
  });
}

/** An expired invite for the same address is overwritten. */
export function createInvite(services, actor, { email, ...fields }) {
  const { workspaceId } = actor;
  return issueInvite(services, actor, async (transaction) => {
    await assertNotMember(transaction, { workspaceId, email });
    const openInvite = await transaction('invites')
      .where({ workspaceId, email })
      .whereIn('status', OPEN_STATUSES)
      .first();
    if (openInvite && openInvite.expiresAt > services.clock.getNow()) {
      throw new ApiError('already_invited', `Invite ${openInvite.id} has this address`, {
        field: 'email',
      });
    }
    const access = await resolveAccess(transaction, workspaceId, fields);
    return { id: openInvite?.id, workspaceId, email, ...access };
  });
}

export function resendInvite(services, actor, inviteId) {
  return issueInvite(services, actor, async (transaction) => {
    const invite = await getUnacceptedInvite(transaction, actor, inviteId);
    if (invite.status === 'revoked') {
      throw new ApiError('invite_revoked', `Invite ${inviteId} was revoked`);
    }
    return invite;
  });
}

export function revokeInvite({ database }, actor, inviteId) {
  return writeTeam(database, actor, async (transaction, version) => {
    const { id } = await getUnacceptedInvite(transaction, actor, inviteId);
    await transaction('invites').where({ id }).update({ status: 'revoked', version });
  });
}
