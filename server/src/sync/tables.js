import { toSnakeCase } from '../database/identifiers.js';

const CHILD_COLUMNS = { id: 'text', turnId: 'text' };
const CHECKLIST_COLUMNS = {
  area: 'text',
  label: 'text',
  photoRequired: 'boolean',
  order: 'integer',
};
const ACCESS_COLUMNS = { role: 'text', propertyIds: 'text[]', vendorId: 'text null' };

/**
 * The synced columns of each collection, with their PostgreSQL types. The sync queries and the
 * OpenAPI row schemas are generated from this table, and no other column reaches a phone.
 */
const COLUMNS_BY_COLLECTION = {
  workspaces: {
    id: 'uuid',
    name: 'text',
    createdAt: 'timestamptz',
    trialEndsAt: 'timestamptz',
    subscriptionState: 'text',
  },
  members: {
    id: 'uuid',
    workspaceId: 'uuid',
    userId: 'uuid null',
    name: 'text',
    email: 'text null',
    ...ACCESS_COLUMNS,
    active: 'boolean',
  },
  invites: {
    id: 'uuid',
    workspaceId: 'uuid',
    email: 'text',
    ...ACCESS_COLUMNS,
    status: 'text',
    expiresAt: 'timestamptz',
  },
  properties: {
    id: 'text',
    workspaceId: 'uuid',
    name: 'text',
    unitCount: 'integer',
    timeZone: 'text',
    address: 'text',
    defaultTurnDays: 'integer',
    skipsStallForFutureBookings: 'boolean',
    createdAt: 'timestamptz',
    deleted: 'boolean',
  },
  templateItems: {
    id: 'text',
    propertyId: 'text',
    kind: 'text',
    ...CHECKLIST_COLUMNS,
    deleted: 'boolean',
  },
  vendors: {
    id: 'text',
    workspaceId: 'uuid',
    name: 'text',
    trade: 'text',
    contactEmail: 'text',
    phone: 'text',
    deleted: 'boolean',
  },
  notifications: {
    id: 'text',
    memberId: 'uuid',
    turnId: 'text',
    type: 'text',
    payload: 'jsonb',
    createdAt: 'timestamptz',
    readAt: 'timestamptz null',
  },
  turns: {
    id: 'text',
    workspaceId: 'uuid',
    propertyId: 'text',
    unit: 'text',
    moveOutDate: 'date',
    readyDate: 'date',
    originalReadyDate: 'date',
    moveInDate: 'date null',
    accessNote: 'text',
    phase: 'text',
    lastActivePhase: 'text null',
    closedAt: 'timestamptz null',
    readyAt: 'timestamptz null',
    outcome: 'jsonb null',
    techId: 'uuid null',
    previousTechId: 'uuid null',
    earlierTechIds: 'uuid[]',
    techAssignedAt: 'timestamptz null',
    createdBy: 'uuid',
    updatedAt: 'timestamptz',
  },
  punchItems: {
    ...CHILD_COLUMNS,
    ...CHECKLIST_COLUMNS,
    done: 'boolean',
    doneBy: 'uuid null',
    doneAt: 'timestamptz null',
    evidenceId: 'text null',
    sourceResultId: 'text null',
    reopenCount: 'integer',
    deleted: 'boolean',
  },
  evidence: {
    ...CHILD_COLUMNS,
    itemId: 'text',
    type: 'text',
    photoPath: 'text null',
    uploadState: 'text null',
    reasonCode: 'text null',
    note: 'text',
    createdBy: 'uuid',
    createdAt: 'timestamptz',
    deleted: 'boolean',
  },
  vendorAssignments: {
    ...CHILD_COLUMNS,
    vendorId: 'text',
    trade: 'text',
    status: 'text',
    scheduledDate: 'date null',
    note: 'text',
    statusChangedAt: 'timestamptz',
    stalled: 'boolean',
    deleted: 'boolean',
  },
  extensionRequests: {
    ...CHILD_COLUMNS,
    previousDate: 'date',
    proposedDate: 'date',
    reason: 'text',
    status: 'text',
    requestedBy: 'uuid',
    requestedAt: 'timestamptz',
    escalatedBy: 'uuid null',
    decidedBy: 'uuid null',
    decidedAt: 'timestamptz null',
    decisionNote: 'text',
  },
  inspections: {
    ...CHILD_COLUMNS,
    kind: 'text',
    order: 'integer',
    state: 'text',
    startedBy: 'uuid',
    startedAt: 'timestamptz',
    finishedBy: 'uuid null',
    finishedAt: 'timestamptz null',
    deleted: 'boolean',
  },
  inspectionResults: {
    ...CHILD_COLUMNS,
    inspectionId: 'text',
    ...CHECKLIST_COLUMNS,
    result: 'text',
    note: 'text',
    carriedFromResultId: 'text null',
  },
  activityEntries: {
    ...CHILD_COLUMNS,
    actorId: 'uuid',
    actorName: 'text',
    actorRole: 'text',
    type: 'text',
    payload: 'jsonb',
    at: 'timestamptz',
    receivedAt: 'timestamptz',
  },
};

