import { runPrepared } from '../database/runPrepared.js';
import { ApiError } from '../http/ApiError.js';
import { listSelectColumns } from '../sync/tables.js';
import { hashSecret } from './tokens.js';

const AUTHENTICATE_SQL = `
  select token.user_id as "userId", token.session_id as "sessionId",
    to_json(member) as member, to_json(workspace) as workspace, to_json(head) as head
  from session_tokens token
  left join lateral (
    select ${listSelectColumns('members')} from members where id = token.member_id
  ) member on true
  left join lateral (
    select ${listSelectColumns('workspaces')}, paid_until as "paidUntil"
    from workspaces where id = member."workspaceId"
  ) workspace on true
  left join lateral (
    select version, commit_id as "commitId" from workspace_versions where workspace_id = workspace.id
  ) head on true
  where token.access_token_hash = $tokenHash and token.access_expires_at > $now`;

/** Throws `member_removed`, the one error that makes a phone wipe that member's data. */
export function assertActiveMember(member) {
  if (!member?.active)
    throw new ApiError('member_removed', 'The member was removed from the workspace');
}

export function assertSubscribed({ id, subscriptionState }) {
  if (subscriptionState === 'lapsed') {
    throw new ApiError('subscription_lapsed', `The subscription of workspace ${id} has lapsed`);
  }
}

/**
 * Resolves the bearer token to the current rows of its member and workspace. `head` is the
 * workspace's latest commit, which lets a poll with no changes finish after this one query.
 * @returns {Promise<{userId: string, sessionId: string, member: object, workspace: object, head: {version: number, commitId: string}}>}
 */
export async function authenticateRequest(request, { config, database, clock }) {
  const accessToken = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1] ?? '';
  const [auth] = await runPrepared(database, AUTHENTICATE_SQL, {
    tokenHash: hashSecret(accessToken, config),
    now: clock.getNow(),
  });
  if (!auth) throw new ApiError('invalid_token', 'The access token is missing, unknown or expired');
  assertActiveMember(auth.member);
  return auth;
}
