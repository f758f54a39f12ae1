import { randomUUID } from 'node:crypto';
import { DAY_MS, findRow } from '@keyturn/domain';
import { AxiosError } from 'axios';
import { createMemoryWorkspace } from './createMemoryWorkspace';

/** Returns the value that a route handler throws to respond with an API error. */
export function createErrorResponse(status, code, details = {}) {
  return Object.assign(new Error(code), {
    response: { status, data: { error: { code, message: code, details } } },
  });
}

/** `fieldWrites` exists on the server only. */
function serializeBody(body) {
  return JSON.stringify(body, (key, value) => (key === 'fieldWrites' ? undefined : value));
}

/** An in-memory sync server for one workspace. Hand `httpAdapter` to `createApp`. */
export function createMemoryServer() {
  const workspace = createMemoryWorkspace();
  const workspaceId = randomUUID();
  const handlersByRoute = new Map();
  const requests = [];
  let isOnline = true;

  const getWorkspace = () => workspace.getWorkspaceState().workspaces[0];

  function updateWorkspace(fields) {
    workspace.writeChanges({ workspaces: [{ ...getWorkspace(), ...fields }] });
  }

  function addMember(fields) {
    const id = randomUUID();
    const member = {
      id,
      workspaceId,
      userId: randomUUID(),
      name: `Test ${fields.role}`,
      email: `${id}@example.com`,
      propertyIds: [],
      vendorId: null,
      active: true,
      ...fields,
    };
    workspace.writeChanges({ members: [member] });
    return member;
  }

  function createSession({ id: memberId }) {
    const member = workspace.getMember(memberId);
    const memberships = [
      { memberId, workspaceId, workspaceName: getWorkspace().name, role: member.role },
    ];
    return { accessToken: memberId, refreshToken: memberId, member, memberships };
  }

  /** Applies a mutation as `member` and returns its `args`. An earlier `createdAt` backdates it. */
  function applyMutation(member, type, args, createdAt = new Date().toISOString()) {
    workspace.applyMutation(
      member.id,
      { id: randomUUID(), type, args, createdAt },
      new Date().toISOString(),
    );
    return args;
  }

  /**
   * Adds or replaces a route.
   * @param {string} route For example `POST /evidence/:id/photo`.
   * @param {(request: {memberId: string, id: string, query: object, body: *}) => object|undefined} handler Returns the response body.
   */
  function handleRoute(route, handler) {
    handlersByRoute.set(route, handler);
  }

  async function dispatchRequest({ method, url, params, data, headers }) {
    const requestLine = `${method.toUpperCase()} ${url}`;
    const memberId = headers.Authorization?.replace('Bearer ', '');
    if (memberId && !workspace.getMember(memberId).active)
      throw createErrorResponse(403, 'member_removed');

    for (const [route, handler] of handlersByRoute) {
      const match = requestLine.match(new RegExp(`^${route.replace(/:\w+/, '([^/]+)')}$`));
      if (!match) continue;
      const request = {
        route,
        memberId,
        id: match[1],
        query: params,
        body: typeof data === 'string' ? JSON.parse(data) : data,
      };
      requests.push(request);
      const body = await handler(request);
      return body === undefined ? { status: 204 } : { status: 200, data: serializeBody(body) };
    }
    throw createErrorResponse(404, 'not_found');
  }

  async function httpAdapter(config) {
    if (!isOnline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    try {
      return await dispatchRequest(config);
    } catch (error) {
      if (error.response) return error.response;
      throw error;
    }
  }

  handleRoute('GET /sync', ({ memberId, query }) => workspace.pullChanges(memberId, query.since));
  handleRoute('GET /turns/:id', ({ memberId, id }) => workspace.readTurn(memberId, id));
  handleRoute('POST /sync', ({ memberId, body }) => {
    if (getWorkspace().subscriptionState === 'lapsed')
      throw createErrorResponse(402, 'subscription_lapsed');
    return workspace.pushMutations(memberId, body);
  });
  handleRoute('POST /evidence/:id/photo', ({ id }) => {
    const evidence = findRow(
      workspace.listTurnStates().flatMap((turnState) => turnState.evidence),
      id,
    );
    workspace.writeChanges(
      { evidence: [{ ...evidence, uploadState: 'uploaded', photoPath: `/media/${id}` }] },
      evidence.turnId,
    );
    return { id, uploadState: 'uploaded' };
  });

  updateWorkspace({
    id: workspaceId,
    name: 'Northgate Living',
    createdAt: new Date().toISOString(),
    trialEndsAt: new Date(Date.now() + 30 * DAY_MS).toISOString(),
    subscriptionState: 'trial',
  });

  return {
    httpAdapter,
    requests,
    workspace,
    handleRoute,
    addMember,
    createSession,
    applyMutation,
    updateWorkspace,
    updateMember: (member, fields) =>
      workspace.writeChanges({ members: [{ ...workspace.getMember(member.id), ...fields }] }),
    setOnline(value) {
      isOnline = value;
    },
  };
}
