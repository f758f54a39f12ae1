import { copyChecklistItems, listTemplateItems } from '@keyturn/domain';
import { createId } from '../createId';

/**
 * Returns the action that creates a turn with a copy of its property's punch template.
 * @param {object} workspaceState
 * @param {{propertyId: string, unit: string, moveOutDate: string, readyDate: string, moveInDate?: string|null, techId?: string|null, accessNote?: string}} fields
 */
export function buildCreateTurnAction(workspaceState, fields) {
  const templateItems = listTemplateItems(workspaceState, fields.propertyId, 'punch');
  return {
    type: 'createTurn',
    args: { ...fields, id: createId(), punchItems: copyChecklistItems(templateItems, createId) },
  };
}
