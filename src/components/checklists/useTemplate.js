import { getNextOrder, groupByArea, listTemplateItems } from '@keyturn/domain';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useRunAction } from '../../hooks/useRunAction';
import { useSync } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { pickChangedFields } from '../../services/pickChangedFields';
import { buildTemplateItemActions } from '../../services/properties/buildTemplateItemActions';
import { selectWorkspaceState } from '../../store/slices/workspaceSelectors';

/**
 * Returns a property's template grouped by area, and the operations on it. `reorderItems` shows its
 * own errors; the others reject, for the calling sheet to show.
 */
export function useTemplate(propertyId, kind) {
  const { t } = useTranslation();
  const sync = useSync();
  const runAction = useRunAction();
  const showToast = useToast();
  const items = listTemplateItems(useSelector(selectWorkspaceState), propertyId, kind);

  async function addItems(newItems) {
    const firstOrder = getNextOrder(items);
    await sync.submitActions(buildTemplateItemActions(newItems, { propertyId, kind, firstOrder }));
    showToast(t('properties:editor.added', { count: newItems.length }));
  }

  async function updateItem(item, values) {
    const fields = pickChangedFields(values, item);
    if (Object.keys(fields).length === 0) return;
    // Areas are ordered by their first item, so a moved item must not precede those of its new area.
    if (fields.area) fields.order = getNextOrder(items);
    await sync.submitActions([{ type: 'updateTemplateItem', args: { itemId: item.id, fields } }]);
  }

  return {
    groups: groupByArea(items),
    /** The area of the item that was added last. */
    lastArea: items[items.length - 1]?.area ?? '',
    addItems,
    updateItem,
    deleteItem: (item) =>
      sync.submitActions([{ type: 'deleteTemplateItem', args: { itemId: item.id } }]),
    reorderItems: (itemIds) => runAction('reorderTemplateItems', { itemIds }),
  };
}
