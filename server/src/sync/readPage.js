import { isPropertyScopedRole } from '@keyturn/domain';
import { runPrepared } from '../database/runPrepared.js';
import { selectRevisions } from './createTurnCache.js';
import { selectCollection } from './tables.js';

/** A summary has no child rows, so a page holds this many of them for each full turn. */
const SUMMARIES_PER_FULL_TURN = 40;

const changedRowColumns = ['workspaces', 'members', 'invites', 'templateItems', 'vendors'].map(
  (collection) => selectCollection(collection, 'version > $version'),
);

const SUMMARY_IDS = 'array(select id from page where is_summary)';

// A notification outlives the scope that it was sent in, and holds no property id or vendor id.
const NOTIFICATION_CONDITION = `
  version > $version and member_id = $memberId
  and ($propertyIds is null or exists (
    select from turns
    where workspace_id = $workspaceId and id = notifications.turn_id
      and property_id = any($propertyIds)
  ))
  and ($vendorId is null or exists (
    select from vendor_assignments
    where workspace_id = $workspaceId and id = notifications.payload ->> 'assignmentId'
      and vendor_id = $vendorId
  ))`;

// One statement, so that the rows and the head commit come from one snapshot. The role conditions
// on turns only skip work; the domain's visibility functions decide what is sent.
const READ_PAGE_SQL = `
  with head as (
    select version, commit_id from workspace_versions where workspace_id = $workspaceId
  ), candidates as (
    select id, version,
      closed_at is not null
        and version <= coalesce($summaryVersion, (select version from head)) as is_summary
    from turns
    where workspace_id = $workspaceId
      and (version, id) > ($turnVersion, $turnId)
      and ($propertyIds::text[] is null or property_id = any($propertyIds))
      and ($vendorId::text is null or id in (
        select turn_id from vendor_assignments
        where workspace_id = $workspaceId and vendor_id = $vendorId
      ))
    order by version, id
    limit $candidateLimit + 1
  ), page as (
    select * from (
      select *, count(*) filter (where not is_summary) over (order by version, id) as full_count
      from candidates
    ) counted
    where full_count <= $pageSize
    order by version, id
    limit $candidateLimit
  )
  select
    head.version, head.commit_id as "commitId",
    (select commit_id from workspace_commits
      where workspace_id = $workspaceId and version = $version) as "cursorCommitId",
    (select count(*) from candidates) > (select count(*) from page) as "hasMore",
    (select json_build_object('turnVersion', version, 'turnId', id) from page
      order by version desc, id desc limit 1) as "lastTurn",
    array(
      select distinct turns.property_id from vendor_assignments assignment
      join turns on (turns.workspace_id, turns.id) = (assignment.workspace_id, assignment.turn_id)
      where assignment.workspace_id = $workspaceId and vendor_id = $vendorId and not deleted
    ) as "vendorPropertyIds",
    ${changedRowColumns.join(', ')},
    ${selectCollection('properties', '(version > $version or $vendorId is not null)')},
    ${selectCollection('notifications', NOTIFICATION_CONDITION)},
    ${selectRevisions('select id, version from page where not is_summary')},
    ${selectCollection('turns', `id = any(${SUMMARY_IDS})`)},
    -- The summaries of a Vendor keep their assignments, which are their finished jobs.
    ${selectCollection('vendorAssignments', `vendor_id = $vendorId and turn_id = any(${SUMMARY_IDS})`)}
  from head`;

/** Returns `turnStatesById: null` when a turn changed between the page's statement and its own. */
async function readRows(database, turnCache, parameters) {
  const [page] = await runPrepared(database, READ_PAGE_SQL, parameters);
  if (!page) return undefined;
  return {
    ...page,
    turnStatesById: await turnCache.loadTurns(
      database,
      parameters.workspaceId,
      page.revisionsByTurnId,
    ),
  };
}

/**
 * Reads the unfiltered rows of the page that follows `cursor`, all as of one commit.
 * @param {object} services
 * @param {object} member
 * @param {object|null} cursor `null` for a first pull.
 * @returns {Promise<object|undefined>} `turns` holds the summaries and `turnStatesById` the full
 *   turns. The result is `undefined` when the workspace no longer exists.
 */
export async function readPage({ config, database, turnCache }, member, cursor) {
  const version = cursor?.version ?? 0;
  const firstPagePosition = {
    turnVersion: version + 1,
    turnId: '',
    summaryVersion: cursor ? 0 : null,
  };
  const parameters = {
    ...(cursor?.page ?? firstPagePosition),
    version,
    pageSize: config.syncPageSize,
    candidateLimit: config.syncPageSize * SUMMARIES_PER_FULL_TURN,
    workspaceId: member.workspaceId,
    memberId: member.id,
    propertyIds: isPropertyScopedRole(member.role) ? member.propertyIds : null,
    vendorId: member.vendorId,
  };

  // A transaction costs two more round trips, so it is opened only after a concurrent write.
  const page = await readRows(database, turnCache, parameters);
  if (page?.turnStatesById !== null) return page;
  return database.transaction((snapshot) => readRows(snapshot, turnCache, parameters), {
    isolationLevel: 'repeatable read',
    readOnly: true,
  });
}
