import { ApiError } from '../http/ApiError.js';
import { runWithCode, runWithPassword } from './credentials.js';
import { issueSession, listMemberships } from './sessions.js';

async function openLastWorkspace(services, transaction, user) {
  const memberships = await listMemberships(transaction, user.id);
  const membership =
    memberships.find(({ memberId }) => memberId === user.lastMemberId) ?? memberships[0];
  if (!membership) {
    throw new ApiError('no_workspace', `User ${user.id} is not a member of any workspace`);
  }
  return issueSession(services, { userId: user.id, memberId: membership.memberId }, transaction);
}

export function signInWithPassword(services, credentials) {
  return runWithPassword(services, credentials, (transaction, user) =>
    openLastWorkspace(services, transaction, user),
  );
}

export function signInWithCode(services, credentials) {
  return runWithCode(services, credentials, (transaction, user) => {
    if (!user) throw new ApiError('account_not_found', 'No account has this e-mail address');
    return openLastWorkspace(services, transaction, user);
  });
}
