import { z } from 'zod';
import { renameUser } from '../account/renameUser.js';
import { runWithCode, runWithPassword } from '../auth/credentials.js';
import { newPasswordSchema } from '../auth/schemas.js';
import { issueSession, lockSession } from '../auth/sessions.js';
import { insertUser, markEmailVerified } from '../auth/users.js';
import { incrementVersion } from '../database/writeWorkspace.js';
import { ApiError } from '../http/ApiError.js';
import { parseInput } from '../http/parseInput.js';
import { nameSchema } from '../http/schemas.js';
import { getUsableInvite, previewInvite } from './inviteTokens.js';

// Without a password, the new user signs in with one-time codes.
const newUserSchema = z.object({ name: nameSchema, password: newPasswordSchema.optional() });

/** A member who was removed earlier gets the same row back, so their history stays theirs. */
async function joinWorkspace(services, transaction, user, token) {
  const { workspaceId } = await getUsableInvite(services, token, transaction);
  const version = await incrementVersion(transaction, workspaceId);
  // Read again under the workspace's lock: the invite may have been used or revoked meanwhile.
  const { id, email, role, propertyIds, vendorId } = await getUsableInvite(
    services,
    token,
    transaction,
  );

  await transaction('invites').where({ id }).update({ status: 'accepted', version });
  const [member] = await transaction('members')
    .insert({
      workspaceId,
      userId: user.id,
      name: user.name,
      email,
      role,
      propertyIds,
      vendorId,
      active: true,
      version,
    })
    .onConflict(['userId', 'workspaceId'])
    .merge()
    .returning('id');
  // The token was sent to this address only.
  await markEmailVerified(transaction, user.id, services.clock.getNow());
  return issueSession(services, { userId: user.id, memberId: member.id }, transaction);
}

function acceptAsNewUser(services, email, { token, locale, ...body }) {
  const fields = { ...parseInput(newUserSchema, body), email, locale, isVerified: true };
  return services.database.transaction(async (transaction) => {
    const user = await insertUser(transaction, fields, services.clock.getNow());
    return joinWorkspace(services, transaction, user, token);
  });
}

function acceptWithSession(services, email, { member, sessionId }, token) {
  if (member.email !== email) {
    throw new ApiError('invite_email_mismatch', 'The invite is for another e-mail address');
  }
  return services.database.transaction(async (transaction) => {
    const { user } = await lockSession(transaction, { sessionId }, services.clock.getNow());
    return joinWorkspace(services, transaction, user, token);
  });
}

/** This is how an invitee takes over an unverified account that someone else created with their address. */
function acceptWithCode(services, email, { token, code, ...body }) {
  const { name, password } = parseInput(newUserSchema.partial(), body);
  return runWithCode(services, { email, code, password }, async (transaction, user) => {
    if (name) await renameUser(transaction, user.id, name);
    return joinWorkspace(services, transaction, { ...user, name: name ?? user.name }, token);
  });
}

/**
 * Adds the invitee to the workspace and returns their session in it. The token alone never opens
 * an existing account.
 * @param {object} services
 * @param {object|null} auth The result of `authenticateRequest`, when a bearer token was sent.
 * @param {{token: string, name?: string, password?: string, code?: string, locale?: string}} body
 */
export async function acceptInvite(services, auth, body) {
  const { token, code, password } = body;
  const { email, hasAccount } = await previewInvite(services, token);
  if (auth) return acceptWithSession(services, email, auth, token);
  if (!hasAccount) return acceptAsNewUser(services, email, body);
  if (code) return acceptWithCode(services, email, body);
  if (!password) {
    throw new ApiError(
      'sign_in_required',
      'An existing account needs a bearer token, password or code',
    );
  }
  return runWithPassword(services, { email, password }, (transaction, user) =>
    joinWorkspace(services, transaction, user, token),
  );
}
