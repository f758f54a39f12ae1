import { z } from 'zod';
import { emailSchema, localeSchema, nameSchema } from '../http/schemas.js';
import { requestCode } from './codes.js';
import { newPasswordSchema, secretSchema, sessionSchema } from './schemas.js';
import { refreshSession, revokeSession } from './sessions.js';
import { signInWithCode, signInWithPassword } from './signIn.js';
import { signUp } from './signUp.js';

export const authRoutes = [
  {
    operationId: 'signUp',
    summary: 'Create a user and a workspace with that user as its PM',
    method: 'post',
    path: '/auth/signup',
    authentication: 'none',
    isRateLimited: true,
    body: z
      .object({
        name: nameSchema,
        email: emailSchema,
        workspaceName: nameSchema,
        password: newPasswordSchema.optional(),
        code: secretSchema.optional(),
        locale: localeSchema.optional(),
      })
      .refine(({ password, code }) => password || code, {
        path: ['password'],
        message: 'Expected a password or a code',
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
    isRateLimited: true,
    body: z.object({ email: emailSchema, password: secretSchema }),
    response: sessionSchema,
    handle: ({ body }, services) => signInWithPassword(services, body),
  },
  {
    operationId: 'requestCode',
    summary: 'Send a one-time code to an e-mail address',
    method: 'post',
    path: '/auth/code/request',
    authentication: 'none',
    isRateLimited: true,
    body: z.object({ email: emailSchema, locale: localeSchema.optional() }),
    handle: ({ body }, services) => requestCode(services, body),
  },
  {
    operationId: 'verifyCode',
    summary:
      'Sign in with a one-time code; password resets the password and revokes other sessions',
    method: 'post',
    path: '/auth/code/verify',
    authentication: 'none',
    isRateLimited: true,
    body: z.object({
      email: emailSchema,
      code: secretSchema,
      password: newPasswordSchema.optional(),
    }),
    response: sessionSchema,
    handle: ({ body }, services) => signInWithCode(services, body),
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
    handle: ({ auth }, services) => revokeSession(services, auth),
  },
];
