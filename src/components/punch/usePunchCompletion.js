import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../hooks/useToast';
import { translateError } from '../../i18n/translateError';
import { EvidenceSheet } from './EvidenceSheet';
import { useSaveCompletion } from './useSaveCompletion';

/**
 * `completeItem(item)` completes a plain item at once, and opens the Evidence sheet for a
 * photo-required one. The caller renders `evidenceSheet`. Both functions keep their identity.
 * @returns {{completeItem: (item: object) => Promise<void>, openEvidenceSheet: (item: object) => void, evidenceSheet: React.ReactNode}}
 */
export function usePunchCompletion() {
  const { t } = useTranslation();
  const showToast = useToast();
  const saveCompletion = useSaveCompletion();
  const [sheetItem, setSheetItem] = useState(null);
  const savingItemIdRef = useRef(null);

  const completeItem = useCallback(
    async (item) => {
      if (item.photoRequired) {
        setSheetItem(item);
        return;
      }
      // A tap during the save would queue a second completion, and Undo would remove only that one.
      if (savingItemIdRef.current === item.id) return;
      savingItemIdRef.current = item.id;
      await saveCompletion(item).catch((error) => showToast(translateError(t, error)));
      savingItemIdRef.current = null;
    },
    [saveCompletion, showToast, t],
  );

  return {
    completeItem,
    openEvidenceSheet: setSheetItem,
    evidenceSheet: sheetItem && (
      <EvidenceSheet item={sheetItem} onClose={() => setSheetItem(null)} />
    ),
  };
}
