import { copyChecklistItems, listTemplateItems } from '@keyturn/domain';
import { useState } from 'react';
import { useStore } from 'react-redux';
import { useRunAction } from '../../hooks/useRunAction';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { createId } from '../../services/createId';
import { selectWorkspaceState } from '../../store/slices/workspaceSelectors';
import { EmptyTemplateSheet } from './EmptyTemplateSheet';

/**
 * Returns `startInspection(kind)`, `recheckInspection(sourceInspectionId)` and the
 * `emptyTemplateSheet` element, which the caller renders.
 * @param {object} turn
 * @param {(draft: {id: string, turnId: string, state: 'draft'}) => void} onStarted
 */
export function useStartInspection(turn, onStarted) {
  const store = useStore();
  const runAction = useRunAction();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const createDraft = useSingleFlight(async (type, args) => {
    const ids = { id: createId(), turnId: turn.id };
    if (await runAction(type, { ...ids, ...args })) onStarted({ ...ids, state: 'draft' });
  });

  function startInspection(kind) {
    const workspaceState = selectWorkspaceState(store.getState());
    const templateItems = listTemplateItems(workspaceState, turn.propertyId, 'inspection');
    if (templateItems.length === 0) setIsSheetOpen(true);
    else
      createDraft('startInspection', {
        kind,
        results: copyChecklistItems(templateItems, createId),
      });
  }

  return {
    startInspection,
    recheckInspection: (sourceInspectionId) =>
      createDraft('recheckInspection', { sourceInspectionId }),
    emptyTemplateSheet: isSheetOpen && (
      <EmptyTemplateSheet propertyId={turn.propertyId} onClose={() => setIsSheetOpen(false)} />
    ),
  };
}
