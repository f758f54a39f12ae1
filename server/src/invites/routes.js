import { ROLES } from '@keyturn/domain';
import { z } from 'zod';
import { secretSchema, sessionSchema } from '../auth/schemas.js';
import { emailSchema, localeSchema, nameSchema, uuidParamsSchema } from '../http/schemas.js';
import { ROW_SCHEMAS } from '../sync/schemas.js';
import { accessSchema } from '../team/access.js';
import { acceptInvite } from './acceptInvite.js';
import { createInvite, resendInvite, revokeInvite } from './invites.js';
import { previewInvite } from './inviteTokens.js';
import { sendInvitePage } from './sendInvitePage.js';

export const inviteRoutes = [
  {
    operationId: 'createInvite',
    summary: 'Invite an e-mail address to the workspace',
    method: 'post',
    path: '/invites',
    permission: 'manageTeam',
    requiresSubscription: true,
    isRateLimited: true,
    body: accessSchema.extend({ email: emailSchema }),
    response: ROW_SCHEMAS.invites,
    handle: ({ auth, body }, services) => createInvite(services, auth.member, body),
  },
  {
    operationId: 'resendInvite',
    summary: 'Send a pending or expired invite again, with a new link and expiry',
    method: 'post',
    path: '/invites/:id/resend',
    permission: 'manageTeam',
    requiresSubscription: true,
    isRateLimited: true,
    params: uuidParamsSchema,
    response: ROW_SCHEMAS.invites,
    handle: ({ auth, params }, services) => resendInvite(services, auth.member, params.id),
  },
  {
    operationId: 'revokeInvite',
    summary: 'Revoke an invite',
    method: 'delete',
    path: '/invites/:id',
    permission: 'manageTeam',
    params: uuidParamsSchema,
    handle: ({ auth, params }, services) => revokeInvite(services, auth.member, params.id),
  },
  {
    operationId: 'getInvitePage',
    summary: 'Show the web page that opens an invite in the app',
    method: 'get',
    // OpenAPI allows one parameter name for the path that this route shares with revokeInvite.
    path: '/invites/:id',
    authentication: 'none',
    isRateLimited: true,
    params: z.object({ id: z.string().meta({ description: 'The token of the invite link' }) }),
    responseType: 'text/html',
    handle: ({ params, request, response }, services) =>
      sendInvitePage(services, params.id, { request, response }),
  },
  {
    operationId: 'previewInvite',
    summary: 'Read what an invite token is for',
    method: 'post',
    path: '/invites/preview',
    authentication: 'none',
    isRateLimited: true,
    body: z.object({ token: secretSchema }),
    response: z.object({
      workspaceName: z.string(),
      email: z.string(),
      role: z.enum(ROLES),
      hasAccount: z.boolean(),
    }),
    handle: ({ body }, services) => previewInvite(services, body.token),
  },
  {
    operationId: 'acceptInvite',
    summary:
      'Join a workspace as a new user, or with the bearer token, password or code of an account',
    method: 'post',
    path: '/invites/accept',
    authentication: 'optional',
    isRateLimited: true,
    body: z.object({
      token: secretSchema,
      name: nameSchema.optional(),
      password: secretSchema.optional(),
      code: secretSchema.optional(),
      locale: localeSchema.optional(),
    }),
    response: sessionSchema,
    handle: ({ auth, body }, services) => acceptInvite(services, auth, body),
  },
];