/** These collections also store `fieldWrites`, the server-only record for last-writer-wins. */
const EDITABLE_COLLECTIONS = [
  'properties',
  'templateItems',
  'vendors',
  'turns',
  'vendorAssignments',
  'inspectionResults',
];

export const COLLECTIONS = Object.keys(COLUMNS_BY_COLLECTION);

/** @returns {{field: string, columnName: string, type: string, isNullable: boolean}[]} `columnName` is quoted. */
export function listColumns(collection, { includesFieldWrites = false } = {}) {
  const hasFieldWrites = includesFieldWrites && EDITABLE_COLLECTIONS.includes(collection);
  const definitions = {
    ...COLUMNS_BY_COLLECTION[collection],
    ...(hasFieldWrites && { fieldWrites: 'jsonb null' }),
  };
  return Object.entries(definitions).map(([field, definition]) => {
    const [type, constraint] = definition.split(' ');
    return {
      field,
      columnName: `"${toSnakeCase(field)}"`,
      type,
      isNullable: constraint === 'null',
    };
  });
}

export function listFieldNames(collection) {
  return Object.keys(COLUMNS_BY_COLLECTION[collection]);
}

const STORED_FIELDS_BY_COLLECTION = Object.fromEntries(
  COLLECTIONS.map((collection) => [
    collection,
    listColumns(collection, { includesFieldWrites: true }).map(({ field }) => field),
  ]),
);

/** Returns `row` as PostgreSQL would return it: exactly its columns, with `null` for an absent value. */
export function pickStoredFields(collection, row) {
  const storedRow = {};
  for (const field of STORED_FIELDS_BY_COLLECTION[collection])
    storedRow[field] = row[field] ?? null;
  return storedRow;
}

/** Returns a select list whose rows, converted to JSON, have the wire format. */
export function listSelectColumns(collection, options) {
  return listColumns(collection, options)
    .map(({ field, columnName, type }) =>
      type === 'timestamptz'
        ? `to_char(${columnName} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "${field}"`
        : `${columnName} as "${field}"`,
    )
    .join(', ');
}

/**
 * Returns a select expression, named after `collection`, whose value is a JSON array of its rows
 * in the workspace `$workspaceId`.
 * @param {string} collection
 * @param {string} condition SQL that further restricts the rows.
 * @param {{includesFieldWrites?: boolean}} [options]
 */
export function selectCollection(collection, condition, options) {
  const workspaceColumn = collection === 'workspaces' ? 'id' : 'workspace_id';
  return `(
    select coalesce(json_agg(selected), '[]') from (
      select ${listSelectColumns(collection, options)} from ${toSnakeCase(collection)}
      where ${workspaceColumn} = $workspaceId and ${condition}
    ) selected
  ) as "${collection}"`;
}
