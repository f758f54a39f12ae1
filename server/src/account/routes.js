import { z } from 'zod';
import { membershipsSchema, newPasswordSchema, secretSchema } from '../auth/schemas.js';
import { localeSchema, nameSchema } from '../http/schemas.js';
import { changePassword, getAccount, updateAccount, verifyEmail } from './account.js';
import { deleteAccount } from './deleteAccount.js';

const accountSchema = z
  .object({
    name: z.string(),
    email: z.string(),
    locale: localeSchema,
    emailVerifiedAt: z.iso.datetime().nullable(),
    hasPassword: z.boolean(),
    memberships: membershipsSchema,
  })
  .meta({ id: 'Account' });

export const accountRoutes = [
  {
    operationId: 'getAccount',
    summary: 'Read the account and its memberships',
    method: 'get',
    path: '/account',
    response: accountSchema,
    handle: ({ auth }, { database }) => getAccount(database, auth.userId),
  },
  {
    operationId: 'updateAccount',
    summary: 'Change the name, or the language of e-mails',
    method: 'patch',
    path: '/account',
    body: z.object({ name: nameSchema.optional(), locale: localeSchema.optional() }),
    response: accountSchema,
    handle: ({ auth, body }, services) => updateAccount(services, auth.userId, body),
  },
  {
    operationId: 'verifyEmail',
    summary: 'Confirm the e-mail address with a one-time code',
    method: 'post',
    path: '/account/email/verify',
    isRateLimited: true,
    body: z.object({ code: secretSchema }),
    response: accountSchema,
    handle: ({ auth, body }, services) => verifyEmail(services, auth, body.code),
  },
  {
    operationId: 'changePassword',
    summary: 'Set or change the password and revoke the other sessions',
    method: 'post',
    path: '/account/password',
    isRateLimited: true,
    body: z.object({ currentPassword: secretSchema.optional(), password: newPasswordSchema }),
    handle: ({ auth, body }, services) => changePassword(services, auth, body),
  },
  {
    operationId: 'deleteAccount',
    summary: 'Delete the account; deletesWorkspaces also deletes those whose last PM it is',
    method: 'delete',
    path: '/account',
    body: z.object({ deletesWorkspaces: z.boolean().optional() }),
    handle: ({ auth, body }, services) => deleteAccount(services, auth.userId, body),
  },
];
