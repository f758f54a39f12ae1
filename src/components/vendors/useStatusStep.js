import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSync } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { translateError } from '../../i18n/translateError';

const DOUBLE_TAP_INTERVAL_MS = 600;

/**
 * `stepStatus(assignment, toStatus, message)` saves a step and shows `message` with Undo. The next
 * step's button appears in the same position, so disable it while `isThrottled`.
 */
export function useStatusStep() {
  const { t } = useTranslation();
  const sync = useSync();
  const showToast = useToast();
  const [isThrottled, setIsThrottled] = useState(false);

  useEffect(() => {
    if (!isThrottled) return undefined;
    const timeout = setTimeout(() => setIsThrottled(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [isThrottled]);

  async function stepStatus({ id, turnId, status }, toStatus, message) {
    const args = { turnId, assignmentId: id, fromStatus: status, toStatus };
    const actions = [{ type: 'setVendorStatus', args }];
    setIsThrottled(true);
    try {
      showToast(message, await sync.submitActions(actions, { isUndoable: true }));
    } catch (error) {
      showToast(translateError(t, error));
    }
  }

  return { stepStatus, isThrottled };
}
