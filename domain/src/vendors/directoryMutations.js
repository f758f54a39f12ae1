import { applyFieldEdits } from '../core/fieldEdits.js';
import { assertNewIds, getRow, schema } from '../core/index.js';
import { VENDOR_FIELDS } from './index.js';

function createVendor({ vendors }, args, { actor }) {
  assertNewIds(vendors, [args]);
  return { vendors: [{ ...args, workspaceId: actor.workspaceId, deleted: false }] };
}

function updateVendor(workspaceState, { vendorId, fields }, context) {
  return {
    vendors: [applyFieldEdits(getRow(workspaceState, 'vendors', vendorId), fields, context).row],
  };
}

/** Hides the vendor from the directory. Its assignments stay. */
function deleteVendor(workspaceState, { vendorId }) {
  return { vendors: [{ ...getRow(workspaceState, 'vendors', vendorId), deleted: true }] };
}

export const vendorDirectoryMutations = {
  createVendor: {
    scope: 'workspace',
    permission: 'manageVendors',
    args: { id: schema.newId, ...VENDOR_FIELDS },
    apply: createVendor,
  },
  updateVendor: {
    scope: 'workspace',
    permission: 'manageVendors',
    args: { vendorId: schema.id, fields: schema.partial(VENDOR_FIELDS) },
    apply: updateVendor,
  },
  deleteVendor: {
    scope: 'workspace',
    permission: 'manageVendors',
    args: { vendorId: schema.id },
    apply: deleteVendor,
  },
};
