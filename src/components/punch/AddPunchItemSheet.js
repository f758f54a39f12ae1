import { useTranslation } from 'react-i18next';
import { useSync } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { createId } from '../../services/createId';
import { ChecklistItemSheet } from '../checklists/ChecklistItemSheet';

const DEFAULT_VALUES = { area: '', label: '', photoRequired: false };

/** Adds an item to the punch list of one turn. `areas` are offered as quick choices. */
export function AddPunchItemSheet({ turnId, areas, onClose }) {
  const { t } = useTranslation();
  const sync = useSync();
  const showToast = useToast();

  async function addItem(fields) {
    const action = { type: 'addPunchItem', args: { id: createId(), turnId, ...fields } };
    const undoableId = await sync.submitActions([action], { isUndoable: true });
    showToast(t('punch:toasts.added', { label: fields.label }), undoableId);
  }

  return (
    <ChecklistItemSheet
      title={t('punch:add.title')}
      submitLabel={t('punch:add.submit')}
      areas={areas}
      defaultValues={DEFAULT_VALUES}
      onSubmit={addItem}
      onClose={onClose}
    />
  );
}
