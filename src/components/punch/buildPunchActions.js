import { createId } from '../../services/createId';

/** @typedef {{photoUris: string[], reasonCode: string, note: string}} EvidenceDraft The values of the Evidence sheet. */

/** @type {EvidenceDraft} */
export const EMPTY_DRAFT = { photoUris: [], reasonCode: '', note: '' };

/** Returns one `addEvidence` action for each photo of `draft`. The first photo carries the note. */
export function buildPhotoActions(item, { photoUris, note }) {
  return photoUris.map((photoUri, index) => ({
    type: 'addEvidence',
    args: {
      turnId: item.turnId,
      itemId: item.id,
      evidence: { id: createId(), type: 'photo', note: index === 0 ? note : '' },
    },
    photoUri,
  }));
}

function buildCompletionAction(item, evidence, photoUri) {
  return {
    type: 'completePunchItem',
    args: { turnId: item.turnId, itemId: item.id, reopenCount: item.reopenCount, evidence },
    photoUri,
  };
}

/** Returns the actions that complete `item` with the photos of `draft`, or else with its reason, if any. */
export function buildCompletionActions(item, draft) {
  const { photoUris, reasonCode, note } = draft;
  if (photoUris.length > 0) {
    const [{ args, photoUri }, ...otherActions] = buildPhotoActions(item, draft);
    return [buildCompletionAction(item, args.evidence, photoUri), ...otherActions];
  }
  if (!reasonCode) return [buildCompletionAction(item)];
  return [buildCompletionAction(item, { id: createId(), type: 'reason', reasonCode, note })];
}
