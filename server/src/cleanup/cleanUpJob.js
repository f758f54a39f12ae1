import { DAY_MS } from '@keyturn/domain';
import { addMilliseconds } from '../clock.js';
import { writeWorkspace } from '../database/writeWorkspace.js';

/** A phone whose cursor names a deleted commit makes a first pull again and keeps its outbox. */
const RETENTION_MS = 30 * DAY_MS;

async function expireInvites(database, now) {
  const isOverdue = (query) => query.where({ status: 'pending' }).where('expiresAt', '<=', now);
  for (const { workspaceId } of await database('invites')
    .where(isOverdue)
    .distinct('workspaceId')) {
    await writeWorkspace(database, workspaceId, (transaction, version) =>
      transaction('invites')
        .where({ workspaceId })
        .where(isOverdue)
        .update({ status: 'expired', version }),
    );
  }
}

function deleteOldCommits(database, cutoff) {
  const headVersion = database('workspaceVersions')
    .where('workspaceId', database.ref('workspaceCommits.workspaceId'))
    .select('version');
  return database('workspaceCommits')
    .where('committedAt', '<', cutoff)
    .where('version', '<', headVersion)
    .delete();
}

/** Sync carries no deletions, so an invite goes only once every valid cursor is past its last change. */
function deleteClosedInvites(database, cutoff) {
  const oldestVersion = database('workspaceCommits')
    .where('workspaceId', database.ref('invites.workspaceId'))
    .min('version');
  return database('invites')
    .whereIn('status', ['accepted', 'revoked'])
    .where('expiresAt', '<', cutoff)
    .where('version', '<=', oldestVersion)
    .delete();
}

async function cleanUp({ database, clock }) {
  const now = clock.getNow();
  await database('oneTimeCodes').where('expiresAt', '<=', now).delete();
  await database('rateLimits').where('expire', '<=', Date.parse(now)).delete();
  await database('sessionTokens').where('refreshExpiresAt', '<=', now).delete();
  await database('pushTokens')
    .whereNotExists(
      database('sessionTokens').where('sessionId', database.ref('pushTokens.sessionId')),
    )
    .delete();
  await expireInvites(database, now);

  const cutoff = addMilliseconds(now, -RETENTION_MS);
  await deleteOldCommits(database, cutoff);
  await deleteClosedInvites(database, cutoff);
}

export const cleanUpJob = { name: 'clean-up', cron: '45 * * * *', run: cleanUp };
