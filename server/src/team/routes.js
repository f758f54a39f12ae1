import { assertSubscribed } from '../auth/authenticateRequest.js';
import { uuidParamsSchema } from '../http/schemas.js';
import { ROW_SCHEMAS } from '../sync/schemas.js';
import { accessSchema } from './access.js';
import { removeMember, updateMember } from './members.js';

export const teamRoutes = [
  {
    operationId: 'updateMember',
    summary: "Change a member's role, properties or vendor",
    method: 'patch',
    path: '/members/:id',
    permission: 'manageTeam',
    params: uuidParamsSchema,
    body: accessSchema.partial(),
    response: ROW_SCHEMAS.members,
    handle({ auth, params, body }, services) {
      // The last PM can hand a lapsed workspace over without paying for it first.
      if (body.role !== 'PM') assertSubscribed(auth.workspace);
      return updateMember(services, auth.member, params.id, body);
    },
  },
  {
    operationId: 'removeMember',
    summary: 'Remove a member from the workspace',
    method: 'delete',
    path: '/members/:id',
    permission: 'manageTeam',
    params: uuidParamsSchema,
    handle: ({ auth, params }, services) => removeMember(services, auth.member, params.id),
  },
];
