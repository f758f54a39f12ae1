import { findRow, hasPermission } from '@keyturn/domain';
import { selectPhotoUpload } from '../../store/slices/outboxSelectors';
import { selectTurnState } from '../../store/slices/turnSelectors';
import { selectMember } from '../../store/slices/workspaceSelectors';

/** Does nothing when the member can no longer change the evidence, which must not block a discard. */
async function markUploadFailed({ store, sync }, { evidenceId, description: { turnId } }) {
  const getTurnState = () => selectTurnState(store.getState(), turnId);
  if (getTurnState()?.turn.isSummary) await sync.loadTurn(turnId);

  const hasEvidence = Boolean(findRow(getTurnState()?.evidence ?? [], evidenceId));
  if (hasEvidence && hasPermission(selectMember(store.getState()), 'workOnTurn'))
    await sync.submitActions([{ type: 'markUploadFailed', args: { turnId, evidenceId } }]);
}

/** Deletes rejected photos, and marks their evidence as `failed` so that no device waits for them. */
export async function discardRejectedPhotos({ store, sync }, evidenceIds) {
  const uploads = evidenceIds.map((id) => selectPhotoUpload(store.getState(), id)).filter(Boolean);
  for (const upload of uploads) {
    await markUploadFailed({ store, sync }, upload);
    await sync.discardPhotos([upload.evidenceId]);
  }
}
