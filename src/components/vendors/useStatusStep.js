import { useTranslation } from 'react-i18next';
import { useSync } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { translateError } from '../../i18n/translateError';

/** Returns `stepStatus(assignment, toStatus, message)`, which saves the step and shows `message` with Undo. */
export function useStatusStep() {
  const { t } = useTranslation();
  const sync = useSync();
  const showToast = useToast();

  return async function stepStatus({ id, turnId, status }, toStatus, message) {
    const args = { turnId, assignmentId: id, fromStatus: status, toStatus };
    try {
      const undoableId = await sync.submitActions([{ type: 'setVendorStatus', args }], {
        isUndoable: true,
      });
      showToast(message, undoableId);
    } catch (error) {
      showToast(translateError(t, error));
    }
  };
}
