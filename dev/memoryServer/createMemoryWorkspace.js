import {
  combineChanges,
  createWorkspaceState,
  DomainError,
  filterTurnState,
  filterWorkspaceState,
  getMutationTurnId,
  getOccurredAt,
  getRow,
  getScopeKey,
  isTurnClosed,
  mergeTurnChanges,
  mergeWorkspaceChanges,
  runMutation,
} from '@keyturn/domain';

function convertToChanges({ turn, ...childRows }) {
  return { turns: [turn], ...childRows };
}

/** Holds one workspace in memory and applies the same domain functions as the real server. */
export function createMemoryWorkspace() {
  const turnStatesById = new Map();
  const resultsById = new Map();
  let workspaceState = createWorkspaceState();
  let version = 0;

  const getMember = (memberId) => getRow(workspaceState, 'members', memberId);
  const getTurnState = (turnId) => turnStatesById.get(turnId);
  const listTurnStates = () => [...turnStatesById.values()];

  function hasActiveTurns(propertyId) {
    return listTurnStates().some(
      ({ turn }) => turn.propertyId === propertyId && !isTurnClosed(turn),
    );
  }

  /** @param {object} changes @param {string|null} [turnId] The turn that `changes` belongs to. */
  function writeChanges(changes, turnId) {
    version += 1;
    workspaceState = mergeWorkspaceChanges(workspaceState, changes);
    if (turnId) turnStatesById.set(turnId, mergeTurnChanges(getTurnState(turnId), changes));
  }

  function applyMutation(memberId, mutation, sentAt) {
    const receivedAt = new Date().toISOString();
    const occurredAt = getOccurredAt({ createdAt: mutation.createdAt, sentAt, receivedAt });
    const changes = runMutation(
      mutation,
      { workspaceState, getTurnState, hasActiveTurns },
      { actor: getMember(memberId), occurredAt, receivedAt },
    );
    writeChanges(changes, getMutationTurnId(mutation));
  }

  function tryMutation(memberId, mutation, sentAt) {
    try {
      applyMutation(memberId, mutation, sentAt);
      return { id: mutation.id, status: 'applied' };
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      return {
        id: mutation.id,
        status: 'rejected',
        error: { code: error.code, message: error.message, details: error.details },
      };
    }
  }

  function pushMutations(memberId, { sentAt, mutations }) {
    for (const mutation of mutations) {
      if (!resultsById.has(mutation.id))
        resultsById.set(mutation.id, tryMutation(memberId, mutation, sentAt));
    }
    return { results: mutations.map(({ id }) => resultsById.get(id)) };
  }

  /** Responds with all visible rows after any change, which is a valid page of the protocol. */
  function pullChanges(memberId, since) {
    const member = getMember(memberId);
    const visibleStates = listTurnStates()
      .map((turnState) => filterTurnState(member, turnState))
      .filter(Boolean);
    const propertyIds = visibleStates.map(({ turn }) => turn.propertyId);
    const scopeKey = getScopeKey(member);
    return {
      cursor: `${scopeKey}${version}`,
      hasMore: false,
      requiresReset: Boolean(since) && !since.startsWith(scopeKey),
      changes: combineChanges(
        filterWorkspaceState(member, workspaceState, propertyIds),
        ...visibleStates.map(convertToChanges),
      ),
      removedTurnIds: [...turnStatesById.keys()].filter(
        (id) => !visibleStates.some(({ turn }) => turn.id === id),
      ),
    };
  }

  return {
    getWorkspaceState: () => workspaceState,
    getMember,
    getTurnState,
    listTurnStates,
    writeChanges,
    applyMutation,
    pushMutations,
    pullChanges,
    readTurn: (memberId, turnId) => ({
      changes: convertToChanges(filterTurnState(getMember(memberId), getTurnState(turnId))),
    }),
  };
}
