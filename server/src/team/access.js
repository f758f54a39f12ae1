import { assertPermission, isPropertyScopedRole, LIMITS, ROLES } from '@keyturn/domain';
import { z } from 'zod';
import { assertActiveMember } from '../auth/authenticateRequest.js';
import { writeWorkspace } from '../database/writeWorkspace.js';
import { ApiError } from '../http/ApiError.js';
import { idSchema } from '../http/schemas.js';

/** The fields of a member or an invite that decide what it can see and do. */
export const accessSchema = z.object({
  role: z.enum(ROLES),
  propertyIds: z.array(idSchema).max(LIMITS.itemCount).optional(),
  vendorId: idSchema.nullish(),
});

async function resolvePropertyIds(transaction, workspaceId, propertyIds = []) {
  const uniqueIds = [...new Set(propertyIds)];
  const storedIds = await transaction('properties')
    .where({ workspaceId })
    .whereIn('id', uniqueIds)
    .pluck('id');
  const unknownId = uniqueIds.find((id) => !storedIds.includes(id));
  if (unknownId) {
    throw new ApiError('invalid_request', `No property with id ${unknownId}`, {
      field: 'propertyIds',
    });
  }
  return uniqueIds;
}

async function resolveVendorId(transaction, workspaceId, vendorId = null) {
  const vendor = await transaction('vendors')
    .where({ workspaceId, id: vendorId, deleted: false })
    .first('id');
  if (!vendor) {
    throw new ApiError('invalid_request', `No vendor with id ${vendorId}`, { field: 'vendorId' });
  }
  return vendor.id;
}

/** Checks the fields of `accessSchema` against the workspace, and clears those that the role does not use. */
export async function resolveAccess(transaction, workspaceId, { role, propertyIds, vendorId }) {
  return {
    role,
    propertyIds: isPropertyScopedRole(role)
      ? await resolvePropertyIds(transaction, workspaceId, propertyIds)
      : [],
    vendorId: role === 'Vendor' ? await resolveVendorId(transaction, workspaceId, vendorId) : null,
  };
}

/** Like `writeWorkspace`, but first checks under the lock that `actor` still manages the team. */
export function writeTeam(database, actor, write) {
  return writeWorkspace(database, actor.workspaceId, async (transaction, version) => {
    const currentActor = await transaction('members').where({ id: actor.id }).first();
    assertActiveMember(currentActor);
    assertPermission(currentActor, 'manageTeam');
    return write(transaction, version);
  });
}
