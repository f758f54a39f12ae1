import { applyFieldEdits } from '../core/fieldEdits.js';
import {
  assertBelowItemLimit,
  assertNewIds,
  CHECKLIST_ITEM_FIELDS,
  DomainError,
  getRow,
  schema,
  TEMPLATE_KINDS,
} from '../core/index.js';
import { getActiveProperty, listTemplateItems, PROPERTY_FIELDS } from './index.js';

function createProperty({ properties }, args, { actor, occurredAt }) {
  assertNewIds(properties, [args]);
  return {
    properties: [
      { ...args, workspaceId: actor.workspaceId, createdAt: occurredAt, deleted: false },
    ],
  };
}

function updateProperty(workspaceState, { propertyId, fields }, context) {
  const property = getActiveProperty(workspaceState, propertyId);
  return { properties: [applyFieldEdits(property, fields, context).row] };
}

function deleteProperty(workspaceState, { propertyId }, { hasActiveTurns }) {
  const property = getRow(workspaceState, 'properties', propertyId);
  if (hasActiveTurns(propertyId)) {
    throw new DomainError('property_has_active_turns', `Property ${propertyId} has active turns`);
  }
  return { properties: [{ ...property, deleted: true }] };
}

function createTemplateItem(workspaceState, args) {
  const property = getActiveProperty(workspaceState, args.propertyId);
  assertNewIds(workspaceState.templateItems, [args]);
  assertBelowItemLimit(listTemplateItems(workspaceState, property.id, args.kind));
  return { templateItems: [{ ...args, deleted: false }] };
}

function updateTemplateItem(workspaceState, { itemId, fields }, context) {
  const item = getRow(workspaceState, 'templateItems', itemId);
  return { templateItems: [applyFieldEdits(item, fields, context).row] };
}

function reorderTemplateItems(workspaceState, { itemIds }, context) {
  return {
    templateItems: [...new Set(itemIds)]
      .map((itemId) => getRow(workspaceState, 'templateItems', itemId))
      .map((item, order) => applyFieldEdits(item, { order }, context).row),
  };
}

function deleteTemplateItem(workspaceState, { itemId }) {
  return { templateItems: [{ ...getRow(workspaceState, 'templateItems', itemId), deleted: true }] };
}

export const propertyMutations = {
  createProperty: {
    scope: 'workspace',
    permission: 'manageProperties',
    args: { id: schema.newId, ...PROPERTY_FIELDS },
    apply: createProperty,
  },
  updateProperty: {
    scope: 'workspace',
    permission: 'editProperty',
    args: { propertyId: schema.id, fields: schema.partial(PROPERTY_FIELDS) },
    apply: updateProperty,
  },
  deleteProperty: {
    scope: 'workspace',
    permission: 'manageProperties',
    args: { propertyId: schema.id },
    apply: deleteProperty,
  },
  createTemplateItem: {
    scope: 'workspace',
    permission: 'editProperty',
    args: {
      id: schema.newId,
      propertyId: schema.id,
      kind: schema.oneOf(TEMPLATE_KINDS),
      ...CHECKLIST_ITEM_FIELDS,
    },
    apply: createTemplateItem,
  },
  updateTemplateItem: {
    scope: 'workspace',
    permission: 'editProperty',
    args: { itemId: schema.id, fields: schema.partial(CHECKLIST_ITEM_FIELDS) },
    apply: updateTemplateItem,
  },
  reorderTemplateItems: {
    scope: 'workspace',
    permission: 'editProperty',
    args: { itemIds: schema.array(schema.id) },
    apply: reorderTemplateItems,
  },
  deleteTemplateItem: {
    scope: 'workspace',
    permission: 'editProperty',
    args: { itemId: schema.id },
    apply: deleteTemplateItem,
  },
};
