import { DomainError, getRow, LIMITS, schema, sortByOrder } from '../core/index.js';

export const DEFAULT_TURN_DAYS = 7;

export const PROPERTY_FIELDS = {
  name: schema.name,
  unitCount: schema.integer(0, LIMITS.unitCount),
  timeZone: schema.timeZone,
  address: schema.optionalName,
  defaultTurnDays: schema.optional(schema.integer(1, LIMITS.turnDays), DEFAULT_TURN_DAYS),
  skipsStallForFutureBookings: schema.optional(schema.boolean, false),
};

/** Returns the property, or throws when it is missing or deleted. */
export function getActiveProperty(workspaceState, propertyId) {
  const property = getRow(workspaceState, 'properties', propertyId);
  if (property.deleted)
    throw new DomainError('property_deleted', `Property ${propertyId} is deleted`);
  return property;
}

/** Returns the items of a property's `punch` or `inspection` template, in order. */
export function listTemplateItems({ templateItems }, propertyId, kind) {
  return sortByOrder(
    templateItems.filter(
      (item) => item.propertyId === propertyId && item.kind === kind && !item.deleted,
    ),
  );
}

/**
 * Copies template items for the `args` of `createTurn` or `startInspection`.
 * @param {object[]} templateItems
 * @param {() => string} createId
 */
export function copyChecklistItems(templateItems, createId) {
  return templateItems.map(({ area, label, photoRequired }, order) => ({
    id: createId(),
    area,
    label,
    photoRequired,
    order,
  }));
}
