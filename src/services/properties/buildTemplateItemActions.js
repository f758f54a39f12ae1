import { copyChecklistItems } from '@keyturn/domain';
import { createId } from '../createId';

/**
 * Returns the actions that add `items` to a property's template, numbered from `firstOrder`.
 * @param {{area: string, label: string, photoRequired: boolean}[]} items
 * @param {{propertyId: string, kind: 'punch'|'inspection', firstOrder?: number}} template
 */
export function buildTemplateItemActions(items, { propertyId, kind, firstOrder = 0 }) {
  return copyChecklistItems(items, createId).map((item) => ({
    type: 'createTemplateItem',
    args: { ...item, propertyId, kind, order: firstOrder + item.order },
  }));
}
