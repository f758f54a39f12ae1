import { DomainError, isPropertyScopedRole, ROLES, schema } from '@keyturn/domain';

function parsePropertyIds(propertyIds, field, { role }) {
  if (!isPropertyScopedRole(role)) return [];
  if (propertyIds.length === 0)
    throw new DomainError('scope_empty', `Role ${role} needs at least one id in ${field}`, {
      field,
    });
  return propertyIds;
}

function parseVendorId(vendorId, field, { role }) {
  if (role !== 'Vendor') return null;
  if (!vendorId) throw new DomainError('company_missing', `Role Vendor needs ${field}`, { field });
  return vendorId;
}

/** The parsers of `AccessFields`. They clear the scope that the chosen role does not use. */
export const ACCESS_PARSERS = {
  role: schema.oneOf(ROLES),
  propertyIds: parsePropertyIds,
  vendorId: parseVendorId,
};
