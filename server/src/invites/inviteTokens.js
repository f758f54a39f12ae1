import { hashSecret } from '../auth/tokens.js';
import { ApiError } from '../http/ApiError.js';

export const INVITE_LIFETIME_DAYS = 7;

export function getInviteUrl(token, { publicUrl }) {
  return `${publicUrl}/invites/${token}`;
}

/** Returns the pending invite of `token` with its `workspaceName`, or throws why it cannot be used. */
export async function getUsableInvite(services, token, database = services.database) {
  const invite = await database('invites')
    .join('workspaces', 'workspaces.id', 'invites.workspaceId')
    .where({ tokenHash: hashSecret(token, services.config) })
    .first('invites.*', 'workspaces.name as workspaceName');
  if (!invite) throw new ApiError('invite_not_found', 'No invite has this token');

  const { id, status, expiresAt } = invite;
  if (status === 'accepted') throw new ApiError('invite_used', `Invite ${id} was accepted`);
  if (status === 'revoked') throw new ApiError('invite_revoked', `Invite ${id} was revoked`);
  if (status === 'expired' || expiresAt <= services.clock.getNow()) {
    throw new ApiError('invite_expired', `Invite ${id} expired at ${expiresAt}`);
  }
  return invite;
}

export async function previewInvite(services, token) {
  const { workspaceName, email, role } = await getUsableInvite(services, token);
  const user = await services.database('users').where({ email }).first('id');
  return { workspaceName, email, role, hasAccount: Boolean(user) };
}
