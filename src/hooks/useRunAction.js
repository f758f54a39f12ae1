import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../i18n/translateError';
import { useSync } from './useServices';
import { useToast } from './useToast';

/**
 * Returns `runAction(type, args)` for a control outside a form. It saves one mutation, shows a
 * failure as a toast, and resolves to whether the mutation was saved.
 */
export function useRunAction() {
  const { t } = useTranslation();
  const sync = useSync();
  const showToast = useToast();

  return useCallback(
    async (type, args) => {
      try {
        await sync.submitActions([{ type, args }]);
        return true;
      } catch (error) {
        showToast(translateError(t, error));
        return false;
      }
    },
    [sync, showToast, t],
  );
}
