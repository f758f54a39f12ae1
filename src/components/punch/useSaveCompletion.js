import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSync } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { buildCompletionActions, EMPTY_DRAFT } from './buildPunchActions';

/** Returns `saveCompletion(item, draft?)`, which completes an item and offers Undo. It rejects if nothing was saved. */
export function useSaveCompletion() {
  const { t } = useTranslation();
  const sync = useSync();
  const showToast = useToast();

  return useCallback(
    async (item, draft = EMPTY_DRAFT) => {
      const actions = buildCompletionActions(item, draft);
      const undoableId = await sync.submitActions(actions, { isUndoable: true });
      impactAsync(ImpactFeedbackStyle.Light);
      showToast(t('punch:toasts.done', { label: item.label }), undoableId);
    },
    [sync, showToast, t],
  );
}
