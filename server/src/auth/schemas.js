import { LIMITS, ROLES } from '@keyturn/domain';
import { z } from 'zod';
import { ROW_SCHEMAS } from '../sync/schemas.js';

export const newPasswordSchema = z
  .string()
  .min(LIMITS.passwordMinLength)
  .max(LIMITS.passwordMaxLength);

/** A token, code or current password, which is only compared with its stored hash. */
export const secretSchema = z.string().min(1).max(LIMITS.passwordMaxLength);

export const membershipsSchema = z.array(
  z.object({
    memberId: z.uuid(),
    workspaceId: z.uuid(),
    workspaceName: z.string(),
    role: z.enum(ROLES),
  }),
);

export const sessionSchema = z
  .object({
    accessToken: z.string(),
    refreshToken: z.string(),
    member: ROW_SCHEMAS.members,
    memberships: membershipsSchema,
  })
  .meta({ id: 'Session' });
