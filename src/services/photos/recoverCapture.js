import { findRow } from '@keyturn/domain';
import { selectTurnState } from '../../store/slices/turnSelectors';
import { selectMember } from '../../store/slices/workspaceSelectors';
import { deleteCaptureTarget, loadCaptureTarget } from './captureTargetStorage';

/**
 * Returns, once, the signed-in member's capture that was running when the OS killed the app.
 * @param {{store: object, photoPicker: object}} services
 * @returns {Promise<{target: import('./captureTargetStorage').CaptureTarget, inspectionId?: string, photoUris: string[], hasFailed: boolean}|null>}
 *   `inspectionId` is defined when the target is an inspection result. `hasFailed` means that a
 *   photo was taken but cannot be read.
 */
export async function recoverCapture({ store, photoPicker }) {
  const target = await loadCaptureTarget(selectMember(store.getState()).id);
  if (!target) return null;
  await deleteCaptureTarget();

  const turnState = selectTurnState(store.getState(), target.turnId);
  if (!turnState) return null;

  const pickerResult = await photoPicker.recoverPhotos().catch(() => null);
  return {
    target,
    inspectionId: findRow(turnState.inspectionResults, target.itemId)?.inspectionId,
    photoUris: pickerResult?.photoUris ?? [],
    hasFailed: pickerResult === null,
  };
}
