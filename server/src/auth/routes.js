import { z } from 'zod';
import { emailSchema, nameSchema } from '../http/schemas.js';
import { newPasswordSchema, secretSchema, sessionSchema } from './schemas.js';
import { refreshSession, revokeSession } from './sessions.js';
import { signInWithPassword } from './signIn.js';
import { signUp } from './signUp.js';

export const authRoutes = [
  {
    operationId: 'signUp',
    summary: 'Create a user and a workspace with that user as its PM',
    method: 'post',
    path: '/auth/signup',
    authentication: 'none',
    body: z.object({
      name: nameSchema,
      email: emailSchema,
      workspaceName: nameSchema,
      password: newPasswordSchema,
    }),
    response: sessionSchema,
    handle: ({ body }, services) => signUp(services, body),
  },
  {
    operationId: 'signIn',
    summary: 'Sign in with an e-mail address and a password',
    method: 'post',
    path: '/auth/login',
    authentication: 'none',
    body: z.object({ email: emailSchema, password: secretSchema }),
    response: sessionSchema,
    handle: ({ body }, services) => signInWithPassword(services, body),
  },
  {
    operationId: 'refreshSession',
    summary: 'Exchange a refresh token for a new token pair; memberId switches the workspace',
    method: 'post',
    path: '/auth/refresh',
    authentication: 'none',
    body: z.object({ refreshToken: secretSchema, memberId: z.uuid().optional() }),
    response: sessionSchema,
    handle: ({ body }, services) => refreshSession(services, body),
  },
  {
    operationId: 'signOut',
    summary: 'Revoke every token of the current session',
    method: 'post',
    path: '/auth/logout',
    handle: ({ auth }, services) => revokeSession(services, auth.sessionId),
  },
];
