import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useSync } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { selectIsItemDone } from '../../store/slices/punchSelectors';
import { buildCompletionActions, EMPTY_DRAFT } from './buildPunchActions';

/** Returns `saveCompletion(item, draft?)`, which completes an item and offers Undo. It rejects if nothing was saved. */
export function useSaveCompletion() {
  const { t } = useTranslation();
  const sync = useSync();
  const store = useStore();
  const showToast = useToast();

  return useCallback(
    async (item, draft = EMPTY_DRAFT) => {
      const actions = buildCompletionActions(item, draft);
      const undoableId = await sync.submitActions(actions, { isUndoable: true });
      impactAsync(ImpactFeedbackStyle.Light);
      // The item stays open if it was removed, or its turn closed, while the Evidence sheet was open.
      const isDone = selectIsItemDone(store.getState(), item);
      showToast(
        t(isDone ? 'punch:toasts.done' : 'punch:toasts.proofOnly', { label: item.label }),
        undoableId,
      );
    },
    [sync, store, showToast, t],
  );
}
